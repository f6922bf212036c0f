from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from ransel.core.migrations import upgrade_database
from ransel.core.models import Base
from tests.support.announcements import create_announcement
from tests.support.events import create_event


def test_populated_database_at_head_matches_the_models(guardian, classmate, session):
    create_event(guardian)
    create_announcement(classmate)

    upgrade_database()

    assert compare_metadata(MigrationContext.configure(session.connection()), Base.metadata) == []
