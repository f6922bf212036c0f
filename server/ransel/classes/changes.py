from collections.abc import Iterable

from sqlalchemy.orm import Session

from ransel.classes.models import Placement
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType


def record_placement(session: Session, placement: Placement, family_scope_ids: Iterable[int]) -> None:
    """Record the placement for its family, and as a request for the class or for the guardian who can undo it."""
    record_change(session, EntityType.PLACEMENT, placement.id, family_scope_ids)
    if placement.is_pending_request:
        record_change(session, EntityType.PLACEMENT_REQUEST, placement.id, [placement.school_class.scope_id])
    if placement.undo_deadline and placement.decider:
        record_change(session, EntityType.PLACEMENT_REQUEST, placement.id, [placement.decider.scope_id])
