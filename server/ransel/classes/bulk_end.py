"""Ending many placements at once, with a query count that does not depend on how many."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, select, union, update
from sqlalchemy.orm import Session

from ransel.access.members import select_co_guardian_ids
from ransel.children.models import Guardianship
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.core.clock import get_now
from ransel.core.statements import match_any
from ransel.council.changes import load_role_listings, reconcile_roles
from ransel.events.task_release import release_family_tasks
from ransel.friend_groups.changes import list_placement_group_ids, track_friend_groups
from ransel.schools.models import School
from ransel.sync.changes import reset_scopes
from ransel.users.models import User

_END_PLACEMENTS = (
    update(Placement)
    .where(match_any(Placement.id, "placement_ids"), Placement.status == PlacementStatus.ACTIVE)
    .values(status=PlacementStatus.PAST, ended_at=bindparam("now"))
    .returning(Placement.child_id, Placement.class_id)
    .execution_options(synchronize_session=False)
)
_DELETE_ROLLOVERS = (
    delete(Placement)
    .where(match_any(Placement.child_id, "child_ids"), Placement.is_unanswered_rollover)
    .execution_options(synchronize_session=False)
)
_GUARDIAN_ID_QUERY = (
    select(Guardianship.user_id)
    .join(Placement, Placement.child_id == Guardianship.child_id)
    .where(match_any(Placement.id, "placement_ids"))
    .distinct()
)
# Every reader of a class also reads its school, so one reset covers the lists, conversations and events. That does not
# reach a family that has left the school, or a co-guardian who was invited to its events through a sibling.
_AFFECTED_SCOPE_QUERY = union(
    select(School.scope_id).join(SchoolClass).where(match_any(SchoolClass.id, "class_ids")),
    select(User.scope_id).where(User.id.in_(select_co_guardian_ids("guardian_ids"))),
)


def end_placements(session: Session, placement_ids: Collection[UUID]) -> None:
    """End the active ones of `placement_ids`, and delete their unanswered rollovers. The caller locks the children."""
    guardian_ids = session.scalars(_GUARDIAN_ID_QUERY, {"placement_ids": placement_ids}).all()
    previous_roles = load_role_listings(session, guardian_ids)
    with track_friend_groups(session, list_placement_group_ids(session, placement_ids)):
        rows = session.execute(_END_PLACEMENTS, {"placement_ids": placement_ids, "now": get_now()}).all()
    child_ids = [child_id for child_id, _ in rows]
    class_ids = {class_id for _, class_id in rows}
    session.execute(_DELETE_ROLLOVERS, {"child_ids": child_ids})

    reset_scopes(
        session, session.scalars(_AFFECTED_SCOPE_QUERY, {"class_ids": class_ids, "guardian_ids": guardian_ids})
    )
    reconcile_roles(session, guardian_ids, previous_roles)
    release_family_tasks(session, guardian_ids)
