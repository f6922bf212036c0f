"""Handles one client frame as a route handles a request: authenticated, rate limited, and in one transaction."""

from http import HTTPStatus

from pydantic import ValidationError
from pydantic_core import from_json
from sqlalchemy.orm import Session

from ransel.auth.sessions import get_valid_auth_session
from ransel.conversations.messages import send_message
from ransel.conversations.states import mark_read
from ransel.core.database import create_session
from ransel.core.error_handlers import convert_exception
from ransel.core.errors import ApiError, InvalidInputError
from ransel.core.limits import MAX_FRAME_BYTES
from ransel.core.rate_limits import consume_write_limit
from ransel.core.schemas import Schema
from ransel.realtime.connection import Connection
from ransel.realtime.schemas import (
    AnyServerFrame,
    ClientFrame,
    MessageAckFrame,
    MessageSendFrame,
    PingFrame,
    PongFrame,
    ReadFrame,
)
from ransel.users.models import User


class _FrameReference(Schema):
    client_id: str


def handle_frame(connection: Connection, data: str | bytes) -> None:
    try:
        consume_write_limit(connection.user_id)
        with create_session() as session, session.begin():
            user = get_valid_auth_session(session, connection.auth_session_id).user
            reply = _dispatch_frame(session, user, _validate_frame(_decode_frame(data)))
    except Exception as error:
        connection.send_error(convert_exception(error), _find_client_id(data))
    else:
        if reply:
            connection.send_frame(reply)


def verify_connection(connection: Connection) -> None:
    """Close the socket if its auth session has ended without this process receiving a revocation."""
    try:
        # It ends in a commit, because psycopg discards the connection's prepared statements at a rollback.
        with create_session() as session, session.begin():
            get_valid_auth_session(session, connection.auth_session_id)
    except Exception as error:
        connection.send_error(convert_exception(error))


def _decode_frame(data: str | bytes) -> object:
    encoded_data = data.encode() if isinstance(data, str) else data
    if len(encoded_data) > MAX_FRAME_BYTES:
        message = f"The frame exceeds {MAX_FRAME_BYTES} bytes."
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message)
    try:
        return from_json(encoded_data)
    except ValueError as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "malformed_json", f"The frame is not valid JSON: {error}.") from error


def _validate_frame(payload: object) -> ClientFrame:
    try:
        return ClientFrame.model_validate(payload)
    except ValidationError as error:
        # An error without a location means that `type` selects no frame schema.
        fields = {str(detail["loc"][-1]) if detail["loc"] else "type": detail["msg"] for detail in error.errors()}
        raise InvalidInputError(fields) from error


def _dispatch_frame(session: Session, user: User, client_frame: ClientFrame) -> AnyServerFrame | None:
    match frame := client_frame.root:
        case MessageSendFrame():
            message = send_message(session, user, frame.conversation_id, frame)
            return MessageAckFrame(type="message.ack", client_id=frame.client_id, id=message.id, message=message)
        case ReadFrame():
            mark_read(session, user, frame.conversation_id, frame.sequence_number)
            return None
        case PingFrame():
            return PongFrame(type="pong")


def _find_client_id(data: str | bytes) -> str | None:
    try:
        return _FrameReference.model_validate_json(data).client_id
    except ValidationError:
        return None
