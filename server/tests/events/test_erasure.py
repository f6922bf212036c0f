from uuid import UUID

import pytest

from ransel.events.erasure import erase_user_events
from ransel.users.models import User
from tests.support.events import build_schedule, build_taker_path, create_event, update_event
from tests.support.guardian import expect_success, get_error


def erase_events(session, guardian):
    erase_user_events(session, session.get(User, UUID(guardian.id)))
    session.commit()


@pytest.mark.parametrize(
    ("days_from_now", "expected_details"), [(7, ("Eksempelveien 12", "Ring på")), (-7, (None, ""))]
)
def test_only_an_upcoming_event_keeps_its_details(guardian, classmate, session, days_from_now, expected_details):
    create_event(guardian, place="Eksempelveien 12", description="Ring på", **build_schedule(days_from_now))
    classmate.sync()

    erase_events(session, guardian)

    event = classmate.get_entity("event")
    assert (event["place"], event["description"]) == expected_details


def test_edit_from_before_the_erasure_cannot_restore_the_details(guardian, session):
    event = create_event(guardian, place="Eksempelveien 12", **build_schedule(-7))

    erase_events(session, guardian)

    assert get_error(update_event(guardian, event, baseRevision=event["revision"])) == (422, "event_changed")


def test_task_slots_are_freed(guardian, classmate, session):
    expect_success(classmate.put(build_taker_path(create_event(guardian))))
    guardian.sync()

    erase_events(session, classmate)

    assert guardian.get_entity("event")["tasks"][0]["takerCount"] == 0
