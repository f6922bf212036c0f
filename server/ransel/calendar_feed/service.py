from datetime import timedelta

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.posts import list_readable_posts
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.access.viewer import load_viewer
from ransel.calendar_feed.models import CalendarFeed
from ransel.classes.models import SchoolClass
from ransel.core.clock import get_now
from ransel.core.errors import UnauthorizedError
from ransel.core.settings import get_settings
from ransel.core.signatures import SignaturePurpose, create_signed_token, verify_signed_token
from ransel.core.statements import match_any
from ransel.events.models import Event
from ransel.users.models import User

HISTORY_PERIOD = timedelta(days=90)

_SIBLING_SCHOOL_QUERY = (
    select_sibling_ids().where(match_any(Sibling.id, "child_ids")).with_only_columns(SchoolClass.school_id)
)
_EVENT_ID_QUERY = select(Event.id).where(match_any(Event.school_id, "school_ids"), Event.ends_at > bindparam("since"))


def get_feed_url(session: Session, user: User) -> str | None:
    feed_id = session.scalar(select(CalendarFeed.id).filter_by(user_id=user.id))
    if feed_id is None:
        return None
    # The token is in the query string, which the access log omits.
    token = create_signed_token(SignaturePurpose.CALENDAR_FEED, feed_id, "")
    return f"{get_settings().public_url.rstrip('/')}/calendar.ics?token={token}"


def enable_feed(session: Session, user: User) -> None:
    session.execute(insert(CalendarFeed).values(user_id=user.id).on_conflict_do_nothing())


def revoke_feed(session: Session, user: User) -> None:
    session.execute(delete(CalendarFeed).filter_by(user_id=user.id))


def get_feed_owner(session: Session, token: str) -> User:
    feed_id, _ = verify_signed_token(SignaturePurpose.CALENDAR_FEED, token)
    user = session.scalar(select(User).join(CalendarFeed).where(CalendarFeed.id == feed_id))
    if user is None or user.suspended_at or user.deleted_at:
        raise UnauthorizedError
    return user


def list_feed_events(session: Session, user: User) -> list[Event]:
    """Return the recent and upcoming events, except those that end after the family left their audience."""
    viewer = load_viewer(session, user)
    school_ids = {membership.school_id for membership in viewer.memberships}
    school_ids.update(session.scalars(_SIBLING_SCHOOL_QUERY, {"child_ids": viewer.child_ids}))
    event_ids = session.scalars(_EVENT_ID_QUERY, {"school_ids": school_ids, "since": get_now() - HISTORY_PERIOD}).all()
    events = list_readable_posts(session, viewer, Event, event_ids)
    return [event for event, access in events if access.covers_time(event.ends_at)]
