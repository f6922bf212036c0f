"""Who may organize an event, answer it and take its tasks."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.content import PERSON_COLUMNS
from ransel.access.council import select_listed_guardian_ids
from ransel.access.families import lock_child
from ransel.access.posts import PostAccess, PostLock, get_readable_post
from ransel.access.viewer import Viewer, load_viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import SchoolClass
from ransel.core.database import acquire_lock
from ransel.core.errors import ForbiddenError
from ransel.core.statements import match_any
from ransel.events.models import CoOrganizer, Event, Task
from ransel.posts.models import Post
from ransel.posts.recipients import IS_PLACEMENT_IN_AUDIENCE
from ransel.users.models import User
from ransel.users.schemas import Person

_TASK_EVENT_ID_QUERY = select(Task.event_id).where(Task.id == bindparam("task_id"))

# The guardians of the visible children whom a Post invites in the viewer's current classes.
_KNOWN_GUARDIAN_IDS = select_listed_guardian_ids().where(
    IS_PLACEMENT_IN_AUDIENCE, match_any(SchoolClass.id, "class_ids")
)
_CANDIDATE_QUERY = _KNOWN_GUARDIAN_IDS.where(Post.id == bindparam("event_id"))
_CO_ORGANIZER_QUERY = (
    select(CoOrganizer.event_id, PERSON_COLUMNS)
    .join_from(CoOrganizer, User)
    .join(Post, Post.id == CoOrganizer.event_id)
    .where(
        match_any(CoOrganizer.event_id, "event_ids"),
        _KNOWN_GUARDIAN_IDS.where(Guardianship.user_id == User.id).exists(),
    )
    .order_by(CoOrganizer.created_at, User.id)
)


def is_invitee(access: PostAccess) -> bool:
    return not access.is_read_only and bool(access.child_ids | access.sibling_ids)


def get_answerable_event(session: Session, user: User, event_id: UUID, child_id: UUID) -> tuple[Event, Child]:
    child = lock_child(session, child_id)
    event, access = get_readable_post(session, user, Event, event_id, PostLock.SHARED)
    if access.is_read_only or child_id not in access.child_ids | access.sibling_ids:
        raise ForbiddenError
    return event, child


def get_writable_task(session: Session, user: User, task_id: UUID) -> tuple[Event, Task]:
    """Return a task of an event that invites `user`. The lock serializes concurrent requests for the last slot."""
    acquire_lock(session, "task", task_id)
    event_id = session.scalar(_TASK_EVENT_ID_QUERY, {"task_id": task_id})
    if event_id is None:
        raise ForbiddenError
    event, access = get_readable_post(session, user, Event, event_id, PostLock.SHARED)
    task = session.get(Task, task_id)
    if task is None or not is_invitee(access):
        raise ForbiddenError
    return event, task


def is_organizer(user: User, access: PostAccess, co_organizers: Collection[Person]) -> bool:
    return access.can_edit or (access.can_write and any(person.id == user.id for person in co_organizers))


def get_organized_event(session: Session, user: User, event_id: UUID) -> Event:
    """Lock and return an event that `user` may edit, cancel and send reminders for."""
    event, access = get_readable_post(session, user, Event, event_id, PostLock.EXCLUSIVE)
    if access.can_edit:
        return event
    co_organizers = load_co_organizers(session, load_viewer(session, user), [event_id])
    if not is_organizer(user, access, co_organizers[event_id]):
        raise ForbiddenError
    return event


def load_co_organizers(
    session: Session, viewer: Viewer, event_ids: Collection[UUID]
) -> defaultdict[UUID, list[Person]]:
    """Return by event id the co-organizers with a visible invited child in one of the viewer's current classes.

    A co-organizer who hides the child or leaves the audience therefore loses both the listing and the role.
    """
    co_organizers = defaultdict(list)
    parameters = {"event_ids": event_ids, "class_ids": viewer.active_class_ids}
    for event_id, user in session.execute(_CO_ORGANIZER_QUERY, parameters):
        co_organizers[event_id].append(Person.from_user(user))
    return co_organizers


def list_co_organizer_candidate_ids(session: Session, event: Event) -> set[UUID]:
    """Return the guardians whom the author knows to be invited, so that a refusal reveals nobody's class."""
    class_ids = load_viewer(session, event.author).active_class_ids
    return set(session.scalars(_CANDIDATE_QUERY, {"event_id": event.id, "class_ids": class_ids}))
