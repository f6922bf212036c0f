from datetime import timedelta

import pytest
import time_machine

from ransel.core.clock import get_now
from tests.support.events import (
    create_event,
    list_notification_kinds,
    send_rsvp,
    send_rsvp_reminder,
)
from tests.support.guardian import expect_success


def test_reminder_reaches_only_families_without_an_answer(guardian, classmate, hidden_guardian):
    event = expect_success(send_rsvp(classmate, create_event(guardian), "no"))

    expect_success(send_rsvp_reminder(guardian, event))

    assert list_notification_kinds(classmate, event) == ["eventInvitation"]
    assert list_notification_kinds(hidden_guardian, event) == ["eventInvitation", "eventReminder"]


@pytest.mark.parametrize("is_answered", [False, True])
def test_response_does_not_depend_on_hidden_recipients(guardian, hidden_guardian, is_answered):
    event = create_event(guardian)
    if is_answered:
        expect_success(send_rsvp(hidden_guardian, event))

    reminded_event = expect_success(send_rsvp_reminder(guardian, event))

    assert [key for key in event if reminded_event[key] != event[key]] == ["remindedAt"]


@pytest.mark.parametrize("is_answered", [False, True])
def test_sync_does_not_depend_on_hidden_recipients(guardian, hidden_guardian, is_answered):
    event = expect_success(send_rsvp(guardian, create_event(guardian)))
    if is_answered:
        expect_success(send_rsvp(hidden_guardian, event))
    guardian.sync()

    expect_success(send_rsvp_reminder(guardian, event))

    assert [reference["type"] for reference in guardian.sync_page()["removedEntities"]] == ["notification"]


@pytest.mark.parametrize(("hour_count", "is_sent"), [(23, False), (25, True)])
def test_reminders_are_24_hours_apart(guardian, classmate, hour_count, is_sent):
    event = expect_success(send_rsvp_reminder(guardian, create_event(guardian)))
    first_reminder = classmate.get_entity("notification", kind="eventReminder")

    with time_machine.travel(get_now() + timedelta(hours=hour_count)):
        expect_success(send_rsvp_reminder(guardian, event))

    assert (classmate.get_entity("notification", kind="eventReminder") != first_reminder) == is_sent
