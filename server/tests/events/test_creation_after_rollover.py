from tests.support.events import create_event, list_notification_kinds, send_rsvp
from tests.support.families import confirm_rollover, run_rollover
from tests.support.guardian import expect_success


def test_event_for_the_old_class_invites_a_family_that_has_moved_up(guardian, classmate):
    run_rollover()
    confirm_rollover(classmate)
    classmate.sync()

    event = create_event(guardian)

    assert list_notification_kinds(classmate, event) == ["eventInvitation"]
    expect_success(send_rsvp(classmate, event))
