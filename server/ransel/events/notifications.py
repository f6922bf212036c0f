from collections.abc import Set
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.posts import load_author_access
from ransel.core.clock import get_now
from ransel.events.models import Event
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.scopes import SharedScopes
from ransel.notifications.service import delete_notifications, notify_users
from ransel.posts.recipients import load_audience_scopes, load_sibling_guardian_scopes
from ransel.users.models import User


@dataclass(frozen=True)
class InvitedUsers:
    """The guardians whom an event invites now, hidden families included."""

    audience_scopes: SharedScopes
    # The guardians who have no child in the audience, and are not the author.
    sibling_only_ids: Set[UUID]
    all_ids: Set[UUID]


def load_invited_users(session: Session, event: Event) -> InvitedUsers:
    audience_scopes = load_audience_scopes(session, event)
    added_ids = load_sibling_guardian_scopes(session, event).keys() - audience_scopes.reader_ids
    return InvitedUsers(audience_scopes, added_ids - {event.author_id}, audience_scopes.reader_ids | added_ids)


def include_author(session: Session, event: Event, user_ids: Set[UUID], actor: User | None) -> Set[UUID]:
    """Add the author, who can be outside the audience, if `actor` is a co-organizer and the author can still edit."""
    if actor is None or actor.id == event.author_id:
        return user_ids
    return user_ids | {event.author_id} if load_author_access(session, event).can_edit else user_ids


def notify_invitees(
    session: Session,
    event: Event,
    user_ids: Set[UUID],
    kind: NotificationKind,
    *,
    invited_users: InvitedUsers,
    actor: User | None,
) -> None:
    """Notify `user_ids` unless the event has ended. Those invited only through a sibling get no name of `actor`."""
    if event.ends_at <= get_now():
        return
    # Without an actor, the operator removed the event, and its title can be what was reported.
    subject = event.title if actor else ""
    sibling_only_ids = user_ids & invited_users.sibling_only_ids
    notify_users(
        session,
        user_ids - sibling_only_ids,
        kind,
        target_id=event.id,
        actor=actor,
        subject=subject,
        shared_scopes=invited_users.audience_scopes,
    )
    notify_users(session, sibling_only_ids, kind, target_id=event.id, subject=subject)


def notify_cancellation(session: Session, event: Event, actor: User | None) -> None:
    """Replace the event's earlier notifications, so that no invitation or reminder is delivered afterwards."""
    invited_users = load_invited_users(session, event)
    delete_notifications(session, event.id, invited_users.audience_scopes)
    user_ids = include_author(session, event, invited_users.all_ids, actor)
    notify_invitees(
        session, event, user_ids, NotificationKind.EVENT_CANCELLATION, invited_users=invited_users, actor=actor
    )
