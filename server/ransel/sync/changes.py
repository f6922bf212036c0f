"""The write side of sync: collects a transaction's changes, and stores them just before its commit."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import event, text
from sqlalchemy.orm import Session

from ransel.access.scopes import list_scope_user_ids
from ransel.core.clock import get_now
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import SyncChangedFrame
from ransel.sync.models import EntityType

# The upsert locks the scopes in sorted order until the commit. That rules out deadlocks between writers, and makes
# the versions of one scope visible in order.
_STORE_CHANGES = text("""
    WITH incremented_scopes AS (
        INSERT INTO scopes (id, version, reset_version)
        SELECT id, 1, CAST(id = ANY(CAST(:reset_scope_ids AS integer[])) AS integer)
        FROM unnest(CAST(:scope_ids AS integer[])) AS id
        ORDER BY id
        ON CONFLICT (id) DO UPDATE SET
            version = scopes.version + 1,
            reset_version = CASE WHEN excluded.reset_version = 1 THEN scopes.version + 1 ELSE scopes.reset_version END
        RETURNING id, version
    )
    INSERT INTO changes (scope_id, entity_type, entity_id, version, created_at)
    SELECT scope_id, entity_type, entity_id, version, :now
    FROM json_to_recordset(CAST(:changes AS json)) AS change (scope_id integer, entity_type text, entity_id uuid)
    JOIN incremented_scopes ON id = scope_id
    ON CONFLICT (scope_id, entity_type, entity_id) DO UPDATE SET version = excluded.version
""")


@dataclass
class _PendingChanges:
    rows: set[tuple[int, EntityType, UUID]] = field(default_factory=set)
    reset_scope_ids: set[int] = field(default_factory=set)
    signalled_scope_ids: set[int] = field(default_factory=set)


def _get_pending_changes(session: Session) -> _PendingChanges:
    pending_changes: _PendingChanges = session.info.setdefault("pending_changes", _PendingChanges())
    return pending_changes


def record_change(
    session: Session, entity_type: EntityType, entity_id: UUID, scope_ids: Iterable[int], *, signal: bool = True
) -> None:
    """Make the readers of `scope_ids` fetch the entity again, or drop it if they can no longer see it.

    Pass `signal=False` to omit the `sync.changed` frame when another frame carries the entity.
    """
    pending_changes = _get_pending_changes(session)
    for scope_id in scope_ids:
        pending_changes.rows.add((scope_id, entity_type, entity_id))
        if signal:
            pending_changes.signalled_scope_ids.add(scope_id)


def reset_scopes(session: Session, scope_ids: Iterable[int]) -> None:
    """Give the readers of `scope_ids` a fresh snapshot, because their access changed rather than an entity."""
    _get_pending_changes(session).reset_scope_ids.update(scope_ids)


@event.listens_for(Session, "before_commit")
def _store_changes(session: Session) -> None:
    pending_changes = _get_pending_changes(session)
    rows = pending_changes.rows
    scope_ids = pending_changes.reset_scope_ids | {scope_id for scope_id, _, _ in rows}
    if not scope_ids:
        return

    session.flush()
    if signalled_scope_ids := pending_changes.signalled_scope_ids | pending_changes.reset_scope_ids:
        publish_frame(session, list_scope_user_ids(session, signalled_scope_ids), SyncChangedFrame(type="sync.changed"))
    changes = [
        {"scope_id": scope_id, "entity_type": entity_type.name, "entity_id": entity_id}
        for scope_id, entity_type, entity_id in rows
    ]
    session.execute(
        _STORE_CHANGES,
        {
            "scope_ids": list(scope_ids),
            "reset_scope_ids": list(pending_changes.reset_scope_ids),
            # The driver adapts one string much faster than arrays with an element for each guardian of a school.
            "changes": to_json(changes).decode(),
            "now": get_now(),
        },
    )
