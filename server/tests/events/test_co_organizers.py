import pytest

from tests.support.database import SCHOOL_ID
from tests.support.events import cancel_event, create_event, send_rsvp_reminder, update_event
from tests.support.factories import join_class, leave_class
from tests.support.families import set_hidden
from tests.support.guardian import expect_success, get_error


@pytest.fixture
def event(guardian, classmate):
    return create_event(guardian, coOrganizerIds=[classmate.id])


def test_co_organizer_edits(guardian, classmate, event):
    expect_success(update_event(classmate, event, title="Skidag", tasks=[{"title": "Smøre ski", "slots": 2}]))

    assert guardian.get_entity("event", title="Skidag")["tasks"][0]["title"] == "Smøre ski"


@pytest.mark.parametrize(
    ("send_request", "kind"), [(send_rsvp_reminder, "eventReminder"), (cancel_event, "eventCancellation")]
)
def test_co_organizer_reminds_or_cancels_in_their_own_name(guardian, classmate, event, send_request, kind):
    expect_success(send_request(classmate, event))

    assert guardian.get_entity("notification", kind=kind)["actor"]["id"] == classmate.id


def test_co_organizer_cannot_delete(classmate, event):
    assert get_error(classmate.delete(f"/events/{event['id']}")) == (403, "forbidden")


def test_co_organizer_changes_neither_audience_nor_co_organizers(classmate, event):
    edited = expect_success(update_event(classmate, event, audience={"schoolId": SCHOOL_ID}, coOrganizerIds=[]))

    assert (edited["audience"], edited["coOrganizers"]) == (event["audience"], event["coOrganizers"])


def test_co_organizer_edits_after_the_author_has_left(guardian, classmate, event):
    leave_class(guardian)

    assert expect_success(update_event(classmate, event, title="Skidag"))["title"] == "Skidag"


def test_author_removes_a_co_organizer(guardian, classmate, event):
    expect_success(update_event(guardian, event, coOrganizerIds=[]))

    assert get_error(cancel_event(classmate, event)) == (403, "forbidden")


@pytest.mark.parametrize("change_family", [set_hidden, leave_class])
def test_hiding_or_leaving_ends_the_role(guardian, classmate, event, change_family):
    guardian.sync()

    change_family(classmate)

    assert guardian.get_entity("event")["coOrganizers"] == []
    assert get_error(cancel_event(classmate, event)) == (403, "forbidden")


def test_hidden_guardian_is_refused_like_a_stranger(guardian, hidden_guardian, outsider, event):
    responses = [update_event(guardian, event, coOrganizerIds=[user.id]) for user in (hidden_guardian, outsider)]

    assert {get_error(response) for response in responses} == {(422, "invalid_co_organizer")}


def test_co_organizer_is_not_named_to_other_classes(guardian, classmate, outsider):
    join_class(outsider, className="B")

    create_event(guardian, audience={"schoolId": SCHOOL_ID}, coOrganizerIds=[classmate.id])

    assert outsider.get_entity("event")["coOrganizers"] == []
