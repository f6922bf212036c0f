"""Who may write in a conversation, who receives a new message, and who is listed as a member."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, func, or_, select, true, union
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.messages import get_readable_message
from ransel.access.people import list_visible_guardians
from ransel.access.viewer import load_viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import Placement
from ransel.conversations.models import Conversation, ConversationKind, ConversationMember, ConversationState, Message
from ransel.core.errors import BusinessRuleError, ForbiddenError
from ransel.core.statements import match_any
from ransel.moderation.models import Block
from ransel.notifications.preferences import Preference, build_enabled_condition
from ransel.users.models import User

_RECIPIENT_IDS = union(
    select_active_guardian_ids().where(Placement.class_id == Conversation.class_id).correlate(Conversation),
    select(ConversationMember.user_id)
    .where(ConversationMember.conversation_id == Conversation.id, ConversationMember.left_at.is_(None))
    .correlate(Conversation),
)
_IS_MUTED = exists().where(
    ConversationState.conversation_id == bindparam("conversation_id"),
    ConversationState.user_id == User.id,
    ConversationState.is_muted,
)
_HAS_BLOCKED_SENDER = exists().where(Block.blocker_id == User.id, Block.blocked_id == bindparam("sender_id"))
_IS_NOTIFIED = build_enabled_condition(Preference.MESSAGES) & ~_IS_MUTED & ~_HAS_BLOCKED_SENDER
_RECIPIENTS = (
    select(func.array_agg(User.id).label("ids"), func.array_agg(_IS_NOTIFIED).label("notified_flags"))
    .where(User.id == any_(func.array(_RECIPIENT_IDS.scalar_subquery())))
    .lateral()
)
_LOCK_QUERY = (
    select(Conversation, _RECIPIENTS.c.ids, _RECIPIENTS.c.notified_flags)
    .join(_RECIPIENTS, true())
    .where(Conversation.id == bindparam("conversation_id"))
    .with_for_update(key_share=True, of=Conversation)
    .execution_options(populate_existing=True)
)

# ConversationMember has a visible child or one of `child_ids`, or has created the group or written in it.
IS_LISTED_MEMBER = or_(
    exists().where(
        Guardianship.user_id == ConversationMember.user_id,
        Child.id == Guardianship.child_id,
        ~Child.is_hidden | match_any(Child.id, "child_ids"),
    ),
    exists()
    .where(Conversation.id == ConversationMember.conversation_id, Conversation.creator_id == ConversationMember.user_id)
    .correlate(ConversationMember),
    exists().where(
        Message.conversation_id == ConversationMember.conversation_id, Message.sender_id == ConversationMember.user_id
    ),
)
_IS_LISTED_QUERY = (
    select(IS_LISTED_MEMBER)
    .select_from(ConversationMember)
    .where(
        ConversationMember.conversation_id == bindparam("conversation_id"),
        ConversationMember.user_id == bindparam("user_id"),
    )
)

_UNAVAILABLE_USER_QUERY = select(User.id).where(
    match_any(User.id, "user_ids"),
    User.deleted_at.is_not(None) | _HAS_BLOCKED_SENDER,
)


def is_listed_member(session: Session, conversation: Conversation, user: User) -> bool:
    """Return whether members outside the family of `user` see them in the member list."""
    parameters = {"conversation_id": conversation.id, "user_id": user.id, "child_ids": []}
    return bool(session.scalar(_IS_LISTED_QUERY, parameters))


def get_writable_conversation(
    session: Session, user: User, conversation_id: UUID
) -> tuple[Conversation, dict[UUID, bool]]:
    """Lock the conversation. Return it with its recipients' ids, each mapped to whether `user` may notify them.

    The lock orders messages and membership changes. The recipients include hidden families.
    """
    parameters = {"conversation_id": conversation_id, "sender_id": user.id}
    row = session.execute(_LOCK_QUERY, parameters).first()
    if row and row.Conversation.kind != ConversationKind.CLASS:
        # The statement saw the members from before it waited for the lock. A class's members change without the lock.
        row = session.execute(_LOCK_QUERY, parameters).one()
    if row is None or user.id not in (row.ids or ()):
        raise ForbiddenError
    return row.Conversation, dict(zip(row.ids, row.notified_flags, strict=True))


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
    if session.scalar(_UNAVAILABLE_USER_QUERY, {"user_ids": user_ids, "sender_id": user.id}):
        raise BusinessRuleError("recipient_unavailable", "A recipient does not accept messages from this user.")
