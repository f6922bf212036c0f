"""Who receives a post now. The results include hidden families, so they never go into a response."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, except_, exists, or_, select
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, SchoolClass
from ransel.friend_groups.models import FriendGroupMember
from ransel.posts.models import AudienceClass, AudienceGrade, Post
from ransel.users.models import User

_TARGETS_CLASS = or_(
    Post.school_wide_since.is_not(None),
    exists()
    .where(AudienceClass.post_id == Post.id, AudienceClass.class_id == SchoolClass.id)
    .correlate_except(AudienceClass),
    exists()
    .where(
        AudienceGrade.post_id == Post.id,
        AudienceGrade.school_year == SchoolClass.school_year,
        AudienceGrade.grade == SchoolClass.grade,
    )
    .correlate_except(AudienceGrade),
)
_TARGETS_FRIEND_GROUP = Post.friend_group_id.is_not(None) & (
    exists()
    .where(FriendGroupMember.group_id == Post.friend_group_id, FriendGroupMember.placement_id == Placement.id)
    .correlate_except(FriendGroupMember)
)

# The join condition between a Post and each SchoolClass that is wholly in its audience.
IS_CLASS_IN_AUDIENCE = and_(Post.school_id == SchoolClass.school_id, _TARGETS_CLASS)
# The join condition between a Post and each Placement in its audience. The query must join the placement's SchoolClass.
IS_PLACEMENT_IN_AUDIENCE = and_(Post.school_id == SchoolClass.school_id, _TARGETS_CLASS | _TARGETS_FRIEND_GROUP)


def list_recipient_ids(session: Session, post: Post) -> set[UUID]:
    """Return the guardians of the children in the audience, without those added only through a sibling."""
    return set(
        session.scalars(select_active_guardian_ids().join(Post, IS_PLACEMENT_IN_AUDIENCE).where(Post.id == post.id))
    )


def list_post_scope_ids(post: Post) -> set[int]:
    """Return the sync scopes of `post` and of its comments."""
    scope_ids = {post.author.scope_id, *(target.school_class.scope_id for target in post.audience_classes)}
    if post.friend_group:
        scope_ids.add(post.friend_group.scope_id)
    # A grade's posts are in the school's scope, because the grade can get more classes later.
    return scope_ids | {post.school.scope_id} if post.is_for_grade_or_school else scope_ids


def list_sibling_guardians(session: Session, posts: Collection[Post]) -> list[tuple[UUID, User]]:
    """Return the post id and user for each guardian of an invited sibling who has no visible child in the audience."""
    post_ids = [post.id for post in posts if post.include_siblings]
    if not post_ids:
        return []
    sibling_guardians = (
        select_sibling_ids()
        .join(Guardianship, Guardianship.child_id == Sibling.id)
        .join(Post, IS_PLACEMENT_IN_AUDIENCE)
        .where(Post.id.in_(post_ids))
        .with_only_columns(Guardianship.user_id, Post.id.label("post_id"))
    )
    class_guardians = (
        select_active_guardian_ids()
        .join(Child, Child.id == Placement.child_id)
        .join(Post, IS_PLACEMENT_IN_AUDIENCE)
        .where(Post.id.in_(post_ids), ~Child.is_hidden)
        .add_columns(Post.id)
    )
    pairs = except_(sibling_guardians, class_guardians).subquery()
    query = select(pairs.c.post_id, User).join_from(pairs, User, User.id == pairs.c.user_id)
    return [(post_id, user) for post_id, user in session.execute(query)]
