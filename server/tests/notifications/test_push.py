import pytest

from tests.support.announcements import create_announcement
from tests.support.conversations import get_class_conversation, send_message, start_conversation
from tests.support.guardian import expect_success, get_error
from tests.support.notifications import fetch_notifications, mark_read, post_push_fetch, register_device


@pytest.fixture
def token(guardian, classmate):
    return register_device(guardian)


@pytest.fixture
def conversation(guardian):
    return get_class_conversation(guardian)


def fetch_subjects(token, shown_ids=()):
    return [notification["subject"] for notification in fetch_notifications(token, shown_ids)]


def test_unacknowledged_notification_is_returned_again(classmate, token):
    create_announcement(classmate, text="A")

    assert [fetch_subjects(token), fetch_subjects(token)] == [["A"], ["A"]]


def test_acknowledgement_is_remembered(classmate, token):
    create_announcement(classmate)
    (notification,) = fetch_notifications(token)

    assert [fetch_subjects(token, [notification["id"]]), fetch_subjects(token)] == [[], []]


def test_read_notification_is_not_returned(guardian, classmate, token):
    create_announcement(classmate)

    mark_read(guardian)

    assert fetch_subjects(token) == []


def test_fetch_starts_at_the_first_registration(guardian, classmate):
    create_announcement(classmate, text="A")
    register_device(guardian)
    create_announcement(classmate, text="B")

    assert fetch_subjects(register_device(guardian)) == ["B"]


def test_only_the_latest_message_of_a_conversation_is_returned(classmate, token, conversation):
    send_message(classmate, conversation, "A")
    send_message(classmate, conversation, "B")

    assert fetch_subjects(token) == ["B"]


def test_own_and_deleted_messages_are_not_returned(guardian, classmate, token, conversation):
    send_message(guardian, conversation)
    expect_success(classmate.delete(f"/messages/{send_message(classmate, conversation)['id']}"))

    assert fetch_subjects(token) == []


def test_read_message_is_not_returned(guardian, classmate, token, conversation):
    send_message(classmate, conversation)

    expect_success(guardian.post(f"/conversations/{conversation['id']}/read", {}))

    assert fetch_subjects(token) == []


def test_message_from_a_blocked_user_is_not_returned(guardian, classmate, token, conversation):
    expect_success(guardian.put(f"/blocks/{classmate.id}"))

    send_message(classmate, conversation)

    assert fetch_subjects(token) == []


def test_mute_silences_only_its_own_conversation(guardian, classmate, token, conversation):
    expect_success(guardian.put(f"/conversations/{conversation['id']}/mute", {"isMuted": True}))

    send_message(classmate, conversation, "A")
    send_message(classmate, start_conversation(classmate, [guardian]), "B")

    assert fetch_subjects(token) == ["B"]


def test_nothing_is_delivered_after_sign_out(guardian, token):
    expect_success(guardian.delete("/auth/session"))

    assert get_error(post_push_fetch(token)) == (401, "unauthorized")


def test_session_token_is_no_push_token(guardian, token):
    assert get_error(post_push_fetch(guardian.token)) == (401, "unauthorized")


def test_query_count_does_not_grow_with_conversations(guardian, classmate, token, conversation, count_queries):
    send_message(classmate, conversation)
    expected_count = count_queries(lambda: fetch_notifications(token))
    for name in "ABC":
        send_message(classmate, start_conversation(classmate, [guardian], name=name))

    assert count_queries(lambda: fetch_notifications(token)) == expected_count
