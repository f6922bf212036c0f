"""Frees the task slots of users whom an upcoming event no longer invites, since they cannot give them back."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.orm import Session

from ransel.access.members import select_co_guardian_ids
from ransel.children.models import Guardianship
from ransel.core.clock import get_now
from ransel.core.statements import match_any
from ransel.events.models import Event, Task, TaskTaker
from ransel.posts.changes import record_posts
from ransel.posts.models import Post
from ransel.posts.recipients import AUDIENCE_GUARDIANS, SIBLING_GUARDIANS

_IS_FAMILY_TAKER = match_any(TaskTaker.user_id, "user_ids") | (
    TaskTaker.user_id == any_(func.array(select_co_guardian_ids("user_ids").scalar_subquery()))
)
_TAKER_QUERY = (
    select(TaskTaker.user_id, Task.event_id, Task.id)
    .join_from(TaskTaker, Task)
    .join(Event, Event.id == Task.event_id)
    .where(Event.ends_at > bindparam("now"), _IS_FAMILY_TAKER)
)
_INVITATION_QUERIES = [
    guardians.where(match_any(Guardianship.user_id, "user_ids"), match_any(Post.id, "event_ids"))
    for guardians in (AUDIENCE_GUARDIANS, SIBLING_GUARDIANS)
]


def release_family_tasks(session: Session, user_ids: Collection[UUID]) -> None:
    """Also checks the co-guardians of `user_ids`, who can be invited through a sibling alone."""
    takers = session.execute(_TAKER_QUERY, {"user_ids": user_ids, "now": get_now()}).all()
    uninvited_pairs = _exclude_invited(session, {(user_id, event_id) for user_id, event_id, _ in takers})
    changed_events = set()
    for user_id, event_id, task_id in takers:
        if (user_id, event_id) in uninvited_pairs:
            changed_events.add(session.get_one(Event, event_id))
            task = session.get_one(Task, task_id)
            task.takers = [taker for taker in task.takers if taker.user_id != user_id]
    record_posts(session, changed_events)


def _exclude_invited(session: Session, pairs: set[tuple[UUID, UUID]]) -> set[tuple[UUID, UUID]]:
    """Each of `pairs` is a user id and an event id."""
    for query in _INVITATION_QUERIES:
        if pairs:
            user_ids, event_ids = zip(*pairs, strict=True)
            pairs = pairs.difference(session.execute(query, {"user_ids": user_ids, "event_ids": event_ids}))
    return pairs
