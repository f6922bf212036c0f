from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ransel.classes.models import Placement, PlacementStatus, SchoolClass
from ransel.classes.names import build_name_key, normalize_class_name
from ransel.classes.schemas import ClassChoice
from ransel.conversations.changes import record_conversation
from ransel.conversations.models import Conversation, ConversationKind
from ransel.core.clock import SCHOOL_YEAR_START_MONTH, get_school_year, get_today
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.schools.models import School, SchoolKind
from ransel.sync.changes import record_change, reset_scopes
from ransel.sync.models import EntityType

NEXT_YEAR_ENROLMENT_MONTHS = range(4, SCHOOL_YEAR_START_MONTH)
GUARDIAN_COUNT_FOR_VERIFICATION = 3


def get_or_create_class(session: Session, choice: ClassChoice) -> SchoolClass:
    """Validate a guardian's choice, and return its class."""
    school = session.get(School, choice.school_id)
    if school is None:
        raise BusinessRuleError("unknown_school", f"School {choice.school_id} is not in the register.", "schoolId")
    grade = choice.grade if school.kind == SchoolKind.SCHOOL else None
    name = normalize_class_name(grade, choice.class_name)
    if school.kind == SchoolKind.SCHOOL and grade is None:
        raise BusinessRuleError("grade_required", "A class at a school requires a grade.", "grade")
    if school.kind == SchoolKind.KINDERGARTEN and not name:
        raise BusinessRuleError("department_required", "A kindergarten requires a department name.", "className")
    return ensure_class(session, school, _resolve_school_year(choice.school_year), grade, name)


def ensure_class(session: Session, school: School, school_year: int, grade: int | None, name: str) -> SchoolClass:
    """Return the class with the normalized `name`, creating it and its conversation if missing.

    The lock is held until the commit, so only one family can be the first in a class.
    """
    key = {"school_id": school.id, "school_year": school_year, "grade": grade, "name_key": build_name_key(name)}
    acquire_lock(session, "class", *key.values())
    if school_class := session.scalar(select(SchoolClass).filter_by(**key)):
        return school_class

    school_class = SchoolClass(name=name, **key)
    session.add(school_class)
    session.flush()
    conversation = Conversation(kind=ConversationKind.CLASS, class_id=school_class.id)
    session.add(conversation)
    session.flush()
    record_change(session, EntityType.CLASS, school_class.id, [school_class.scope_id])
    record_conversation(session, conversation)
    return school_class


def _resolve_school_year(requested_year: int | None) -> int:
    today = get_today()
    current_year = get_school_year(today)
    if requested_year is None or requested_year == current_year:
        return current_year
    if requested_year == current_year + 1 and today.month in NEXT_YEAR_ENROLMENT_MONTHS:
        return requested_year
    message = f"schoolYear must be {current_year}, or {current_year + 1} from April to July."
    raise BusinessRuleError("invalid_school_year", message, "schoolYear")


def verify_class(session: Session, school_class: SchoolClass) -> None:
    if school_class.is_verified:
        return
    school_class.is_verified = True
    reset_scopes(session, [school_class.scope_id])
    if not school_class.school.has_verified_class:
        school_class.school.has_verified_class = True
        reset_scopes(session, [school_class.school.scope_id])


def verify_class_by_guardian_count(session: Session, school_class: SchoolClass) -> None:
    query = select(func.count(Placement.requester_id.distinct())).where(
        Placement.class_id == school_class.id, Placement.status == PlacementStatus.ACTIVE
    )
    if session.execute(query).scalar_one() >= GUARDIAN_COUNT_FOR_VERIFICATION:
        verify_class(session, school_class)
