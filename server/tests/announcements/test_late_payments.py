import pytest

from tests.support.announcements import COLLECTION, create_announcement, send_payment
from tests.support.factories import leave_class
from tests.support.families import confirm_rollover, run_rollover
from tests.support.guardian import expect_success


@pytest.mark.parametrize(("end_placement", "expected_count"), [(confirm_rollover, 1), (leave_class, 0)])
def test_collector_gets_new_payments_while_active_at_the_school(guardian, classmate, end_placement, expected_count):
    announcement = create_announcement(guardian, collection=COLLECTION)
    run_rollover()
    end_placement(guardian)
    guardian.sync()

    expect_success(send_payment(classmate, announcement))

    assert len(guardian.get_entity("announcement")["collection"]["payments"]) == expected_count
