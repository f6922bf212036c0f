from dataclasses import replace
from uuid import uuid4

import pytest

from ransel.sync.cursor import Cursor, decode_cursor, encode_cursor
from tests.support.factories import create_guardian, join_class, run_concurrently


def replace_versions(text, version):
    cursor = decode_cursor(text)
    return encode_cursor(replace(cursor, versions=dict.fromkeys(cursor.versions, version)))


def test_first_sync_is_a_reset(outsider):
    assert outsider.sync()[0]["isReset"]


def test_sync_without_changes_is_empty(guardian):
    guardian.sync()

    assert guardian.sync() == [
        {"cursor": guardian.cursor, "isReset": False, "hasMore": False, "entities": [], "removedEntities": []}
    ]


def test_sync_without_changes_takes_two_queries(guardian, count_queries):
    guardian.sync()

    assert count_queries(guardian.sync) == 2


def test_delta_holds_only_the_changed_entity(guardian, classmate):
    guardian.sync()

    classmate.patch("/me", {"address": "Eksempelveien 12"})

    (page,) = guardian.sync()
    assert [(entity["type"], entity["id"]) for entity in page["entities"]] == [("guardian", classmate.id)]


@pytest.mark.parametrize("cursor", ["garbage", "1-2-3", "æøå", "."])
def test_unreadable_cursor_gives_a_reset(guardian, cursor):
    guardian.cursor = cursor

    assert guardian.sync()[0]["isReset"]


def test_cursor_ahead_of_the_server_gives_a_reset(guardian):
    guardian.sync()
    guardian.cursor = replace_versions(guardian.cursor, 1_000)

    assert guardian.sync()[0]["isReset"]


def test_cursor_of_another_database_epoch_gives_a_reset(guardian):
    guardian.sync()
    guardian.cursor = encode_cursor(replace(decode_cursor(guardian.cursor), database_epoch="0"))

    assert guardian.sync()[0]["isReset"]


def test_another_users_cursor_grants_no_access(guardian, outsider):
    guardian.sync()
    outsider.cursor = replace_versions(guardian.cursor, 0)

    outsider.sync()

    assert list(outsider.entities) == [("profile", outsider.id)]


def test_cursor_for_300_conversations_fits_the_default_request_line():
    cursor = Cursor("0123abcd", dict.fromkeys(range(5_000_000, 5_000_310), 60_000), uuid4())

    assert len(f"GET /sync?since={encode_cursor(cursor)} HTTP/1.1") <= 4094


def test_snapshot_query_count_does_not_grow_with_the_class(guardian, classmate, count_queries):
    expected_count = count_queries(guardian.create_second_device().sync)

    for _ in range(5):
        join_class(create_guardian(), approver=guardian)

    assert count_queries(guardian.create_second_device().sync) == expected_count


def test_sync_during_concurrent_writes_misses_none(guardian):
    writers = [create_guardian() for _ in range(8)]
    for writer in writers:
        join_class(writer, approver=guardian)
    guardian.sync()
    writes = [lambda writer=writer: writer.patch("/me", {"address": "Storgata 1"}) for writer in writers]

    run_concurrently([*writes, lambda: [guardian.sync() for _ in range(5)]])

    assert len(guardian.list_entities("guardian", address="Storgata 1")) == len(writers)
