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
        _delete_rows(session)
        school_fields = {"kind": SchoolKind.SCHOOL, "municipality": "Oslo", "min_grade": 1}
        session.add(School(id=SCHOOL_ID, name="Solbakken skole", max_grade=7, **school_fields))
        session.add(School(id=OTHER_SCHOOL_ID, name="Fjellia skole", max_grade=10, **school_fields))
        session.add(
            School(id=KINDERGARTEN_ID, name="Tusse barnehage", kind=SchoolKind.KINDERGARTEN, municipality="Oslo")
        )


def dump_rows():
    """Return the rows of each table that has any, as JSON by table name, for `restore_rows`."""
    with create_session() as session:
        return {
            table.name: rows
            for table in Base.metadata.sorted_tables
            if (rows := session.scalar(text(f"SELECT CAST(json_agg(source) AS text) FROM {table} AS source")))
        }


def restore_rows(rows_by_table):
    with create_session() as session, session.begin():
        _delete_rows(session)
        for table, rows in rows_by_table.items():
            statement = f"INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, :rows)"
            session.execute(text(statement), {"rows": rows})


def _delete_rows(session):
    session.execute(text("; ".join(f"DELETE FROM {table}" for table in reversed(Base.metadata.sorted_tables))))
