from collections.abc import Sequence

from flask import render_template

from ransel.core.translations import Translator
from ransel.mail.links import build_confirmation_url, build_unsubscribe_url
from ransel.mail.transport import UnfoldedMessage
from ransel.notifications.preferences import Preference
from ransel.users.models import User

# A translation key and its value: a time or a count. Users' own text can name a child or a school, so mail has none.
Row = tuple[str, str]


def compose_confirmation(user: User) -> UnfoldedMessage:
    return _compose_message(user, "confirmation", confirmation_url=build_confirmation_url(user))


def compose_summary(user: User, preference: Preference, rows: Sequence[Row]) -> UnfoldedMessage:
    unsubscribe_url = build_unsubscribe_url(user, preference)
    message = _compose_message(user, preference.name.lower(), rows=rows, unsubscribe_url=unsubscribe_url)
    message.extra_headers = {
        "List-Unsubscribe": f"<{unsubscribe_url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
    return message


def _compose_message(user: User, topic: str, **values: object) -> UnfoldedMessage:
    t = Translator(user.locale)
    subject = t(f"mail.{topic}_subject")
    context = {"t": t, "subject": subject, "introduction": t(f"mail.{topic}_introduction"), **values}
    return UnfoldedMessage(
        subject=subject,
        recipients=[str(user.email)],
        body=render_template("mail/message.txt", **context),
        html=render_template("mail/message.html", **context),
    )
