from uuid import uuid4

import pytest

from tests.support.announcements import create_announcement, send_read_marker
from tests.support.factories import create_family, join_class
from tests.support.families import set_hidden


@pytest.fixture
def announcement(guardian):
    return create_announcement(guardian)


def get_reader_count(guardian):
    return guardian.get_entity("announcement")["readerCount"]


def test_only_the_author_gets_the_reader_count(guardian, classmate, announcement):
    guardian.sync()

    send_read_marker(classmate, announcement)

    assert get_reader_count(guardian) == 1
    assert get_reader_count(classmate) is None


def test_guardian_of_twins_who_reads_twice_counts_once(guardian, classmate, announcement):
    join_class(classmate, firstName="Emil")

    send_read_marker(classmate, announcement)
    send_read_marker(classmate, announcement)

    assert get_reader_count(guardian) == 1


def test_author_and_outsider_are_not_counted(guardian, outsider, announcement):
    send_read_marker(guardian, announcement)
    send_read_marker(outsider, announcement)

    assert get_reader_count(guardian) == 0


def test_missing_announcement_is_skipped(guardian, classmate, announcement):
    assert send_read_marker(classmate, {"id": str(uuid4())}, announcement).status_code == 204
    assert get_reader_count(guardian) == 1


def test_reading_changes_nothing_in_the_audiences_sync(guardian, classmate, announcement):
    audience = [classmate, create_family(guardian)]
    expected_snapshots = [member.get("/sync").json for member in audience]

    send_read_marker(classmate, announcement)

    assert [member.get("/sync").json for member in audience] == expected_snapshots


def test_hidden_reader_changes_nothing_in_the_authors_sync(guardian, classmate, announcement):
    set_hidden(classmate)
    join_class(classmate, firstName="Emil", className="B")
    expected_snapshot = guardian.get("/sync").json

    send_read_marker(classmate, announcement)

    assert guardian.get("/sync").json == expected_snapshot


def test_hiding_removes_the_reader_from_the_count(guardian, classmate, announcement):
    send_read_marker(classmate, announcement)
    guardian.sync()

    set_hidden(classmate)

    assert get_reader_count(guardian) == 0
