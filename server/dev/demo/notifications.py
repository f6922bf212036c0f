from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.demo.context import Demo
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.schemas import NotificationReadInput
from ransel.notifications.service import mark_notifications_read

UNREAD_COUNT = 3


def seed_notifications(session: Session, demo: Demo) -> None:
    """The other seeders have sent the notifications. Leave each user's latest few unread."""
    query = select(Notification.id).join(Notification.recipients).order_by(Notification.created_at.desc())
    for user in demo.users.values():
        older_ids = session.scalars(query.where(NotificationRecipient.user_id == user.id).offset(UNREAD_COUNT))
        mark_notifications_read(session, user, NotificationReadInput(ids=list(older_ids)))
    # Otherwise the first start would mail every demo family.
    session.execute(update(NotificationRecipient).values(is_mail_pending=False))
