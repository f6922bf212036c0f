from collections.abc import Set
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.events import get_organized_event
from ransel.access.posts import get_own_post
from ransel.core.clock import get_now
from ransel.core.errors import BusinessRuleError
from ransel.events.cancellation import reject_cancelled_event
from ransel.events.co_organizers import set_co_organizers
from ransel.events.models import Event, Task
from ransel.events.notifications import include_author, load_invited_users, notify_cancellation, notify_invitees
from ransel.events.rollover import apply_completed_rollovers
from ransel.events.schedule import set_schedule, validate_time_range
from ransel.events.schemas import EventFields, EventInput, EventUpdate, TaskInput
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import record_notifications, update_notifications
from ransel.posts.audience import set_audience
from ransel.posts.changes import record_post, record_posts_with_comments
from ransel.posts.creation import find_created_post
from ransel.posts.recipients import load_audience_scopes
from ransel.posts.schemas import Audience
from ransel.users.models import User


def create_event(session: Session, user: User, data: EventInput) -> Event:
    if event := find_created_post(session, user, Event, data.client_id):
        return event

    event = Event(author=user, client_id=data.client_id)
    _store_event(session, user, event, data)
    record_post(session, event)
    invited_users = load_invited_users(session, event)
    kind = NotificationKind.EVENT_INVITATION
    notify_invitees(session, event, invited_users.all_ids, kind, invited_users=invited_users, actor=user)
    return event


def update_event(session: Session, user: User, event_id: UUID, data: EventUpdate) -> None:
    event = get_organized_event(session, user, event_id)
    reject_cancelled_event(event)
    if data.base_revision not in (None, event.revision):
        message = f"baseRevision ({data.base_revision}) is not the event's revision ({event.revision})."
        raise BusinessRuleError("event_changed", message, "baseRevision")

    previous_title, previous_audience, previous_schedule = event.title, _get_audience(event), _get_schedule(event)
    previous_shifts = {task: (task.starts_at, task.ends_at) for task in event.tasks}
    invited_users = load_invited_users(session, event)
    previous_user_ids = invited_users.all_ids
    record_posts_with_comments(session, [event])

    event.revision += 1
    _store_event(session, user, event, data)
    is_audience_changed = _get_audience(event) != previous_audience
    if is_audience_changed:
        record_posts_with_comments(session, [event])
        invited_users = load_invited_users(session, event)
    _remove_uninvited_takers(event, invited_users.all_ids)

    notify = partial(notify_invitees, session, event, invited_users=invited_users, actor=user)
    if is_audience_changed or event.title != previous_title:
        update_notifications(session, event.id, event.title, invited_users.audience_scopes)
    if is_audience_changed:
        notify(invited_users.all_ids - previous_user_ids, NotificationKind.EVENT_INVITATION)
    moved_tasks = [task for task in event.tasks if previous_shifts.get(task) != (task.starts_at, task.ends_at)]
    if _get_schedule(event) != previous_schedule:
        notify(
            include_author(session, event, invited_users.all_ids & previous_user_ids, user),
            NotificationKind.EVENT_CHANGE,
        )
    elif taker_ids := {taker.user_id for task in moved_tasks for taker in task.takers}:
        notify(taker_ids, NotificationKind.EVENT_CHANGE)


def delete_event(session: Session, user: User, event_id: UUID) -> None:
    remove_event(session, get_own_post(session, user, Event, event_id), user)


def remove_event(session: Session, event: Event, actor: User | None = None) -> None:
    """The caller authorizes the removal. `actor` is None for the operator."""
    record_posts_with_comments(session, [event])
    if event.cancelled_at and actor:
        # The invitees keep the cancellation that they have, and get no second one.
        record_notifications(session, [event.id], load_audience_scopes(session, event))
    else:
        notify_cancellation(session, event, actor)
    session.delete(event)


def _get_audience(event: Event) -> tuple[Audience, bool]:
    return Audience.from_post(event), event.include_siblings


def _get_schedule(event: Event) -> tuple[datetime, datetime, str | None]:
    return event.starts_at, event.ends_at, event.place


def _store_event(session: Session, user: User, event: Event, data: EventFields) -> None:
    set_schedule(event, data)
    event.title = data.title
    event.place = data.place or None
    event.description = data.description
    event.tasks = _merge_tasks(event.tasks, data.tasks)
    if user.id == event.author.id:
        event.include_siblings = data.include_siblings
        set_audience(session, event, data.audience)
        apply_completed_rollovers(session, event)
        set_co_organizers(session, event, set(data.co_organizer_ids))


def _remove_uninvited_takers(event: Event, invited_ids: Set[UUID]) -> None:
    """A user whom an upcoming event no longer invites cannot give a task back."""
    if event.ends_at > get_now():
        for task in event.tasks:
            task.takers = [taker for taker in task.takers if taker.user_id in invited_ids]


def _merge_tasks(stored_tasks: list[Task], task_inputs: list[TaskInput]) -> list[Task]:
    """An input without an id matches by title and start, so that a repeated edit keeps an added task's takers."""
    input_ids = {task_input.id for task_input in task_inputs}
    tasks_by_id: dict[UUID | None, Task] = {task.id: task for task in stored_tasks}
    tasks_by_key = {(task.title, task.starts_at): task for task in stored_tasks if task.id not in input_ids}

    tasks = []
    for index, task_input in enumerate(task_inputs):
        shift = task_input.shift
        if shift:
            validate_time_range(shift.start, shift.end, f"tasks.{index}.shift.end")
        start, end = (shift.start, shift.end) if shift else (None, None)
        task = tasks_by_id.pop(task_input.id, None) or tasks_by_key.pop((task_input.title, start), None) or Task()
        if task_input.slots < len(task.takers):
            message = f"slots ({task_input.slots}) is less than the task's taker count ({len(task.takers)})."
            raise BusinessRuleError("too_few_slots", message, f"tasks.{index}.slots")
        task.sort_index = index
        task.title = task_input.title
        task.slots = task_input.slots
        task.starts_at, task.ends_at = start, end
        tasks.append(task)
    return tasks
