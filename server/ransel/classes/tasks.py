from celery.schedules import crontab

from ransel.classes import removal, rollover
from ransel.core.clock import get_now, get_today
from ransel.core.database import create_session
from ransel.core.jobs import celery_app


@celery_app.task
def roll_over() -> None:
    with create_session() as session:
        rollover.roll_over(session, get_today())


@celery_app.task
def expire_undo_deadlines() -> None:
    with create_session() as session, session.begin():
        removal.expire_undo_deadlines(session, get_now())


celery_app.add_periodic_task(crontab(hour=0, minute=5), roll_over.s())
celery_app.add_periodic_task(crontab(minute=20), expire_undo_deadlines.s())
