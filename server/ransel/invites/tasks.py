from celery.schedules import crontab

from ransel.core.clock import get_now
from ransel.core.database import create_session
from ransel.core.jobs import celery_app
from ransel.invites import service


@celery_app.task
def expire_invites() -> None:
    with create_session() as session, session.begin():
        service.expire_invites(session, get_now())


celery_app.add_periodic_task(crontab(minute=10), expire_invites.s())
