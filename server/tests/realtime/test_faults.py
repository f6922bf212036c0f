import socket

from ransel.core.database import POOL_SIZE
from ransel.core.limits import MAX_MESSAGE_LENGTH
from ransel.realtime.connection import SEND_BUFFER_BYTES
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import MessageNewFrame
from tests.support.conversations import list_message_texts, send_message
from tests.support.redis_process import RedisProcess
from tests.support.server import ServerProcess
from tests.support.sockets import build_send_frame


def test_client_that_stops_reading_is_disconnected_and_blocks_no_other(
    connect, session, guardian, classmate, conversation
):
    frame = MessageNewFrame(type="message.new", message=send_message(guardian, conversation, "🎒" * MAX_MESSAGE_LENGTH))
    stalled_client = connect(guardian, sockopt=[(socket.SOL_SOCKET, socket.SO_RCVBUF, 65_536)])
    reading_client = connect(classmate)
    # Linux doubles the requested size of the send buffer, and the receive buffer holds frames too.
    frame_count = 4 * SEND_BUFFER_BYTES // len(frame.model_dump_json().encode())

    for _ in range(frame_count):
        with session.begin():
            publish_frame(session, [guardian.id, classmate.id], frame)
        reading_client.receive_message()

    assert len(list(stalled_client.iterate_frames())) < frame_count


def test_open_sockets_hold_no_database_connection(connect, guardian, conversation):
    clients = [connect(guardian) for _ in range(POOL_SIZE + 1)]

    message = send_message(guardian, conversation)

    assert [client.receive_message() for client in clients] == [message] * len(clients)


def test_queued_messages_arrive_once_and_in_order_across_server_restart(connect, guardian, classmate, conversation):
    texts = [str(index) for index in range(200)]
    classmate.sync()
    with ServerProcess() as server:
        sender = connect(guardian, server)
        for text in texts[:100]:
            sender.send_message(conversation, text, clientId=text)
        # The client never reads these acks, so it sends the messages again.
        for text in texts[100:110]:
            sender.send_frame(build_send_frame(conversation, text, clientId=text))

        server.stop()
        server.start()
        sender = connect(guardian, server)
        for text in texts[100:]:
            sender.send_message(conversation, text, clientId=text)

    assert list_message_texts(classmate, conversation) == texts


def test_socket_syncs_and_receives_again_after_redis_restart(connect, guardian, classmate, conversation):
    with RedisProcess() as redis, ServerProcess(REDIS_URL=redis.url) as server:
        sender, recipient = connect(guardian, server), connect(classmate, server)

        redis.stop()
        redis.start()

        recipient.receive_frame("sync.changed")
        assert sender.send_message(conversation)["message"] == recipient.receive_message()
