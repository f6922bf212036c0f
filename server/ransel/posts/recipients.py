"""Who receives a post now. The results include hidden families, so they never go into a response."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, except_, func, or_, select, tuple_
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, SchoolClass
from ransel.friend_groups.models import FriendGroupMember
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
_TARGETS_FRIEND_GROUP = Post.friend_group_id.is_not(None) & Placement.id.in_(
    select(FriendGroupMember.placement_id)
    .where(FriendGroupMember.group_id == Post.friend_group_id)
    .correlate_except(FriendGroupMember)
)

# The join condition between a Post and each SchoolClass that is wholly in its audience.
IS_CLASS_IN_AUDIENCE = and_(Post.school_id == SchoolClass.school_id, _TARGETS_CLASS)
# The join condition between a Post and each Placement in its audience. The query must join the placement's SchoolClass.
IS_PLACEMENT_IN_AUDIENCE = and_(Post.school_id == SchoolClass.school_id, _TARGETS_CLASS | _TARGETS_FRIEND_GROUP)


def build_audience_condition(posts: Collection[Post]) -> ColumnElement[bool]:
    """Return IS_PLACEMENT_IN_AUDIENCE for `posts` alone."""
    # The join implies the schools, but the planner needs them as constants to start from their classes.
    is_at_school = SchoolClass.school_id.in_({post.school_id for post in posts})
    return and_(IS_PLACEMENT_IN_AUDIENCE, Post.id.in_([post.id for post in posts]), is_at_school)


def select_audience_guardians(posts: Collection[Post]) -> Select[UUID, UUID]:
    """Select the user id and post id for each guardian of a child in the audience."""
    return _join_posts(select_active_guardian_ids(), posts)


def select_sibling_guardians(posts: Collection[Post]) -> Select[UUID, UUID]:
    """Select the user id and post id for each guardian of an invited sibling."""
    guardians = select_sibling_ids().join(Guardianship, Guardianship.child_id == Sibling.id)
    return _join_posts(guardians, posts).where(Post.include_siblings)


def _join_posts(guardians: Select[UUID], posts: Collection[Post]) -> Select[UUID, UUID]:
    query = guardians.join(Post, build_audience_condition(posts))
    return query.with_only_columns(Guardianship.user_id, Post.id.label("post_id"))


def list_recipient_ids(session: Session, post: Post) -> set[UUID]:
    """Return the guardians of the children in the audience, without those added only through a sibling."""
    return set(session.scalars(select_audience_guardians([post])))


def list_post_scope_ids(post: Post) -> set[int]:
    """Return the sync scopes of `post` and of its comments."""
    scope_ids = {post.author.scope_id, *(target.school_class.scope_id for target in post.audience_classes)}
    if post.friend_group:
        scope_ids.add(post.friend_group.scope_id)
    # A grade's posts are in the school's scope, because the grade can get more classes later.
    return scope_ids | {post.school.scope_id} if post.is_for_grade_or_school else scope_ids


def list_sibling_guardians(session: Session, posts: Collection[Post]) -> list[tuple[UUID, User]]:
    """Return the post id and user for each guardian of an invited sibling who has no visible child in the audience."""
    sibling_posts = [post for post in posts if post.include_siblings]
    if not sibling_posts:
        return []
    sibling_guardians = select_sibling_guardians(sibling_posts)
    class_guardians = (
        select_audience_guardians(sibling_posts).join(Child, Child.id == Placement.child_id).where(~Child.is_hidden)
    )
    pairs = except_(sibling_guardians, class_guardians).subquery()
    query = select(pairs.c.post_id, User).join_from(pairs, User, User.id == pairs.c.user_id)
    return [(post_id, user) for post_id, user in session.execute(query)]
