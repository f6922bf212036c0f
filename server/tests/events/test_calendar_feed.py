from datetime import date
from urllib.parse import urlsplit

import pytest
import vobject

from ransel.core.clock import OSLO
from tests.support.events import (
    cancel_event,
    create_event,
    enable_calendar_feed,
    send_rsvp,
    update_event,
)
from tests.support.factories import join_class, leave_class
from tests.support.guardian import expect_success


@pytest.fixture
def read_feed(client):
    def fetch_feed_events(guardian):
        response = client.get(enable_calendar_feed(guardian))
        assert response.content_type == "text/calendar; charset=utf-8"
        return vobject.readOne(response.text, validate=True).contents.get("vevent", [])

    return fetch_feed_events


def test_feed_is_off_until_enabled(guardian):
    assert guardian.get("/me/calendar-feed").json == {"url": None}


def test_enabling_twice_keeps_the_url(guardian):
    assert enable_calendar_feed(guardian) == enable_calendar_feed(guardian)


def test_path_without_the_query_string_grants_nothing(client, guardian):
    path = urlsplit(enable_calendar_feed(guardian)).path

    assert (path, client.get(path).status_code) == ("/calendar.ics", 401)


def test_revoked_url_stays_invalid_after_enabling_again(client, guardian):
    revoked_url = enable_calendar_feed(guardian)
    expect_success(guardian.delete("/me/calendar-feed"))

    new_url = enable_calendar_feed(guardian)

    assert (client.get(revoked_url).status_code, client.get(new_url).status_code) == (401, 200)


def test_account_deletion_revokes_the_url(client, guardian):
    url = enable_calendar_feed(guardian)

    expect_success(guardian.delete("/me"))

    assert client.get(url).status_code == 401


def test_times_are_right_across_daylight_saving(guardian, read_feed):
    schedule = {"start": "2036-03-29T12:00:00+01:00", "end": "2036-03-30T12:00:00+02:00"}
    create_event(guardian, **schedule)

    (entry,) = read_feed(guardian)

    assert [line.value.astimezone(OSLO).isoformat() for line in (entry.dtstart, entry.dtend)] == [*schedule.values()]


def test_all_day_event_has_dates_with_an_exclusive_end(guardian, read_feed):
    create_event(guardian, allDayDates={"first": "2036-10-25", "last": "2036-10-26"})

    (entry,) = read_feed(guardian)

    assert (entry.dtstart.value, entry.dtend.value) == (date(2036, 10, 25), date(2036, 10, 27))


@pytest.mark.parametrize(
    "text",
    [
        "Pølser, brus; is\\kake\nEND:VEVENT",
        r"Ja\nei",
        r"Ja\Nei",
        "<b>{title}</b> %2C =1+1",
        "Blåbær 🫐" * 20,
    ],
)
def test_text_comes_back_as_typed(guardian, read_feed, text):
    create_event(guardian, title=text, place=text)

    (entry,) = read_feed(guardian)

    assert (entry.summary.value, entry.location.value) == (text, text)


def test_edit_keeps_the_uid_and_increases_the_sequence(guardian, read_feed):
    event = create_event(guardian)

    expect_success(update_event(guardian, event, title="Skidag"))

    (entry,) = read_feed(guardian)
    assert (entry.uid.value, entry.sequence.value, entry.summary.value) == (event["id"], "1", "Skidag")


def test_cancelled_event_is_marked(guardian, read_feed):
    expect_success(cancel_event(guardian, create_event(guardian)))

    (entry,) = read_feed(guardian)

    assert (entry.status.value, entry.summary.value) == ("CANCELLED", "Avlyst: Akedag")


def test_leaving_the_class_removes_its_upcoming_events(guardian, classmate, read_feed):
    create_event(guardian)
    assert len(read_feed(classmate)) == 1

    leave_class(classmate)

    assert read_feed(classmate) == []


def test_feed_omits_the_events_of_other_classes(guardian, outsider, read_feed):
    join_class(outsider, className="B")
    create_event(guardian)

    assert read_feed(outsider) == []


def test_feed_has_events_at_another_school_that_invite_a_sibling(guardian, sibling_guardian, read_feed):
    create_event(guardian, includeSiblings=True)
    create_event(guardian, title="Foreldremøte")

    assert [entry.summary.value for entry in read_feed(sibling_guardian)] == ["Akedag"]


def test_feed_names_no_person(client, guardian):
    expect_success(send_rsvp(guardian, create_event(guardian, description="Emma fyller år")))

    content = client.get(enable_calendar_feed(guardian)).text

    assert [text for text in ("Akedag", "Emma", "Ingrid") if text in content] == ["Akedag"]
