"""Who receives a post now. The results include hidden families, so they never go into a response."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, except_, func, or_, select, tuple_
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, SchoolClass
from ransel.core.statements import match_any
from ransel.friend_groups.models import FriendGroupMember
from ransel.notifications.scopes import SharedScopes
from ransel.posts.models import AudienceClass, AudienceGrade, Post
from ransel.users.models import User

# With EXISTS instead of IN, PostgreSQL can choose to hash the audiences of every school.
_TARGETS_CLASS = or_(
    Post.school_wide_since.is_not(None),
    SchoolClass.id.in_(
        select(AudienceClass.class_id).where(AudienceClass.post_id == Post.id).correlate_except(AudienceClass)
    ),
    tuple_(SchoolClass.school_year, func.coalesce(SchoolClass.grade, 0)).in_(
        select(AudienceGrade.school_year, AudienceGrade.grade)
        .where(AudienceGrade.post_id == Post.id)
        .correlate_except(AudienceGrade)
    ),
)
_IS_IN_FRIEND_GROUP = Placement.id.in_(
    select(FriendGroupMember.placement_id)
    .where(FriendGroupMember.group_id == Post.friend_group_id)
    .correlate_except(FriendGroupMember)
)

# The join condition between a Post and each SchoolClass that is wholly in its audience.
IS_CLASS_IN_AUDIENCE = and_(Post.school_id == SchoolClass.school_id, _TARGETS_CLASS)
# The join condition between a Post and each Placement in its audience. The query must join the placement's SchoolClass.
# The class has a term of its own, so that PostgreSQL reads only the placements of the classes that match.
IS_PLACEMENT_IN_AUDIENCE = and_(
    Post.school_id == SchoolClass.school_id,
    Post.friend_group_id.is_not(None) | _TARGETS_CLASS,
    Post.friend_group_id.is_(None) | _IS_IN_FRIEND_GROUP,
)

# The user id and post id for each guardian of a child in the audience. Filter it on Post.
AUDIENCE_GUARDIANS = (
    select_active_guardian_ids().join(Post, IS_PLACEMENT_IN_AUDIENCE).add_columns(Post.id.label("post_id"))
)
# The user id and post id for each guardian of an invited sibling. Filter it on Post.
SIBLING_GUARDIANS = (
    select_sibling_ids()
    .join(Guardianship, Guardianship.child_id == Sibling.id)
    .join(Post, IS_PLACEMENT_IN_AUDIENCE & Post.include_siblings)
    .with_only_columns(Guardianship.user_id, Post.id.label("post_id"))
)

# The driver loads one array much faster than a row for each guardian of a school.
_GUARDIAN_ID_QUERY = AUDIENCE_GUARDIANS.with_only_columns(func.array_agg(Guardianship.user_id.distinct())).where(
    Post.id == bindparam("post_id")
)

_SIBLING_ONLY_GUARDIANS = except_(
    SIBLING_GUARDIANS.where(match_any(Post.id, "post_ids")),
    AUDIENCE_GUARDIANS.join(Child, Child.id == Placement.child_id).where(
        match_any(Post.id, "post_ids"), ~Child.is_hidden
    ),
).subquery()
_SIBLING_GUARDIAN_QUERY = select(_SIBLING_ONLY_GUARDIANS.c.post_id, User.id, User.scope_id).join_from(
    _SIBLING_ONLY_GUARDIANS, User, User.id == _SIBLING_ONLY_GUARDIANS.c.user_id
)


class SiblingGuardian(NamedTuple):
    post_id: UUID
    user_id: UUID
    scope_id: int


def load_audience_scopes(session: Session, post: Post) -> SharedScopes:
    """Return the post's scopes, and as their readers the guardians of the children in the audience."""
    guardian_ids = session.scalar(_GUARDIAN_ID_QUERY, {"post_id": post.id}) or []
    return SharedScopes(list_post_scope_ids(post), set(guardian_ids))


def list_post_scope_ids(post: Post) -> set[int]:
    """Return the sync scopes of `post` and of its comments."""
    scope_ids = {post.author.scope_id, *(target.school_class.scope_id for target in post.audience_classes)}
    if post.friend_group:
        scope_ids.add(post.friend_group.scope_id)
    # A grade's posts are in the school's scope, because the grade can get more classes later.
    return scope_ids | {post.school.scope_id} if post.is_for_grade_or_school else scope_ids


def list_sibling_guardians(session: Session, posts: Collection[Post]) -> list[SiblingGuardian]:
    """Return each guardian of an invited sibling who has no visible child in the audience."""
    post_ids = [post.id for post in posts if post.include_siblings]
    if not post_ids:
        return []
    return [SiblingGuardian(*row) for row in session.execute(_SIBLING_GUARDIAN_QUERY, {"post_ids": post_ids})]
