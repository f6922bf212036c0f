from celery.schedules import crontab

from ransel.core.database import create_session
from ransel.core.jobs import celery_app
from ransel.photos import deletion


@celery_app.task
def delete_unused_photos() -> None:
    with create_session() as session, session.begin():
        deletion.delete_unused_photos(session)


celery_app.add_periodic_task(crontab(minute="20"), delete_unused_photos.s())
