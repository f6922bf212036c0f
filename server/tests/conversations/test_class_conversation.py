from tests.support.conversations import (
    count_unread_messages,
    get_class_conversation,
    get_member_ids,
    list_message_texts,
    post_members,
    send_message,
)
from tests.support.factories import create_family, leave_class
from tests.support.guardian import expect_success, get_error


def test_members_follow_new_placement(guardian, classmate, class_conversation):
    newcomer = create_family(guardian)

    assert get_member_ids(guardian, class_conversation) == {guardian.id, classmate.id, newcomer.id}


def test_family_that_left_is_no_longer_listed(guardian, classmate, class_conversation):
    leave_class(classmate)

    assert get_member_ids(guardian, class_conversation) == {guardian.id}


def test_past_member_reads_only_messages_from_before_leaving(guardian, classmate, class_conversation):
    send_message(guardian, class_conversation, "Before")
    leave_class(classmate)
    classmate.sync()

    later_message = send_message(guardian, class_conversation, "After")

    expect_success(classmate.get(f"/conversations/{class_conversation['id']}/messages"))
    assert list_message_texts(classmate, class_conversation) == ["Before"]
    assert later_message["id"].encode() not in classmate.received_bytes


def test_conversation_is_read_only_for_past_member(classmate):
    leave_class(classmate)

    assert get_class_conversation(classmate)["isReadOnly"]


def test_hidden_family_receives_messages_without_being_listed(guardian, classmate, class_conversation):
    hidden_guardian = create_family(guardian, hidden=True)

    send_message(guardian, class_conversation, "Hei")

    assert list_message_texts(hidden_guardian, class_conversation) == ["Hei"]
    assert get_member_ids(classmate, class_conversation) == {guardian.id, classmate.id}


def test_hiding_child_removes_family_from_stored_members(guardian, classmate, class_conversation):
    child = classmate.get_entity("child", isOwn=True)

    expect_success(classmate.patch(f"/children/{child['id']}", {"hidden": True}))

    assert get_member_ids(guardian, class_conversation) == {guardian.id}


def test_newcomer_gets_history_as_read(guardian, class_conversation):
    send_message(guardian, class_conversation, "Before")
    newcomer = create_family(guardian)
    send_message(guardian, class_conversation, "After")

    assert list_message_texts(newcomer, class_conversation) == ["Before", "After"]
    assert count_unread_messages(newcomer, class_conversation) == 1


def test_class_conversation_cannot_be_left_renamed_or_added_to(guardian, classmate, class_conversation):
    path = f"/conversations/{class_conversation['id']}"

    responses = [
        guardian.post(f"{path}/leave"),
        guardian.patch(path, {"name": "Nytt navn"}),
        post_members(guardian, class_conversation, [classmate]),
    ]

    assert {get_error(response) for response in responses} == {(422, "conversation_not_group")}
