from tests.support.database import SCHOOL_ID
from tests.support.events import create_event, get_class_id, send_rsvp, summarize_invitees
from tests.support.factories import create_guardian, join_class, leave_class, run_concurrently
from tests.support.guardian import expect_success


def test_last_answer_is_listed_and_counted_on_other_phones(guardian, classmate):
    event = create_event(guardian)
    expect_success(send_rsvp(classmate, event, "yes"))
    guardian.sync()

    expect_success(send_rsvp(classmate, event, "no"))

    event = guardian.get_entity("event")
    assert summarize_invitees(event["invitees"]) == {("Sofie", "no", "Marte"), ("Emma", None, None)}
    assert event["counts"] == {"yes": 0, "no": 1, "unanswered": 1, "siblingYes": 0, "siblingNo": 0}


def test_repeated_answer_is_counted_once(guardian):
    event = create_event(guardian)
    child_id = event["ownRsvps"][0]["childId"]

    responses = run_concurrently([lambda: send_rsvp(guardian, event, child_id=child_id)] * 4)

    assert [expect_success(response)["counts"]["yes"] for response in responses] == [1] * 4


def test_guardian_cannot_answer_for_another_family(guardian, classmate):
    event = create_event(guardian)

    assert send_rsvp(classmate, event, child_id=event["ownRsvps"][0]["childId"]).status_code == 403


def test_twins_get_one_answer_each(guardian):
    twin_id = join_class(guardian, firstName="Ella")["childId"]

    event = expect_success(send_rsvp(guardian, create_event(guardian, includeSiblings=True), child_id=twin_id))

    assert {(rsvp["answer"], rsvp["isSibling"]) for rsvp in event["ownRsvps"]} == {("yes", False), (None, False)}


def test_family_that_joins_later_is_invited(guardian, outsider):
    event = create_event(guardian)
    guardian.sync()

    join_class(outsider, approver=guardian)

    assert guardian.get_entity("event")["counts"]["unanswered"] == 2
    assert send_rsvp(outsider, event).status_code == 200


def test_other_class_is_only_counted_until_its_guardian_answers(guardian, outsider):
    placement = join_class(outsider, className="B", firstName="Tiril")
    event = create_event(guardian, audience={"classIds": [get_class_id(guardian), placement["classId"]]})
    assert (summarize_invitees(event["invitees"]), event["counts"]["unanswered"]) == ({("Emma", None, None)}, 2)

    expect_success(send_rsvp(outsider, event))

    assert summarize_invitees(guardian.get_entity("event")["invitees"]) == {("Emma", None, None), (None, "yes", "Ola")}
    assert placement["childId"].encode() not in guardian.received_bytes


def test_event_does_not_reveal_the_new_class_of_a_former_classmate(guardian, classmate):
    leave_class(guardian)
    join_class(guardian, className="C")
    new_class_id = join_class(classmate, className="B", firstName="Tiril")["classId"]

    event = create_event(guardian, audience={"classIds": [get_class_id(guardian), new_class_id]})

    assert (event["invitees"], event["counts"]["unanswered"]) == ([], 2)


def test_school_event_syncs_counts_and_serves_names_on_request(guardian, classmate):
    event = expect_success(send_rsvp(classmate, create_event(guardian, audience={"schoolId": SCHOOL_ID})))

    invitees = expect_success(classmate.get(f"/events/{event['id']}/invitees"))["invitees"]

    assert (event["invitees"], event["counts"]["yes"], event["ownRsvps"][0]["answer"]) == (None, 1, "yes")
    assert summarize_invitees(invitees) == {("Sofie", "yes", "Marte"), ("Emma", None, None)}


def test_creator_of_an_invented_class_gets_no_names_by_inviting_the_whole_school(guardian, classmate, outsider):
    join_class(create_guardian(), approver=guardian)
    join_class(outsider, className="X", firstName="Fiktiv")

    event = create_event(outsider, "3X", audience={"schoolId": SCHOOL_ID}, includeSiblings=True)
    invitees = expect_success(outsider.get(f"/events/{event['id']}/invitees"))["invitees"]
    outsider.sync()

    assert summarize_invitees(invitees) == {("Fiktiv", None, None)}
    private_values = ["Emma", "Sofie", "Ingrid", "Marte", guardian.id, classmate.id]
    assert [value for value in private_values if value.encode() in outsider.received_bytes] == []
