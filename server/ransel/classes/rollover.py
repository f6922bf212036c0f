"""The daily school-year job. It selects what is due and not done, so a missed or repeated run is harmless."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, extract, func, insert, literal, select, true, update
from sqlalchemy.orm import Session, aliased

from ransel.children.models import Child, Guardianship
from ransel.classes.bulk_end import build_id_condition, end_placements
from ransel.classes.models import OPEN_STATUSES, Placement, PlacementOrigin, PlacementStatus, SchoolClass
from ransel.classes.pending_requests import admit_first_families, reject_outdated_requests
from ransel.classes.service import build_class_row, create_missing_classes
from ransel.classes.succession import PreviousClass, build_later_placement_condition, build_successor_condition
from ransel.core.clock import get_school_year
from ransel.events.rollover import add_successor_classes
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import notify_users
from ransel.schools.models import School
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

CLASSES_PER_BATCH = 100
FINAL_GRADE = 10
SCHOOL_STARTING_AGE = 6

_IS_ACTIVE = Placement.status == PlacementStatus.ACTIVE


def roll_over(session: Session, today: date, school_id: str | None = None) -> None:
    """Process everything that is due on `today`, at all schools or one. Each batch is committed by itself."""
    school_year = get_school_year(today)
    school_filter = SchoolClass.school_id == school_id if school_id else true()
    is_old_class = school_filter & (SchoolClass.school_year < school_year)
    is_past_deadline = today >= date(school_year, 9, 30)

    is_expired_class = is_old_class if is_past_deadline else school_filter & (SchoolClass.school_year < school_year - 1)
    for class_ids in _list_class_batches(session, is_expired_class):
        end_placements(session, _lock_active_placements(session, class_ids))
        session.commit()
    for class_ids in _list_class_batches(session, is_old_class & ~Placement.is_rolled_over):
        _roll_over_classes(session, class_ids, school_year)
        session.commit()

    reject_outdated_requests(session, is_expired_class)
    admit_first_families(session, school_filter & (SchoolClass.school_year >= school_year))


def _list_class_batches(session: Session, condition: ColumnElement[bool]) -> list[Sequence[UUID]]:
    query = select(SchoolClass.id).join(Placement).where(_IS_ACTIVE, condition).group_by(SchoolClass.id)
    class_ids = session.scalars(query.order_by(SchoolClass.school_id, SchoolClass.id)).all()
    return [class_ids[index : index + CLASSES_PER_BATCH] for index in range(0, len(class_ids), CLASSES_PER_BATCH)]


def _lock_active_placements(session: Session, class_ids: Collection[UUID]) -> Sequence[UUID]:
    query = select(Placement.id).join(Child).where(Placement.class_id.in_(class_ids), _IS_ACTIVE).order_by(Child.id)
    return session.scalars(query.with_for_update(of=Child, key_share=True)).all()


def _roll_over_classes(session: Session, class_ids: Collection[UUID], school_year: int) -> None:
    has_next_class = func.coalesce(
        SchoolClass.grade < func.coalesce(School.max_grade, FINAL_GRADE),
        extract("year", Child.birth_date) + SCHOOL_STARTING_AGE > school_year,
    )
    query = (
        select(
            Placement.id,
            (SchoolClass.grade == FINAL_GRADE) | build_later_placement_condition([PlacementStatus.ACTIVE]),
            build_later_placement_condition([PlacementStatus.PENDING]),
            has_next_class,
        )
        .join_from(Placement, Child)
        .join(SchoolClass)
        .join(School)
        .where(build_id_condition(_lock_active_placements(session, class_ids)), _IS_ACTIVE, ~Placement.is_rolled_over)
    )
    due_ids, ending_ids, undecided_ids, moving_ids = [], [], [], []
    for placement_id, is_ending, has_pending_request, can_move_up in session.execute(query):
        due_ids.append(placement_id)
        if is_ending:
            ending_ids.append(placement_id)
        elif not has_pending_request:
            undecided_ids.append(placement_id)
            if can_move_up:
                moving_ids.append(placement_id)

    session.execute(update(Placement).where(build_id_condition(due_ids)).values(is_rolled_over=True))
    if moving_ids:
        _create_successor_classes(session, moving_ids)
        _create_rollovers(session, moving_ids)
    _extend_event_audiences(session, class_ids)
    _notify_families(session, undecided_ids)
    if ending_ids:
        end_placements(session, ending_ids)


def _create_successor_classes(session: Session, placement_ids: Collection[UUID]) -> None:
    class_ids = select(Placement.class_id).where(build_id_condition(placement_ids))
    rows = [
        build_class_row(
            previous.school_id, previous.school_year + 1, previous.grade and previous.grade + 1, previous.name
        )
        for previous in session.scalars(select(SchoolClass).where(SchoolClass.id.in_(class_ids)))
    ]
    create_missing_classes(session, rows)


def _create_rollovers(session: Session, placement_ids: Collection[UUID]) -> None:
    rows = (
        select(
            func.gen_random_uuid(),
            Placement.child_id,
            SchoolClass.id,
            Placement.requester_id,
            literal(PlacementOrigin.ROLLOVER, Placement.origin.type),
        )
        .join_from(Placement, PreviousClass, PreviousClass.id == Placement.class_id)
        .join(SchoolClass, build_successor_condition())
        .where(build_id_condition(placement_ids))
    )
    session.execute(insert(Placement).from_select(["id", "child_id", "class_id", "requester_id", "origin"], rows))


def _extend_event_audiences(session: Session, class_ids: Collection[UUID]) -> None:
    query = select(PreviousClass.id, SchoolClass.id).where(PreviousClass.id.in_(class_ids), build_successor_condition())
    add_successor_classes(session, dict(session.execute(query).all()))


def _notify_families(session: Session, placement_ids: Collection[UUID]) -> None:
    """Record the open placements of the children who need an answer, and notify their guardians once per class."""
    open_placement = aliased(Placement)
    query = (
        select(Placement.class_id, open_placement.id, User.id, User.scope_id)
        .join_from(Placement, open_placement, open_placement.child_id == Placement.child_id)
        .join(Guardianship, Guardianship.child_id == Placement.child_id)
        .join(User, User.id == Guardianship.user_id)
        .where(build_id_condition(placement_ids), open_placement.status.in_(OPEN_STATUSES))
    )
    user_ids_by_class_id = defaultdict(set)
    for class_id, placement_id, user_id, scope_id in session.execute(query):
        record_change(session, EntityType.PLACEMENT, placement_id, [scope_id])
        user_ids_by_class_id[class_id].add(user_id)

    for school_class in session.scalars(select(SchoolClass).where(SchoolClass.id.in_(user_ids_by_class_id))).all():
        user_ids = user_ids_by_class_id[school_class.id]
        notify_users(
            session, user_ids, NotificationKind.SCHOOL_YEAR, target_id=school_class.id, subject=school_class.label
        )
