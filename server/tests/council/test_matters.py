import pytest

from tests.support.council import build_matter_body, claim_seat, propose_matter, put_matter_status
from tests.support.database import OTHER_SCHOOL_ID
from tests.support.factories import create_family, join_class, leave_class
from tests.support.guardian import expect_success, get_error


def test_matter_reaches_the_other_classes_of_the_school(guardian):
    other_family = create_family(grade=5)

    matter = propose_matter(guardian)

    assert other_family.get_entity("councilMatter") == matter | {"canEdit": False}


def test_matter_does_not_reach_another_school(guardian):
    other_family = create_family(schoolId=OTHER_SCHOOL_ID)

    propose_matter(guardian)

    assert other_family.list_entities("councilMatter") == []


def test_repeated_proposal_returns_the_same_matter(guardian):
    body = build_matter_body()

    assert propose_matter(guardian, **body) == propose_matter(guardian, **body)


def test_proposer_edits_a_proposed_matter(guardian, classmate):
    matter = propose_matter(guardian)
    classmate.sync()

    expect_success(guardian.patch(f"/council-matters/{matter['id']}", {"title": "Lys ved gangfeltet"}))

    edited_matter = classmate.get_entity("councilMatter")
    assert (edited_matter["title"], edited_matter["description"]) == ("Lys ved gangfeltet", matter["description"])


def test_edit_replaces_the_title_in_the_boards_notification(guardian, classmate):
    claim_seat(classmate)
    matter = propose_matter(guardian)
    classmate.sync()

    expect_success(guardian.patch(f"/council-matters/{matter['id']}", {"title": "Ny tittel"}))

    assert classmate.get_entity("notification", kind="councilMatter")["subject"] == "Ny tittel"


def test_withdrawal_removes_the_matter_and_its_notification(guardian, classmate):
    claim_seat(classmate)
    matter = propose_matter(guardian)
    classmate.sync()

    expect_success(guardian.delete(f"/council-matters/{matter['id']}"))

    assert classmate.list_entities("councilMatter") == []
    assert classmate.list_entities("notification", targetId=matter["id"]) == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_active_matter_is_locked_for_its_proposer(guardian, classmate, method):
    claim_seat(classmate)
    matter = propose_matter(guardian)
    expect_success(put_matter_status(classmate, matter, "active"))

    response = guardian.request(method, f"/council-matters/{matter['id']}", {"title": "Ny tittel"})

    assert get_error(response) == (422, "matter_not_proposed")
    assert not guardian.get_entity("councilMatter")["canEdit"]


def test_only_the_board_gets_the_status_control_for_a_matter_from_before_the_board(guardian, classmate):
    propose_matter(guardian)
    classmate.sync()

    claim_seat(classmate)

    assert classmate.get_entity("councilMatter")["canChangeStatus"]
    assert not guardian.get_entity("councilMatter")["canChangeStatus"]


def test_board_closes_a_matter_with_a_decision(guardian, classmate):
    claim_seat(classmate)
    matter = propose_matter(guardian)
    guardian.sync()

    expect_success(put_matter_status(classmate, matter, "closed", decision="Kommunen setter opp lys."))

    assert guardian.get_entity("councilMatter", status="closed")["decision"] == "Kommunen setter opp lys."


def test_status_change_without_a_decision_keeps_the_decision(guardian):
    claim_seat(guardian)
    matter = propose_matter(guardian)
    expect_success(put_matter_status(guardian, matter, "active", decision="Vi skriver til kommunen."))

    assert put_matter_status(guardian, matter, "closed").json["decision"] == "Vi skriver til kommunen."


def test_proposer_cannot_change_the_status(guardian):
    assert get_error(put_matter_status(guardian, propose_matter(guardian), "closed")) == (403, "forbidden")


def test_board_of_another_school_cannot_change_the_status(guardian, classmate):
    join_class(classmate, schoolId=OTHER_SCHOOL_ID)
    claim_seat(classmate, OTHER_SCHOOL_ID)

    assert get_error(put_matter_status(classmate, propose_matter(guardian), "closed")) == (403, "forbidden")


def test_new_matter_notifies_only_the_board(guardian, classmate):
    other_family = create_family(grade=5)
    claim_seat(classmate)

    matter = propose_matter(guardian)

    assert classmate.get_entity("notification", kind="councilMatter")["targetId"] == matter["id"]
    assert other_family.list_entities("notification", kind="councilMatter") == []


def test_repeated_status_change_notifies_the_proposer_once(guardian, classmate):
    claim_seat(classmate)
    matter = propose_matter(guardian)

    for _ in range(2):
        expect_success(put_matter_status(classmate, matter, "active"))

    assert len(guardian.list_entities("notification", kind="councilMatterStatus")) == 1


def test_proposer_who_has_left_the_school_gets_no_matter_or_notification(guardian, classmate):
    claim_seat(classmate)
    matter = propose_matter(guardian)
    leave_class(guardian)

    expect_success(put_matter_status(classmate, matter, "active"))

    assert guardian.list_entities("councilMatter") == []
    assert guardian.list_entities("notification", kind="councilMatterStatus") == []


def test_sync_query_count_does_not_grow_with_the_matters(guardian, classmate, count_queries):
    propose_matter(guardian)
    initial_count = count_queries(guardian.create_second_device().sync)

    for _ in range(3):
        propose_matter(classmate)

    assert count_queries(guardian.create_second_device().sync) == initial_count
