from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.events import get_organized_event
from ransel.access.posts import get_own_post
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.events.cancellation import reject_cancelled_event
from ransel.events.co_organizers import set_co_organizers
from ransel.events.models import Event, Task
from ransel.events.notifications import include_author, list_invited_user_ids, notify_cancellation, notify_invitees
from ransel.events.rollover import apply_completed_rollovers
from ransel.events.schedule import set_schedule, validate_time_range
from ransel.events.schemas import EventInput, EventUpdate, TaskInput
from ransel.events.task_release import release_event_tasks
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import record_notifications, update_notifications
from ransel.posts.audience import set_audience
from ransel.posts.changes import record_posts_with_comments
from ransel.users.models import User


def create_event(session: Session, user: User, data: EventInput) -> Event:
    acquire_lock(session, "event", user.id, data.client_id)
    if event := session.scalar(select(Event).filter_by(author_id=user.id, client_id=data.client_id)):
        return event

    event = Event(author=user, client_id=data.client_id)
    _store_event(session, user, event, data)
    notify_invitees(session, event, list_invited_user_ids(session, event), NotificationKind.EVENT_INVITATION, user)
    return event


def update_event(session: Session, user: User, event_id: UUID, data: EventUpdate) -> Event:
    event = get_organized_event(session, user, event_id)
    reject_cancelled_event(event)
    previous_user_ids = list_invited_user_ids(session, event)
    previous_schedule = (event.starts_at, event.ends_at, event.place)
    previous_shifts = {task: (task.starts_at, task.ends_at) for task in event.tasks}

    record_posts_with_comments(session, [event])
    _store_event(session, user, event, data)
    event.revision += 1
    release_event_tasks(session, event)
    update_notifications(session, event.id, event.title)

    user_ids = list_invited_user_ids(session, event)
    notify_invitees(session, event, user_ids - previous_user_ids, NotificationKind.EVENT_INVITATION, user)
    if (event.starts_at, event.ends_at, event.place) != previous_schedule:
        affected_ids = include_author(session, event, user_ids & previous_user_ids, user)
    else:
        moved_tasks = [task for task in event.tasks if previous_shifts.get(task) != (task.starts_at, task.ends_at)]
        affected_ids = user_ids & {taker.user_id for task in moved_tasks for taker in task.takers}
    notify_invitees(session, event, affected_ids, NotificationKind.EVENT_CHANGE, user)
    return event


def delete_event(session: Session, user: User, event_id: UUID) -> None:
    remove_event(session, get_own_post(session, user, Event, event_id), user)


def remove_event(session: Session, event: Event, actor: User | None = None) -> None:
    """The caller authorizes the removal. `actor` is None for the operator."""
    record_posts_with_comments(session, [event])
    if event.cancelled_at and actor:
        # The invitees keep the cancellation that they have, and get no second one.
        record_notifications(session, [event.id])
    else:
        notify_cancellation(session, event, actor)
    session.delete(event)


def _store_event(session: Session, user: User, event: Event, data: EventUpdate) -> None:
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
    record_posts_with_comments(session, [event])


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
