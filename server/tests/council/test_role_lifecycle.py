from functools import partial

import pytest

from tests.support.council import CLAIM_PATH, claim_seat, propose_matter, put_class_contact, put_matter_status
from tests.support.database import OTHER_SCHOOL_ID
from tests.support.factories import create_family, join_class, leave_class, run_concurrently
from tests.support.families import (
    add_co_guardian,
    change_class,
    confirm_rollover,
    get_own_child_id,
    run_rollover,
    set_hidden,
)
from tests.support.guardian import expect_success, get_error


@pytest.fixture
def role_holder(guardian):
    """A board member who is also the contact of 3A."""
    claim_seat(guardian)
    expect_success(put_class_contact(guardian, guardian))
    return guardian


def list_roles(viewer):
    return sorted(role["role"] for role in viewer.list_entities("councilRole"))


def test_roles_end_when_the_family_leaves_the_school(role_holder, classmate):
    assert list_roles(classmate) == ["board", "classContact"]

    leave_class(role_holder)

    assert list_roles(classmate) == []
    assert classmate.get_entity("council")["canClaimSeat"]


def test_roles_do_not_return_with_a_family_that_has_left(role_holder):
    change_class(role_holder, schoolId=OTHER_SCHOOL_ID)

    change_class(role_holder)

    assert list_roles(role_holder) == []


def test_roles_end_with_the_guardianship(role_holder):
    co_guardian = add_co_guardian(role_holder)

    expect_success(role_holder.delete(f"/children/{get_own_child_id(role_holder)}/guardians/me"))
    join_class(role_holder, approver=co_guardian)

    assert list_roles(co_guardian) == []


def test_class_change_keeps_the_seat_and_ends_the_contact_role(role_holder):
    change_class(role_holder, className="B")

    assert list_roles(role_holder) == ["board"]


def test_roles_follow_the_family_through_the_rollover(role_holder, classmate):
    run_rollover()
    next_class_id = confirm_rollover(classmate)["classId"]
    classmate.sync()

    confirm_rollover(role_holder)

    assert list_roles(classmate) == ["board", "classContact"]
    assert classmate.get_entity("councilRole", role="classContact")["classId"] == next_class_id


def test_hidden_family_cannot_take_a_role(guardian):
    set_hidden(guardian)

    assert not guardian.get_entity("council", claimableContactClassIds=[])["canClaimSeat"]
    assert get_error(guardian.post(CLAIM_PATH)) == (422, "role_requires_visible_child")
    assert get_error(put_class_contact(guardian, guardian)) == (422, "role_requires_visible_child")


def test_roles_are_unlisted_while_the_child_is_hidden(role_holder, classmate):
    classmate.sync()

    set_hidden(role_holder)
    assert list_roles(classmate) == []

    set_hidden(role_holder, is_hidden=False)
    assert list_roles(classmate) == ["board", "classContact"]


def test_hiding_twins_concurrently_unlists_the_seat_in_other_classes(role_holder):
    other_class_guardian = create_family(className="B")
    join_class(role_holder)
    child_paths = [f"/children/{child['id']}" for child in role_holder.list_entities("child", isOwn=True)]
    other_class_guardian.sync()

    run_concurrently([partial(role_holder.patch, path, {"hidden": True}) for path in child_paths])

    assert list_roles(other_class_guardian) == []


def test_hidden_board_member_cannot_change_a_status(role_holder):
    matter = propose_matter(role_holder)

    set_hidden(role_holder)

    assert get_error(put_matter_status(role_holder, matter, "closed")) == (403, "forbidden")


def test_departure_of_a_hidden_role_holder_leaves_no_trace_in_sync(role_holder):
    other_family = create_family(grade=5)
    set_hidden(role_holder)
    other_family.sync()
    previous_cursor = other_family.cursor

    leave_class(role_holder)

    other_family.sync()
    assert other_family.cursor == previous_cursor
