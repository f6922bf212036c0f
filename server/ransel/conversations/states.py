"""A user's read position and mute setting, which are recorded only in that user's own scope."""

from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.conversations import get_readable_conversation, select_readable_messages
from ransel.access.viewer import load_viewer
from ransel.conversations.models import ConversationState, Message
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User


def mark_read(session: Session, user: User, conversation_id: UUID, sequence_number: int | None) -> None:
    """Advance the read position to `sequence_number`, or to the last message. It never moves back."""
    viewer = load_viewer(session, user)
    get_readable_conversation(session, viewer, conversation_id)
    # The conversation's own counter would tell a past member how many messages were written later.
    messages = select_readable_messages(viewer).where(Message.conversation_id == conversation_id)
    last_sequence_number = session.scalar(messages.with_only_columns(func.max(Message.sequence_number))) or 0
    if sequence_number is None or sequence_number > last_sequence_number:
        sequence_number = last_sequence_number
    state = _lock_state(session, user, conversation_id)
    if sequence_number > state.last_read_sequence_number:
        state.last_read_sequence_number = sequence_number
        record_change(session, EntityType.CONVERSATION, conversation_id, [user.scope_id])


def set_muted(session: Session, user: User, conversation_id: UUID, *, is_muted: bool) -> None:
    get_readable_conversation(session, load_viewer(session, user), conversation_id)
    _lock_state(session, user, conversation_id).is_muted = is_muted
    record_change(session, EntityType.CONVERSATION, conversation_id, [user.scope_id])


def _lock_state(session: Session, user: User, conversation_id: UUID) -> ConversationState:
    key = {"conversation_id": conversation_id, "user_id": user.id}
    session.execute(insert(ConversationState).values(key).on_conflict_do_nothing())
    return session.get_one(ConversationState, key, with_for_update=True)
