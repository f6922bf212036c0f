import pytest

from tests.support.events import create_event
from tests.support.guardian import expect_success, get_error
from tests.support.photos import add_event_photo, list_photo_ids, upload_photo


@pytest.fixture
def event(guardian):
    return create_event(guardian)


def test_invitee_adds_a_photo_after_the_existing_ones(guardian, classmate, event):
    photo_ids = [add_event_photo(guardian, event), add_event_photo(classmate, event)]

    assert list_photo_ids(guardian.get_entity("event")) == photo_ids


def test_repeated_request_adds_the_photo_once(guardian, event):
    photo_ids = [add_event_photo(guardian, event)]

    assert list_photo_ids(guardian.post(f"/events/{event['id']}/photos", {"photoIds": photo_ids}).json) == photo_ids


def test_each_user_can_add_ten_photos(guardian, classmate, event):
    for _ in range(10):
        add_event_photo(guardian, event)

    add_event_photo(classmate, event)

    photos = classmate.get_entity("event")["engagement"]["photos"]
    assert [photo["isOwn"] for photo in photos] == [False] * 10 + [True]


def test_event_rejects_an_eleventh_photo_of_one_user(guardian, event):
    for _ in range(10):
        add_event_photo(guardian, event)

    response = guardian.post(f"/events/{event['id']}/photos", {"photoIds": [upload_photo(guardian)]})

    assert get_error(response) == (422, "too_many_photos")


def test_uploader_and_author_can_each_remove_a_photo(guardian, classmate, event):
    for remover in (classmate, guardian):
        expect_success(remover.delete(f"/events/{event['id']}/photos/{add_event_photo(classmate, event)}"))

    assert list_photo_ids(classmate.get_entity("event")) == []


def test_author_of_another_event_cannot_remove_a_photo(guardian, classmate, event):
    photo_id = add_event_photo(guardian, event)

    assert classmate.delete(f"/events/{create_event(classmate)['id']}/photos/{photo_id}").status_code == 403
