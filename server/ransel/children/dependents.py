"""Records the posts, comments, notifications and groups whose sync data depends on a visible child's family.

The statements are small and start from the family's ids, because PostgreSQL needs longer to plan one large join.
"""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, Uuid, any_, bindparam, exists, func, null, select, union_all
from sqlalchemy.orm import Session, aliased

from ransel.access.announcements import select_counted_reads
from ransel.access.members import select_co_guardian_ids
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.announcements.models import MoneyCollection
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, PlacementStatus, SchoolClass
from ransel.comments.models import Comment
from ransel.conversations.models import IS_READER, Conversation, ConversationKind, ConversationMember
from ransel.core.statements import match_any
from ransel.events.models import Rsvp
from ransel.friend_groups.models import FriendGroup
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.photos.models import Photo, PostPhoto
from ransel.posts.models import AudienceClass, AudienceGrade, Post, PostKind
from ransel.posts.recipients import IS_PLACEMENT_IN_AUDIENCE
from ransel.schools.models import School
from ransel.sync.changes import record_change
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
_READ_ANNOUNCEMENT_QUERY = (
    select(Post.id, User.scope_id).join(Post.author).where(Post.id == any_(func.array(_READ_ANNOUNCEMENT_IDS)))
)

_GROUP_QUERY = (
    select(Conversation.id, Conversation.scope_id)
    .join(ConversationMember)
    .where(
        Conversation.kind == ConversationKind.GROUP, match_any(ConversationMember.user_id, "guardian_ids"), IS_READER
    )
)

_OwnGuardianship = aliased(Guardianship)
# Each relative, with the placement of another family's child whose sibling is the relative's own.
_SIBLING_LINK_QUERY = (
    select_sibling_ids()
    .join(Guardianship, Guardianship.child_id == Sibling.id)
    .with_only_columns(Guardianship.user_id, Placement.id)
    .where(
        Guardianship.user_id == any_(func.array(select_co_guardian_ids("guardian_ids").scalar_subquery())),
        Child.id.not_in(select(_OwnGuardianship.child_id).where(_OwnGuardianship.user_id == Guardianship.user_id)),
    )
    .distinct()
)
_NOTIFICATION_IDS = select(Notification.id).where(
    Notification.target_id == Post.id,
    NotificationRecipient.notification_id == Notification.id,
    NotificationRecipient.user_id == User.id,
)
_SIBLING_EVENT_QUERY = (
    select(Post.id, func.array(_NOTIFICATION_IDS.scalar_subquery()), User.scope_id)
    .join_from(Placement, SchoolClass)
    .join(Post, IS_PLACEMENT_IN_AUDIENCE)
    .join(User, User.id == bindparam("user_id"))
    .where(match_any(Placement.id, "placement_ids"), Post.include_siblings)
)


def record_dependents(session: Session, child: Child) -> None:
    _record_posts(session, child)
    _record_sibling_invitations(session, child)
    # A group lists the guardians of visible children.
    for conversation_id, scope_id in session.execute(_GROUP_QUERY, {"guardian_ids": child.guardian_ids}):
        record_change(session, EntityType.CONVERSATION, conversation_id, [scope_id])
    if child.member_placements:
        # Only its author gets an announcement's reader count.
        for announcement_id, scope_id in session.execute(_READ_ANNOUNCEMENT_QUERY, {"child_id": child.id}).all():
            record_change(session, EntityType.ANNOUNCEMENT, announcement_id, [scope_id])


def _record_posts(session: Session, child: Child) -> None:
    """Record the events that count the child, and the content that only the family's classes get."""
    parameters = {"guardian_ids": child.guardian_ids}
    restricted_content = session.execute(_RESTRICTED_CONTENT_QUERY, parameters).all() if child.member_placements else []
    post_ids = {post_id for post_id, _ in restricted_content}

    scope_ids_by_post_id = {}
    for post_id, kind, scope_ids in session.execute(_POST_QUERY, {"child_id": child.id, "post_ids": post_ids}).all():
        record_change(session, EntityType(kind), post_id, scope_ids)
        scope_ids_by_post_id[post_id] = scope_ids
    for post_id, comment_id in restricted_content:
        if comment_id:
            record_change(session, EntityType.COMMENT, comment_id, scope_ids_by_post_id.get(post_id, []))


def _record_sibling_invitations(session: Session, child: Child) -> None:
    """Record events and their notifications for the relatives who can gain or lose them, since they read no class."""
    placement_ids_by_user_id = defaultdict(list)
    for user_id, placement_id in session.execute(_SIBLING_LINK_QUERY, {"guardian_ids": child.guardian_ids}):
        placement_ids_by_user_id[user_id].append(placement_id)
    for user_id, placement_ids in placement_ids_by_user_id.items():
        events = session.execute(_SIBLING_EVENT_QUERY, {"user_id": user_id, "placement_ids": placement_ids})
        for event_id, notification_ids, scope_id in events:
            record_change(session, EntityType.EVENT, event_id, [scope_id])
            for notification_id in notification_ids:
                record_change(session, EntityType.NOTIFICATION, notification_id, [scope_id])
