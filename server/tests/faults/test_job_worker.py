import subprocess
import sys
from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, text, update

from dev.environment import SERVER_DIRECTORY
from ransel.core.clock import get_now
from ransel.core.database import create_session
from ransel.core.jobs import celery_app
from ransel.invites.models import Invite
from ransel.invites.tasks import expire_invites
from tests.support.factories import create_client_id
from tests.support.guardian import expect_success
from tests.support.polling import wait_until


@contextmanager
def run_job(task):
    """Enqueue `task` as beat does, and start a Celery worker that is killed when the block ends."""
    queue = f"test-{uuid4()}"
    celery_app.send_task(task.name, queue=queue)
    options = ["--app=ransel.worker", "--quiet", "worker", "--pool=solo", "--without-mingle", f"--queues={queue}"]
    with subprocess.Popen([sys.executable, "-m", "celery", *options], cwd=SERVER_DIRECTORY) as worker:
        try:
            yield
        finally:
            worker.kill()


@pytest.mark.filterwarnings("ignore::celery.exceptions.AlwaysEagerIgnored")
def test_next_run_finishes_the_job_of_a_worker_that_was_killed(guardian, session):
    child = guardian.get_entity("child")
    body = {"clientId": create_client_id(), "phone": "91234567"}
    expect_success(guardian.post(f"/children/{child['id']}/invites", body))
    session.execute(update(Invite).values(expires_at=get_now() - timedelta(days=1)))
    session.commit()
    guardian.sync()
    waiting_lock_query = text("SELECT count(*) FROM pg_locks WHERE relation = 'changes'::regclass AND NOT granted")

    # The table lock stops the job between its last write and its commit.
    with create_session() as blocking_session:
        blocking_session.execute(text("LOCK TABLE changes"))
        with run_job(expire_invites):
            wait_until(lambda: blocking_session.scalar(waiting_lock_query))
    with run_job(expire_invites):
        wait_until(lambda: session.scalar(select(Invite.id)) is None)

    assert guardian.list_entities("invite") == []
