from collections.abc import Sequence
from datetime import date

from sqlalchemy import Integer, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.classes.names import build_name_key, normalize_class_name
from ransel.classes.schemas import ClassChoice
from ransel.classes.succession import PreviousClass, build_continuation_condition
from ransel.conversations.changes import record_conversation
from ransel.conversations.models import Conversation, ConversationKind
from ransel.core.clock import get_school_year, get_today
from ransel.core.errors import BusinessRuleError
from ransel.schools.models import School, SchoolKind
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType

NEXT_YEAR_ENROLMENT_MONTH = 4
GUARDIAN_COUNT_FOR_VERIFICATION = 3

_CLASS_QUERY = select(SchoolClass).where(
    SchoolClass.school_id == bindparam("school_id"),
    SchoolClass.school_year == bindparam("school_year"),
    SchoolClass.grade.is_not_distinct_from(bindparam("grade", type_=Integer)),
    SchoolClass.name_key == bindparam("name_key"),
)

_CREATE_CLASSES = (
    insert(SchoolClass)
    .on_conflict_do_nothing()
    .returning(SchoolClass.id, SchoolClass.scope_id)
    .execution_options(render_nulls=True)
)

_LOCK_CLASS = (
    select(SchoolClass)
    .where(SchoolClass.id == bindparam("class_id"))
    .with_for_update(of=SchoolClass, key_share=True)
    .execution_options(populate_existing=True)
)

_REQUESTER_COUNT = (
    select(func.count(Placement.requester_id.distinct()))
    .where(Placement.class_id == bindparam("class_id"), Placement.status == PlacementStatus.ACTIVE)
    .scalar_subquery()
)
_ELIGIBILITY_QUERY = select(
    (_REQUESTER_COUNT >= GUARDIAN_COUNT_FOR_VERIFICATION)
    | build_continuation_condition(PreviousClass.is_verified.is_(True))
).where(SchoolClass.id == bindparam("class_id"))


def get_or_create_class(
    session: Session, choice: ClassChoice, child_placements: Sequence[Placement] = ()
) -> SchoolClass:
    """Validate a guardian's choice, and return its class. A year in which `child_placements` rolled over is closed."""
    school = session.get(School, choice.school_id)
    if school is None:
        raise BusinessRuleError("unknown_school", f"School {choice.school_id} is not in the register.", "schoolId")
    grade = choice.grade if school.kind == SchoolKind.SCHOOL else None
    name = normalize_class_name(grade, choice.class_name)
    if school.kind == SchoolKind.SCHOOL and grade is None:
        raise BusinessRuleError("grade_required", "A class at a school requires a grade.", "grade")
    if school.kind == SchoolKind.KINDERGARTEN and not name:
        raise BusinessRuleError("department_required", "A kindergarten requires a department name.", "className")
    return ensure_class(session, school, _resolve_school_year(session, choice, child_placements), grade, name)


def ensure_class(session: Session, school: School, school_year: int, grade: int | None, name: str) -> SchoolClass:
    """Return the class with the normalized `name`, creating it and its conversation if missing."""
    row = build_class_row(school.id, school_year, grade, name)
    if school_class := session.scalar(_CLASS_QUERY, row):
        return school_class
    create_missing_classes(session, [row])
    return session.scalars(_CLASS_QUERY, row).one()


def build_class_row(school_id: str, school_year: int, grade: int | None, name: str) -> dict[str, object]:
    name_key = build_name_key(name)
    return {"school_id": school_id, "school_year": school_year, "grade": grade, "name": name, "name_key": name_key}


def create_missing_classes(session: Session, rows: Sequence[dict[str, object]]) -> None:
    conversations = []
    for class_id, scope_id in session.execute(_CREATE_CLASSES, rows):
        record_change(session, EntityType.CLASS, class_id, [scope_id])
        conversations.append(Conversation(kind=ConversationKind.CLASS, class_id=class_id))
    session.add_all(conversations)
    session.flush()
    for conversation in conversations:
        record_conversation(session, conversation)


def lock_class(session: Session, school_class: SchoolClass) -> None:
    """Serialize admissions to the class, so that only one family is its first and verification counts them all."""
    session.scalars(_LOCK_CLASS, {"class_id": school_class.id}).one()


def _resolve_school_year(session: Session, choice: ClassChoice, child_placements: Sequence[Placement]) -> int:
    today = get_today()
    ended_years = [placement.school_class.school_year for placement in child_placements if placement.is_rolled_over]
    current_year = max([get_school_year(today), *(year + 1 for year in ended_years)])
    if choice.school_year in (None, current_year):
        return current_year

    next_year = current_year + 1
    has_next_year = exists().where(SchoolClass.school_id == choice.school_id, SchoolClass.school_year == next_year)
    if choice.school_year == next_year and (
        today >= date(next_year, NEXT_YEAR_ENROLMENT_MONTH, 1) or session.scalar(select(has_next_year))
    ):
        return next_year
    message = f"schoolYear must be {current_year}, or {next_year} from April to July."
    raise BusinessRuleError("invalid_school_year", message, "schoolYear")


def verify_class(session: Session, school_class: SchoolClass) -> None:
    if school_class.is_verified:
        return
    school_class.is_verified = True
    reset_scopes(session, [school_class.scope_id])
    if not school_class.school.has_verified_class:
        school_class.school.has_verified_class = True
        reset_scopes(session, [school_class.school.scope_id])


def verify_class_if_eligible(session: Session, school_class: SchoolClass) -> None:
    """Verify a class that enough guardians have added a child to, or that a verified class has moved up to."""
    if not school_class.is_verified and session.scalar(_ELIGIBILITY_QUERY, {"class_id": school_class.id}):
        verify_class(session, school_class)
