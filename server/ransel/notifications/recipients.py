"""Stores, records and deletes the recipients of notifications, in a number of queries that does not grow with them."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, cast, delete, func, select, text
from sqlalchemy.orm import Session

from ransel.core.statements import match_any
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.preferences import PREFERENCE_BY_KIND, PREFERENCE_DEFAULTS, Preference
from ransel.notifications.scopes import SharedScopes
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

_STORE_RECIPIENTS = text("""
    WITH recipients AS (
        SELECT id, scope_id FROM users
        WHERE id = ANY(CAST(string_to_array(:candidate_ids, ',') AS uuid[]))
            AND id IS DISTINCT FROM :actor_id
            AND deleted_at IS NULL
            AND coalesce(CAST(notif_prefs ->> :preference AS boolean), :preference_default)
            AND id NOT IN (SELECT blocker_id FROM blocks WHERE blocked_id = :actor_id)
    ), replaced AS (
        DELETE FROM notification_recipients
        WHERE notification_id IN (SELECT id FROM notifications WHERE target_id = :target_id AND kind = :kind)
            AND user_id IN (SELECT id FROM recipients)
        RETURNING notification_id, user_id
    ), inserted AS (
        INSERT INTO notification_recipients (notification_id, user_id, is_read, is_mail_pending)
        SELECT :notification_id, id, false, :is_mail_pending FROM recipients
    )
    SELECT id, scope_id, replaced.notification_id FROM recipients LEFT JOIN replaced ON user_id = id
""")

_SAME_KIND_QUERY = select(Notification.id).filter_by(target_id=bindparam("target_id"), kind=bindparam("kind"))

_IS_OF_NOTIFICATIONS = match_any(NotificationRecipient.notification_id, "notification_ids")
_READER_IDS = select(func.unnest(cast(func.string_to_array(bindparam("reader_ids"), ","), ARRAY(Uuid))))
_USER_SCOPE_QUERY = (
    select(NotificationRecipient.notification_id, User.scope_id)
    .join(User, User.id == NotificationRecipient.user_id)
    .where(_IS_OF_NOTIFICATIONS, NotificationRecipient.user_id.not_in(_READER_IDS))
)
_DELETE_RECIPIENTS = (
    delete(NotificationRecipient).where(_IS_OF_NOTIFICATIONS).execution_options(synchronize_session=False)
)


def store_recipients(
    session: Session, notification: Notification, candidate_ids: Iterable[UUID], shared_scopes: SharedScopes
) -> list[UUID]:
    """Return the recipients' ids. Each loses their earlier notification of the same kind and target."""
    preference = PREFERENCE_BY_KIND[notification.kind]
    parameters = {
        "candidate_ids": _join_ids(candidate_ids),
        "notification_id": notification.id,
        "kind": notification.kind.name,
        "target_id": notification.target_id,
        "actor_id": notification.actor_id,
        "preference": preference.value,
        "preference_default": PREFERENCE_DEFAULTS[preference],
        "is_mail_pending": preference == Preference.EVENTS,
    }
    rows = session.execute(_STORE_RECIPIENTS, parameters).all()
    for user_id, scope_id, replaced_id in rows:
        if user_id not in shared_scopes.reader_ids:
            record_change(session, EntityType.NOTIFICATION, notification.id, [scope_id], signal=False)
            if replaced_id:
                record_change(session, EntityType.NOTIFICATION, replaced_id, [scope_id])
    if shared_scopes.scope_ids:
        key = {"target_id": notification.target_id, "kind": notification.kind}
        for notification_id in session.scalars(_SAME_KIND_QUERY, key):
            record_change(session, EntityType.NOTIFICATION, notification_id, shared_scopes.scope_ids)
    return [user_id for user_id, _, _ in rows]


def record_for_recipients(session: Session, notification_ids: Collection[UUID], shared_scopes: SharedScopes) -> None:
    if not notification_ids:
        return
    for notification_id in notification_ids:
        record_change(session, EntityType.NOTIFICATION, notification_id, shared_scopes.scope_ids)
    parameters = {"notification_ids": notification_ids, "reader_ids": _join_ids(shared_scopes.reader_ids)}
    for notification_id, scope_id in session.execute(_USER_SCOPE_QUERY, parameters):
        record_change(session, EntityType.NOTIFICATION, notification_id, [scope_id])


def delete_recipients(session: Session, notification_ids: Collection[UUID], shared_scopes: SharedScopes) -> None:
    if notification_ids:
        record_for_recipients(session, notification_ids, shared_scopes)
        session.execute(_DELETE_RECIPIENTS, {"notification_ids": notification_ids})


def _join_ids(user_ids: Iterable[UUID]) -> str:
    """The driver adapts one string much faster than a list of a whole school's ids."""
    return ",".join(user_id.hex for user_id in user_ids)
