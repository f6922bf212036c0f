import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class SmtpServer:
    """An SMTP server on a loopback port that keeps what it receives."""

    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            port = listener.getsockname()[1]
        self.url = f"smtp://127.0.0.1:{port}"
        self.messages = []
        # The SMTP reply by address, for the addresses to refuse.
        self.refusals = {}
        self._controller = Controller(self, hostname="127.0.0.1", port=port)

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_error):
        self._controller.stop()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.refusals.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_recipients(self):
        return [message["To"] for message in self.messages]


def get_content(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def get_link(message):
    return re.search(r"http\S+", get_content(message)).group()


def get_email(guardian):
    return guardian.get_entity("profile")["email"]
