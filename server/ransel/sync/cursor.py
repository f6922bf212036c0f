"""A cursor is `epoch_versions_history`, in hexadecimal. The versions are `scope-version` pairs joined by dots."""

from dataclasses import dataclass
from uuid import UUID

Versions = dict[int, int]


@dataclass(frozen=True)
class Cursor:
    database_epoch: str
    versions: Versions
    # The entity id at which the next page of the snapshot's history starts, or None when all of it is sent.
    history_start_id: UUID | None


def encode_cursor(cursor: Cursor) -> str:
    pairs = ".".join(f"{scope_id:x}-{version:x}" for scope_id, version in sorted(cursor.versions.items()))
    return f"{cursor.database_epoch}_{pairs}_{cursor.history_start_id.hex if cursor.history_start_id else ''}"


def decode_cursor(text: str) -> Cursor | None:
    """Return None for an empty or unreadable `text`."""
    try:
        database_epoch, pair_list, history_start = text.split("_")
        pairs = (pair.split("-") for pair in pair_list.split("."))
        versions = {int(scope_id, 16): int(version, 16) for scope_id, version in pairs}
        return Cursor(database_epoch, versions, UUID(history_start) if history_start else None)
    except ValueError:
        return None
