"""Finds the posts, comments and groups whose sync data depends on a visible child's family.

The statements are small and start from the family's ids, because PostgreSQL needs longer to plan one large join.
"""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, Uuid, any_, bindparam, exists, func, literal, null, select, union_all
from sqlalchemy.orm import Session

from ransel.access.announcements import select_counted_reads
from ransel.announcements.models import MoneyCollection
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus, SchoolClass
from ransel.comments.models import Comment
from ransel.conversations.models import IS_READER, Conversation, ConversationKind, ConversationMember
from ransel.core.statements import match_any
from ransel.events.models import Rsvp
from ransel.friend_groups.models import FriendGroup
from ransel.photos.models import Photo, PostPhoto
from ransel.posts.models import AudienceClass, AudienceGrade, Post, PostKind
from ransel.posts.recipients import IS_PLACEMENT_IN_AUDIENCE
from ransel.schools.models import School
from ransel.sync.models import EntityType
from ransel.users.models import User

# An unverified class gets only the photos and Vipps numbers of the guardians in its class list.
_IS_FAMILY_PHOTO = match_any(Photo.uploader_id, "guardian_ids")
_RESTRICTED_CONTENT_QUERY: CompoundSelect[UUID, UUID | None] = union_all(
    select(Comment.post_id, Comment.id).join(Photo).where(_IS_FAMILY_PHOTO),
    select(PostPhoto.post_id, null()).join(Photo).where(_IS_FAMILY_PHOTO),
    select(Post.id, null()).where(
        Post.id == MoneyCollection.announcement_id, match_any(Post.author_id, "guardian_ids")
    ),
)

_EVENT_IDS = union_all(
    select(Post.id)
    .join_from(Placement, SchoolClass)
    .join(Post, IS_PLACEMENT_IN_AUDIENCE)
    .where(
        Placement.child_id == bindparam("child_id"), Placement.status.in_(MEMBER_STATUSES), Post.kind == PostKind.EVENT
    )
    .correlate(None),
    # A sibling counts only in the events that it has answered.
    select(Rsvp.event_id).where(Rsvp.child_id == bindparam("child_id")),
)

_IS_AUTHOR_IN_AUDIENCE = exists().where(
    Guardianship.user_id == Post.author_id,
    Placement.child_id == Guardianship.child_id,
    Placement.status == PlacementStatus.ACTIVE,
    SchoolClass.id == Placement.class_id,
    IS_PLACEMENT_IN_AUDIENCE,
)
_POST_SCOPE_IDS = union_all(
    select(SchoolClass.scope_id).join(AudienceClass).where(AudienceClass.post_id == Post.id).correlate(Post),
    select(FriendGroup.scope_id).where(FriendGroup.id == Post.friend_group_id).correlate(Post),
    select(School.scope_id)
    .where(
        School.id == Post.school_id,
        Post.school_wide_since.is_not(None) | exists().where(AudienceGrade.post_id == Post.id).correlate(Post),
    )
    .correlate(Post),
    # An author in the audience reads one of the other scopes.
    select(User.scope_id).where(User.id == Post.author_id, ~_IS_AUTHOR_IN_AUDIENCE.correlate(Post)).correlate(Post),
)
_POST_QUERY = select(Post.id, Post.kind, func.array(_POST_SCOPE_IDS.scalar_subquery())).where(
    Post.id == any_(func.array(_EVENT_IDS.scalar_subquery()) + bindparam("post_ids", type_=ARRAY(Uuid)))
)

_READ_ANNOUNCEMENT_IDS = (
    select_counted_reads().where(Child.id == bindparam("child_id")).correlate(None).scalar_subquery()
)
_LISTING_QUERY = union_all(
    # Only its author gets an announcement's reader count.
    select(literal(EntityType.ANNOUNCEMENT.value), Post.id, User.scope_id)
    .join_from(Post, User)
    .where(Post.id == any_(func.array(_READ_ANNOUNCEMENT_IDS))),
    # A group lists the guardians of visible children.
    select(literal(EntityType.CONVERSATION.value), Conversation.id, Conversation.scope_id)
    .join_from(Conversation, ConversationMember)
    .where(
        Conversation.kind == ConversationKind.GROUP, match_any(ConversationMember.user_id, "guardian_ids"), IS_READER
    ),
)


class Dependent(NamedTuple):
    entity_type: EntityType
    entity_id: UUID
    scope_ids: Sequence[int]


def list_dependents(session: Session, child: Child) -> list[Dependent]:
    parameters = {"child_id": child.id, "guardian_ids": child.guardian_ids}
    dependents = _list_posts(session, child)
    for entity_type, entity_id, scope_id in session.execute(_LISTING_QUERY, parameters).all():
        dependents.append(Dependent(EntityType(entity_type), entity_id, [scope_id]))
    return dependents


def _list_posts(session: Session, child: Child) -> list[Dependent]:
    """Return the events that count the child, and the content that only the family's classes get."""
    parameters = {"guardian_ids": child.guardian_ids}
    restricted_content = session.execute(_RESTRICTED_CONTENT_QUERY, parameters).all() if child.member_placements else []
    rows = session.execute(
        _POST_QUERY, {"child_id": child.id, "post_ids": [post_id for post_id, _ in restricted_content]}
    )
    posts = [Dependent(EntityType(kind), post_id, scope_ids) for post_id, kind, scope_ids in rows.all()]
    posts_by_id = {post.entity_id: post for post in posts}
    return posts + [
        Dependent(EntityType.COMMENT, comment_id, posts_by_id[post_id].scope_ids)
        for post_id, comment_id in restricted_content
        if comment_id and post_id in posts_by_id
    ]
