from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.posts import get_editable_post, get_own_post
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.events.models import Event, Task
from ransel.events.notifications import list_invited_user_ids, notify_invitees
from ransel.events.schemas import EventInput, EventUpdate, TaskInput
from ransel.events.task_release import release_event_tasks
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import delete_notifications, update_notifications
from ransel.posts.audience import set_audience
from ransel.posts.changes import record_posts_with_comments
from ransel.users.models import User


def create_event(session: Session, user: User, data: EventInput) -> Event:
    acquire_lock(session, "event", user.id, data.client_id)
    if event := session.scalar(select(Event).filter_by(author_id=user.id, client_id=data.client_id)):
        return event

    event = Event(author=user, client_id=data.client_id)
    _store_event(session, event, data)
    notify_invitees(session, event, list_invited_user_ids(session, event), NotificationKind.EVENT_INVITATION, user)
    return event


def update_event(session: Session, user: User, event_id: UUID, data: EventUpdate) -> Event:
    event = get_editable_post(session, user, Event, event_id)
    previous_user_ids = list_invited_user_ids(session, event)
    previous_schedule = (event.starts_at, event.ends_at, event.place)

    record_posts_with_comments(session, [event])
    _store_event(session, event, data)
    release_event_tasks(session, event)
    update_notifications(session, event.id, event.title)

    user_ids = list_invited_user_ids(session, event)
    notify_invitees(session, event, user_ids - previous_user_ids, NotificationKind.EVENT_INVITATION, user)
    if (event.starts_at, event.ends_at, event.place) != previous_schedule:
        notify_invitees(session, event, user_ids & previous_user_ids, NotificationKind.EVENT_CHANGE, user)
    return event


def delete_event(session: Session, user: User, event_id: UUID) -> None:
    remove_event(session, get_own_post(session, user, Event, event_id), user)


def remove_event(session: Session, event: Event, actor: User | None = None) -> None:
    """The caller authorizes the removal. `actor` is None for the operator."""
    record_posts_with_comments(session, [event])
    delete_notifications(session, event.id)
    notify_invitees(session, event, list_invited_user_ids(session, event), NotificationKind.EVENT_CANCELLATION, actor)
    session.delete(event)


def _store_event(session: Session, event: Event, data: EventUpdate) -> None:
    if data.end <= data.start:
        message = f"end ({data.end.isoformat()}) must be after start ({data.start.isoformat()})."
        raise BusinessRuleError("end_before_start", message, "end")
    event.title = data.title
    event.starts_at = data.start
    event.ends_at = data.end
    event.place = data.place or None
    event.description = data.description
    event.include_siblings = data.include_siblings
    event.tasks = _merge_tasks(event.tasks, data.tasks)
    set_audience(session, event, data.audience)
    record_posts_with_comments(session, [event])


def _merge_tasks(stored_tasks: list[Task], task_inputs: list[TaskInput]) -> list[Task]:
    """An input without an id matches by title, so that repeating an edit that added a task keeps its takers."""
    input_ids = {task_input.id for task_input in task_inputs}
    tasks_by_id: dict[UUID | None, Task] = {task.id: task for task in stored_tasks}
    tasks_by_title = {task.title: task for task in stored_tasks if task.id not in input_ids}

    tasks = []
    for index, task_input in enumerate(task_inputs):
        task = tasks_by_id.pop(task_input.id, None) or tasks_by_title.pop(task_input.title, None) or Task()
        if task_input.slots < len(task.takers):
            message = f"slots ({task_input.slots}) is less than the task's taker count ({len(task.takers)})."
            raise BusinessRuleError("too_few_slots", message, f"tasks.{index}.slots")
        task.sort_index = index
        task.title = task_input.title
        task.slots = task_input.slots
        tasks.append(task)
    return tasks
