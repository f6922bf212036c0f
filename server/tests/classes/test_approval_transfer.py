from tests.support.factories import join_class
from tests.support.families import add_co_guardian, get_own_child_id
from tests.support.guardian import expect_success


def undo_approval(approver):
    expect_success(approver.post(f"/placements/{approver.get_entity('placementRequest')['id']}/undo-approval"))


def test_undo_removes_a_hidden_twin_after_the_approved_child_is_deleted(guardian, classmate):
    child_id = get_own_child_id(classmate)
    twin_placement = join_class(classmate, firstName="Tvilling", hidden=True)
    guardian.sync()
    assert twin_placement["id"].encode() not in guardian.received_bytes
    expect_success(classmate.delete(f"/children/{child_id}"))

    undo_approval(guardian)

    assert classmate.list_entities("class") == []
    assert b"Tvilling" not in guardian.received_bytes


def test_undo_removes_the_twin_of_a_former_co_guardian(guardian, classmate):
    co_guardian = add_co_guardian(classmate)
    join_class(co_guardian, hidden=True)
    expect_success(co_guardian.delete(f"/children/{get_own_child_id(classmate)}/guardians/me"))

    undo_approval(guardian)

    assert co_guardian.list_entities("class") == []
