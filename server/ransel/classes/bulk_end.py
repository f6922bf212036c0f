"""Ending many placements at once, with a query count that does not depend on how many."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, delete, literal, select, update
from sqlalchemy.orm import Session

from ransel.access.members import list_child_guardians
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.core.clock import get_now
from ransel.council.changes import reconcile_roles
from ransel.events.changes import record_class_events
from ransel.events.task_release import release_family_tasks
from ransel.friend_groups.changes import list_placement_group_ids, track_friend_groups
from ransel.schools.models import School
from ransel.sync.changes import reset_scopes


def build_id_condition(placement_ids: Collection[UUID]) -> ColumnElement[bool]:
    """One array parameter is much faster to compile and plan than the thousands that `in_` would bind."""
    return Placement.id == any_(literal(list(placement_ids), ARRAY(Uuid)))


def end_placements(session: Session, placement_ids: Collection[UUID]) -> None:
    """End the active ones of `placement_ids`, and delete their unanswered rollovers. The caller locks the children."""
    condition = build_id_condition(placement_ids) & (Placement.status == PlacementStatus.ACTIVE)
    class_ids = set(session.scalars(select(Placement.class_id).where(condition)))
    record_class_events(session, class_ids)

    statement = update(Placement).where(condition).values(status=PlacementStatus.PAST, ended_at=get_now())
    with track_friend_groups(session, list_placement_group_ids(session, placement_ids)):
        child_ids = session.scalars(statement.returning(Placement.child_id)).all()
    session.execute(delete(Placement).where(Placement.child_id.in_(child_ids), Placement.is_unanswered_rollover))

    # Every reader of a class also reads its school, so one reset covers the lists, conversations and families.
    reset_scopes(
        session, session.scalars(select(School.scope_id).join(SchoolClass).where(SchoolClass.id.in_(class_ids)))
    )
    guardians = list_child_guardians(session, child_ids)
    # A family that has left the school gets no signal from its scope.
    reset_scopes(session, [guardian.scope_id for guardian in guardians])
    guardian_ids = [guardian.id for guardian in guardians]
    reconcile_roles(session, guardian_ids, previous_listings=set())
    release_family_tasks(session, guardian_ids)
