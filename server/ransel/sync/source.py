from collections.abc import Callable, Collection, Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer
from ransel.sync.models import EntityType
from ransel.sync.schemas import Entity


@dataclass(frozen=True)
class SyncSource:
    """How sync reads one entity type."""

    entity_type: EntityType
    # Takes entity ids, and returns those entities that the viewer may see, in a constant number of queries.
    serialize: Callable[[Session, Viewer, Collection[UUID]], Sequence[Entity]]
    # Takes scope ids, for a type whose snapshot is only a window. By default a snapshot has every recorded entity.
    list_snapshot_ids: Callable[[Session, Viewer, Collection[int]], Iterable[UUID]] | None = None
