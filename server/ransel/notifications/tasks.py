from celery.schedules import crontab

from ransel.core.database import create_session
from ransel.core.jobs import celery_app
from ransel.notifications import service


@celery_app.task
def prune_notifications() -> None:
    with create_session() as session:
        service.prune_notifications(session)


celery_app.add_periodic_task(crontab(hour=3, minute=40), prune_notifications.s())
