from uuid import UUID

import pytest

from ransel.events.models import Event
from ransel.events.service import remove_event
from tests.support.database import SCHOOL_ID
from tests.support.events import build_schedule, create_event, list_notification_kinds, update_event
from tests.support.factories import join_class
from tests.support.guardian import expect_success


def test_invitation_notifies_the_audience_except_the_author(guardian, classmate):
    event = create_event(guardian)

    notification = classmate.get_entity("notification", kind="eventInvitation")

    assert (notification["subject"], notification["actor"]["firstName"]) == ("Akedag", "Ingrid")
    assert list_notification_kinds(guardian, event) == []


def test_sibling_only_guardian_is_notified_by_title_alone(classmate, sibling_guardian):
    create_event(classmate, includeSiblings=True)

    notification = sibling_guardian.get_entity("notification", kind="eventInvitation")

    assert (notification["subject"], notification["actor"]) == ("Akedag", None)


@pytest.mark.parametrize(
    ("fields", "is_notified"), [(build_schedule(9), True), ({"place": "Gymsalen"}, True), ({"title": "Skidag"}, False)]
)
def test_only_a_new_time_or_place_is_notified(guardian, classmate, fields, is_notified):
    event = create_event(guardian)

    expect_success(update_event(guardian, event, **fields))

    assert ("eventChange" in list_notification_kinds(classmate, event)) == is_notified


def test_widened_audience_invites_each_guardian_once(guardian, classmate, outsider):
    join_class(outsider, className="B")
    event = create_event(guardian)

    expect_success(update_event(guardian, event, audience={"schoolId": SCHOOL_ID}))

    assert [list_notification_kinds(invitee, event) for invitee in (classmate, outsider)] == [["eventInvitation"]] * 2


@pytest.mark.parametrize(("days_from_now", "expected_kinds"), [(7, ["eventCancellation"]), (-7, [])])
def test_deleting_only_an_upcoming_event_is_a_cancellation(guardian, classmate, days_from_now, expected_kinds):
    event = create_event(guardian, **build_schedule(days_from_now))

    expect_success(guardian.delete(f"/events/{event['id']}"))

    assert list_notification_kinds(classmate, event) == expected_kinds


def test_notification_follows_an_edited_title(guardian, classmate):
    event = create_event(guardian)
    classmate.sync()

    expect_success(update_event(guardian, event, title="Skidag"))

    assert classmate.get_entity("notification", kind="eventInvitation")["subject"] == "Skidag"


def test_sibling_only_guardian_loses_the_notification_with_the_event(guardian, sibling_guardian):
    event = create_event(guardian, includeSiblings=True)
    assert list_notification_kinds(sibling_guardian, event) == ["eventInvitation"]

    expect_success(guardian.patch(f"/children/{event['ownRsvps'][0]['childId']}", {"hidden": True}))

    assert list_notification_kinds(sibling_guardian, event) == []


def test_removal_by_the_operator_does_not_repeat_the_title(guardian, classmate, session):
    remove_event(session, session.get(Event, UUID(create_event(guardian)["id"])))
    session.commit()

    assert classmate.get_entity("notification", kind="eventCancellation")["subject"] == ""
