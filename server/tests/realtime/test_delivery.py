import json

from tests.support.conversations import count_unread_messages, list_message_texts, send_message, start_conversation
from tests.support.factories import create_family, create_guardian, join_class, leave_class, run_concurrently
from tests.support.guardian import expect_success
from tests.support.server import ServerProcess


def test_message_reaches_socket_on_another_server_process(connect, guardian, classmate, conversation):
    with ServerProcess() as other_server:
        recipient = connect(classmate, other_server)

        ack = connect(guardian).send_message(conversation, "Husk skøyter", clientId="first")

        message = recipient.receive_message()
    assert message["text"] == "Husk skøyter"
    assert ack == {"type": "message.ack", "clientId": "first", "id": message["id"], "message": message}


def test_message_frame_equals_synced_entity(connect, guardian, classmate, conversation):
    recipient = connect(classmate)

    send_message(guardian, conversation)

    assert recipient.receive_message() == classmate.get_entity("message")


def test_guardian_who_left_class_gets_no_further_message(connect, guardian, classmate, conversation):
    direct_conversation = start_conversation(guardian, [classmate])
    recipient = connect(classmate)
    leave_class(classmate)

    send_message(guardian, conversation, "To the class")
    send_message(guardian, direct_conversation, "Direct")

    assert recipient.receive_message()["text"] == "Direct"


def test_member_who_left_group_gets_no_further_message(connect, guardian, classmate, conversation):
    group = start_conversation(guardian, [classmate], name="Dugnad")
    recipient = connect(classmate)
    expect_success(classmate.post(f"/conversations/{group['id']}/leave"))

    send_message(guardian, group, "To the group")
    send_message(guardian, conversation, "To the class")

    assert recipient.receive_message()["text"] == "To the class"


def test_first_direct_message_reaches_other_user(connect, guardian, classmate):
    recipient = connect(classmate)

    message = send_message(guardian, start_conversation(guardian, [classmate]))

    assert recipient.receive_message() == message


def test_new_family_causes_membership_frame(connect, guardian, classmate, conversation):
    recipient = connect(classmate)

    create_family(guardian)

    assert recipient.receive_frame("membership.changed")["conversationId"] == conversation["id"]


def test_frames_reveal_nothing_of_hidden_child(connect, guardian, classmate, conversation):
    recipient = connect(classmate)
    hidden_guardian = create_guardian()
    placement = join_class(hidden_guardian, approver=guardian, firstName="Vilde", hidden=True)

    connect(hidden_guardian).send_message(conversation)

    recipient.receive_message()
    received_text = json.dumps(recipient.received_frames)
    assert "Vilde" not in received_text
    assert placement["childId"] not in received_text
    assert "membership.changed" not in received_text


def test_same_client_id_over_socket_and_http_stores_one_message(connect, guardian, conversation):
    sender = connect(guardian)

    ack, message = run_concurrently(
        [
            lambda: sender.send_message(conversation, "Hei", clientId="same"),
            lambda: send_message(guardian, conversation, "Hei", clientId="same"),
        ]
    )

    assert ack["message"] == message
    assert list_message_texts(guardian, conversation) == ["Hei"]


def test_read_frame_makes_other_device_sync(connect, guardian, classmate, conversation):
    reader, other_device = connect(classmate), connect(classmate)
    send_message(guardian, conversation)
    other_device.receive_message()

    reader.send_frame({"type": "read", "conversationId": conversation["id"]})

    reader.send_ping()
    other_device.receive_frame("sync.changed")
    assert count_unread_messages(classmate, conversation) == 0
