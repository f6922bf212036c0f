from uuid import UUID

from celery.schedules import crontab

from ransel.core.database import create_session
from ransel.core.jobs import celery_app
from ransel.mail import digest, event_mail
from ransel.mail.composition import compose_confirmation
from ransel.mail.delivery import deliver_message
from ransel.users.models import User


@celery_app.task(autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def send_confirmation(user_id: str) -> None:
    with create_session() as session:
        user = session.get_one(User, UUID(user_id))
    if user.email and not user.is_email_verified:
        deliver_message(user, compose_confirmation(user))


@celery_app.task
def send_event_mail() -> None:
    with create_session() as session:
        event_mail.send_event_mail(session)


@celery_app.task
def send_digests() -> None:
    with create_session() as session:
        digest.send_digests(session)


celery_app.add_periodic_task(crontab(), send_event_mail.s(), expires=60)
# The runs after the first one retry the digests that failed.
celery_app.add_periodic_task(crontab(hour="17-21", minute=0), send_digests.s())
