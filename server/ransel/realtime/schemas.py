from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from ransel.conversations.schemas import MessageEntity, MessageInputBody, ReadInput
from ransel.core.errors import ErrorBody
from ransel.core.schemas import Schema
from ransel.notifications.schemas import NotificationEntity


class SocketToken(Schema):
    token: str


class MessageSendFrame(MessageInputBody):
    type: Literal["message.send"]
    conversation_id: UUID


class ReadFrame(ReadInput):
    type: Literal["read"]
    conversation_id: UUID


class PingFrame(Schema):
    """The app's heartbeat. JavaScript cannot observe WebSocket ping and pong control frames."""

    type: Literal["ping"]


class ClientFrame(RootModel[MessageSendFrame | ReadFrame | PingFrame]):
    root: MessageSendFrame | ReadFrame | PingFrame = Field(discriminator="type")


class MessageNewFrame(Schema):
    type: Literal["message.new"]
    message: MessageEntity


class MessageAckFrame(Schema):
    type: Literal["message.ack"]
    client_id: str
    id: UUID
    message: MessageEntity


class MembershipChangedFrame(Schema):
    type: Literal["membership.changed"]
    conversation_id: UUID


class SyncChangedFrame(Schema):
    type: Literal["sync.changed"]


class NotificationNewFrame(Schema):
    type: Literal["notification.new"]
    notification: NotificationEntity


class PongFrame(Schema):
    type: Literal["pong"]


class ErrorFrame(Schema):
    type: Literal["error"]
    client_id: str | None
    status: int
    body: ErrorBody


AnyServerFrame = (
    MessageNewFrame
    | MessageAckFrame
    | MembershipChangedFrame
    | SyncChangedFrame
    | NotificationNewFrame
    | PongFrame
    | ErrorFrame
)


class ServerFrame(RootModel[AnyServerFrame]):
    root: AnyServerFrame = Field(discriminator="type")
