from tests.support.announcements import WHOLE_SCHOOL, create_announcement, send_pin
from tests.support.council import put_class_contact
from tests.support.events import get_class_id
from tests.support.factories import join_class, leave_class
from tests.support.guardian import expect_success


def test_authors_pin_reaches_the_audience(guardian, classmate):
    announcement = create_announcement(guardian)
    classmate.sync()

    expect_success(send_pin(guardian, announcement))

    assert classmate.get_entity("announcement", canPin=False)["isPinned"]


def test_class_contact_can_pin_a_post_for_their_class(guardian, classmate):
    announcement = create_announcement(guardian)
    expect_success(put_class_contact(classmate, classmate))

    assert classmate.get_entity("announcement")["canPin"]
    assert expect_success(send_pin(classmate, announcement))["isPinned"]


def test_class_contact_cannot_pin_for_other_classes(guardian, classmate, outsider):
    join_class(outsider, className="B")
    expect_success(put_class_contact(classmate, classmate))
    both_classes = {"classIds": [get_class_id(guardian), get_class_id(outsider, "3B")]}

    assert send_pin(classmate, create_announcement(guardian, audience=both_classes)).status_code == 403
    assert send_pin(classmate, create_announcement(guardian, audience=WHOLE_SCHOOL)).status_code == 403


def test_pin_ends_for_a_family_that_leaves(guardian, classmate):
    expect_success(send_pin(guardian, create_announcement(guardian)))

    leave_class(classmate)

    assert not classmate.get_entity("announcement")["isPinned"]
