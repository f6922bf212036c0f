from tests.support.database import OTHER_SCHOOL_ID
from tests.support.factories import create_guardian, join_class, run_concurrently
from tests.support.families import build_placement_body, change_class, get_own_child_id, list_placements
from tests.support.guardian import get_error


def test_change_to_an_empty_class_ends_the_old_placement(guardian):
    change_class(guardian, schoolId=OTHER_SCHOOL_ID, className="B")

    assert list_placements(guardian) == [("3A", "past"), ("3B", "active")]


def test_old_placement_stays_active_while_the_new_one_is_pending(guardian, outsider):
    join_class(outsider, className="B")

    change_class(guardian, className="B")

    assert list_placements(guardian) == [("3A", "active"), ("3B", "pending")]


def test_approval_ends_the_old_placement(guardian, outsider):
    join_class(outsider, className="B")

    outsider.post(f"/placements/{change_class(guardian, className='B')['id']}/approve")

    assert list_placements(guardian) == [("3A", "past"), ("3B", "active")]


def test_choosing_the_current_class_changes_nothing(guardian):
    placement = guardian.get_entity("placement")

    assert change_class(guardian, className="3a") == placement


def test_delayed_repeat_does_not_move_the_child_back(guardian):
    path, body = f"/children/{get_own_child_id(guardian)}/placements", build_placement_body(className="B")
    guardian.post(path, body)
    change_class(guardian, className="C")

    guardian.post(path, body)

    assert list_placements(guardian) == [("3A", "past"), ("3B", "past"), ("3C", "active")]


def test_new_request_replaces_the_pending_one(guardian, outsider):
    join_class(outsider)

    change_class(outsider, className="B")

    assert list_placements(outsider) == [("3B", "active")]


def test_family_can_apply_again_after_a_rejection(guardian, outsider):
    guardian.post(f"/placements/{join_class(outsider)['id']}/reject")

    change_class(outsider)

    assert list_placements(outsider) == [("3A", "pending")]


def test_withdrawal_removes_the_approval_card(guardian, outsider):
    placement = join_class(outsider)
    guardian.sync()

    outsider.delete(f"/placements/{placement['id']}")

    assert guardian.list_entities("placementRequest") == []


def test_rejection_can_be_dismissed(guardian, outsider):
    path = f"/placements/{join_class(outsider)['id']}"
    guardian.post(f"{path}/reject")

    outsider.delete(path)

    assert list_placements(outsider) == []


def test_active_placement_cannot_be_withdrawn(guardian):
    response = guardian.delete(f"/placements/{guardian.get_entity('placement')['id']}")

    assert get_error(response) == (422, "placement_already_decided")


def test_only_one_of_two_concurrent_families_is_first_in_a_class():
    first, second = create_guardian(), create_guardian()

    placements = run_concurrently([lambda: join_class(first), lambda: join_class(second)])

    assert sorted(placement["status"] for placement in placements) == ["active", "pending"]
