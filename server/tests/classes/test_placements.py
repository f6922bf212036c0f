import pytest

from tests.support.factories import build_child_body, join_class, run_concurrently
from tests.support.families import list_placements
from tests.support.guardian import expect_success, get_error


def test_first_family_in_a_class_is_active_at_once(outsider):
    assert join_class(outsider)["status"] == "active"


def test_pending_family_gets_nothing_from_the_class(guardian, outsider):
    placement = join_class(outsider)

    outsider.sync()

    assert placement["status"] == "pending"
    assert guardian.id.encode() not in outsider.received_bytes


def test_approval_opens_the_class(guardian, outsider):
    join_class(outsider, approver=guardian)

    assert {child["firstName"] for child in outsider.list_entities("child")} == {"Emma", "Nora"}


def test_requester_learns_who_approved(guardian, classmate):
    assert classmate.get_entity("placement")["approver"]["id"] == guardian.id


def test_rejection_reaches_the_requester(guardian, outsider):
    guardian.post(f"/placements/{join_class(outsider)['id']}/reject")

    assert outsider.get_entity("placement")["status"] == "rejected"


def test_requester_cannot_approve_their_own_request(guardian, outsider):
    assert get_error(outsider.post(f"/placements/{join_class(outsider)['id']}/approve")) == (403, "forbidden")


def test_twin_needs_no_approval(classmate):
    assert join_class(classmate)["status"] == "active"


def test_approval_admits_the_requesters_waiting_twin(guardian, outsider):
    join_class(outsider)

    join_class(outsider, approver=guardian)

    assert list_placements(outsider) == [("3A", "active"), ("3A", "active")]
    assert guardian.list_entities("placementRequest", status="pending") == []


def test_undo_removes_the_twin_that_was_waiting(guardian, outsider):
    join_class(outsider)
    placement = join_class(outsider, approver=guardian)

    expect_success(guardian.post(f"/placements/{placement['id']}/undo-approval"))

    assert list_placements(outsider) == [("3A", "rejected"), ("3A", "rejected")]


def test_class_without_a_letter_is_labelled_by_its_grade(outsider):
    assert join_class(outsider, className="")["schoolClass"]["label"] == "3. trinn"


def test_first_of_two_concurrent_decisions_wins(guardian, classmate, outsider):
    path = f"/placements/{join_class(outsider)['id']}"

    responses = run_concurrently([lambda: guardian.post(f"{path}/approve"), lambda: classmate.post(f"{path}/reject")])

    assert sorted(response.status_code for response in responses) == [200, 422]


@pytest.mark.parametrize("class_name", ["3a", "3 A", "a", " 3.A ", "Klasse 3-A"])
def test_spellings_of_a_class_name_are_one_class(guardian, outsider, class_name):
    assert join_class(outsider, className=class_name)["classId"] == guardian.get_entity("class")["id"]


def test_repeated_request_adds_one_child(outsider):
    body = build_child_body()

    first_response, second_response = outsider.post("/children", body), outsider.post("/children", body)

    assert first_response.json == second_response.json
    assert len(outsider.list_entities("child")) == 1
