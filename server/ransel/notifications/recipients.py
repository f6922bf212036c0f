from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from ransel.notifications.models import Notification
from ransel.notifications.preferences import PREFERENCE_BY_KIND, PREFERENCE_DEFAULTS, Preference
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType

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


def store_recipients(session: Session, notification: Notification, candidate_ids: Iterable[UUID]) -> set[UUID]:
    """Select, store and record the recipients in one statement, and return their ids."""
    preference = PREFERENCE_BY_KIND[notification.kind]
    parameters = {
        # The driver adapts one string much faster than a list of a whole school's ids.
        "candidate_ids": ",".join(user_id.hex for user_id in candidate_ids),
        "notification_id": notification.id,
        "kind": notification.kind.name,
        "target_id": notification.target_id,
        "actor_id": notification.actor_id,
        "preference": preference.value,
        "preference_default": PREFERENCE_DEFAULTS[preference],
        "is_mail_pending": preference == Preference.EVENTS,
    }
    rows = session.execute(_STORE_RECIPIENTS, parameters).all()
    record_change(session, EntityType.NOTIFICATION, notification.id, [row.scope_id for row in rows], signal=False)
    for _, scope_id, replaced_id in rows:
        if replaced_id:
            record_change(session, EntityType.NOTIFICATION, replaced_id, [scope_id])
    return {row.id for row in rows}
