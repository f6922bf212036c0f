from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, or_, select, union
from sqlalchemy.orm import Session

from ransel.access.messages import HISTORIES, IS_IN_HISTORY
from ransel.access.viewer import Viewer
from ransel.conversations.history import (
    MESSAGES_PER_PAGE,
    READ_POSITION,
    READABLE_CONVERSATIONS,
    select_latest_message_ids,
)
from ransel.conversations.models import Conversation, Message
from ransel.conversations.serializers import serialize_conversations, serialize_messages
from ransel.core.statements import match_any
from ransel.moderation.models import Block
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource

_READ_POSITIONS = (
    READABLE_CONVERSATIONS.with_only_columns(Conversation.id, READ_POSITION)
    .where(match_any(Conversation.scope_id, "scope_ids"))
    .cte()
    .prefix_with("MATERIALIZED")
)

_LATEST_MESSAGE_IDS = select_latest_message_ids(MESSAGES_PER_PAGE).where(
    HISTORIES.c.conversation_id.in_(select(_READ_POSITIONS.c.id))
)

# The app counts each message after the read position as unread, unless it has stored it as one of these.
_UNCOUNTED_MESSAGES = select(Message.id).where(
    IS_IN_HISTORY,
    Message.sequence_number > _READ_POSITIONS.c.read_position,
    or_(
        Message.sender_id == bindparam("viewer_id"),
        Message.sender_id.in_(select(Block.blocked_id).where(Block.blocker_id == bindparam("viewer_id"))),
        Message.deleted_at.is_not(None),
    ),
)
# As a plain join, the index scan would start at the history's first message rather than at the read position.
_UNCOUNTED_MESSAGE_IDS = select(func.unnest(func.array(_UNCOUNTED_MESSAGES.scalar_subquery()))).join_from(
    HISTORIES, _READ_POSITIONS, _READ_POSITIONS.c.id == HISTORIES.c.conversation_id
)

_SNAPSHOT_QUERY = union(_LATEST_MESSAGE_IDS, _UNCOUNTED_MESSAGE_IDS)


def _list_snapshot_message_ids(session: Session, viewer: Viewer, scope_ids: Collection[int]) -> Sequence[UUID]:
    return session.scalars(_SNAPSHOT_QUERY, {"viewer_id": viewer.user.id, "scope_ids": scope_ids}).all()


SOURCES = [
    SyncSource(EntityType.CONVERSATION, serialize_conversations),
    SyncSource(EntityType.MESSAGE, serialize_messages, _list_snapshot_message_ids),
]
