"""Sends frames through Redis to users' sockets on every server process, after the commit."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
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


ENVELOPE_LIST = TypeAdapter(list[Envelope])


def publish_frame(session: Session, user_ids: Iterable[UUID], frame: AnyServerFrame) -> None:
    _publish_envelope(session, Envelope(user_ids=list(user_ids), frame=frame.model_dump_json()))


def publish_revocation(session: Session, user_id: UUID, auth_session_id: UUID) -> None:
    _publish_envelope(session, Envelope(user_ids=[user_id], revoked_auth_session_id=auth_session_id))


def _publish_envelope(session: Session, envelope: Envelope) -> None:
    """A transaction's envelopes are one Redis message, so that each socket gets its frames in one write."""
    if not envelope.user_ids:
        return
    envelopes: list[Envelope] = session.info.setdefault("envelopes", [])
    if not envelopes:
        run_after_commit(session, lambda: get_redis().publish(CHANNEL, ENVELOPE_LIST.dump_json(envelopes)))
    envelopes.append(envelope)
