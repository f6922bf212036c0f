from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ransel.conversations.models import ConversationKind
from ransel.core.limits import MAX_GROUP_MEMBERS
from ransel.core.schemas import ClientId, MessageText, Schema, ShortText
from ransel.photos.schemas import PhotoReference
from ransel.users.schemas import Person

MAX_SEQUENCE_NUMBER = 2**31 - 1


class ConversationEntity(Schema):
    type: Literal["conversation"]
    id: UUID
    kind: ConversationKind
    name: str | None
    class_id: UUID | None
    members: list[Person]
    first_sequence_number: int = Field(description="The viewer can read the messages from this one on.")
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


class MessagePageQuery(Schema):
    before: int = Field(MAX_SEQUENCE_NUMBER, ge=1, le=MAX_SEQUENCE_NUMBER, description="An exclusive sequence number.")


class MessagePage(Schema):
    messages: list[MessageEntity] = Field(description="Oldest first.")
    has_more: bool


class ConversationMembersInput(Schema):
    client_id: ClientId
    member_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_GROUP_MEMBERS)]


class ConversationInput(ConversationMembersInput):
    """One other member and no name gives the pair's direct conversation. Anything else creates a group."""

    name: ShortText | None = None


class ConversationUpdate(Schema):
    name: ShortText = Field(description="An empty name removes the group's name.")


class MuteInput(Schema):
    is_muted: bool
