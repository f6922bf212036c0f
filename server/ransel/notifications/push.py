"""The server side of the app's PushGateway while the app has no open socket."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.viewer import load_viewer
from ransel.auth.models import AuthSession
from ransel.auth.sessions import get_valid_auth_session
from ransel.core.clock import get_now
from ransel.core.errors import UnauthorizedError
from ransel.core.rate_limits import consume_write_limit
from ransel.core.signatures import SignaturePurpose, create_signed_token, verify_signed_token
from ransel.notifications.models import PushDevice
from ransel.notifications.schemas import NotificationEntity, PushFetchInput
from ransel.notifications.serializers import list_unread_notifications

DELIVERY_PERIOD = timedelta(days=7)


def register_device(session: Session, auth_session: AuthSession, device_id: str) -> str:
    """Return a push token that is valid until the auth session ends or registers another `device_id`."""
    statement = insert(PushDevice).values(auth_session_id=auth_session.id, device_id=device_id)
    session.execute(statement.on_conflict_do_update(index_elements=["auth_session_id"], set_={"device_id": device_id}))
    return create_signed_token(SignaturePurpose.PUSH, auth_session.id, device_id)


def fetch_notifications(session: Session, data: PushFetchInput) -> list[NotificationEntity]:
    """Return what is unread and not acknowledged in `shown_ids`, now or earlier, so a lost response loses nothing."""
    auth_session_id, device_id = verify_signed_token(SignaturePurpose.PUSH, data.token)
    user = get_valid_auth_session(session, auth_session_id).user
    consume_write_limit(user.id)
    device = session.get(PushDevice, auth_session_id, with_for_update=True)
    if device is None or device.device_id != device_id:
        raise UnauthorizedError

    since = max(device.created_at, get_now() - DELIVERY_PERIOD)
    notifications = list_unread_notifications(session, load_viewer(session, user), since)
    shown_ids = {*device.shown_ids, *data.shown_ids}
    device.shown_ids = [notification.id for notification in notifications if notification.id in shown_ids]
    return [notification for notification in notifications if notification.id not in shown_ids]
