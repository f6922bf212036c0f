"""Who may read and write which conversations and messages, and who receives a new message."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, or_, select, union
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.people import list_visible_guardians
from ransel.access.viewer import Viewer, load_viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement
from ransel.conversations.models import IS_READER, Conversation, ConversationMember, ConversationState, Message
from ransel.core.errors import BusinessRuleError, ForbiddenError
from ransel.moderation.models import Block
from ransel.notifications.preferences import Preference, build_enabled_condition
from ransel.users.models import User

_LOCK_QUERY = (
    select(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)

_RECIPIENTS = union(
    select_active_guardian_ids().where(Placement.class_id == bindparam("class_id")),
    select(ConversationMember.user_id).where(
        ConversationMember.conversation_id == bindparam("conversation_id"), ConversationMember.left_at.is_(None)
    ),
).subquery()

_IS_MUTED = exists().where(
    ConversationState.conversation_id == bindparam("conversation_id"),
    ConversationState.user_id == _RECIPIENTS.c.user_id,
    ConversationState.is_muted,
)
_HAS_BLOCKED_SENDER = exists().where(
    Block.blocker_id == _RECIPIENTS.c.user_id, Block.blocked_id == bindparam("sender_id")
)
_IS_NOTIFIED = build_enabled_condition(Preference.MESSAGES) & ~_IS_MUTED & ~_HAS_BLOCKED_SENDER
_RECIPIENT_QUERY = select(User.id, _IS_NOTIFIED).join_from(_RECIPIENTS, User, User.id == _RECIPIENTS.c.user_id)


def select_joined_conversation_ids(user: User) -> Select[UUID]:
    return select(ConversationMember.conversation_id).where(ConversationMember.user_id == user.id, IS_READER)


def build_readable_conversation_condition(viewer: Viewer) -> ColumnElement[bool]:
    joined_ids = select_joined_conversation_ids(viewer.user)
    return Conversation.class_id.in_(viewer.class_ids) | Conversation.id.in_(joined_ids)


def build_unlisted_member_condition(own_child_ids: Collection[UUID] = ()) -> ColumnElement[bool]:
    """ConversationMember has no visible child, and has neither created the group nor written in it.

    A guardian of one of `own_child_ids` is always listed.
    """
    has_visible_child = exists().where(
        Guardianship.user_id == ConversationMember.user_id,
        Child.id == Guardianship.child_id,
        ~Child.is_hidden | Child.id.in_(own_child_ids),
    )
    is_creator = exists().where(
        Conversation.id == ConversationMember.conversation_id, Conversation.creator_id == ConversationMember.user_id
    )
    has_message = exists().where(
        Message.conversation_id == ConversationMember.conversation_id, Message.sender_id == ConversationMember.user_id
    )
    return ~has_visible_child & ~is_creator & ~has_message


def is_unlisted_member(session: Session, conversation: Conversation, user: User) -> bool:
    query = select(ConversationMember.user_id).filter_by(conversation_id=conversation.id, user_id=user.id)
    return session.scalar(query.where(build_unlisted_member_condition())) is not None


def select_readable_messages(viewer: Viewer) -> Select[Message]:
    """A group shows messages since the viewer joined, and a class all. Both end when the viewer's placement did."""
    joined_before_message = select_joined_conversation_ids(viewer.user).where(
        ConversationMember.conversation_id == Message.conversation_id,
        ConversationMember.first_sequence_number <= Message.sequence_number,
        ConversationMember.left_at.is_(None) | (Message.created_at <= ConversationMember.left_at),
    )
    in_current_class = Message.conversation_id.in_(
        [membership.conversation_id for membership in viewer.active_memberships]
    )
    in_past_classes = [
        and_(Message.conversation_id == membership.conversation_id, Message.created_at <= membership.ended_at)
        for membership in viewer.memberships
        if membership.ended_at
    ]
    return select(Message).where(or_(in_current_class, *in_past_classes, joined_before_message.exists()))


def can_read_message(session: Session, viewer: Viewer, message: Message) -> bool:
    return session.scalar(select_readable_messages(viewer).where(Message.id == message.id)) is not None


def get_readable_message(session: Session, user: User, message_id: UUID) -> Message:
    message = session.scalar(select_readable_messages(load_viewer(session, user)).where(Message.id == message_id))
    if message is None:
        raise ForbiddenError
    return message


def get_readable_conversation(session: Session, viewer: Viewer, conversation_id: UUID) -> Conversation:
    query = select(Conversation).where(Conversation.id == conversation_id)
    conversation = session.scalar(query.where(build_readable_conversation_condition(viewer)))
    if conversation is None:
        raise ForbiddenError
    return conversation


def get_writable_conversation(
    session: Session, user: User, conversation_id: UUID
) -> tuple[Conversation, dict[UUID, bool]]:
    """Lock the conversation. Return it with its recipients' ids, each mapped to whether `user` may notify them.

    The lock orders messages and membership changes. The recipients include hidden families.
    """
    conversation = session.scalar(_LOCK_QUERY, {"conversation_id": conversation_id})
    if conversation is None:
        raise ForbiddenError
    parameters = {"conversation_id": conversation.id, "class_id": conversation.class_id, "sender_id": user.id}
    recipients = dict(session.execute(_RECIPIENT_QUERY, parameters).all())
    if user.id not in recipients:
        raise ForbiddenError
    return conversation, recipients


def get_writable_message(session: Session, user: User, message_id: UUID) -> Message:
    message = get_readable_message(session, user, message_id)
    if message.sender_id != user.id:
        raise ForbiddenError
    get_writable_conversation(session, user, message.conversation_id)
    return message


def require_reachable(session: Session, user: User, user_ids: set[UUID]) -> None:
    guardians = list_visible_guardians(session, load_viewer(session, user), user_ids)
    if {guardian.user.id for guardian in guardians if guardian.is_reachable} != user_ids:
        raise ForbiddenError


def require_available(session: Session, user: User, user_ids: Collection[UUID]) -> None:
    """Reject a recipient who has blocked `user` or deleted their account, without telling which of the two."""
    has_blocked_user = exists().where(Block.blocker_id == User.id, Block.blocked_id == user.id)
    query = select(User.id).where(User.id.in_(user_ids), User.deleted_at.is_not(None) | has_blocked_user)
    if session.scalar(query.limit(1)):
        raise BusinessRuleError("recipient_unavailable", "A recipient does not accept messages from this user.")
