from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.orm import Session

from ransel.access.events import get_organized_event
from ransel.access.members import select_active_guardian_ids
from ransel.classes.models import Placement
from ransel.core.clock import get_now
from ransel.events.cancellation import reject_cancelled_event
from ransel.events.models import Rsvp
from ransel.events.notifications import notify_invitees
from ransel.notifications.kinds import NotificationKind
from ransel.posts.changes import record_post
from ransel.posts.models import Post
from ransel.posts.recipients import IS_PLACEMENT_IN_AUDIENCE
from ransel.users.models import User

REMINDER_INTERVAL = timedelta(hours=24)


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

    is_answered = exists().where(Rsvp.event_id == event_id, Rsvp.child_id == Placement.child_id)
    query = select_active_guardian_ids().join(Post, IS_PLACEMENT_IN_AUDIENCE).where(Post.id == event_id, ~is_answered)
    notify_invitees(session, event, set(session.scalars(query)), NotificationKind.EVENT_REMINDER, user)
