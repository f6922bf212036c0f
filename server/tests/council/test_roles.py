from functools import partial

from tests.support.council import (
    CLAIM_PATH,
    build_role_body,
    claim_seat,
    propose_matter,
    put_class_contact,
    put_matter_status,
    put_seat,
)
from tests.support.database import SCHOOL_ID
from tests.support.factories import create_family, run_concurrently
from tests.support.guardian import expect_success, get_error


def create_school_directory_family():
    family = create_family(grade=5)
    expect_success(family.patch("/me", {"shareLevel": "school"}))
    return family


def test_first_claim_creates_the_board(guardian, classmate):
    assert classmate.get_entity("council")["canClaimSeat"]

    claim_seat(guardian)

    assert guardian.get_entity("council")["canManageRoles"]
    assert not classmate.get_entity("council", hasBoard=True)["canClaimSeat"]


def test_exactly_one_concurrent_claim_wins():
    families = [create_family(grade=grade) for grade in range(1, 6)]

    responses = run_concurrently([partial(family.post, CLAIM_PATH) for family in families])

    assert sorted(get_error(response) for response in responses) == [(200, None)] + [(422, "board_exists")] * 4


def test_repeated_claim_returns_the_same_seat(guardian):
    assert claim_seat(guardian) == claim_seat(guardian)


def test_claim_tells_the_school_the_verified_name(guardian):
    other_family = create_family(grade=5)
    expect_success(guardian.patch("/me", {"firstName": "Rektor"}))

    claim_seat(guardian)

    assert other_family.get_entity("notification", kind="boardSeatClaim")["subject"] == "Ingrid Solheim"


def test_board_hands_over_by_granting_a_seat_and_resigning(guardian, classmate):
    seat = claim_seat(guardian)

    expect_success(put_seat(guardian, classmate))
    expect_success(guardian.delete(f"/council-roles/{seat['id']}"))

    assert classmate.get_entity("council")["canManageRoles"]
    assert not guardian.get_entity("council")["canManageRoles"]


def test_seat_can_be_claimed_after_the_last_board_member_resigns(guardian, classmate):
    seat = claim_seat(guardian)
    classmate.sync()

    expect_success(guardian.delete(f"/council-roles/{seat['id']}"))

    assert classmate.get_entity("council")["canClaimSeat"]


def test_board_member_who_becomes_a_member_loses_the_status_control(guardian, classmate):
    claim_seat(guardian)
    matter = propose_matter(guardian)
    expect_success(put_seat(guardian, classmate))
    classmate.sync()

    expect_success(put_seat(guardian, classmate, "member"))

    assert not classmate.get_entity("councilMatter")["canChangeStatus"]
    assert get_error(put_matter_status(classmate, matter, "closed")) == (403, "forbidden")


def test_guardian_cannot_grant_themselves_a_seat(guardian, classmate):
    claim_seat(guardian)

    assert get_error(put_seat(classmate, classmate)) == (403, "forbidden")


def test_board_cannot_grant_a_seat_to_a_guardian_that_it_cannot_see(guardian):
    claim_seat(guardian)

    assert get_error(put_seat(guardian, create_family(grade=5))) == (403, "forbidden")


def test_board_grants_a_seat_to_a_guardian_in_the_school_directory(guardian):
    claim_seat(guardian)
    other_family = create_school_directory_family()

    expect_success(put_seat(guardian, other_family))

    assert other_family.get_entity("council")["canManageRoles"]


def test_contact_grant_does_not_reveal_the_class_of_a_guardian_in_the_school_directory(guardian):
    claim_seat(guardian)

    assert get_error(put_class_contact(guardian, create_school_directory_family())) == (403, "forbidden")


def test_candidates_are_the_guardians_that_the_board_already_sees(guardian, classmate):
    claim_seat(guardian)
    directory_family = create_school_directory_family()
    create_family(grade=6)
    create_family(approver=guardian, hidden=True)

    candidates = guardian.get(f"/schools/{SCHOOL_ID}/role-candidates").json["candidates"]

    class_ids = [guardian.get_entity("class")["id"]]
    assert {candidate["person"]["id"]: candidate["classIds"] for candidate in candidates} == {
        guardian.id: class_ids,
        classmate.id: class_ids,
        directory_family.id: [],
    }


def test_guardian_marks_themselves_as_class_contact(guardian, classmate):
    assert classmate.get_entity("council")["claimableContactClassIds"] == [classmate.get_entity("class")["id"]]

    expect_success(put_class_contact(classmate, classmate))

    assert guardian.get_entity("councilRole", role="classContact")["person"]["id"] == classmate.id
    assert classmate.get_entity("council")["claimableContactClassIds"] == []


def test_class_contact_is_not_shown_to_a_board_member_from_another_class(guardian):
    board_member = create_family(grade=5)
    claim_seat(board_member)

    expect_success(put_class_contact(guardian, guardian))

    board_member.sync()
    assert guardian.id.encode() not in board_member.received_bytes


def test_guardian_cannot_make_a_classmate_class_contact(guardian, classmate):
    assert get_error(put_class_contact(guardian, classmate)) == (403, "forbidden")


def test_board_sets_and_clears_a_class_contact(guardian, classmate):
    claim_seat(guardian)
    role = expect_success(put_class_contact(guardian, classmate))
    assert classmate.get_entity("councilRole", role="classContact") == role

    expect_success(guardian.delete(f"/council-roles/{role['id']}"))

    assert classmate.list_entities("councilRole", role="classContact") == []


def test_class_contact_requires_a_class(guardian):
    response = guardian.put("/council-roles", build_role_body(guardian, "classContact"))

    assert (response.status_code, list(response.json["fields"])) == (422, ["classId"])
