from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.notifications.kinds import NotificationKind
from ransel.users.models import User


def notify_users(
    session: Session,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    target_id: UUID,
    actor: User | None = None,
    subject: str = "",
) -> None:
    """Notify each of `user_ids` once, except `actor` and those who have turned the kind off.

    Recipients see the actor's name and `subject`: a title, an excerpt or a class label, never a child's name.
    """


def delete_notifications(session: Session, target_id: UUID) -> None:
    """Delete the notifications about a target that is deleted or needs no more attention."""
