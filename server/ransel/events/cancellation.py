from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.events import get_organized_event
from ransel.core.clock import get_now
from ransel.core.errors import BusinessRuleError
from ransel.events.models import Event
from ransel.events.notifications import notify_cancellation
from ransel.posts.changes import record_post
from ransel.users.models import User


def cancel_event(session: Session, user: User, event_id: UUID) -> None:
    event = get_organized_event(session, user, event_id)
    if event.cancelled_at:
        return
    event.cancelled_at = get_now()
    event.revision += 1
    record_post(session, event)
    notify_cancellation(session, event, user)


def reject_cancelled_event(event: Event) -> None:
    if event.cancelled_at:
        raise BusinessRuleError("event_cancelled", f"Event {event.id} is cancelled.")
