"""E-mail about event invitations, reminders, changes and cancellations that a user has not seen in the app."""

from collections.abc import Collection
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select, update
from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer, load_viewer
from ransel.core.clock import OSLO, get_now
from ransel.events.models import Event, Rsvp
from ransel.mail.composition import Row
from ransel.mail.delivery import is_subscribed, mail_each_user, send_summary
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.preferences import Preference
from ransel.notifications.serializers import serialize_notifications
from ransel.users.models import User

UNREAD_DELAY = timedelta(minutes=15)
DATE_FORMAT = "%d.%m.%Y"
TIME_FORMAT = f"{DATE_FORMAT} %H:%M"
RSVP_REQUEST_KINDS = (NotificationKind.EVENT_INVITATION, NotificationKind.EVENT_REMINDER)


def send_event_mail(session: Session) -> None:
    user_ids = _select_due_ids().with_only_columns(NotificationRecipient.user_id).distinct()
    mail_each_user(session, user_ids, _mail_user)


def _select_due_ids() -> Select[UUID]:
    return (
        select(Notification.id)
        .join(Notification.recipients)
        .where(NotificationRecipient.is_mail_pending, Notification.created_at <= get_now() - UNREAD_DELAY)
    )


def _mail_user(session: Session, user: User) -> None:
    due_ids = session.scalars(_select_due_ids().where(NotificationRecipient.user_id == user.id)).all()
    if is_subscribed(user, Preference.EVENT_EMAIL):
        send_summary(user, Preference.EVENT_EMAIL, _list_rows(session, load_viewer(session, user), due_ids))
    session.execute(
        update(NotificationRecipient)
        .where(NotificationRecipient.user_id == user.id, NotificationRecipient.notification_id.in_(due_ids))
        .values(is_mail_pending=False)
    )


def _list_rows(session: Session, viewer: Viewer, notification_ids: Collection[UUID]) -> list[Row]:
    notifications = serialize_notifications(session, viewer, notification_ids)
    starts_at = func.coalesce(Event.starts_at, Notification.event_starts_at)
    is_answered = exists().where(Rsvp.event_id == Notification.target_id, Rsvp.child_id.in_(viewer.child_ids))
    query = (
        select(Notification.kind, starts_at)
        .outerjoin_from(Notification, Event, Event.id == Notification.target_id)
        .where(
            Notification.id.in_([notification.id for notification in notifications if not notification.is_read]),
            Notification.kind.not_in(RSVP_REQUEST_KINDS) | ~is_answered,
            (starts_at > get_now()) | (Event.is_all_day & (Event.ends_at > get_now())),
        )
        .order_by(starts_at, Notification.created_at)
    )
    return [(f"mail.{kind.name.lower()}", _format_start(start)) for kind, start in session.execute(query)]


def _format_start(start: datetime) -> str:
    """Only the start remains of a deleted event, so midnight identifies an all-day one."""
    local_start = start.astimezone(OSLO)
    return local_start.strftime(DATE_FORMAT if local_start.time() == time.min else TIME_FORMAT)
