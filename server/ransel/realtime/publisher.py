"""Sends frames through Redis to users' sockets on every server process, after the commit."""

from collections.abc import Iterable
from typing import Generic, TypedDict, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.orm import Session

from ransel.core.database import run_after_commit
from ransel.core.redis import get_redis
from ransel.realtime.schemas import AnyServerFrame

CHANNEL = "ransel:sockets"

# Ids are published as UUIDs and received as strings, because every process would otherwise parse all of them.
IdT = TypeVar("IdT", UUID, str)


class Envelope(TypedDict, Generic[IdT]):
    user_ids: list[IdT]
    # JSON text, so that it is serialized once for all sockets.
    frame: str | None
    revoked_auth_session_id: IdT | None


def publish_frame(session: Session, user_ids: Iterable[UUID], frame: AnyServerFrame) -> None:
    envelope = Envelope(user_ids=list(user_ids), frame=frame.model_dump_json(), revoked_auth_session_id=None)
    _publish_envelope(session, envelope)


def publish_revocation(session: Session, user_id: UUID, auth_session_id: UUID) -> None:
    _publish_envelope(session, Envelope(user_ids=[user_id], frame=None, revoked_auth_session_id=auth_session_id))


def _publish_envelope(session: Session, envelope: Envelope[UUID]) -> None:
    """A transaction's envelopes are one Redis message, so that each socket gets its frames in one write."""
    if not envelope["user_ids"]:
        return
    envelopes: list[Envelope[UUID]] = session.info.setdefault("envelopes", [])
    if not envelopes:
        run_after_commit(session, lambda: get_redis().publish(CHANNEL, to_json(envelopes)))
    envelopes.append(envelope)
