from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, or_, select, true, union
from sqlalchemy.orm import Session

from ransel.access.conversations import select_readable_messages
from ransel.access.viewer import Viewer
from ransel.conversations.models import Conversation, Message
from ransel.conversations.serializers import MESSAGES_PER_PAGE, serialize_conversations, serialize_messages
from ransel.conversations.viewer_state import READ_POSITION, VIEWER_STATE_QUERY
from ransel.moderation.models import Block
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource


def _select_latest_message_ids(viewer: Viewer, scope_ids: Collection[int]) -> Select[UUID]:
    latest_messages = (
        select_readable_messages(viewer)
        .with_only_columns(Message.id)
        .where(Message.conversation_id == Conversation.id)
        .order_by(Message.sequence_number.desc())
        .limit(MESSAGES_PER_PAGE)
        .lateral()
    )
    query = select(latest_messages.c.id).join_from(Conversation, latest_messages, true())
    return query.where(Conversation.scope_id.in_(scope_ids))


def _select_uncounted_message_ids(viewer: Viewer, scope_ids: Collection[int]) -> Select[UUID]:
    """The app counts each message after the read position as unread, unless it has stored it as one of these."""
    conversations = (
        VIEWER_STATE_QUERY.with_only_columns(Conversation.id, READ_POSITION.label("read_position"))
        .where(Conversation.scope_id.in_(scope_ids))
        .cte()
        .prefix_with("MATERIALIZED")
    )
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == viewer.user.id)
    return (
        select_readable_messages(viewer)
        .with_only_columns(Message.id)
        .join(conversations, conversations.c.id == Message.conversation_id)
        .where(
            Message.sequence_number > conversations.c.read_position,
            or_(
                Message.sender_id == viewer.user.id, Message.sender_id.in_(blocked_ids), Message.deleted_at.is_not(None)
            ),
        )
    )


def _list_snapshot_message_ids(session: Session, viewer: Viewer, scope_ids: Collection[int]) -> Sequence[UUID]:
    query = union(_select_latest_message_ids(viewer, scope_ids), _select_uncounted_message_ids(viewer, scope_ids))
    return session.scalars(query, {"viewer_id": viewer.user.id}).all()


SOURCES = [
    SyncSource(EntityType.CONVERSATION, serialize_conversations),
    SyncSource(EntityType.MESSAGE, serialize_messages, _list_snapshot_message_ids),
]
