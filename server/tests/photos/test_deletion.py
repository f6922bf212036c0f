import os
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import pytest
import time_machine

from ransel.core.clock import get_now
from ransel.photos.deletion import delete_user_photos
from ransel.photos.tasks import delete_unused_photos
from ransel.users.models import User
from tests.support.announcements import (
    create_announcement,
    create_comment,
)
from tests.support.events import create_event
from tests.support.guardian import expect_success
from tests.support.photos import add_event_photo, list_photo_ids, send_photo_message, upload_photo


def count_files(photo_id):
    return len(list(Path(os.environ["PHOTO_STORAGE_URL"]).rglob(f"{photo_id}.jpg")))


def test_cleanup_deletes_the_files_of_a_deleted_post_and_its_comments(guardian):
    post_photo_id, comment_photo_id = upload_photo(guardian), upload_photo(guardian)
    announcement = create_announcement(guardian, photoIds=[post_photo_id])
    create_comment(guardian, announcement, photoId=comment_photo_id)
    expect_success(guardian.delete(f"/announcements/{announcement['id']}"))

    delete_unused_photos()

    assert (count_files(post_photo_id), count_files(comment_photo_id)) == (0, 0)


def test_cleanup_keeps_the_photos_of_posts_comments_and_messages(guardian):
    photo_ids = [upload_photo(guardian), upload_photo(guardian), send_photo_message(guardian)]
    create_comment(guardian, create_announcement(guardian, photoIds=photo_ids[:1]), photoId=photo_ids[1])

    delete_unused_photos()

    assert [count_files(photo_id) for photo_id in photo_ids] == [2, 2, 2]


@pytest.mark.parametrize(("age_in_days", "expected_file_count"), [(29, 2), (31, 0)])
def test_cleanup_keeps_an_unattached_upload_for_30_days(guardian, age_in_days, expected_file_count):
    photo_id = upload_photo(guardian)

    with time_machine.travel(get_now() + timedelta(days=age_in_days)):
        delete_unused_photos()

    assert count_files(photo_id) == expected_file_count


def test_deleting_a_users_photos_removes_them_from_storage_and_other_phones(session, guardian, classmate):
    event = create_event(guardian)
    deleted_id, kept_id = add_event_photo(guardian, event), add_event_photo(classmate, event)
    classmate.sync()

    delete_user_photos(session, session.get(User, UUID(guardian.id)))
    session.commit()

    assert count_files(deleted_id) == 0
    assert list_photo_ids(classmate.get_entity("event")) == [kept_id]
