import secrets
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.class_invites import find_valid_invite
from ransel.access.classes import get_active_class
from ransel.class_invites.codes import generate_code, normalize_code
from ransel.class_invites.models import ClassInvite
from ransel.classes.models import SchoolClass
from ransel.core.clock import get_school_year, get_today
from ransel.core.errors import BusinessRuleError
from ransel.core.rate_limits import consume_daily_limit
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

LINK_TOKEN_BYTES = 12


def create_class_invite(session: Session, user: User, class_id: UUID) -> None:
    """Create the class's invite, unless it has one."""
    school_class = get_active_class(session, user, class_id)
    if school_class.school_year < get_school_year(get_today()):
        message = f"The school year of class {class_id} has ended (school_year={school_class.school_year})."
        raise BusinessRuleError("school_year_ended", message)
    session.execute(
        insert(ClassInvite)
        .values(class_id=class_id, code=generate_code(), link_token=secrets.token_hex(LINK_TOKEN_BYTES))
        .on_conflict_do_nothing(index_elements=[ClassInvite.class_id])
    )
    record_change(session, EntityType.CLASS, class_id, [school_class.scope_id])


def revoke_class_invite(session: Session, user: User, class_id: UUID) -> None:
    school_class = get_active_class(session, user, class_id)
    session.execute(delete(ClassInvite).where(ClassInvite.class_id == class_id))
    record_change(session, EntityType.CLASS, class_id, [school_class.scope_id])


def get_class_by_code(session: Session, user: User, code: str) -> SchoolClass:
    consume_daily_limit("class code attempts", user.id)
    invite = find_valid_invite(session, ClassInvite.code == normalize_code(code))
    if invite is None:
        raise BusinessRuleError("class_code_invalid", "code is unknown, revoked or expired.", "code")
    return invite.school_class
