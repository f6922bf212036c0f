from functools import partial

import pytest

from tests.support.conversations import list_message_texts, post_message, send_message
from tests.support.factories import create_family, leave_class, run_concurrently
from tests.support.guardian import expect_success, get_error
from tests.support.photos import upload_photo


def test_repeated_client_id_returns_same_message(guardian, class_conversation):
    message = send_message(guardian, class_conversation, clientId="same")

    assert send_message(guardian, class_conversation, clientId="same") == message
    assert guardian.list_entities("message") == [message]


def test_repeated_client_id_returns_same_message_after_leaving_class(classmate, class_conversation):
    message = send_message(classmate, class_conversation, clientId="same")
    leave_class(classmate)

    assert send_message(classmate, class_conversation, clientId="same") == message


def test_concurrent_messages_get_consecutive_sequence_numbers(guardian, classmate, class_conversation):
    actions = [partial(send_message, sender, class_conversation) for sender in (guardian, classmate)]

    messages = run_concurrently(actions * 4)

    assert sorted(message["sequenceNumber"] for message in messages) == list(range(1, 9))


@pytest.mark.parametrize("text", ["", " \n", "a\0b", "x" * 4001], ids=["empty", "blank", "null", "too long"])
def test_invalid_text_is_rejected_with_field_name(guardian, class_conversation, text):
    response = post_message(guardian, class_conversation, text)

    assert get_error(response) == (422, "invalid_input")
    assert response.json["fields"].keys() == {"text"}


def test_snapshot_has_last_50_messages(guardian, classmate, class_conversation):
    texts = [send_message(guardian, class_conversation, str(index))["text"] for index in range(52)]

    assert list_message_texts(classmate, class_conversation) == texts[2:]


def test_snapshot_has_older_messages_that_do_not_count_as_unread(guardian, classmate, class_conversation):
    read_message = send_message(classmate, class_conversation, "Lest")
    expect_success(classmate.post(f"/conversations/{read_message['conversationId']}/read", {}))
    send_message(classmate, class_conversation, "Egen")
    expect_success(guardian.delete(f"/messages/{send_message(guardian, class_conversation)['id']}"))
    texts = [send_message(guardian, class_conversation, str(index))["text"] for index in range(52)]

    assert list_message_texts(classmate.create_second_device(), class_conversation) == ["Egen", "", *texts[2:]]


def test_older_messages_are_paged(guardian, classmate, class_conversation):
    messages = [send_message(guardian, class_conversation) for _ in range(53)]
    path = f"/conversations/{class_conversation['id']}/messages"

    assert classmate.get(f"{path}?before=53").json == {"messages": messages[2:52], "hasMore": True}
    assert classmate.get(f"{path}?before=3").json == {"messages": messages[:2], "hasMore": False}


def test_photo_needs_no_text(guardian, classmate, class_conversation):
    photo_id = upload_photo(guardian)

    send_message(guardian, class_conversation, "", photoId=photo_id)

    assert classmate.get_entity("message")["photo"]["id"] == photo_id


def test_photo_of_other_user_is_rejected(guardian, classmate, class_conversation):
    response = post_message(guardian, class_conversation, photoId=upload_photo(classmate))

    assert get_error(response) == (422, "photo_unavailable")


def test_deletion_erases_content_and_keeps_sequence_number(guardian, classmate, class_conversation):
    message = send_message(guardian, class_conversation, "Feil samtale", photoId=upload_photo(guardian))
    classmate.sync()

    expect_success(guardian.delete(f"/messages/{message['id']}"))

    assert classmate.get_entity("message") == message | {"text": "", "photo": None, "isDeleted": True}


def test_send_query_count_is_independent_of_member_count(count_queries, guardian, class_conversation):
    expected_count = count_queries(lambda: send_message(guardian, class_conversation))
    for _ in range(5):
        create_family(guardian)

    assert count_queries(lambda: send_message(guardian, class_conversation)) == expected_count
