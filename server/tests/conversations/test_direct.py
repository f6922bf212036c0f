from functools import partial

from tests.support.conversations import (
    build_members_body,
    get_member_ids,
    list_message_texts,
    post_members,
    post_message,
    send_message,
    start_conversation,
)
from tests.support.factories import create_family, run_concurrently
from tests.support.guardian import expect_success, get_error


def test_concurrent_starts_give_one_conversation_per_pair(guardian, classmate):
    actions = [partial(start_conversation, guardian, [classmate]), partial(start_conversation, classmate, [guardian])]

    conversations = run_concurrently(actions * 3)

    assert len({conversation["id"] for conversation in conversations}) == 1


def test_empty_conversation_is_not_shown_to_other_user(classmate, direct_conversation):
    classmate.sync()

    assert direct_conversation["id"].encode() not in classmate.received_bytes


def test_first_message_shows_conversation_to_other_user(guardian, classmate, direct_conversation):
    classmate.sync()

    send_message(guardian, direct_conversation, "Hei")

    assert get_member_ids(classmate, direct_conversation) == {guardian.id, classmate.id}
    assert list_message_texts(classmate, direct_conversation) == ["Hei"]


def test_other_classmate_cannot_read_conversation(guardian, other_classmate, direct_conversation):
    send_message(guardian, direct_conversation)

    assert other_classmate.get(f"/conversations/{direct_conversation['id']}/messages").status_code == 403
    assert other_classmate.list_entities("message") == []


def test_adding_participant_starts_empty_group(guardian, classmate, other_classmate, direct_conversation):
    send_message(guardian, direct_conversation)

    group = expect_success(post_members(guardian, direct_conversation, [other_classmate]))

    assert get_member_ids(other_classmate, group) == {guardian.id, classmate.id, other_classmate.id}
    assert get_member_ids(guardian, direct_conversation) == {guardian.id, classmate.id}
    assert other_classmate.list_entities("message") == []


def test_conversation_with_oneself_is_rejected(guardian):
    assert get_error(guardian.post("/conversations", build_members_body([guardian]))) == (422, "invalid_input")


def test_hidden_family_cannot_be_contacted(guardian):
    hidden_guardian = create_family(guardian, hidden=True)

    assert guardian.post("/conversations", build_members_body([hidden_guardian])).status_code == 403


def test_blocked_user_cannot_start_conversation(guardian, classmate):
    expect_success(classmate.put(f"/blocks/{guardian.id}"))

    response = guardian.post("/conversations", build_members_body([classmate]))

    assert get_error(response) == (422, "recipient_unavailable")


def test_blocked_user_cannot_write(guardian, classmate, direct_conversation):
    expect_success(classmate.put(f"/blocks/{guardian.id}"))

    assert get_error(post_message(guardian, direct_conversation)) == (422, "recipient_unavailable")


def test_repeated_client_id_returns_same_message_after_block(guardian, classmate, direct_conversation):
    message = send_message(guardian, direct_conversation, clientId="same")
    expect_success(classmate.put(f"/blocks/{guardian.id}"))

    assert send_message(guardian, direct_conversation, clientId="same") == message
