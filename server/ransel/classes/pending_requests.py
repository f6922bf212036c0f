"""Resolving the requests that no guardian is left to decide. Each is committed by itself."""

from collections.abc import Iterator
from contextlib import suppress

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ransel.access.families import lock_placement
from ransel.classes.admission import build_occupancy_condition, is_approval_required
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.classes.placements import admit_request, reject_request
from ransel.classes.service import lock_class
from ransel.core.errors import ForbiddenError


def admit_first_families(session: Session, class_filter: ColumnElement[bool]) -> None:
    """Activate the oldest request in each class that has no family. That family then decides the other requests."""
    for placement in _iterate_requests(session, class_filter & ~build_occupancy_condition()):
        lock_class(session, placement.school_class)
        if not is_approval_required(session, placement.requester, placement.school_class):
            admit_request(session, placement)


def reject_outdated_requests(session: Session, class_filter: ColumnElement[bool]) -> None:
    for placement in _iterate_requests(session, class_filter):
        reject_request(session, placement)


def _iterate_requests(session: Session, class_filter: ColumnElement[bool]) -> Iterator[Placement]:
    """Yield the pending requests, oldest first, each with its child locked in a transaction of its own."""
    query = (
        select(Placement.id)
        .join(SchoolClass)
        .where(Placement.is_pending_request, class_filter)
        .order_by(Placement.created_at)
    )
    for placement_id in session.scalars(query).all():
        # The family can withdraw the request before it is locked.
        with suppress(ForbiddenError):
            placement = lock_placement(session, placement_id)
            if placement.status == PlacementStatus.PENDING:
                yield placement
        session.commit()
