from apiflask import APIBlueprint
from flask import request
from flask_sock import Sock
from simple_websocket import Server

from ransel.auth.guard import get_current_auth_session, release_current_auth_session
from ransel.auth.tokens import TokenPurpose, create_token
from ransel.core.limits import MAX_JSON_BODY_BYTES
from ransel.core.request import close_session, get_session
from ransel.realtime.connection import Connection
from ransel.realtime.handlers import handle_frame, verify_connection
from ransel.realtime.schemas import SocketToken
from ransel.realtime.subscriber import get_subscriber

IDLE_VERIFICATION_INTERVAL_SECONDS = 60
MAX_UNHANDLED_FRAMES = 256

SOCKET_OPTIONS = {
    "ping_interval": 45,
    # A frame above MAX_FRAME_BYTES gets an error frame. Above this size it is not buffered, and gets close code 1009.
    "max_message_size": MAX_JSON_BODY_BYTES,
    # An origin check protects cookies, and the socket accepts only an explicit token.
    "cors_allowed_origins": "*",
}

blueprint = APIBlueprint("realtime", __name__)
blueprint.record_once(lambda state: state.app.config.update(SOCK_SERVER_OPTIONS=SOCKET_OPTIONS))
sock = Sock()


@blueprint.post("/socket-token")
@blueprint.output(SocketToken)
def create_socket_token() -> SocketToken:
    return SocketToken(token=create_token(get_current_auth_session(), TokenPurpose.SOCKET))


@blueprint.before_request
def prepare_upgrade() -> None:
    if request.url_rule and request.url_rule.websocket:
        # The request lasts as long as the socket, so authentication's database session ends now.
        get_session().commit()
        close_session()
        # permessage-deflate would compress each frame once per recipient, and keep a compressor for each socket.
        request.environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        get_subscriber().wait_until_subscribed()


def serve_socket(websocket: Server) -> None:
    connection = Connection(websocket, *release_current_auth_session())
    get_subscriber().add_connection(connection)
    try:
        verify_connection(connection)
        # simple-websocket buffers received frames without a limit.
        while connection.is_open and len(websocket.input_buffer) <= MAX_UNHANDLED_FRAMES:
            data = websocket.receive(IDLE_VERIFICATION_INTERVAL_SECONDS)
            if data is None:
                verify_connection(connection)
            else:
                handle_frame(connection, data)
    finally:
        get_subscriber().remove_connection(connection)
        connection.close()


sock.route("/ws", bp=blueprint)(blueprint.doc(hide=True)(serve_socket))
