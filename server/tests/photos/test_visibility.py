from uuid import UUID

import pytest

from ransel.classes.models import SchoolClass
from ransel.classes.service import verify_class
from tests.support.announcements import (
    WHOLE_SCHOOL,
    create_announcement,
    create_comment,
    send_announcement,
    send_comment,
)
from tests.support.events import add_kindergarten_child, create_event, get_class_id
from tests.support.factories import join_class, leave_class
from tests.support.guardian import expect_success, get_error
from tests.support.photos import add_event_photo, get_download_status, list_photo_ids, send_photo_message, upload_photo


@pytest.fixture
def class_creator(session, guardian, outsider):
    """The only guardian in the unverified class 3X, at a school where 3A is verified."""
    verify_class(session, session.get(SchoolClass, UUID(get_class_id(guardian))))
    session.commit()
    join_class(outsider, className="X")
    return outsider


def test_unattached_photo_is_readable_only_by_its_uploader(guardian, classmate):
    photo_id = upload_photo(guardian)

    assert get_download_status(guardian, photo_id) == 200
    assert get_download_status(classmate, photo_id) == 403


def test_download_is_cached_privately(guardian):
    assert guardian.get(f"/photos/{upload_photo(guardian)}").cache_control.private


def test_only_the_uploader_can_attach_a_photo(guardian, classmate):
    assert get_error(send_announcement(classmate, photoIds=[upload_photo(guardian)])) == (422, "photo_unavailable")


def test_photo_can_be_attached_only_once(guardian):
    photo_id = upload_photo(guardian)
    announcement = create_announcement(guardian, photoIds=[photo_id])

    assert get_error(send_comment(guardian, announcement, photoId=photo_id)) == (422, "photo_unavailable")


def test_comment_photo_is_readable_until_the_comment_is_deleted(guardian, classmate):
    photo_id = upload_photo(guardian)
    comment = create_comment(guardian, create_announcement(guardian), photoId=photo_id)
    assert get_download_status(classmate, photo_id) == 200

    expect_success(guardian.delete(f"/comments/{comment['id']}"))

    assert get_download_status(classmate, photo_id) == 403


def test_message_photo_is_readable_only_in_its_conversation(guardian, classmate, outsider):
    photo_id = send_photo_message(guardian)

    assert get_download_status(classmate, photo_id) == 200
    assert get_download_status(outsider, photo_id) == 403


def test_family_that_left_downloads_only_earlier_photos(guardian, classmate):
    event = create_event(guardian)
    earlier_photo_id = add_event_photo(guardian, event)

    leave_class(classmate)

    assert get_download_status(classmate, earlier_photo_id) == 200
    assert get_download_status(classmate, add_event_photo(guardian, event)) == 403
    assert get_download_status(classmate, send_photo_message(guardian)) == 403


def test_sibling_only_guardian_gets_no_photos(guardian, outsider):
    add_kindergarten_child(guardian, co_guardian=outsider)

    photo_id = add_event_photo(guardian, create_event(guardian, includeSiblings=True))

    assert list_photo_ids(outsider.get_entity("event")) == []
    assert get_download_status(outsider, photo_id) == 403


def test_unverified_class_gets_a_school_post_without_its_photos(guardian, class_creator):
    photo_id = upload_photo(guardian)
    create_announcement(guardian, audience=WHOLE_SCHOOL, photoIds=[photo_id])

    assert class_creator.get_entity("announcement")["engagement"]["arePhotosWithheld"]
    assert photo_id.encode() not in class_creator.received_bytes
    assert get_download_status(class_creator, photo_id) == 403


def test_unverified_class_gets_no_comment_photo_by_inviting_the_school(guardian, class_creator):
    photo_id = upload_photo(guardian)
    create_comment(guardian, create_event(class_creator, "3X", audience=WHOLE_SCHOOL), photoId=photo_id)

    assert class_creator.get_entity("comment", isPhotoWithheld=True)["photo"] is None
    assert get_download_status(class_creator, photo_id) == 403


def test_unverified_class_gets_the_photos_of_a_guardian_who_joins_it(guardian, class_creator):
    photo_id = upload_photo(guardian)
    create_announcement(guardian, audience=WHOLE_SCHOOL, photoIds=[photo_id])
    class_creator.sync()

    join_class(guardian, approver=class_creator, className="X")

    assert list_photo_ids(class_creator.get_entity("announcement")) == [photo_id]
