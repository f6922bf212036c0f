from collections.abc import Collection, Mapping
from dataclasses import dataclass

from sqlalchemy import delete, exists, select, text
from sqlalchemy.orm import Session

from ransel.classes.models import SchoolClass
from ransel.core.database import acquire_lock
from ransel.schools.models import School, SchoolAffiliation
from ransel.schools.schemas import SchoolRecord
from ransel.sync.changes import reset_scopes
from ransel.users.models import User

# A sum of row hashes needs no sort, and changes with any row.
_SELECT_CHECKSUM = text("""
    SELECT coalesce(sum(hash_record_extended((id, name, kind, municipality, departments, min_grade, max_grade), 0)), 0)
    FROM schools
""")


class RegisterError(Exception):
    """A register file or Udir's response is unusable. Nothing was stored."""


@dataclass
class RegisterChanges:
    added_count: int = 0
    updated_count: int = 0
    deleted_count: int = 0


def list_schools(session: Session) -> list[SchoolRecord]:
    columns = [School.__table__.columns[name] for name in SchoolRecord.model_fields]
    rows = session.execute(select(*columns).order_by(School.id)).mappings()
    return [SchoolRecord(**row) for row in rows]


def compute_register_checksum(session: Session) -> str:
    return str(session.scalar(_SELECT_CHECKSUM))


def store_schools(
    session: Session, records: Collection[SchoolRecord], udir_versions: Mapping[str, str] | None = None
) -> RegisterChanges:
    """Add or update the school of each record. Other schools are left as they are."""
    acquire_lock(session, "register")
    schools = {school.id: school for school in session.scalars(select(School))}
    added_count = 0
    updated_ids = []
    for record in records:
        school = schools.get(record.id)
        if school is None:
            school = School(**dict(record))
            session.add(school)
            added_count += 1
        elif changed_fields := [(name, value) for name, value in record if getattr(school, name) != value]:
            for name, value in changed_fields:
                setattr(school, name, value)
            updated_ids.append(school.id)
        school.udir_version = udir_versions[record.id] if udir_versions else None

    # Classes and placements embed the school. A pending or past family has them without reading the school's scope.
    reader_scope_ids = select(User.scope_id).join(SchoolAffiliation).where(SchoolAffiliation.school_id.in_(updated_ids))
    reset_scopes(session, session.scalars(reader_scope_ids))
    return RegisterChanges(added_count, len(updated_ids))


def delete_unused_schools(session: Session, school_ids: Collection[str]) -> int:
    """Delete those of `school_ids` that no family has used, and return their count."""
    has_class = exists().where(SchoolClass.school_id == School.id)
    has_affiliation = exists().where(SchoolAffiliation.school_id == School.id)
    statement = delete(School).where(School.id.in_(school_ids), ~has_class, ~has_affiliation).returning(School.id)
    return len(session.scalars(statement).all())
