from collections.abc import Callable, Collection, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer, load_viewer
from ransel.auth.guard import get_current_user
from ransel.core.errors import ForbiddenError
from ransel.core.request import get_session

EntityT = TypeVar("EntityT")


def serialize_entity(
    serialize: Callable[[Session, Viewer, Collection[UUID]], Sequence[EntityT]], entity_id: UUID
) -> EntityT:
    """Return one entity as the current user's next sync has it, so that a route cannot reveal more than sync."""
    session = get_session()
    # Reloading gives the stored form: timestamps in UTC, and collections in their declared order.
    session.flush()
    session.expire_all()
    entities = serialize(session, load_viewer(session, get_current_user()), [entity_id])
    if not entities:
        raise ForbiddenError
    return entities[0]
