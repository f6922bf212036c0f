"""A WebSocket server for the socket client's tests. It prints its port, and exits when stdin closes."""

import json
import sys
from threading import Thread

from flask import Flask, request
from flask_sock import Sock
from werkzeug.serving import make_server

app = Flask(__name__)
sock = Sock(app)


def build_reply(frame):
    if frame["type"] == "ping":
        return {"type": "pong"}
    client_id = frame["clientId"]
    if not frame["text"]:
        body = {"code": "invalid_input", "message": "Invalid value for: text.", "fields": {}}
        return {"type": "error", "clientId": client_id, "status": 422, "body": body}
    message = {**frame, "type": "message", "id": client_id}
    return {"type": "message.ack", "clientId": client_id, "id": client_id, "message": message}


@sock.route("/ws")
def handle_socket(socket):
    """The token selects a fault: "unresponsive" never replies, and "closing" closes at the first frame."""
    token = request.args["token"]
    while (data := socket.receive()) and token != "closing":
        if token != "unresponsive":
            socket.send(json.dumps(build_reply(json.loads(data))))


server = make_server("127.0.0.1", 0, app, threaded=True)
Thread(target=server.serve_forever, daemon=True).start()
print(server.port, flush=True)
sys.stdin.read()
