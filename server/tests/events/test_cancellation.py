import pytest

from tests.support.events import (
    build_taker_path,
    cancel_event,
    create_event,
    list_notification_kinds,
    send_rsvp,
    send_rsvp_reminder,
    update_event,
)
from tests.support.guardian import expect_success, get_error


@pytest.fixture
def event(guardian, classmate):
    event = create_event(guardian)
    classmate.sync()
    return expect_success(cancel_event(guardian, event))


def test_cancelled_event_stays_visible(classmate, event):
    assert classmate.get_entity("event", id=event["id"])["isCancelled"]


def test_cancellation_replaces_the_invitation(classmate, event):
    assert list_notification_kinds(classmate, event) == ["eventCancellation"]


def test_cancelled_event_takes_no_answer_task_edit_or_reminder(guardian, classmate, event):
    responses = [
        send_rsvp(classmate, event),
        classmate.put(build_taker_path(event)),
        update_event(guardian, event),
        send_rsvp_reminder(guardian, event),
    ]

    assert {get_error(response) for response in responses} == {(422, "event_cancelled")}


def test_repeat_and_deletion_keep_the_first_notification(guardian, classmate, event):
    expected = classmate.get_entity("notification", kind="eventCancellation")

    expect_success(cancel_event(guardian, event))
    expect_success(guardian.delete(f"/events/{event['id']}"))

    assert classmate.get_entity("notification", kind="eventCancellation") == expected
