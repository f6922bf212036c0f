from ransel.core.database import create_session
from ransel.mail.links import build_confirmation_url, build_unsubscribe_url
from ransel.notifications.preferences import Preference
from ransel.users.models import User
from tests.access.matrix import EVERYONE, SIGNED_IN, access_case
from tests.support.notifications import register_device


def load_owner(scenario):
    with create_session() as session:
        return session.get_one(User, scenario.owner.id)


@access_case("POST /notifications/read", SIGNED_IN)
@access_case("POST /me/email-confirmation", SIGNED_IN)
def build_empty_request(scenario):
    return {"json": {}}


@access_case("PUT /push/device", SIGNED_IN)
def build_registration(scenario):
    return {"json": {"deviceId": "phone"}}


@access_case("POST /push/fetch", EVERYONE)
def build_push_fetch(scenario):
    return {"json": {"token": register_device(scenario.owner), "shownIds": []}}


@access_case("GET /mail/confirm", EVERYONE)
@access_case("POST /mail/confirm", EVERYONE)
def build_confirmation(scenario):
    return {"path": build_confirmation_url(load_owner(scenario))}


@access_case("GET /mail/unsubscribe", EVERYONE)
@access_case("POST /mail/unsubscribe", EVERYONE)
def build_unsubscription(scenario):
    return {"path": build_unsubscribe_url(load_owner(scenario), Preference.DAILY_DIGEST)}
