from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.children.dependents import list_dependents
from ransel.children.models import Child, Guardianship
from ransel.children.sibling_invitations import record_sibling_invitations
from ransel.classes.changes import record_placement
from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.conversations.changes import record_membership_change
from ransel.conversations.models import Conversation
from ransel.core.statements import match_any
from ransel.council.changes import load_role_listings, reconcile_roles
from ransel.council.models import build_council_id
from ransel.events.task_release import release_family_tasks
from ransel.friend_groups.changes import list_placement_group_ids, track_friend_groups
from ransel.schools.models import SchoolAffiliation
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType
from ransel.users.changes import record_guardian

_CLASS_CONVERSATION_QUERY = select(
    Conversation,
    func.array(
        select_active_guardian_ids().where(SchoolClass.id == Conversation.class_id).distinct().scalar_subquery()
    ),
).where(match_any(Conversation.class_id, "class_ids"))

_STORE_AFFILIATIONS = (
    insert(SchoolAffiliation)
    .from_select(
        [SchoolAffiliation.user_id, SchoolAffiliation.school_id],
        select(Guardianship.user_id, SchoolClass.school_id)
        .join(Placement, Placement.child_id == Guardianship.child_id)
        .join(SchoolClass)
        .where(Guardianship.child_id == bindparam("child_id")),
    )
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)


@contextmanager
def track_family_change(session: Session, child: Child) -> Iterator[None]:
    """Wrap every change to a locked child, or to its `placements` or `guardianships`.

    It records all that depends on them, both in the scopes that the family leaves and in those that it enters.
    """
    previous_guardian_ids = child.guardian_ids
    previous_class_ids = _list_listing_class_ids(child)
    previous_roles = load_role_listings(session, previous_guardian_ids)
    previous_link_ids = _list_link_ids(child)
    _record_family(session, child)
    dependents = list_dependents(session, child) if previous_link_ids else []

    member_placement_ids = [placement.id for placement in child.member_placements]
    with track_friend_groups(session, list_placement_group_ids(session, member_placement_ids)):
        yield
        session.flush()

    _record_family(session, child)
    if _list_link_ids(child) - previous_link_ids:
        dependents += list_dependents(session, child)
    # A new count can wait for the next sync of a whole school's phones, but a hidden or deleted child must not.
    is_urgent = not _list_link_ids(child)
    for dependent in dependents:
        record_change(session, *dependent, signal=is_urgent)
    _record_class_conversations(session, previous_class_ids | _list_listing_class_ids(child))
    reconcile_roles(session, previous_guardian_ids | child.guardian_ids, previous_roles)
    release_family_tasks(session, previous_guardian_ids)
    session.execute(_STORE_AFFILIATIONS, {"child_id": child.id})


def _record_family(session: Session, child: Child) -> None:
    # A child without guardians is deleted.
    if not child.guardians:
        return
    family_scope_ids = [guardian.scope_id for guardian in child.guardians]
    reset_scopes(session, family_scope_ids)
    for placement in child.placements:
        record_placement(session, placement, family_scope_ids)
        if placement.status == PlacementStatus.ACTIVE:
            council_id = build_council_id(placement.school_class.school_id)
            record_change(session, EntityType.COUNCIL, council_id, family_scope_ids)

    class_scope_ids = [placement.school_class.scope_id for placement in child.listed_placements]
    record_change(session, EntityType.CHILD, child.id, family_scope_ids + class_scope_ids)
    for guardian in child.guardians:
        record_guardian(session, guardian, [child])
    # A hidden child is in no other family's data, and its own family gets a fresh snapshot.
    if not child.is_hidden:
        record_sibling_invitations(session, child)


def _list_link_ids(child: Child) -> set[UUID]:
    """Return the ids of the guardians and placements through which other entities depend on the child."""
    return set() if child.is_hidden else child.guardian_ids | {placement.id for placement in child.member_placements}


def _list_listing_class_ids(child: Child) -> set[UUID]:
    return {placement.class_id for placement in child.listed_placements}


def _record_class_conversations(session: Session, class_ids: set[UUID]) -> None:
    if class_ids:
        for conversation, recipient_ids in session.execute(_CLASS_CONVERSATION_QUERY, {"class_ids": class_ids}):
            record_membership_change(session, conversation, recipient_ids)
