import pytest

from tests.support.database import SCHOOL_ID
from tests.support.events import create_event, send_rsvp, summarize_invitees
from tests.support.factories import join_class
from tests.support.guardian import expect_success


@pytest.mark.parametrize("fields", [{}, {"audience": {"schoolId": SCHOOL_ID}, "includeSiblings": True}])
def test_hidden_family_is_in_no_response_to_another_family(classmate, hidden_guardian, fields):
    event = expect_success(send_rsvp(hidden_guardian, create_event(classmate, **fields)))

    counts = expect_success(send_rsvp(classmate, event, "no"))["counts"]
    expect_success(classmate.get(f"/events/{event['id']}/invitees"))

    private_values = ["Vilde", "Hanne", event["ownRsvps"][0]["childId"], hidden_guardian.id]
    assert [value for value in private_values if value.encode() in classmate.received_bytes] == []
    assert (counts["yes"], counts["no"], counts["unanswered"]) == (0, 1, 1)


def test_hidden_rsvp_syncs_only_to_the_family(guardian, hidden_guardian):
    event = create_event(guardian)
    cursor = guardian.sync()[-1]["cursor"]

    expect_success(send_rsvp(hidden_guardian, event))

    assert guardian.sync()[-1]["cursor"] == cursor
    assert ("Vilde", "yes", "Hanne") in summarize_invitees(hidden_guardian.get_entity("event")["invitees"])


def test_hiding_removes_an_earlier_answer_from_other_classes(guardian, outsider):
    child_id = join_class(outsider, className="B")["childId"]
    expect_success(send_rsvp(outsider, create_event(guardian, audience={"schoolId": SCHOOL_ID})))
    assert guardian.get_entity("event")["counts"]["yes"] == 1

    expect_success(outsider.patch(f"/children/{child_id}", {"hidden": True}))

    assert guardian.get_entity("event")["counts"]["yes"] == 0
