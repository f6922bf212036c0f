"""Who receives a post now. The results include hidden families, so they never go into a response."""

from uuid import UUID

from sqlalchemy import and_, any_, bindparam, func, or_, select, tuple_
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement, SchoolClass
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

# SIBLING_GUARDIANS without the guardians of visible invited children. Skipping the siblings who are invited themselves
# saves most of the work for a whole school.
_INVITED = (
    AUDIENCE_GUARDIANS.join(Child, Child.id == Placement.child_id)
    .add_columns(Placement.child_id)
    .where(Post.id == bindparam("post_id"), ~Child.is_hidden)
    .cte("invited")
)
_OTHER_CHILD_IDS = (
    select(Guardianship.child_id)
    .where(Guardianship.user_id.in_(select(_INVITED.c.user_id)))
    .except_(select(_INVITED.c.child_id))
)
# With IN instead of an array, PostgreSQL overestimates the children and scans the guardianships of every school.
_SIBLING_GUARDIAN_QUERY = (
    select(User.id, User.scope_id)
    .join_from(Child, Guardianship)
    .join(User, User.id == Guardianship.user_id)
    .where(
        Child.id == any_(func.array(_OTHER_CHILD_IDS.scalar_subquery())),
        ~Child.is_hidden,
        Guardianship.user_id.not_in(select(_INVITED.c.user_id)),
    )
)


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


def load_sibling_guardian_scopes(session: Session, post: Post) -> dict[UUID, int]:
    """Return the scope id by user id, for each guardian of an invited sibling with no visible child in the audience."""
    if not post.include_siblings:
        return {}
    return dict(session.execute(_SIBLING_GUARDIAN_QUERY, {"post_id": post.id}).all())
