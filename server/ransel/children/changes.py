from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from ransel.access.families import lock_child
from ransel.access.members import list_child_guardians
from ransel.announcements.changes import record_family_announcements
from ransel.children.models import Child
from ransel.classes.changes import record_placement
from ransel.classes.models import MEMBER_STATUSES, Placement, SchoolClass
from ransel.conversations.changes import record_class_conversation_members, record_family_groups
from ransel.council.changes import record_family_roles
from ransel.events.changes import record_family_events
from ransel.events.task_release import release_family_tasks
from ransel.friend_groups.changes import build_member_condition, track_friend_groups
from ransel.photos.changes import record_family_photos
from ransel.schools.models import SchoolAffiliation
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType
from ransel.users.changes import record_guardian
from ransel.users.models import User


@contextmanager
def track_family_change(session: Session, child: Child) -> Iterator[None]:
    """Wrap every change to a child, its placements or its guardians.

    It records all that depends on them, both in the scopes that the family leaves and in those that it enters.
    """
    lock_child(session, child.id)
    previous_guardians = list_child_guardians(session, [child.id])
    record_family(session, child)
    with track_friend_groups(session, build_member_condition(Child.id == child.id)):
        yield
        session.flush()
    release_family_tasks(session, previous_guardians)
    record_family(session, child, previous_guardians)


def record_family(session: Session, child: Child, previous_guardians: Sequence[User] = ()) -> None:
    guardians = list({*list_child_guardians(session, [child.id]), *previous_guardians})
    family_scope_ids = [guardian.scope_id for guardian in guardians]
    placements = list_child_placements(session, child)
    listing_classes = [] if child.is_hidden else list_member_classes(placements)

    reset_scopes(session, family_scope_ids)
    class_scope_ids = [school_class.scope_id for school_class in listing_classes]
    record_change(session, EntityType.CHILD, child.id, family_scope_ids + class_scope_ids)
    for guardian in guardians:
        record_guardian(session, guardian)
    for placement in placements:
        record_placement(session, placement, family_scope_ids)
    record_class_conversation_members(session, listing_classes)
    record_family_groups(session, guardians)
    record_family_events(session, child, guardians)
    record_family_announcements(session, guardians)
    record_family_photos(session, guardians)
    record_family_roles(session, guardians)
    _store_affiliations(session, guardians, placements)


def list_child_placements(session: Session, child: Child) -> Sequence[Placement]:
    query = select(Placement).where(Placement.child_id == child.id).options(joinedload(Placement.school_class))
    return session.scalars(query).all()


def list_member_classes(placements: Sequence[Placement]) -> list[SchoolClass]:
    return [placement.school_class for placement in placements if placement.status in MEMBER_STATUSES]


def _store_affiliations(session: Session, guardians: Sequence[User], placements: Sequence[Placement]) -> None:
    school_ids = {placement.school_class.school_id for placement in placements}
    if rows := [{"user_id": guardian.id, "school_id": school_id} for guardian in guardians for school_id in school_ids]:
        session.execute(insert(SchoolAffiliation).values(rows).on_conflict_do_nothing())
