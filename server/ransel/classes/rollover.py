"""The daily school-year job. It selects what is due and not done, so a missed or repeated run is harmless."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, bindparam, extract, func, insert, literal, select, true, update
from sqlalchemy.orm import Session, aliased

from ransel.children.models import Child, Guardianship
from ransel.classes.bulk_end import end_placements
from ransel.classes.models import Placement, PlacementOrigin, PlacementStatus, SchoolClass
from ransel.classes.pending_requests import admit_first_families, reject_outdated_requests
from ransel.classes.service import build_class_row, create_missing_classes
from ransel.classes.succession import PreviousClass, build_later_placement_condition, build_successor_condition
from ransel.core.clock import get_school_year
from ransel.core.statements import match_any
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
_IS_IN_BATCH = match_any(Placement.id, "placement_ids")

_LOCK_PLACEMENTS = (
    select(Placement.id)
    .join(Child)
    .where(match_any(Placement.class_id, "class_ids"), _IS_ACTIVE)
    .order_by(Child.id)
    .with_for_update(of=Child, key_share=True)
)

_MARK_PLACEMENTS = (
    update(Placement)
    .where(_IS_IN_BATCH, _IS_ACTIVE, ~Placement.is_rolled_over)
    .values(is_rolled_over=True)
    .execution_options(synchronize_session=False)
)

_DUE_PLACEMENT_QUERY = (
    select(
        Placement.id,
        Placement.class_id,
        ((SchoolClass.grade == FINAL_GRADE) | build_later_placement_condition([PlacementStatus.ACTIVE])).label(
            "is_ending"
        ),
        build_later_placement_condition([PlacementStatus.PENDING]).label("has_pending_request"),
        func.coalesce(
            SchoolClass.grade < func.coalesce(School.max_grade, FINAL_GRADE),
            extract("year", Child.birth_date) + SCHOOL_STARTING_AGE > bindparam("school_year", type_=Integer),
        ).label("can_move_up"),
    )
    .join_from(Placement, Child)
    .join(SchoolClass)
    .join(School)
    .where(_IS_IN_BATCH, _IS_ACTIVE, ~Placement.is_rolled_over)
)

_CREATE_ROLLOVERS = (
    insert(Placement)
    .from_select(
        [Placement.id, Placement.child_id, Placement.class_id, Placement.requester_id, Placement.origin],
        select(
            func.gen_random_uuid(),
            Placement.child_id,
            SchoolClass.id,
            Placement.requester_id,
            literal(PlacementOrigin.ROLLOVER, Placement.origin.type),
        )
        .join_from(Placement, PreviousClass, PreviousClass.id == Placement.class_id)
        .join(SchoolClass, build_successor_condition())
        .where(_IS_IN_BATCH),
    )
    .execution_options(dml_strategy="raw")
)

_Rollover = aliased(Placement)
# The family answers on the rollover. Without one, it is the old placement that asks for a new school.
_GUARDIAN_QUERY = (
    select(Placement.class_id, func.coalesce(_Rollover.id, Placement.id), User.id, User.scope_id)
    .outerjoin_from(Placement, _Rollover, (_Rollover.child_id == Placement.child_id) & _Rollover.is_unanswered_rollover)
    .join(Guardianship, Guardianship.child_id == Placement.child_id)
    .join(User, User.id == Guardianship.user_id)
    .where(_IS_IN_BATCH)
)

_CLASS_QUERY = select(SchoolClass).where(match_any(SchoolClass.id, "class_ids"))
_SUCCESSOR_QUERY = select(PreviousClass.id, SchoolClass.id).where(
    match_any(PreviousClass.id, "class_ids"), build_successor_condition()
)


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
    return session.scalars(_LOCK_PLACEMENTS, {"class_ids": class_ids}).all()


def _roll_over_classes(session: Session, class_ids: Collection[UUID], school_year: int) -> None:
    batch = {"placement_ids": _lock_active_placements(session, class_ids)}
    due_placements = session.execute(_DUE_PLACEMENT_QUERY, {**batch, "school_year": school_year}).all()
    session.execute(_MARK_PLACEMENTS, batch)
    undecided_placements = [row for row in due_placements if not row.is_ending and not row.has_pending_request]
    classes = {
        school_class.id: school_class for school_class in session.scalars(_CLASS_QUERY, {"class_ids": class_ids})
    }

    if moving_placements := [row for row in undecided_placements if row.can_move_up]:
        _create_successor_classes(session, {classes[row.class_id] for row in moving_placements})
        session.execute(_CREATE_ROLLOVERS, {"placement_ids": [row.id for row in moving_placements]})
    add_successor_classes(session, dict(session.execute(_SUCCESSOR_QUERY, {"class_ids": class_ids}).all()))
    _notify_families(session, classes, [row.id for row in undecided_placements])
    if ending_ids := [row.id for row in due_placements if row.is_ending]:
        end_placements(session, ending_ids)


def _create_successor_classes(session: Session, classes: Collection[SchoolClass]) -> None:
    rows = [
        build_class_row(
            previous.school_id, previous.school_year + 1, previous.grade and previous.grade + 1, previous.name
        )
        for previous in classes
    ]
    create_missing_classes(session, rows)


def _notify_families(session: Session, classes: Mapping[UUID, SchoolClass], placement_ids: Collection[UUID]) -> None:
    """Record the placements that need an answer, and notify their guardians once per class."""
    user_ids_by_class_id = defaultdict(set)
    rows = session.execute(_GUARDIAN_QUERY, {"placement_ids": placement_ids}).all()
    for class_id, placement_id, user_id, scope_id in rows:
        record_change(session, EntityType.PLACEMENT, placement_id, [scope_id])
        user_ids_by_class_id[class_id].add(user_id)

    for class_id, user_ids in user_ids_by_class_id.items():
        notify_users(
            session, user_ids, NotificationKind.SCHOOL_YEAR, target_id=class_id, subject=classes[class_id].label
        )
