import pytest

from ransel.sync import change_log
from tests.support.announcements import create_announcement, create_comment
from tests.support.events import build_schedule, create_event


@pytest.fixture(autouse=True)
def small_pages(monkeypatch):
    monkeypatch.setattr(change_log, "HOME_POST_COUNT", 1)
    monkeypatch.setattr(change_log, "HISTORY_PAGE_SIZE", 2)


def list_history_ids(page):
    return [entity["id"] for entity in page["entities"] if entity["type"] in change_log.HISTORY_TYPES]


def test_first_page_has_only_the_next_event_and_the_latest_announcement(guardian):
    _, next_event = [create_event(guardian, **build_schedule(days)) for days in (9, 2)]
    _, latest_announcement = [create_announcement(guardian) for _ in range(2)]
    create_comment(guardian, latest_announcement)

    first_page, *_ = guardian.create_second_device().sync()

    assert list_history_ids(first_page) == [next_event["id"], latest_announcement["id"]]


def test_later_pages_have_each_post_and_comment_once(guardian):
    posts = [create_event(guardian), create_announcement(guardian), create_announcement(guardian)]
    comments = [create_comment(guardian, post) for post in posts[:2]]
    expected_ids = sorted(entity["id"] for entity in posts + comments)

    _, *later_pages = guardian.create_second_device().sync()

    ids_by_page = [sorted(list_history_ids(page)) for page in later_pages]
    assert ids_by_page == [expected_ids[:2], expected_ids[2:4], expected_ids[4:]]


def test_changes_between_history_pages_are_delivered(guardian, classmate):
    deleted, *remaining = [create_announcement(classmate) for _ in range(5)]
    device = guardian.create_second_device()
    device.sync_page()
    device.sync_page()

    classmate.delete(f"/announcements/{deleted['id']}")
    added = create_announcement(classmate)

    synced_ids = {entity["id"] for entity in device.list_entities("announcement")}
    assert synced_ids == {announcement["id"] for announcement in [*remaining, added]}
