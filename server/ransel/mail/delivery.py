import logging
from collections.abc import Callable, Sequence
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from flask_mail import Message
from sqlalchemy import Select
from sqlalchemy.orm import Session

from ransel.core.database import acquire_lock
from ransel.mail.composition import Row, compose_summary
from ransel.mail.transport import send_message
from ransel.notifications.preferences import Preference, is_enabled
from ransel.users.models import User

MIN_PERMANENT_FAILURE_CODE = 500

logger = logging.getLogger(__name__)


def is_subscribed(user: User, preference: Preference) -> bool:
    return user.is_email_verified and user.suspended_at is None and is_enabled(user, preference)


def mail_each_user(session: Session, user_ids: Select[UUID], send_mail: Callable[[Session, User], None]) -> None:
    """Commit after each user. A user whose mail fails stays due for the next run, and stops nobody else."""
    for user_id in session.scalars(user_ids).all():
        try:
            # Overlapping runs must not both send. `send_mail` checks again what is due.
            acquire_lock(session, "mail", user_id)
            send_mail(session, session.get_one(User, user_id))
            session.commit()
        except Exception as error:
            session.rollback()
            # An SMTP error's message can quote the address.
            logger.error("Mail to user %s failed with %s.", user_id, type(error).__name__)


def send_summary(user: User, preference: Preference, rows: Sequence[Row]) -> None:
    if rows:
        deliver_message(user, compose_summary(user, preference, rows))


def deliver_message(user: User, message: Message) -> None:
    """Raise OSError for a failure that is worth a retry. A permanently refused address counts as done."""
    try:
        send_message(message)
    except SMTPRecipientsRefused as error:
        ((status_code, _),) = error.recipients.values()
        if status_code < MIN_PERMANENT_FAILURE_CODE:
            # The original error quotes the address, and Celery logs the error of a retried task.
            raise OSError(f"The recipient was deferred with SMTP status {status_code}.") from None
        logger.warning("The address of user %s was refused with SMTP status %d.", user.id, status_code)
