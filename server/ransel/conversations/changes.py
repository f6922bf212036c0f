from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.conversations.models import Conversation
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import MembershipChangedFrame
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType


def record_conversation(session: Session, conversation: Conversation) -> None:
    record_change(session, EntityType.CONVERSATION, conversation.id, [conversation.scope_id])


def record_membership_change(session: Session, conversation: Conversation, recipient_ids: Iterable[UUID]) -> None:
    record_conversation(session, conversation)
    frame = MembershipChangedFrame(type="membership.changed", conversation_id=conversation.id)
    publish_frame(session, recipient_ids, frame)
