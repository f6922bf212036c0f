from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session

from ransel.core.clock import get_now
from ransel.core.statements import match_any
from ransel.events.models import Event
from ransel.notifications.entities import build_notification_entity, truncate_subject
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.preferences import PREFERENCE_BY_KIND, Preference
from ransel.notifications.recipients import delete_recipients, record_for_recipients, store_recipients
from ransel.notifications.schemas import NotificationReadInput
from ransel.notifications.scopes import NO_SHARED_SCOPES, SharedScopes
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import NotificationNewFrame
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

RETENTION_PERIOD = timedelta(days=90)

_IS_ABOUT_TARGETS = match_any(Notification.target_id, "target_ids")
_ID_QUERY = select(Notification.id).where(_IS_ABOUT_TARGETS)
_UPDATE_SUBJECT = (
    update(Notification)
    .where(_IS_ABOUT_TARGETS)
    .values(subject=bindparam("new_subject"))
    .returning(Notification.id)
    .execution_options(synchronize_session=False)
)
_DELETE_NOTIFICATIONS = delete(Notification).returning(Notification.id).execution_options(synchronize_session=False)
_DELETE_BY_TARGET = _DELETE_NOTIFICATIONS.where(_IS_ABOUT_TARGETS)


def notify_users(
    session: Session,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    *,
    target_id: UUID,
    actor: User | None = None,
    subject: str = "",
    shared_scopes: SharedScopes = NO_SHARED_SCOPES,
) -> None:
    """Notify each of `user_ids` once, except `actor`, those who have blocked `actor` and those with the kind off.

    Recipients see the actor's name and `subject`: a title, an excerpt or a class label, never a child's name.
    The notification replaces a recipient's earlier one of the same kind and target.
    """
    if not user_ids and not shared_scopes.scope_ids:
        return

    notification = Notification(kind=kind, target_id=target_id, actor=actor, subject=truncate_subject(subject))
    if PREFERENCE_BY_KIND[kind] == Preference.EVENTS:
        event = session.get_one(Event, target_id)
        notification.event_school_id = event.school_id
        notification.event_starts_at = event.starts_at
    session.add(notification)
    session.flush()

    recipient_ids = store_recipients(session, notification, user_ids, shared_scopes)
    entity = build_notification_entity(notification, is_read=False)
    publish_frame(session, recipient_ids, NotificationNewFrame(type="notification.new", notification=entity))


def mark_notifications_read(session: Session, user: User, selection: NotificationReadInput) -> None:
    statement = update(NotificationRecipient).filter_by(user_id=user.id, is_read=False).values(is_read=True)
    if selection.ids is not None:
        statement = statement.where(NotificationRecipient.notification_id.in_(selection.ids))
    if selection.target_id:
        target_notification_ids = select(Notification.id).filter_by(target_id=selection.target_id)
        statement = statement.where(NotificationRecipient.notification_id.in_(target_notification_ids))
    for notification_id in session.scalars(statement.returning(NotificationRecipient.notification_id)):
        record_change(session, EntityType.NOTIFICATION, notification_id, [user.scope_id])


def update_notifications(
    session: Session, target_id: UUID, subject: str, shared_scopes: SharedScopes = NO_SHARED_SCOPES
) -> None:
    """Call after editing a target, so that its notifications follow its text and its audience."""
    parameters = {"target_ids": [target_id], "new_subject": truncate_subject(subject)}
    record_for_recipients(session, session.scalars(_UPDATE_SUBJECT, parameters).all(), shared_scopes)


def record_notifications(
    session: Session, target_ids: Collection[UUID], shared_scopes: SharedScopes = NO_SHARED_SCOPES
) -> None:
    """Call when users can gain or lose access to the targets without getting a fresh snapshot."""
    if target_ids:
        record_for_recipients(session, session.scalars(_ID_QUERY, {"target_ids": target_ids}).all(), shared_scopes)


def delete_notifications(session: Session, target_id: UUID, shared_scopes: SharedScopes = NO_SHARED_SCOPES) -> None:
    """Delete the notifications about a target that is deleted or needs no more attention."""
    delete_recipients(session, session.scalars(_DELETE_BY_TARGET, {"target_ids": [target_id]}).all(), shared_scopes)


def dismiss_notifications(session: Session, user: User, target_id: UUID) -> None:
    """Delete the notifications about a target for `user` alone."""
    _delete_received(session, user, Notification.target_id == target_id)


def erase_user_notifications(session: Session, user: User) -> None:
    """Delete the notifications that `user` received or caused."""
    _delete_received(session, user)
    _delete_matching(session, Notification.actor_id == user.id)


def prune_notifications(session: Session) -> None:
    """Delete each expired notification in a transaction of its own, so that few scopes are locked at a time."""
    query = select(Notification.id).where(Notification.created_at < get_now() - RETENTION_PERIOD)
    for notification_id in session.scalars(query).all():
        _delete_matching(session, Notification.id == notification_id)
        session.commit()


def _delete_received(session: Session, user: User, *conditions: ColumnElement[bool]) -> None:
    statement = (
        delete(NotificationRecipient)
        .filter_by(user_id=user.id)
        .where(NotificationRecipient.notification_id == Notification.id, *conditions)
        .returning(NotificationRecipient.notification_id)
    )
    for notification_id in session.connection().scalars(statement):
        record_change(session, EntityType.NOTIFICATION, notification_id, [user.scope_id])


def _delete_matching(session: Session, condition: ColumnElement[bool]) -> None:
    delete_recipients(session, session.scalars(_DELETE_NOTIFICATIONS.where(condition)).all(), NO_SHARED_SCOPES)
