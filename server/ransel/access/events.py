"""Who may organize an event, answer it and take its tasks."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.families import get_own_child
from ransel.access.invitees import CountedInvitee, load_invitees
from ransel.access.posts import PostAccess, get_readable_post, load_post_access
from ransel.access.viewer import load_viewer
from ransel.children.models import Child, Guardianship
from ransel.core.database import acquire_lock
from ransel.core.errors import ForbiddenError
from ransel.events.models import CoOrganizer, Event, Task
from ransel.posts.models import Post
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


def is_organizer(user: User, access: PostAccess, co_organizers: Collection[User]) -> bool:
    return not access.is_read_only and (access.is_author or user in co_organizers)


def get_organized_event(session: Session, user: User, event_id: UUID) -> Event:
    """Lock and return an event that `user` may edit, cancel and send reminders for."""
    session.execute(select(Post.id).where(Post.id == event_id).with_for_update())
    event, access = get_readable_post(session, user, Event, event_id)
    if access.can_edit:
        return event
    co_organizers = load_co_organizers(session, _load_event_invitees(session, user, event))
    if not is_organizer(user, access, co_organizers[event_id]):
        raise ForbiddenError
    return event


def load_co_organizers(
    session: Session, invitees_by_event_id: Mapping[UUID, list[CountedInvitee]]
) -> defaultdict[UUID, list[User]]:
    """Return by event id the co-organizers with a visible invited child whose name the viewer may see.

    A co-organizer who hides the child or leaves the audience therefore loses both the listing and the role.
    """
    query = (
        select(CoOrganizer.event_id, User, Child.id)
        .join_from(CoOrganizer, User)
        .join(Guardianship, Guardianship.user_id == User.id)
        .join(Child, Child.id == Guardianship.child_id)
        .where(CoOrganizer.event_id.in_(invitees_by_event_id), ~Child.is_hidden)
        .order_by(CoOrganizer.created_at, User.id)
    )
    users_by_event_id: defaultdict[UUID, list[User]] = defaultdict(list)
    for event_id, user, child_id in session.execute(query):
        users = users_by_event_id[event_id]
        if user not in users and child_id in _list_named_child_ids(invitees_by_event_id[event_id]):
            users.append(user)
    return users_by_event_id


def list_co_organizer_candidate_ids(session: Session, event: Event) -> set[UUID]:
    """Return the guardians whom the author knows to be invited, so that a refusal reveals nobody's class."""
    child_ids = _list_named_child_ids(_load_event_invitees(session, event.author, event)[event.id])
    query = select(Guardianship.user_id).join(Child).where(Child.id.in_(child_ids), ~Child.is_hidden)
    return set(session.scalars(query))


def _load_event_invitees(session: Session, user: User, event: Event) -> dict[UUID, list[CountedInvitee]]:
    viewer = load_viewer(session, user)
    return load_invitees(session, viewer, [(event, load_post_access(session, viewer, [event])[event.id])])


def _list_named_child_ids(invitees: list[CountedInvitee]) -> set[UUID]:
    return {invitee.child_id for invitee in invitees if invitee.is_named and not invitee.is_sibling}
