from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import Session

from ransel.access.conversations import select_readable_messages
from ransel.access.viewer import Viewer
from ransel.conversations.models import Conversation, Message
from ransel.conversations.serializers import MESSAGES_PER_PAGE, serialize_conversations, serialize_messages
from ransel.sync.models import EntityType
from ransel.sync.source import SyncSource


def _list_latest_message_ids(session: Session, viewer: Viewer, scope_ids: Collection[int]) -> Sequence[UUID]:
    latest_messages = (
        select_readable_messages(viewer)
        .with_only_columns(Message.id)
        .where(Message.conversation_id == Conversation.id)
        .order_by(Message.sequence_number.desc())
        .limit(MESSAGES_PER_PAGE)
        .lateral()
    )
    query = select(latest_messages.c.id).join_from(Conversation, latest_messages, true())
    return session.scalars(query.where(Conversation.scope_id.in_(scope_ids))).all()


SOURCES = [
    SyncSource(EntityType.CONVERSATION, serialize_conversations),
    SyncSource(EntityType.MESSAGE, serialize_messages, _list_latest_message_ids),
]
