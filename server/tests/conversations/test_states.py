from tests.support.conversations import count_unread_messages, get_class_conversation, send_message
from tests.support.factories import leave_class
from tests.support.guardian import expect_success


def mark_read(guardian, conversation, **body):
    return expect_success(guardian.post(f"/conversations/{conversation['id']}/read", body))["lastReadSequenceNumber"]


def set_muted(guardian, conversation, *, is_muted):
    expect_success(guardian.put(f"/conversations/{conversation['id']}/mute", {"isMuted": is_muted}))


def test_reading_on_second_device_clears_unread_count_on_both(guardian, classmate, class_conversation):
    devices = [classmate, classmate.create_second_device()]
    for _ in range(3):
        send_message(guardian, class_conversation)
    assert [count_unread_messages(device, class_conversation) for device in devices] == [3, 3]

    mark_read(devices[1], class_conversation)

    assert [count_unread_messages(device, class_conversation) for device in devices] == [0, 0]


def test_read_position_never_moves_back(guardian, classmate, class_conversation):
    for _ in range(3):
        send_message(guardian, class_conversation)
    mark_read(classmate, class_conversation, sequenceNumber=2)

    assert mark_read(classmate, class_conversation, sequenceNumber=1) == 2


def test_read_position_stops_at_last_readable_message(guardian, classmate, class_conversation):
    send_message(guardian, class_conversation)
    leave_class(classmate)
    send_message(guardian, class_conversation)

    assert mark_read(classmate, class_conversation, sequenceNumber=10**12) == 1


def test_reading_and_muting_change_nothing_for_other_members(guardian, classmate, class_conversation):
    send_message(guardian, class_conversation)
    expected_cursor = guardian.sync()[-1]["cursor"]

    mark_read(classmate, class_conversation)
    set_muted(classmate, class_conversation, is_muted=True)

    assert guardian.sync()[-1]["cursor"] == expected_cursor


def test_mute_reaches_own_devices(guardian, class_conversation):
    set_muted(guardian.create_second_device(), class_conversation, is_muted=True)

    assert get_class_conversation(guardian)["isMuted"]
