from apiflask import APIBlueprint, EmptySchema

from ransel.auth.guard import allow_anonymous, get_current_auth_session, get_current_user
from ransel.core.request import get_session
from ransel.notifications import push, service
from ransel.notifications.schemas import (
    NotificationReadInput,
    PushBatch,
    PushFetchInput,
    PushRegistration,
    PushRegistrationInput,
)

blueprint = APIBlueprint("notifications", __name__)


@blueprint.post("/notifications/read")
@blueprint.input(NotificationReadInput)
@blueprint.output(EmptySchema, status_code=204)
def mark_notifications_read(json_data: NotificationReadInput) -> None:
    service.mark_notifications_read(get_session(), get_current_user(), json_data)


@blueprint.put("/push/device")
@blueprint.input(PushRegistrationInput)
@blueprint.output(PushRegistration)
def register_device(json_data: PushRegistrationInput) -> PushRegistration:
    return PushRegistration(token=push.register_device(get_session(), get_current_auth_session(), json_data.device_id))


@blueprint.post("/push/fetch")
@allow_anonymous
@blueprint.input(PushFetchInput)
@blueprint.output(PushBatch)
def fetch_notifications(json_data: PushFetchInput) -> PushBatch:
    """The push token in the body authenticates the request."""
    return PushBatch(notifications=push.fetch_notifications(get_session(), json_data))
