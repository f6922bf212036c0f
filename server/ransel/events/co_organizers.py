from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.events import list_co_organizer_candidate_ids
from ransel.core.errors import BusinessRuleError
from ransel.events.models import CoOrganizer, Event

_CO_ORGANIZER_QUERY = select(CoOrganizer).filter_by(event_id=bindparam("event_id"))


def set_co_organizers(session: Session, event: Event, user_ids: set[UUID]) -> None:
    """Call after storing the audience. A stored co-organizer who no longer qualifies is removed."""
    co_organizers = session.scalars(_CO_ORGANIZER_QUERY, {"event_id": event.id}).all()
    stored_ids = {co_organizer.user_id for co_organizer in co_organizers}
    valid_ids = user_ids & list_co_organizer_candidate_ids(session, event) if user_ids else set()
    if invalid_ids := user_ids - valid_ids - stored_ids:
        message = f"User {min(invalid_ids)} is not an invited guardian on one of the author's class lists."
        raise BusinessRuleError("invalid_co_organizer", message, "coOrganizerIds")
    session.delete_all(co_organizer for co_organizer in co_organizers if co_organizer.user_id not in valid_ids)
    session.add_all(
        CoOrganizer(event_id=event.id, user_id=user_id) for user_id in valid_ids - stored_ids - {event.author_id}
    )
