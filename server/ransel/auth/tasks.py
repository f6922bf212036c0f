from celery.schedules import crontab

from ransel.auth import sessions
from ransel.core.database import create_session
from ransel.core.jobs import celery_app


@celery_app.task
def delete_expired_auth_sessions() -> None:
    with create_session() as session, session.begin():
        sessions.delete_expired_auth_sessions(session)


celery_app.add_periodic_task(crontab(hour=3, minute=40), delete_expired_auth_sessions.s())
