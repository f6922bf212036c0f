from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import text

from ransel.conversations import service
from ransel.users.models import User
from tests.support.conversations import (
    get_member_ids,
    list_message_texts,
    post_members,
    post_message,
    send_message,
    start_conversation,
)
from tests.support.factories import create_guardian, join_class
from tests.support.guardian import expect_success, get_error
from tests.support.polling import wait_until


def leave_group(guardian, group):
    return guardian.post(f"/conversations/{group['id']}/leave")


def test_repeated_creation_returns_same_group(guardian, classmate, other_classmate):
    group = start_conversation(guardian, [classmate, other_classmate], clientId="same")

    assert start_conversation(guardian, [classmate, other_classmate], clientId="same") == group


def test_new_name_reaches_other_members(guardian, classmate, group):
    guardian.sync()

    expect_success(classmate.patch(f"/conversations/{group['id']}", {"name": " <b>Tur</b> "}))

    assert guardian.get_entity("conversation", id=group["id"])["name"] == "<b>Tur</b>"


def test_guardian_of_other_class_can_be_added_only_at_share_level_school(guardian, group):
    other_guardian = create_guardian()
    join_class(other_guardian, className="B")
    assert post_members(guardian, group, [other_guardian]).status_code == 403

    expect_success(other_guardian.patch("/me", {"shareLevel": "school"}))

    assert post_members(guardian, group, [other_guardian]).status_code == 200


def test_added_member_reads_only_later_messages(guardian, other_classmate, group):
    send_message(guardian, group, "Before")
    expect_success(post_members(guardian, group, [other_classmate]))
    message = send_message(guardian, group, "After")

    page = expect_success(other_classmate.get(f"/conversations/{group['id']}/messages"))

    assert page == {"messages": [message], "hasMore": False}
    assert list_message_texts(other_classmate, group) == ["After"]


def test_adding_current_member_keeps_their_history(guardian, classmate, group):
    send_message(guardian, group, "Before")

    expect_success(post_members(guardian, group, [classmate]))

    assert list_message_texts(classmate, group) == ["Before"]


def test_rejoined_member_reads_only_later_messages(guardian, classmate, group):
    send_message(guardian, group, "Before leaving")
    classmate.sync()
    expect_success(leave_group(classmate, group))
    send_message(guardian, group, "While absent")

    expect_success(post_members(guardian, group, [classmate]))
    send_message(guardian, group, "After rejoining")

    assert list_message_texts(classmate, group) == ["After rejoining"]


def test_leaving_removes_group_from_device_and_member_from_group(guardian, classmate, group):
    send_message(guardian, group)
    classmate.sync()

    expect_success(leave_group(classmate, group))

    assert classmate.list_entities("conversation", kind="group") == []
    assert classmate.list_entities("message") == []
    assert get_member_ids(guardian, group) == {guardian.id}


def test_message_that_waits_for_its_senders_departure_is_refused(session, classmate, group):
    waiting_query = text("SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")

    with ThreadPoolExecutor() as executor, session.begin():
        service.leave_group(session, session.get_one(User, classmate.id), UUID(group["id"]))
        response = executor.submit(post_message, classmate, group)
        wait_until(lambda: session.scalar(waiting_query))

    assert response.result().status_code == 403


def test_leaving_is_safe_to_repeat(classmate, group):
    assert [leave_group(classmate, group).status_code for _ in range(2)] == [204, 204]


def test_full_group_rejects_new_member(monkeypatch, guardian, other_classmate, group):
    monkeypatch.setattr("ransel.conversations.service.MAX_GROUP_MEMBERS", 2)

    assert get_error(post_members(guardian, group, [other_classmate])) == (422, "group_full")


def test_blocked_user_cannot_add_blocker(guardian, other_classmate, group):
    expect_success(other_classmate.put(f"/blocks/{guardian.id}"))

    assert get_error(post_members(guardian, group, [other_classmate])) == (422, "recipient_unavailable")


def test_history_of_added_member_starts_at_next_message(guardian, other_classmate, group):
    send_message(guardian, group)

    post_members(guardian, group, [other_classmate])

    assert other_classmate.get_entity("conversation", id=group["id"])["firstSequenceNumber"] == 2
