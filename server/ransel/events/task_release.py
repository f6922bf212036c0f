"""Frees the task slots of users whom an upcoming event no longer invites, since they cannot give them back."""

from collections.abc import Collection

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.access.siblings import Sibling, select_sibling_ids
from ransel.children.models import Guardianship
from ransel.core.clock import get_now
from ransel.events.models import Event, Task, TaskTaker
from ransel.posts.changes import record_posts
from ransel.posts.models import Post
from ransel.posts.recipients import IS_PLACEMENT_IN_AUDIENCE
from ransel.users.models import User


def release_family_tasks(session: Session, guardians: Collection[User]) -> None:
    """Also checks the co-guardians of `guardians`, who can be invited through a sibling alone."""
    user_ids = literal([guardian.id for guardian in guardians], ARRAY(Uuid))
    child_ids = select(Guardianship.child_id).where(Guardianship.user_id == any_(user_ids))
    co_guardian_ids = select(Guardianship.user_id).where(Guardianship.child_id.in_(child_ids))
    _delete_uninvited_takers(session, (TaskTaker.user_id == any_(user_ids)) | TaskTaker.user_id.in_(co_guardian_ids))


def release_event_tasks(session: Session, event: Event) -> None:
    _delete_uninvited_takers(session, Task.event_id == event.id)


def _delete_uninvited_takers(session: Session, condition: ColumnElement[bool]) -> None:
    takers = (
        select(Event, Task, TaskTaker)
        .join(Task, Task.event_id == Event.id)
        .join(TaskTaker)
        .where(condition, Event.ends_at > get_now())
    )
    # The invitation conditions are expensive for PostgreSQL to plan, and most calls concern no taker.
    if not session.scalar(select(takers.exists())):
        return

    sibling_guardians = (
        select_sibling_ids().join(Guardianship, Guardianship.child_id == Sibling.id).where(Post.include_siblings)
    )
    is_class_guardian, is_sibling_guardian = (
        guardians.join(Post, IS_PLACEMENT_IN_AUDIENCE)
        .where(Post.id == Task.event_id, Guardianship.user_id == TaskTaker.user_id)
        .correlate(Task, TaskTaker)
        .exists()
        for guardians in (select_active_guardian_ids(), sibling_guardians)
    )
    rows = session.execute(takers.where(~is_class_guardian, ~is_sibling_guardian)).unique().all()
    for _, task, taker in rows:
        task.takers.remove(taker)
    record_posts(session, {event for event, _, _ in rows})
