"""Frees the task slots of users whom an upcoming event no longer invites, since they cannot give them back."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from ransel.children.models import Guardianship
from ransel.core.clock import get_now
from ransel.events.models import Event, Task, TaskTaker
from ransel.posts.changes import record_posts
from ransel.posts.models import Post
from ransel.posts.recipients import AUDIENCE_GUARDIANS, SIBLING_GUARDIANS
from ransel.users.models import User


def release_family_tasks(session: Session, guardians: Collection[User]) -> None:
    """Also checks the co-guardians of `guardians`, who can be invited through a sibling alone."""
    user_ids = literal([guardian.id for guardian in guardians], ARRAY(Uuid))
    child_ids = select(Guardianship.child_id).where(Guardianship.user_id == any_(user_ids))
    co_guardian_ids = select(Guardianship.user_id).where(Guardianship.child_id.in_(child_ids))
    _delete_uninvited_takers(session, (TaskTaker.user_id == any_(user_ids)) | TaskTaker.user_id.in_(co_guardian_ids))


def _delete_uninvited_takers(session: Session, condition: ColumnElement[bool]) -> None:
    query = (
        select(Event, Task, TaskTaker)
        .join(Task, Task.event_id == Event.id)
        .join(TaskTaker)
        .where(condition, Event.ends_at > get_now())
    )
    rows = session.execute(query).unique().all()
    invitations = _load_invitations(session, {event for event, _, _ in rows})
    changed_events = set()
    for event, task, taker in rows:
        if (taker.user_id, event.id) not in invitations:
            task.takers.remove(taker)
            changed_events.add(event)
    record_posts(session, changed_events)


def _load_invitations(session: Session, events: Collection[Event]) -> set[tuple[UUID, UUID]]:
    """Return the user id and event id for each invited guardian."""
    invitations: set[tuple[UUID, UUID]] = set()
    if events:
        invitations.update(session.execute(AUDIENCE_GUARDIANS.where(Post.id.in_([event.id for event in events]))))
    if sibling_events := [event for event in events if event.include_siblings]:
        invitations.update(
            session.execute(SIBLING_GUARDIANS.where(Post.id.in_([event.id for event in sibling_events])))
        )
    return invitations
