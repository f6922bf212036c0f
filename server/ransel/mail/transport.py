import smtplib
import ssl
from email import message_from_bytes, policy
from urllib.parse import unquote

from flask.sansio.app import App
from flask_mail import Connection, Mail, Message

from ransel.mail.settings import get_mail_settings

TIMEOUT_SECONDS = 20
SUBMISSION_PORT = 587
LOOPBACK_HOSTS = {"localhost", "127.0.0.1"}
# The longest line of RFC 5322, section 2.1.1
UNFOLDED_POLICY = policy.SMTP.clone(max_line_length=998, refold_source="all")

_mail = Mail()


class UnfoldedMessage(Message):
    """Folding at the default 78 characters encodes the List-Unsubscribe URL, which mail clients then ignore."""

    def as_bytes(self) -> bytes:
        return message_from_bytes(super().as_bytes(), policy=UNFOLDED_POLICY).as_bytes()


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        url = get_mail_settings().smtp_url
        host = str(url.host)
        client: smtplib.SMTP
        if url.scheme == "smtps":
            port = url.port or smtplib.SMTP_SSL_PORT
            client = smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context())
        else:
            client = smtplib.SMTP(host, url.port or SUBMISSION_PORT, timeout=TIMEOUT_SECONDS)
            if host not in LOOPBACK_HOSTS:
                client.starttls(context=ssl.create_default_context())
        if url.username and url.password:
            client.login(unquote(url.username), unquote(url.password))
        return client


def configure_mail(app: App) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = ("Ransel", get_mail_settings().mail_sender)
    app.extensions["mail"] = _mail.state = _mail.init_mail(app.config)


def send_message(message: Message) -> None:
    with _VerifiedConnection(_mail) as connection:
        connection.send(message)
