from celery.schedules import crontab

from ransel.core.database import create_session
from ransel.core.jobs import celery_app
from ransel.events import erasure


@celery_app.task
def erase_deleted_authors_events() -> None:
    with create_session() as session, session.begin():
        erasure.erase_deleted_authors_events(session)


celery_app.add_periodic_task(crontab(hour=3, minute=40), erase_deleted_authors_events.s())
