import pytest

from tests.support.events import (
    add_kindergarten_child,
    build_taker_path,
    create_event,
    get_class_id,
    send_rsvp,
    summarize_invitees,
    update_event,
)
from tests.support.factories import create_guardian
from tests.support.guardian import expect_success


def test_sibling_is_not_invited_by_default(guardian):
    sibling_id = add_kindergarten_child(guardian)

    assert send_rsvp(guardian, create_event(guardian), child_id=sibling_id).status_code == 403


def test_sibling_answer_is_counted_separately_and_names_only_the_guardian(guardian, classmate):
    sibling_id = add_kindergarten_child(guardian)

    expect_success(send_rsvp(guardian, create_event(guardian, includeSiblings=True), child_id=sibling_id))

    event = classmate.get_entity("event")
    assert event["counts"] == {"yes": 0, "no": 0, "unanswered": 2, "siblingYes": 1, "siblingNo": 0}
    assert (None, "yes", "Ingrid") in summarize_invitees(event["invitees"])
    assert sibling_id.encode() not in classmate.received_bytes


def test_sibling_only_guardian_gets_details_tasks_and_own_rsvp_but_no_names(classmate, sibling_guardian):
    event = create_event(classmate, includeSiblings=True, tasks=[{"title": "Grille", "slots": 2}])
    expect_success(classmate.put(build_taker_path(event)))

    expect_success(send_rsvp(sibling_guardian, event))
    event = expect_success(sibling_guardian.put(build_taker_path(event)))

    assert [(rsvp["isSibling"], rsvp["answer"]) for rsvp in event["ownRsvps"]] == [(True, "yes")]
    assert (event["isSiblingOnly"], event["tasks"][0]["takerCount"]) == (True, 2)
    assert sibling_guardian.get(f"/events/{event['id']}/invitees").status_code == 403
    private_values = ['"3A"', "Solbakken", "Marte", "Sofie", "Emma", classmate.id]
    assert [value for value in private_values if value.encode() in sibling_guardian.received_bytes] == []


def test_renamed_sibling_only_guardian_is_updated_for_the_class(classmate, sibling_guardian):
    expect_success(send_rsvp(sibling_guardian, create_event(classmate, includeSiblings=True)))
    classmate.sync()

    expect_success(sibling_guardian.patch("/me", {"firstName": "Henning"}))

    assert (None, "yes", "Henning") in summarize_invitees(classmate.get_entity("event")["invitees"])


def test_sibling_of_a_sibling_is_not_invited(guardian, sibling_guardian, outsider):
    add_kindergarten_child(sibling_guardian, co_guardian=outsider, firstName="Mats")

    create_event(guardian, includeSiblings=True)

    assert len(sibling_guardian.get_entity("event")["ownRsvps"]) == 1
    assert outsider.list_entities("event") == []


def test_sibling_added_later_is_invited(guardian):
    create_event(guardian, includeSiblings=True)
    co_guardian = create_guardian()

    add_kindergarten_child(guardian, co_guardian)

    assert co_guardian.get_entity("event")["isSiblingOnly"]


@pytest.mark.parametrize("hidden_name", ["Emma", "Jonas"])
def test_hiding_either_child_ends_the_sibling_invitation(guardian, classmate, sibling_guardian, hidden_name):
    expect_success(send_rsvp(sibling_guardian, create_event(classmate, includeSiblings=True)))
    classmate.sync()

    child = guardian.get_entity("child", firstName=hidden_name)
    expect_success(guardian.patch(f"/children/{child['id']}", {"hidden": True}))

    assert sibling_guardian.list_entities("event") == []
    assert classmate.get_entity("event")["counts"]["siblingYes"] == 0


def test_departure_of_the_invited_child_ends_the_sibling_invitation(guardian, sibling_guardian):
    create_event(guardian, includeSiblings=True)
    assert sibling_guardian.list_entities("event")

    placement = guardian.get_entity("placement", classId=get_class_id(guardian))
    expect_success(guardian.post(f"/placements/{placement['id']}/leave"))

    assert sibling_guardian.list_entities("event") == []


def test_excluding_siblings_ends_their_invitation(guardian, sibling_guardian):
    event = create_event(guardian, includeSiblings=True)
    expect_success(send_rsvp(sibling_guardian, event))

    event = expect_success(update_event(guardian, event, includeSiblings=False))

    assert sibling_guardian.list_entities("event") == []
    assert event["counts"]["siblingYes"] == 0


def test_sibling_only_guardian_neither_reads_nor_writes_comments(guardian, sibling_guardian):
    path = f"/posts/{create_event(guardian, includeSiblings=True)['id']}/comments"
    expect_success(guardian.post(path, {"clientId": "1", "text": "Husk hjelm"}))

    assert sibling_guardian.post(path, {"clientId": "2", "text": "Takk"}).status_code == 403
    assert sibling_guardian.get_entity("event")["engagement"]["commentCount"] == 0
    assert sibling_guardian.list_entities("comment") == []
