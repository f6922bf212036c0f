"""What each kind of viewer gets for a guardian and a child."""

import pytest

from tests.support.database import OTHER_SCHOOL_ID
from tests.support.factories import create_guardian, join_class, leave_class
from tests.support.families import add_co_guardian, add_families, get_own_child_id

NAME_KEYS = {"type", "id", "firstName", "lastName", "canMessage", "schoolIds"}
CONTACT_KEYS = NAME_KEYS | {"phone", "email", "address"}
LISTED_CHILD_KEYS = {
    *("type", "id", "firstName", "lastName", "birthday"),
    *("classIds", "guardianIds", "isOwn", "hidden", "isHiddenByMe"),
}
OWN_CHILD_KEYS = LISTED_CHILD_KEYS | {"birthDate"}


def create_viewer(kind, guardian):
    if kind == "co_guardian":
        return add_co_guardian(guardian)
    viewer = create_guardian()
    match kind:
        case "classmate":
            join_class(viewer, approver=guardian)
        case "past_classmate":
            join_class(viewer, approver=guardian)
            leave_class(viewer)
        case "removed":
            guardian.post(f"/placements/{join_class(viewer, approver=guardian)['id']}/undo-approval")
        case "pending":
            join_class(viewer)
        case "rejected":
            guardian.post(f"/placements/{join_class(viewer)['id']}/reject")
        case "same_school":
            join_class(viewer, grade=5)
        case "unverified_class":
            add_families(guardian, 2)
            join_class(viewer, className="X")
        case "other_school":
            join_class(viewer, schoolId=OTHER_SCHOOL_ID)
    return viewer


def get_non_null_keys(entity):
    return {key for key, value in entity.items() if value is not None}


@pytest.mark.parametrize(
    ("viewer_kind", "expected_keys_by_level"),
    [
        ("co_guardian", {"school": CONTACT_KEYS, "class": CONTACT_KEYS, "hidden": NAME_KEYS}),
        ("classmate", {"school": CONTACT_KEYS, "class": CONTACT_KEYS, "hidden": NAME_KEYS}),
        ("past_classmate", {"school": NAME_KEYS, "class": NAME_KEYS, "hidden": NAME_KEYS}),
        ("same_school", {"school": CONTACT_KEYS}),
        ("unverified_class", {"school": NAME_KEYS}),
        ("other_school", {}),
        ("pending", {}),
        ("rejected", {}),
        ("removed", {}),
    ],
)
def test_guardian_keys_follow_viewer_and_share_level(guardian, viewer_kind, expected_keys_by_level):
    viewer = create_viewer(viewer_kind, guardian)

    keys_by_level = {}
    for share_level in ("school", "class", "hidden"):
        guardian.patch("/me", {"shareLevel": share_level, "address": "Eksempelveien 12"})
        for entity in viewer.list_entities("guardian", id=guardian.id):
            assert entity.keys() == CONTACT_KEYS
            keys_by_level[share_level] = get_non_null_keys(entity)

    assert keys_by_level == expected_keys_by_level


@pytest.mark.parametrize(
    ("viewer_kind", "expected_keys"),
    [("co_guardian", OWN_CHILD_KEYS), ("classmate", LISTED_CHILD_KEYS), ("past_classmate", LISTED_CHILD_KEYS)],
)
def test_child_keys_follow_viewer(guardian, viewer_kind, expected_keys):
    child = create_viewer(viewer_kind, guardian).get_entity("child", firstName="Emma")

    assert child.keys() == OWN_CHILD_KEYS
    assert get_non_null_keys(child) == expected_keys
    assert child["birthday"] == {"month": 5, "day": 4}


@pytest.mark.parametrize(
    "viewer_kind", ["same_school", "unverified_class", "other_school", "pending", "rejected", "removed"]
)
def test_child_reaches_nobody_outside_its_classes(guardian, viewer_kind):
    guardian.patch("/me", {"shareLevel": "school"})
    viewer = create_viewer(viewer_kind, guardian)

    viewer.sync()

    assert b"Emma" not in viewer.received_bytes
    assert get_own_child_id(guardian).encode() not in viewer.received_bytes


def test_family_that_left_gets_no_family_that_joined_later(guardian, classmate, outsider):
    leave_class(classmate)
    classmate.sync()
    placement = join_class(outsider, approver=guardian)

    classmate.sync()

    assert placement["childId"].encode() not in classmate.received_bytes
    assert outsider.id.encode() not in classmate.received_bytes


def test_family_that_left_gets_no_co_guardian_who_joined_later(guardian, classmate):
    leave_class(classmate)
    co_guardian = add_co_guardian(guardian)

    classmate.sync()

    assert co_guardian.id.encode() not in classmate.received_bytes


def test_family_that_left_is_removed_from_the_class_list(guardian, classmate):
    guardian.sync()

    leave_class(classmate)

    assert guardian.list_entities("child", firstName="Sofie") == []
    assert guardian.list_entities("guardian", id=classmate.id) == []


def test_three_guardians_verify_a_class(guardian):
    add_families(guardian, 2)

    assert guardian.get_entity("class")["isVerified"]


def test_three_children_of_two_guardians_do_not_verify_a_class(guardian, classmate):
    join_class(classmate)

    assert not guardian.get_entity("class")["isVerified"]
