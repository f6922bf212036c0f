from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, func
from sqlalchemy.orm import Session

from ransel.access.events import get_organized_event
from ransel.children.models import Guardianship
from ransel.classes.models import Placement
from ransel.core.clock import get_now
from ransel.events.cancellation import reject_cancelled_event
from ransel.events.models import Rsvp
from ransel.events.notifications import load_invited_users, notify_invitees
from ransel.notifications.kinds import NotificationKind
from ransel.posts.changes import record_post
from ransel.posts.models import Post
from ransel.posts.recipients import AUDIENCE_GUARDIANS
from ransel.users.models import User

REMINDER_INTERVAL = timedelta(hours=24)

_UNANSWERED_GUARDIAN_QUERY = AUDIENCE_GUARDIANS.with_only_columns(
    func.array_agg(Guardianship.user_id.distinct())
).where(
    Post.id == bindparam("event_id"), ~exists().where(Rsvp.event_id == Post.id, Rsvp.child_id == Placement.child_id)
)


def send_rsvp_reminder(session: Session, user: User, event_id: UUID) -> None:
    """Notify the guardians of each invited child without an answer. A repeat within REMINDER_INTERVAL does nothing.

    Hidden families are reminded too, so nothing that an organizer sees may depend on the recipients.
    """
    event = get_organized_event(session, user, event_id)
    reject_cancelled_event(event)
    now = get_now()
    if event.reminded_at and now < event.reminded_at + REMINDER_INTERVAL:
        return
    event.reminded_at = now
    record_post(session, event)

    user_ids = set(session.scalar(_UNANSWERED_GUARDIAN_QUERY, {"event_id": event_id}) or [])
    invited_users = load_invited_users(session, event)
    notify_invitees(session, event, user_ids, NotificationKind.EVENT_REMINDER, invited_users=invited_users, actor=user)
