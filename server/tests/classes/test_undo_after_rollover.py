from tests.support.families import confirm_rollover, run_rollover
from tests.support.guardian import expect_success


def test_approver_can_undo_after_moving_up(guardian, classmate):
    run_rollover()
    confirm_rollover(guardian)
    confirm_rollover(classmate)

    expect_success(guardian.post(f"/placements/{guardian.get_entity('placementRequest')['id']}/undo-approval"))

    assert classmate.list_entities("class") == []
