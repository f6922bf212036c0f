import os

import pytest
from sqlalchemy import event

from dev.database import prepare_database, select_database
from dev.environment import apply_local_defaults
from ransel.app import create_app
from ransel.core.database import create_session, get_engine
from ransel.core.jobs import celery_app
from tests.support.database import disable_synchronous_commit, reset_database
from tests.support.factories import create_guardian, join_class
from tests.support.guardian import Guardian


@pytest.fixture(scope="session")
def app(worker_id):
    apply_local_defaults()
    # As in gunicorn.conf.py.
    os.environ["PLAN_CACHE_MODE"] = "force_generic_plan"
    select_database(f"test_{worker_id}")
    prepare_database(recreate=True)
    disable_synchronous_commit()
    celery_app.conf.update(task_always_eager=True, task_eager_propagates=True)
    Guardian.app = create_app()
    return Guardian.app


@pytest.fixture(scope="session", autouse=True)
def _photo_storage(tmp_path_factory):
    os.environ["PHOTO_STORAGE_URL"] = str(tmp_path_factory.mktemp("photos"))


@pytest.fixture(autouse=True)
def _empty_database(app):
    reset_database()


@pytest.fixture
def client(app):
    """A client that is not signed in."""
    return app.test_client()


@pytest.fixture
def session():
    """A database session for what has no route. Commit it before the next request."""
    with create_session() as session:
        yield session


@pytest.fixture
def guardian():
    """Ingrid Solheim, whose child Emma is the first in 3A."""
    guardian = create_guardian("Ingrid", "Solheim")
    join_class(guardian, firstName="Emma")
    return guardian


@pytest.fixture
def classmate(guardian):
    """Marte Haugen, whose child Sofie is also in 3A."""
    classmate = create_guardian("Marte", "Haugen")
    join_class(classmate, approver=guardian, firstName="Sofie")
    return classmate


@pytest.fixture
def outsider():
    """A signed-in user without children."""
    return create_guardian("Ola", "Berg")


@pytest.fixture
def count_queries():
    def count_action_queries(action):
        statements = []

        def collect_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(get_engine(), "before_cursor_execute", collect_statement)
        try:
            action()
        finally:
            event.remove(get_engine(), "before_cursor_execute", collect_statement)
        return len(statements)

    return count_action_queries
