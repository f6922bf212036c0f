import pytest

from tests.support.factories import create_guardian, join_class, leave_class, run_concurrently
from tests.support.families import add_co_guardian, confirm_rollover, get_own_child_id, run_rollover, set_hidden


@pytest.fixture
def hidden_family():
    """Hanne Lund, whose hidden child Vilde is the first in 3A."""
    guardian = create_guardian("Hanne", "Lund")
    guardian.patch("/me", {"shareLevel": "school"})
    join_class(guardian, firstName="Vilde", hidden=True)
    return guardian


@pytest.fixture
def observer(hidden_family):
    """A guardian in 3A who has neither approved Hanne nor been approved by her."""
    approver, observer = create_guardian(), create_guardian()
    join_class(approver, approver=hidden_family)
    join_class(observer, approver=approver)
    observer.sync()
    return observer


def list_received_values(viewer, values):
    viewer.sync()
    return [value for value in values if value.encode() in viewer.received_bytes]


def test_hidden_family_reaches_no_classmate_through_any_change(hidden_family, observer):
    child_id = get_own_child_id(hidden_family)
    co_guardian = add_co_guardian(hidden_family)
    changes = [
        lambda: hidden_family.patch(f"/children/{child_id}", {"lastName": "Lunde"}),
        lambda: hidden_family.patch("/me", {"address": "Prøvegata 1"}),
        run_rollover,
        lambda: confirm_rollover(observer),
        lambda: confirm_rollover(hidden_family),
        lambda: co_guardian.delete(f"/children/{child_id}/guardians/me"),
        lambda: leave_class(hidden_family),
        lambda: hidden_family.delete(f"/children/{child_id}"),
    ]

    for apply_change in changes:
        apply_change()
        assert list_received_values(observer, ["Vilde", "Hanne", child_id, hidden_family.id, co_guardian.id]) == []


def test_hidden_family_is_not_in_the_school_directory(hidden_family, outsider):
    join_class(outsider, grade=5)

    assert list_received_values(outsider, ["Hanne", hidden_family.id]) == []


def test_hidden_family_still_gets_the_class_list(hidden_family, observer):
    assert hidden_family.get_entity("guardian", id=observer.id)["phone"] is not None


@pytest.mark.parametrize("has_left", [False, True])
def test_hiding_removes_a_stored_child_without_naming_it(guardian, classmate, has_left):
    viewer = create_guardian()
    join_class(viewer, approver=guardian)
    if has_left:
        leave_class(viewer)
    child = viewer.get_entity("child", firstName="Sofie")
    viewer.received_bytes = b""

    set_hidden(classmate)

    assert viewer.list_entities("child", firstName="Sofie") == []
    assert list_received_values(viewer, ["Sofie", "Marte", child["id"], classmate.id]) == []


def test_hiding_removes_the_guardian_from_the_directory_without_naming_them(guardian, outsider):
    join_class(outsider, grade=5)
    outsider.sync()
    guardian.patch("/me", {"shareLevel": "school"})

    set_hidden(guardian)

    assert list_received_values(outsider, [guardian.id]) == []


def test_approval_card_shows_only_the_adult(guardian, outsider):
    placement = join_class(outsider, firstName="Vilde", hidden=True)
    request = guardian.get_entity("placementRequest")

    guardian.post(f"/placements/{placement['id']}/approve")

    assert (request["requesterVerifiedName"], request["childName"]) == ("Ola Berg", None)
    assert list_received_values(guardian, ["Vilde", placement["childId"]]) == []


def test_guardian_appears_through_the_visible_child_only(hidden_family, observer):
    join_class(hidden_family, firstName="Tiril")

    children = observer.list_entities("child", guardianIds=[hidden_family.id])

    assert [child["firstName"] for child in children] == ["Tiril"]


def test_guardian_cannot_clear_another_guardians_flag(hidden_family):
    child = set_hidden(add_co_guardian(hidden_family), False)

    assert (child["hidden"], child["isHiddenByMe"]) == (True, False)


def test_child_stays_hidden_when_the_guardian_who_hid_it_leaves(hidden_family):
    co_guardian = add_co_guardian(hidden_family)

    hidden_family.delete(f"/children/{get_own_child_id(hidden_family)}/guardians/me")

    assert set_hidden(co_guardian, False)["hidden"]


def test_clearing_the_last_flag_lists_the_child(hidden_family, observer):
    set_hidden(hidden_family, False)

    assert observer.get_entity("child", firstName="Vilde")["guardianIds"] == [hidden_family.id]


def test_concurrent_set_and_clear_leave_the_child_hidden(hidden_family):
    co_guardian = add_co_guardian(hidden_family)

    run_concurrently([lambda: set_hidden(hidden_family, False), lambda: set_hidden(co_guardian)])

    assert hidden_family.get_entity("child")["hidden"]
