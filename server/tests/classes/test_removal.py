from datetime import timedelta
from uuid import UUID

import pytest
import time_machine

from ransel.classes import tasks
from ransel.classes.models import Placement
from ransel.classes.removal import remove_placement
from tests.support.factories import join_class, leave_class
from tests.support.families import (
    add_co_guardian,
    change_class,
    confirm_rollover,
    list_placements,
    run_rollover,
    set_hidden,
)
from tests.support.guardian import expect_success, get_error


def undo_approval(approver):
    return approver.post(f"/placements/{approver.get_entity('placementRequest')['id']}/undo-approval")


def add_twin_as_co_guardian(guardian):
    join_class(add_co_guardian(guardian))


def complete_rollover(guardian):
    run_rollover()
    confirm_rollover(guardian)


def test_removed_family_is_told(guardian, classmate):
    undo_approval(guardian)

    assert classmate.get_entity("placement", status="rejected")["isRemoved"]
    assert classmate.get_entity("notification")["kind"] == "placementRemoval"


@pytest.mark.parametrize(
    "apply_change", [set_hidden, leave_class, join_class, add_twin_as_co_guardian, complete_rollover]
)
def test_undo_leaves_no_access_whatever_the_family_did_since(guardian, classmate, apply_change):
    apply_change(classmate)

    expect_success(undo_approval(guardian))

    assert classmate.list_entities("class") == []


def test_undo_is_safe_to_repeat(guardian, classmate):
    first_response = undo_approval(guardian)

    assert guardian.post(first_response.request.path).json == first_response.json


def test_undo_is_refused_after_seven_days(guardian, classmate):
    with time_machine.travel(timedelta(days=7)):
        assert get_error(undo_approval(guardian)) == (422, "undo_expired")


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (7, 0)])
def test_approver_keeps_the_request_for_seven_days(guardian, classmate, day_count, expected_count):
    guardian.sync()

    with time_machine.travel(timedelta(days=day_count)):
        tasks.expire_undo_deadlines()

    assert len(guardian.list_entities("placementRequest")) == expected_count


def test_removal_cancels_the_rollover(guardian, classmate):
    run_rollover()

    undo_approval(guardian)

    assert list_placements(classmate) == [("3A", "rejected")]


def test_removal_covers_an_earlier_placement_in_the_class(session, guardian):
    leave_class(guardian)
    placement = change_class(guardian)

    remove_placement(session, session.get(Placement, UUID(placement["id"])))
    session.commit()

    assert guardian.list_entities("class") == []
