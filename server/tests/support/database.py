from sqlalchemy import text

from ransel.core.database import create_session, get_engine
from ransel.core.models import Base
from ransel.schools.models import School, SchoolKind

SCHOOL_ID = "900000001"
OTHER_SCHOOL_ID = "900000002"
KINDERGARTEN_ID = "900000003"


def disable_synchronous_commit():
    """Waiting for the disk matters only if PostgreSQL itself crashes, which no test causes."""
    with get_engine().begin() as connection:
        connection.execute(text(f'ALTER DATABASE "{connection.engine.url.database}" SET synchronous_commit = off'))
    get_engine().dispose()


def reset_database():
    """Leave only a school with grades 1-7, a school with grades 1-10 and a kindergarten."""
    with create_session() as session, session.begin():
        session.execute(text("; ".join(f"DELETE FROM {table}" for table in reversed(Base.metadata.sorted_tables))))
        school_fields = {"kind": SchoolKind.SCHOOL, "municipality": "Oslo", "min_grade": 1}
        session.add(School(id=SCHOOL_ID, name="Solbakken skole", max_grade=7, **school_fields))
        session.add(School(id=OTHER_SCHOOL_ID, name="Fjellia skole", max_grade=10, **school_fields))
        session.add(
            School(id=KINDERGARTEN_ID, name="Tusse barnehage", kind=SchoolKind.KINDERGARTEN, municipality="Oslo")
        )
