"""A user's read position and mute setting, which are recorded only in that user's own scope."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.messages import get_last_readable_sequence_number, require_readable_conversation
from ransel.conversations.models import ConversationState
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

_INSERT_STATE = insert(ConversationState).execution_options(dml_strategy="raw")
_KEY_COLUMNS = [ConversationState.conversation_id, ConversationState.user_id]
_NEW_READ_POSITION = _INSERT_STATE.excluded.last_read_sequence_number

# Returns no row if the stored position is as far or further.
_ADVANCE_READ_POSITION = _INSERT_STATE.on_conflict_do_update(
    index_elements=_KEY_COLUMNS,
    set_={ConversationState.last_read_sequence_number: _NEW_READ_POSITION},
    where=ConversationState.last_read_sequence_number < _NEW_READ_POSITION,
).returning(ConversationState.user_id)

_STORE_MUTE = _INSERT_STATE.on_conflict_do_update(
    index_elements=_KEY_COLUMNS, set_={ConversationState.is_muted: _INSERT_STATE.excluded.is_muted}
)


def mark_read(session: Session, user: User, conversation_id: UUID, sequence_number: int | None) -> None:
    """Advance the read position to `sequence_number`, or to the last message. It never moves back."""
    last_sequence_number = get_last_readable_sequence_number(session, user, conversation_id)
    if sequence_number is None or sequence_number > last_sequence_number:
        sequence_number = last_sequence_number
    row = {"conversation_id": conversation_id, "user_id": user.id, "last_read_sequence_number": sequence_number}
    if session.scalar(_ADVANCE_READ_POSITION, row):
        record_change(session, EntityType.CONVERSATION, conversation_id, [user.scope_id])


def set_muted(session: Session, user: User, conversation_id: UUID, *, is_muted: bool) -> None:
    require_readable_conversation(session, user, conversation_id)
    session.execute(_STORE_MUTE, {"conversation_id": conversation_id, "user_id": user.id, "is_muted": is_muted})
    record_change(session, EntityType.CONVERSATION, conversation_id, [user.scope_id])
