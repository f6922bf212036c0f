from datetime import timedelta

import pytest
import time_machine

from ransel.events.tasks import erase_deleted_authors_events
from tests.support.events import create_event
from tests.support.guardian import expect_success

DETAILS = {"place": "Eksempelveien 12", "description": "Ring på"}


def get_details(guardian, event):
    stored_event = guardian.get_entity("event", id=event["id"])
    return {field: stored_event[field] for field in DETAILS}


@pytest.mark.parametrize(("day_count", "expected_details"), [(6, DETAILS), (8, {"place": None, "description": ""})])
def test_only_a_deleted_authors_ended_event_is_erased(guardian, classmate, day_count, expected_details):
    event = create_event(guardian, **DETAILS)
    other_event = create_event(classmate, **DETAILS)
    expect_success(guardian.delete("/me"))
    classmate.sync()

    with time_machine.travel(timedelta(days=day_count)):
        erase_deleted_authors_events()

    assert get_details(classmate, event) == expected_details
    assert get_details(classmate, other_event) == DETAILS
