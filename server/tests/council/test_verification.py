from tests.support.council import claim_seat
from tests.support.database import OTHER_SCHOOL_ID, SCHOOL_ID
from tests.support.factories import create_family
from tests.support.guardian import expect_success, get_error


def create_verified_family():
    family = create_family()
    for _ in range(2):
        create_family(approver=family)
    return family


def post_verification(actor, family):
    return actor.post(f"/classes/{family.get_entity('class')['id']}/verify")


def test_board_member_from_a_verified_class_lifts_the_restriction_of_another_class():
    board_member, other_family = create_verified_family(), create_family(grade=5)
    claim_seat(board_member)
    assert board_member.get_entity("council")["canVerifyClasses"]
    assert other_family.get_entity("class")["isRestricted"]

    expect_success(post_verification(board_member, other_family))

    assert not other_family.get_entity("class", isVerified=True)["isRestricted"]


def test_board_member_cannot_verify_their_own_unverified_class(guardian):
    claim_seat(guardian)

    assert not guardian.get_entity("council")["canVerifyClasses"]
    assert get_error(post_verification(guardian, guardian)) == (403, "forbidden")


def test_board_cannot_verify_a_class_of_another_school():
    board_member = create_verified_family()
    claim_seat(board_member)

    assert get_error(post_verification(board_member, create_family(schoolId=OTHER_SCHOOL_ID))) == (403, "forbidden")


def test_board_lists_the_classes_of_its_school_with_their_verification():
    board_member = create_verified_family()
    create_family(grade=1)
    create_family(schoolId=OTHER_SCHOOL_ID)
    claim_seat(board_member)

    classes = board_member.get(f"/schools/{SCHOOL_ID}/class-verifications").json["classes"]

    assert [(item["label"], item["isVerified"]) for item in classes] == [("1A", False), ("3A", True)]
