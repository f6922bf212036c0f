from apiflask import APIBlueprint

from ransel.access.viewer import load_viewer
from ransel.auth.guard import allow_anonymous, get_current_auth_session, get_current_user
from ransel.core.request import get_session
from ransel.notifications import push, service
from ransel.notifications.schemas import (
    NotificationList,
    NotificationReadInput,
    PushFetchInput,
    PushRegistration,
    PushRegistrationInput,
)
from ransel.notifications.serializers import serialize_notifications

blueprint = APIBlueprint("notifications", __name__)


@blueprint.post("/notifications/read")
@blueprint.input(NotificationReadInput)
@blueprint.output(NotificationList)
def mark_notifications_read(json_data: NotificationReadInput) -> NotificationList:
    """The response holds the notifications in `ids`, so that the app need not wait for a sync."""
    session, user = get_session(), get_current_user()
    service.mark_notifications_read(session, user, json_data)
    notifications = serialize_notifications(session, load_viewer(session, user), json_data.ids or [])
    return NotificationList(notifications=notifications)


@blueprint.put("/push/device")
@blueprint.input(PushRegistrationInput)
@blueprint.output(PushRegistration)
def register_device(json_data: PushRegistrationInput) -> PushRegistration:
    return PushRegistration(token=push.register_device(get_session(), get_current_auth_session(), json_data.device_id))


@blueprint.post("/push/fetch")
@allow_anonymous
@blueprint.input(PushFetchInput)
@blueprint.output(NotificationList)
def fetch_notifications(json_data: PushFetchInput) -> NotificationList:
    """The push token in the body authenticates the request."""
    return NotificationList(notifications=push.fetch_notifications(get_session(), json_data))
