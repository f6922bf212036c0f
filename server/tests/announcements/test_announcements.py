import pytest

from tests.support.announcements import (
    POLL,
    WHOLE_SCHOOL,
    create_announcement,
    create_comment,
    send_announcement,
    send_reaction,
    send_vote,
    update_announcement,
)
from tests.support.events import get_class_id
from tests.support.factories import create_guardian, join_class, leave_class
from tests.support.guardian import expect_success, get_error
from tests.support.photos import get_download_status, list_photo_ids, upload_photo


@pytest.fixture
def parallel_guardian(outsider):
    join_class(outsider, className="B")
    return outsider


def test_announcement_reaches_only_its_audience(guardian, classmate, parallel_guardian):
    create_announcement(guardian, text="<b>Husk</b> matpakke\n100 %")

    assert classmate.get_entity("announcement")["text"] == "<b>Husk</b> matpakke\n100 %"
    assert parallel_guardian.list_entities("announcement") == []


def test_audience_is_notified_once_despite_an_edit(guardian, classmate):
    announcement = create_announcement(guardian)

    expect_success(update_announcement(guardian, announcement, text="Ny tekst"))

    assert len(classmate.list_entities("notification", kind="announcement")) == 1
    assert guardian.list_entities("notification", kind="announcement") == []


def test_edit_replaces_the_excerpt_in_notifications(guardian, classmate):
    announcement = create_announcement(guardian)
    classmate.sync()

    expect_success(update_announcement(guardian, announcement, text="Ny tekst"))

    assert classmate.get_entity("notification", kind="announcement")["subject"] == "Ny tekst"


def test_repeated_request_creates_one_announcement(guardian):
    fields = {"clientId": "a", "photoIds": [upload_photo(guardian)]}

    assert create_announcement(guardian, **fields) == create_announcement(guardian, **fields)


def test_announcement_requires_text_or_a_photo(guardian):
    assert get_error(send_announcement(guardian, text="  ")) == (422, "empty_announcement")
    assert send_announcement(guardian, text="", photoIds=[upload_photo(guardian)]).status_code == 201


def test_eleventh_photo_is_rejected_and_the_uploads_stay_usable(guardian):
    photo_ids = [upload_photo(guardian) for _ in range(11)]

    assert get_error(send_announcement(guardian, photoIds=photo_ids)) == (422, "too_many_photos")
    assert list_photo_ids(create_announcement(guardian, photoIds=photo_ids[:10])) == photo_ids[:10]


def test_edit_adds_removes_and_reorders_photos(guardian):
    kept_id, removed_id, added_id = (upload_photo(guardian) for _ in range(3))
    announcement = create_announcement(guardian, photoIds=[kept_id, removed_id])

    response = update_announcement(guardian, announcement, photoIds=[added_id, kept_id])

    assert list_photo_ids(response.json) == [added_id, kept_id]
    assert get_download_status(guardian, removed_id) == 403


def test_edit_of_the_text_keeps_photos_and_poll(guardian):
    announcement = create_announcement(guardian, photoIds=[upload_photo(guardian)], poll=POLL)

    response = update_announcement(guardian, announcement, text="Ny tekst")

    assert response.json == announcement | {"text": "Ny tekst", "isEdited": True}


def test_comments_follow_a_changed_audience(guardian, classmate, parallel_guardian):
    announcement = create_announcement(guardian)
    create_comment(guardian, announcement)
    classmate.sync()
    audience = {"classIds": [get_class_id(parallel_guardian, "3B")]}

    expect_success(update_announcement(guardian, announcement, audience=audience))

    assert len(parallel_guardian.list_entities("comment")) == 1
    assert classmate.list_entities("comment") == []


def test_deletion_removes_the_announcement_and_its_comments_from_other_phones(guardian, classmate):
    announcement = create_announcement(guardian, poll=POLL)
    create_comment(classmate, announcement)
    expect_success(send_vote(classmate, announcement, [0]))
    classmate.sync()

    expect_success(guardian.delete(f"/announcements/{announcement['id']}"))

    assert classmate.list_entities("announcement") == classmate.list_entities("comment") == []


def test_family_that_left_gets_nothing_written_later(guardian, classmate):
    announcement = create_announcement(guardian, poll=POLL)
    earlier_comment = create_comment(guardian, announcement)
    leave_class(classmate)
    announcement_at_departure = classmate.get_entity("announcement", isReadOnly=True)

    create_announcement(guardian, audience=WHOLE_SCHOOL)
    later_comment = create_comment(guardian, announcement)
    expect_success(send_vote(guardian, announcement, [0]))
    expect_success(send_reaction(guardian, announcement, "👍"))
    expect_success(update_announcement(guardian, announcement, photoIds=[upload_photo(guardian)]))

    assert classmate.get_entity("announcement") == announcement_at_departure
    assert classmate.get_entity("comment")["id"] == earlier_comment["id"]
    assert classmate.get(f"/announcements/{announcement['id']}/voters").json == {"votersByOption": [[], [], []]}
    assert later_comment["id"].encode() not in classmate.received_bytes


def test_sync_query_count_does_not_grow_with_the_feed(guardian, count_queries):
    def add_discussed_announcement():
        author = create_guardian()
        join_class(author, approver=guardian)
        announcement = create_announcement(author, poll=POLL, photoIds=[upload_photo(author)])
        create_comment(author, announcement, photoId=upload_photo(author))
        expect_success(send_vote(author, announcement, [0]))
        expect_success(send_reaction(author, announcement, "👍"))

    add_discussed_announcement()
    expected_count = count_queries(guardian.create_second_device().sync)
    for _ in range(3):
        add_discussed_announcement()

    assert count_queries(guardian.create_second_device().sync) == expected_count
