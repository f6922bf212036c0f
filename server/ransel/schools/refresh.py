from sqlalchemy import select

from ransel.core.database import create_session
from ransel.schools.models import School, SchoolKind
from ransel.schools.service import RegisterChanges, delete_unused_schools, store_schools
from ransel.schools.settings import UdirSettings
from ransel.schools.udir import UdirClient


def refresh_register() -> RegisterChanges:
    """Make the register equal to Udir's. The download takes minutes, so it ends before the transaction starts."""
    with create_session() as session:
        rows = session.execute(select(School.id, School.udir_version, School.departments)).all()
    stored_versions = {row.id: row.udir_version for row in rows}
    stored_departments = {row.id: row.departments for row in rows}

    settings = UdirSettings()
    # A number that is in both registers is stored as a school, because that register is read first.
    clients = [
        UdirClient(SchoolKind.SCHOOL, settings.udir_school_url),
        UdirClient(SchoolKind.KINDERGARTEN, settings.udir_kindergarten_url),
    ]
    versions: dict[str, str] = {}
    changed_records = []
    for client in clients:
        for school_id, version in client.fetch_versions().items():
            if school_id in versions:
                continue
            versions[school_id] = version
            if version != stored_versions.get(school_id):
                changed_records.append(client.fetch_record(school_id, stored_departments.get(school_id, [])))

    with create_session() as session, session.begin():
        changes = store_schools(session, changed_records, versions)
        changes.deleted_count = delete_unused_schools(session, stored_versions.keys() - versions.keys())
    return changes
