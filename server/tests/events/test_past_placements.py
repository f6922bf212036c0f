from tests.support.database import SCHOOL_ID
from tests.support.events import build_taker_path, create_event, send_rsvp, summarize_invitees, update_event
from tests.support.factories import join_class, leave_class
from tests.support.guardian import expect_success


def test_family_that_left_gets_no_later_event(guardian, classmate):
    leave_class(classmate)

    events = [create_event(guardian), create_event(guardian, audience={"schoolId": SCHOOL_ID})]

    assert classmate.list_entities("event") == []
    assert [event for event in events if event["id"].encode() in classmate.received_bytes] == []


def test_family_that_left_keeps_an_event_without_later_answers_takers_or_children(guardian, classmate, outsider):
    event = create_event(guardian)
    expect_success(send_rsvp(classmate, event))
    leave_class(classmate)

    join_class(outsider, approver=guardian)
    expect_success(send_rsvp(guardian, event))
    expect_success(outsider.put(build_taker_path(event)))

    event = classmate.get_entity("event", isReadOnly=True, canTakeTasks=False)
    assert summarize_invitees(event["invitees"]) == {("Sofie", "yes", "Marte"), ("Emma", None, None)}
    assert (event["counts"]["unanswered"], event["tasks"][0]["takerCount"]) == (1, 0)


def test_family_that_left_is_no_longer_listed_for_the_class(guardian, classmate):
    expect_success(send_rsvp(classmate, create_event(guardian)))
    guardian.sync()

    leave_class(classmate)

    assert summarize_invitees(guardian.get_entity("event")["invitees"]) == {("Emma", None, None)}


def test_author_who_left_gets_no_later_answer(guardian, classmate):
    event = create_event(guardian)
    leave_class(guardian)

    expect_success(send_rsvp(classmate, event))

    assert guardian.get_entity("event")["counts"]["yes"] == 0


def test_author_who_left_can_delete_but_not_edit(guardian):
    event = create_event(guardian)
    leave_class(guardian)

    assert update_event(guardian, event).status_code == 403
    assert guardian.delete(f"/events/{event['id']}").status_code == 204
