"""Calendar providers store the feed, so it has no people, classes, answers, tasks or descriptions."""

from collections.abc import Iterable
from datetime import UTC, timedelta

import icalendar

from ransel.core.clock import get_now
from ransel.core.translations import Translator
from ransel.events.models import Event

CALENDAR_NAME = "Ransel"
REFRESH_INTERVAL = timedelta(hours=1)


class _VerbatimText(icalendar.vText):
    r"""`vText` turns a typed `\N` into a line break, so it only gets the parts between backslashes."""

    def to_ical(self) -> bytes:
        return rb"\\".join(icalendar.vText(part).to_ical() for part in self.split("\\"))


def serialize_calendar(events: Iterable[Event], t: Translator) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Ransel//Calendar feed//EN")
    calendar.add("name", CALENDAR_NAME)
    calendar.add("x-wr-calname", CALENDAR_NAME)
    calendar.refresh_interval = REFRESH_INTERVAL
    for event in events:
        calendar.add_component(_serialize_event(event, t))
    content: bytes = calendar.to_ical()
    return content


def _serialize_event(event: Event, t: Translator) -> icalendar.Event:
    component = icalendar.Event()
    component.add("uid", str(event.id))
    component.add("dtstamp", get_now())
    component.add("sequence", event.revision)
    component.add("status", "CANCELLED" if event.cancelled_at else "CONFIRMED")
    # Some calendar apps ignore STATUS in a subscription.
    title = t("calendar.cancelled_title", title=event.title) if event.cancelled_at else event.title
    component.add("summary", _VerbatimText(title))
    if event.place:
        component.add("location", _VerbatimText(event.place))
    if event.is_all_day:
        component.add("dtstart", event.first_day)
        component.add("dtend", event.last_day + timedelta(days=1))
    else:
        component.add("dtstart", event.starts_at.astimezone(UTC))
        component.add("dtend", event.ends_at.astimezone(UTC))
    return component
