from datetime import UTC, date, datetime, time, timedelta

from ransel.core.clock import OSLO
from ransel.core.errors import BusinessRuleError
from ransel.events.models import Event
from ransel.events.schemas import EventFields


def set_schedule(event: Event, data: EventFields) -> None:
    dates = data.all_day_dates
    event.is_all_day = dates is not None
    event.starts_at = _get_day_start(dates.first) if dates else data.start
    event.ends_at = _get_day_start(dates.last + timedelta(days=1)) if dates else data.end
    validate_time_range(event.starts_at, event.ends_at, "end")

    if data.rsvp_deadline and data.rsvp_deadline > event.first_day:
        message = f"rsvpDeadline ({data.rsvp_deadline}) is after the event's first day ({event.first_day})."
        raise BusinessRuleError("deadline_after_start", message, "rsvpDeadline")
    event.rsvp_deadline = data.rsvp_deadline


def validate_time_range(start: datetime, end: datetime, end_field: str) -> None:
    if end <= start:
        message = f"{end_field} ({end.isoformat()}) must be after start ({start.isoformat()})."
        raise BusinessRuleError("end_before_start", message, end_field)


def _get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, OSLO).astimezone(UTC)
