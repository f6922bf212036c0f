from uuid import UUID

from sqlalchemy import bindparam, select, text
from sqlalchemy.orm import Session

from ransel.access.conversations import (
    get_writable_conversation,
    get_writable_message,
    is_listed_member,
    require_available,
)
from ransel.conversations.changes import record_conversation
from ransel.conversations.models import Conversation, ConversationKind, Message
from ransel.conversations.schemas import MessageEntity, MessageInputBody
from ransel.conversations.serializers import serialize_message
from ransel.conversations.service import store_members
from ransel.core.clock import get_now
from ransel.core.errors import BusinessRuleError, ForbiddenError, InvalidInputError
from ransel.notifications.messages import notify_message_recipients
from ransel.photos.service import claim_photo
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import MessageNewFrame
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

# One statement numbers and inserts the message. It returns no row for a repeated client_id.
_INSERT_MESSAGE = select(Message).from_statement(
    text("""
        WITH conversation AS (
            UPDATE conversations SET last_sequence_number = last_sequence_number + 1
            WHERE id = :conversation_id AND NOT EXISTS (
                SELECT FROM messages
                WHERE sender_id = :sender_id AND client_id = :client_id AND conversation_id = :conversation_id
            )
            RETURNING last_sequence_number
        )
        INSERT INTO messages (id, created_at, conversation_id, sequence_number, sender_id, client_id, text)
        SELECT gen_random_uuid(), :now, :conversation_id, last_sequence_number, :sender_id, :client_id, :text
        FROM conversation
        RETURNING id, created_at, conversation_id, sequence_number, sender_id, client_id, text, photo_id, deleted_at
    """)
)

_SENT_MESSAGE_QUERY = select(Message).where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.sender_id == bindparam("sender_id"),
    Message.client_id == bindparam("client_id"),
)


def send_message(session: Session, user: User, conversation_id: UUID, data: MessageInputBody) -> MessageEntity:
    """Store and publish a message. Return its entity, which is the same for every reader."""
    if not data.text and data.photo_id is None:
        raise InvalidInputError({"text": "text must not be empty unless photoId is set."})
    key = {"conversation_id": conversation_id, "sender_id": user.id, "client_id": data.client_id}
    try:
        conversation, recipients = _prepare_conversation(session, user, conversation_id)
    except (ForbiddenError, BusinessRuleError):
        # The sender can have been blocked or removed after a first attempt whose response was lost.
        if sent_message := session.scalar(_SENT_MESSAGE_QUERY, key):
            return serialize_message(sent_message)
        raise

    message = session.scalar(_INSERT_MESSAGE, {**key, "text": data.text, "now": get_now()})
    if message is None:
        return serialize_message(session.scalars(_SENT_MESSAGE_QUERY, key).one())
    if data.photo_id:
        message.photo = claim_photo(session, user, data.photo_id)

    entity = serialize_message(message)
    record_change(session, EntityType.MESSAGE, message.id, [conversation.scope_id], signal=False)
    publish_frame(session, recipients, MessageNewFrame(type="message.new", message=entity))
    notify_message_recipients(session, [user_id for user_id, is_notified in recipients.items() if is_notified], entity)
    return entity


def _prepare_conversation(session: Session, user: User, conversation_id: UUID) -> tuple[Conversation, dict[UUID, bool]]:
    """Authorize a message, update the members for it, and return what `get_writable_conversation` does."""
    conversation, recipients = get_writable_conversation(session, user, conversation_id)
    if conversation.kind == ConversationKind.DIRECT:
        require_available(session, user, conversation.direct_user_ids)
        if new_ids := conversation.direct_user_ids - recipients.keys():
            store_members(session, conversation, new_ids)
            return get_writable_conversation(session, user, conversation_id)
    elif conversation.kind == ConversationKind.GROUP and not is_listed_member(session, conversation, user):
        # The message adds its sender to the member list.
        record_conversation(session, conversation)
    return conversation, recipients


def delete_message(session: Session, user: User, message_id: UUID) -> None:
    erase_message(session, get_writable_message(session, user, message_id))


def erase_message(session: Session, message: Message) -> None:
    """Erase the content and keep the row, because the app treats a missing sequence number as a gap to fetch."""
    if message.deleted_at:
        return
    message.text = ""
    message.photo = None
    message.deleted_at = get_now()
    conversation = session.get_one(Conversation, message.conversation_id)
    record_change(session, EntityType.MESSAGE, message.id, [conversation.scope_id])
