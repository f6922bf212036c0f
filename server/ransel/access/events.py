"""Who may answer an event and take its tasks."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.families import get_own_child
from ransel.access.posts import PostAccess, get_readable_post
from ransel.children.models import Child
from ransel.core.database import acquire_lock
from ransel.core.errors import ForbiddenError
from ransel.events.models import Event, Task
from ransel.users.models import User


def is_invitee(access: PostAccess) -> bool:
    return not access.is_read_only and bool(access.child_ids | access.sibling_ids)


def get_answerable_event(session: Session, user: User, event_id: UUID, child_id: UUID) -> tuple[Event, Child]:
    child = get_own_child(session, user, child_id)
    event, access = get_readable_post(session, user, Event, event_id, lock=True)
    if access.is_read_only or child_id not in access.child_ids | access.sibling_ids:
        raise ForbiddenError
    return event, child


def get_writable_task(session: Session, user: User, task_id: UUID) -> tuple[Event, Task]:
    """Return a task of an event that invites `user`. The lock serializes concurrent requests for the last slot."""
    acquire_lock(session, "task", task_id)
    event_id = session.scalar(select(Task.event_id).where(Task.id == task_id))
    if event_id is None:
        raise ForbiddenError
    event, access = get_readable_post(session, user, Event, event_id, lock=True)
    task = next((task for task in event.tasks if task.id == task_id), None)
    if task is None or not is_invitee(access):
        raise ForbiddenError
    return event, task
