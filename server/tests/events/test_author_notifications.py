import pytest

from tests.support.events import build_schedule, cancel_event, create_event, list_notification_kinds, update_event
from tests.support.factories import join_class
from tests.support.guardian import expect_success


def move_event(organizer, event):
    return update_event(organizer, event, **build_schedule(8))


@pytest.mark.parametrize(
    ("change_event", "expected_kind"), [(move_event, "eventChange"), (cancel_event, "eventCancellation")]
)
def test_author_outside_the_audience_is_told_of_a_co_organizers_change(guardian, outsider, change_event, expected_kind):
    join_class(outsider, grade=5)
    placement = join_class(guardian, approver=outsider, grade=5)
    event = create_event(guardian, "5A", coOrganizerIds=[outsider.id])
    expect_success(guardian.delete(f"/children/{placement['childId']}"))

    expect_success(change_event(outsider, event))

    assert list_notification_kinds(guardian, event) == [expected_kind]
