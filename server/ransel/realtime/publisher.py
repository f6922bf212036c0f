"""Sends frames through Redis to users' sockets on every server process, after the commit."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from ransel.core.database import run_after_commit
from ransel.core.redis import get_redis
from ransel.realtime.schemas import AnyServerFrame

CHANNEL = "ransel:sockets"


class Envelope(BaseModel):
    user_ids: list[UUID]
    # JSON text, so that it is serialized once for all sockets.
    frame: str | None = None
    revoked_auth_session_id: UUID | None = None


def publish_frame(session: Session, user_ids: Iterable[UUID], frame: AnyServerFrame) -> None:
    _publish_envelope(session, Envelope(user_ids=list(user_ids), frame=frame.model_dump_json()))


def publish_revocation(session: Session, user_id: UUID, auth_session_id: UUID) -> None:
    _publish_envelope(session, Envelope(user_ids=[user_id], revoked_auth_session_id=auth_session_id))


def _publish_envelope(session: Session, envelope: Envelope) -> None:
    if envelope.user_ids:
        run_after_commit(session, lambda: get_redis().publish(CHANNEL, envelope.model_dump_json()))
