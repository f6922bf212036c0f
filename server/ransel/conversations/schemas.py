from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.conversations.models import ConversationKind
from ransel.core.schemas import ClientId, MessageText, Schema
from ransel.photos.schemas import PhotoReference
from ransel.users.schemas import Person


class ConversationEntity(Schema):
    type: Literal["conversation"]
    id: UUID
    kind: ConversationKind
    name: str | None
    class_id: UUID | None
    members: list[Person]
    last_read_sequence_number: int
    is_muted: bool
    is_read_only: bool
    created_at: datetime


class MessageEntity(Schema):
    type: Literal["message"]
    id: UUID
    client_id: str
    conversation_id: UUID
    sequence_number: int
    sender: Person
    text: str
    photo: PhotoReference | None
    is_deleted: bool
    sent_at: datetime


class MessageInputBody(Schema):
    client_id: ClientId
    text: MessageText
    photo_id: UUID | None = None


class ReadInput(Schema):
    sequence_number: int | None = Field(None, ge=0, description="The conversation's last message by default.")
