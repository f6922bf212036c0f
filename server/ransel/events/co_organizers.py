from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ransel.access.events import list_co_organizer_candidate_ids
from ransel.core.errors import BusinessRuleError
from ransel.events.models import CoOrganizer, Event


def set_co_organizers(session: Session, event: Event, user_ids: set[UUID]) -> None:
    """Call after storing the audience. A stored co-organizer who no longer qualifies is removed."""
    stored_ids = set(session.scalars(select(CoOrganizer.user_id).filter_by(event_id=event.id)))
    valid_ids = user_ids & list_co_organizer_candidate_ids(session, event) if user_ids else set()
    if invalid_ids := user_ids - valid_ids - stored_ids:
        message = f"User {min(invalid_ids)} is not an invited guardian on one of the author's class lists."
        raise BusinessRuleError("invalid_co_organizer", message, "coOrganizerIds")
    session.execute(delete(CoOrganizer).where(CoOrganizer.event_id == event.id, CoOrganizer.user_id.not_in(valid_ids)))
    session.add_all(
        CoOrganizer(event_id=event.id, user_id=user_id) for user_id in valid_ids - stored_ids - {event.author_id}
    )
