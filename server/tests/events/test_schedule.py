from datetime import timedelta

import pytest

from ransel.core.clock import get_today
from tests.support.events import (
    build_event_body,
    build_taker_path,
    create_event,
    get_class_id,
    list_notification_kinds,
    send_rsvp,
    update_event,
)
from tests.support.guardian import expect_success


def build_shift_task(start_hour, end_hour):
    shift = {"start": f"2090-05-17T{start_hour}:00:00Z", "end": f"2090-05-17T{end_hour}:00:00Z"}
    return {"title": "Kiosk", "slots": 1, "shift": shift}


def test_all_day_event_spans_the_oslo_day_of_a_daylight_saving_change(guardian):
    dates = {"first": "2027-03-28", "last": "2027-03-28"}

    event = create_event(guardian, allDayDates=dates)

    assert (event["start"], event["end"]) == ("2027-03-27T23:00:00Z", "2027-03-28T22:00:00Z")
    assert event["allDayDates"] == dates


def test_answer_after_the_deadline_is_accepted(guardian):
    event = create_event(guardian, rsvpDeadline=str(get_today() - timedelta(days=1)))

    assert expect_success(send_rsvp(guardian, event))["counts"]["yes"] == 1


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_field"),
    [
        ({"rsvpDeadline": "2090-01-01"}, "deadline_after_start", "rsvpDeadline"),
        ({"allDayDates": {"first": "2090-05-17", "last": "2090-05-16"}}, "end_before_start", "end"),
        ({"tasks": [build_shift_task(12, 11)]}, "end_before_start", "tasks.0.shift.end"),
    ],
)
def test_invalid_schedule_names_the_field(guardian, fields, expected_code, expected_field):
    response = guardian.post("/events", build_event_body(get_class_id(guardian), **fields))

    assert (response.json["code"], list(response.json["fields"])) == (expected_code, [expected_field])


def test_repeated_edit_keeps_the_takers_of_shifts_with_the_same_title(guardian):
    tasks = [build_shift_task(11, 12), build_shift_task(12, 13)]
    event = expect_success(guardian.put(build_taker_path(create_event(guardian, tasks=tasks))))

    assert expect_success(update_event(guardian, event, tasks=tasks))["tasks"] == event["tasks"]


def test_moving_a_shift_notifies_only_its_takers(guardian, classmate, hidden_guardian):
    event = create_event(guardian, tasks=[build_shift_task(11, 12)])
    expect_success(classmate.put(build_taker_path(event)))

    expect_success(update_event(guardian, event, tasks=[event["tasks"][0] | build_shift_task(12, 13)]))

    assert list_notification_kinds(classmate, event) == ["eventChange", "eventInvitation"]
    assert list_notification_kinds(hidden_guardian, event) == ["eventInvitation"]
