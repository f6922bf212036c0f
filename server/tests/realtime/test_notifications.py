import pytest

from tests.support.announcements import create_announcement
from tests.support.conversations import send_message, start_conversation
from tests.support.factories import create_family
from tests.support.guardian import expect_success
from tests.support.notifications import fetch_notifications, register_device, set_preferences


def receive_notification(socket):
    return socket.receive_frame("notification.new")["notification"]


def test_socket_and_fetch_deliver_equal_notifications(guardian, classmate, conversation, connect):
    token = register_device(guardian)
    socket = connect(guardian)

    send_message(guardian, conversation)
    send_message(classmate, conversation)
    create_announcement(classmate)

    assert [receive_notification(socket), receive_notification(socket)] == fetch_notifications(token)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"notifPrefs": {"messages": False}}),
        ("PUT", "/conversations/{conversation_id}/mute", {"isMuted": True}),
        ("PUT", "/blocks/{sender_id}", None),
    ],
)
def test_silenced_message_sends_no_notification(guardian, classmate, conversation, connect, method, path, body):
    author = create_family(guardian)
    expect_success(
        guardian.request(method, path.format(conversation_id=conversation["id"], sender_id=classmate.id), body)
    )
    socket = connect(guardian)

    send_message(classmate, conversation)
    create_announcement(author)

    socket.receive_message()
    assert receive_notification(socket)["kind"] == "announcement"


@pytest.mark.parametrize(("is_enabled", "expected_kind"), [(True, "message"), (False, "announcement")])
def test_first_direct_message_follows_the_recipients_toggle(guardian, classmate, connect, is_enabled, expected_kind):
    set_preferences(guardian, messages=is_enabled)
    socket = connect(guardian)

    send_message(classmate, start_conversation(classmate, [guardian]))
    create_announcement(classmate)

    assert receive_notification(socket)["kind"] == expected_kind
