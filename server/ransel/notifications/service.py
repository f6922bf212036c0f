from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, delete, exists, false, insert, literal, select, update
from sqlalchemy.orm import Session

from ransel.core.clock import get_now
from ransel.events.models import Event
from ransel.moderation.models import Block
from ransel.notifications.entities import build_notification_entity, truncate_subject
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.models import Notification, NotificationRecipient
from ransel.notifications.preferences import PREFERENCE_BY_KIND, Preference, build_enabled_condition
from ransel.notifications.schemas import NotificationReadInput
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import NotificationNewFrame
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User

RETENTION_PERIOD = timedelta(days=90)


def notify_users(
    session: Session,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    target_id: UUID,
    actor: User | None = None,
    subject: str = "",
) -> None:
    """Notify each of `user_ids` once, except `actor`, those who have blocked `actor` and those with the kind off.

    Recipients see the actor's name and `subject`: a title, an excerpt or a class label, never a child's name.
    The notification replaces a recipient's earlier one of the same kind and target.
    """
    preference = PREFERENCE_BY_KIND[kind]
    query = select(User.id, User.scope_id).where(_build_user_condition(user_ids), build_enabled_condition(preference))
    if actor:
        has_blocked_actor = exists().where(Block.blocker_id == User.id, Block.blocked_id == actor.id)
        query = query.where(User.id != actor.id, ~has_blocked_actor)
    scope_ids_by_user_id = dict(session.execute(query).all())
    if not scope_ids_by_user_id:
        return

    notification = Notification(kind=kind, target_id=target_id, actor=actor, subject=truncate_subject(subject))
    if preference == Preference.EVENTS:
        event = session.get_one(Event, target_id)
        notification.event_school_id = event.school_id
        notification.event_starts_at = event.starts_at
    session.add(notification)
    session.flush()
    _store_recipients(session, notification, scope_ids_by_user_id)

    record_change(session, EntityType.NOTIFICATION, notification.id, scope_ids_by_user_id.values(), signal=False)
    entity = build_notification_entity(notification, is_read=False)
    publish_frame(session, scope_ids_by_user_id, NotificationNewFrame(type="notification.new", notification=entity))


def mark_notifications_read(session: Session, user: User, selection: NotificationReadInput) -> None:
    statement = update(NotificationRecipient).filter_by(user_id=user.id, is_read=False).values(is_read=True)
    if selection.ids is not None:
        statement = statement.where(NotificationRecipient.notification_id.in_(selection.ids))
    if selection.target_id:
        target_notification_ids = select(Notification.id).filter_by(target_id=selection.target_id)
        statement = statement.where(NotificationRecipient.notification_id.in_(target_notification_ids))
    for notification_id in session.scalars(statement.returning(NotificationRecipient.notification_id)):
        record_change(session, EntityType.NOTIFICATION, notification_id, [user.scope_id])


def update_notifications(session: Session, target_id: UUID, subject: str) -> None:
    """Call after editing a target, so that its notifications follow its text and its audience."""
    session.execute(update(Notification).filter_by(target_id=target_id).values(subject=truncate_subject(subject)))
    record_notifications(session, [target_id])


def record_notifications(session: Session, target_ids: Collection[UUID]) -> None:
    """Call when users can gain or lose access to the targets without getting a fresh snapshot."""
    _record_matching(session, Notification.target_id.in_(target_ids))


def delete_notifications(session: Session, target_id: UUID) -> None:
    """Delete the notifications about a target that is deleted or needs no more attention."""
    _delete_matching(session, Notification.target_id == target_id)


def dismiss_notifications(session: Session, user: User, target_id: UUID) -> None:
    """Delete the notifications about a target for `user` alone."""
    _delete_recipients(session, (User.id == user.id) & (Notification.target_id == target_id))


def erase_user_notifications(session: Session, user: User) -> None:
    """Delete the notifications that `user` received or caused."""
    _delete_recipients(session, User.id == user.id)
    _delete_matching(session, Notification.actor_id == user.id)


def prune_notifications(session: Session) -> None:
    """Delete each expired notification in a transaction of its own, so that few scopes are locked at a time."""
    query = select(Notification.id).where(Notification.created_at < get_now() - RETENTION_PERIOD)
    for notification_id in session.scalars(query).all():
        _delete_matching(session, Notification.id == notification_id)
        session.commit()


def _build_user_condition(user_ids: Iterable[UUID]) -> ColumnElement[bool]:
    # One array parameter is much faster than an IN list with a parameter per guardian of a school.
    return User.id == any_(literal(list(user_ids), ARRAY(Uuid)))


def _store_recipients(session: Session, notification: Notification, user_ids: Iterable[UUID]) -> None:
    is_recipient = _build_user_condition(user_ids)
    is_replaced = (Notification.target_id == notification.target_id) & (Notification.kind == notification.kind)
    _delete_recipients(session, is_recipient & is_replaced)

    is_mail_pending = PREFERENCE_BY_KIND[notification.kind] == Preference.EVENTS
    rows = select(literal(notification.id), User.id, false(), literal(is_mail_pending)).where(is_recipient)
    column_names = ["notification_id", "user_id", "is_read", "is_mail_pending"]
    session.execute(insert(NotificationRecipient).from_select(column_names, rows))


def _delete_recipients(session: Session, condition: ColumnElement[bool]) -> None:
    """`condition` can refer to the recipient's User and Notification."""
    statement = (
        delete(NotificationRecipient)
        .where(NotificationRecipient.notification_id == Notification.id, NotificationRecipient.user_id == User.id)
        .where(condition)
        .returning(NotificationRecipient.notification_id, User.scope_id)
    )
    for notification_id, scope_id in session.connection().execute(statement):
        record_change(session, EntityType.NOTIFICATION, notification_id, [scope_id])


def _delete_matching(session: Session, condition: ColumnElement[bool]) -> None:
    _record_matching(session, condition)
    session.execute(delete(Notification).where(condition))


def _record_matching(session: Session, condition: ColumnElement[bool]) -> None:
    query = (
        select(Notification.id, User.scope_id)
        .join_from(Notification, NotificationRecipient)
        .join(User, User.id == NotificationRecipient.user_id)
        .where(condition)
    )
    for notification_id, scope_id in session.execute(query):
        record_change(session, EntityType.NOTIFICATION, notification_id, [scope_id])
