from collections.abc import Set
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.posts import load_post_access
from ransel.access.viewer import load_viewer
from ransel.core.clock import get_now
from ransel.events.models import Event
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import delete_notifications, notify_users
from ransel.posts.recipients import list_recipient_ids, list_sibling_guardians
from ransel.users.models import User


def list_invited_user_ids(session: Session, event: Event) -> set[UUID]:
    return list_recipient_ids(session, event) | {user.id for _, user in list_sibling_guardians(session, [event])}


def include_author(session: Session, event: Event, user_ids: Set[UUID], actor: User | None) -> Set[UUID]:
    """Add the author, who can be outside the audience, if `actor` is a co-organizer and the author can still edit."""
    if actor is None or actor.id == event.author_id:
        return user_ids
    access = load_post_access(session, load_viewer(session, event.author), [event])[event.id]
    return user_ids | {event.author_id} if access.can_edit else user_ids


def notify_invitees(
    session: Session, event: Event, user_ids: Set[UUID], kind: NotificationKind, actor: User | None
) -> None:
    """Notify `user_ids` unless the event has ended. Those invited only through a sibling get no name of `actor`."""
    if not user_ids or event.ends_at <= get_now():
        return
    # Without an actor, the operator removed the event, and its title can be what was reported.
    subject = event.title if actor else ""
    recipient_ids = list_recipient_ids(session, event) | {event.author_id}
    notify_users(session, user_ids & recipient_ids, kind, target_id=event.id, actor=actor, subject=subject)
    sibling_guardian_ids = user_ids - recipient_ids
    notify_users(session, sibling_guardian_ids, kind, target_id=event.id, subject=subject)


def notify_cancellation(session: Session, event: Event, actor: User | None) -> None:
    """Replace the event's earlier notifications, so that no invitation or reminder is delivered afterwards."""
    delete_notifications(session, event.id)
    user_ids = include_author(session, event, list_invited_user_ids(session, event), actor)
    notify_invitees(session, event, user_ids, NotificationKind.EVENT_CANCELLATION, actor)
