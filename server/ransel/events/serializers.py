from collections import Counter, defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.content import PERSON_COLUMNS, AccessByPostId
from ransel.access.events import is_invitee, is_organizer, load_co_organizers
from ransel.access.invitees import AnswerGroup, count_answers, list_invitees
from ransel.access.posts import PostAccess, list_readable_posts
from ransel.access.viewer import Viewer
from ransel.comments.engagement import load_engagement
from ransel.core.statements import match_any
from ransel.events.models import Event, Rsvp, RsvpAnswer, Task
from ransel.events.schemas import DateRange, EventEntity, EventTask, InviteeList, OwnRsvp, RsvpCounts, Shift
from ransel.posts.schemas import Audience
from ransel.users.models import User
from ransel.users.schemas import Person

_OWN_RSVP_QUERY = (
    select(Rsvp.event_id, Rsvp.child_id, Rsvp.answered_at, Rsvp.answer, PERSON_COLUMNS)
    .join_from(Rsvp, User)
    .where(match_any(Rsvp.event_id, "event_ids"), match_any(Rsvp.child_id, "child_ids"))
)
_TASK_QUERY = select(Task).where(match_any(Task.event_id, "event_ids")).order_by(Task.sort_index)


def serialize_events(session: Session, viewer: Viewer, event_ids: Collection[UUID]) -> list[EventEntity]:
    events = list_readable_posts(session, viewer, Event, event_ids)
    if not events:
        return []
    access_by_event_id = {event.id: access for event, access in events}
    listed_events = {
        event.id: access for event, access in events if not (access.is_sibling_only or event.is_for_grade_or_school)
    }
    invitees = list_invitees(session, viewer, listed_events)
    answer_counts = count_answers(session, viewer, access_by_event_id)
    own_rsvps = _load_own_rsvps(session, viewer, access_by_event_id)
    tasks = _load_tasks(session, viewer, access_by_event_id)
    engagement = load_engagement(session, viewer, access_by_event_id)
    co_organizers = load_co_organizers(session, viewer, [event.id for event, access in events if access.can_write])
    editable_ids = {
        event.id
        for event, access in events
        if not event.cancelled_at and is_organizer(viewer.user, access, co_organizers[event.id])
    }
    return [
        EventEntity(
            type="event",
            id=event.id,
            author=None if access.is_sibling_only else Person.from_user(event.author),
            co_organizers=co_organizers[event.id],
            title=event.title,
            start=event.starts_at,
            end=event.ends_at,
            all_day_dates=DateRange(first=event.first_day, last=event.last_day) if event.is_all_day else None,
            rsvp_deadline=event.rsvp_deadline,
            reminded_at=event.reminded_at if event.id in editable_ids else None,
            is_cancelled=event.cancelled_at is not None,
            place=event.place,
            description=event.description,
            audience=None if access.is_sibling_only else Audience.from_post(event),
            include_siblings=event.include_siblings,
            created_at=event.created_at,
            revision=event.revision,
            own_rsvps=own_rsvps[event.id],
            counts=None if access.is_sibling_only else _serialize_counts(answer_counts[event.id]),
            invitees=invitees[event.id] if event.id in listed_events else None,
            tasks=tasks[event.id],
            engagement=engagement[event.id],
            can_edit=event.id in editable_ids,
            can_delete=access.is_author,
            can_take_tasks=is_invitee(access) and not event.cancelled_at,
            is_read_only=access.is_read_only,
            is_sibling_only=access.is_sibling_only,
        )
        for event, access in events
    ]


def serialize_invitee_lists(session: Session, viewer: Viewer, event_ids: Collection[UUID]) -> list[InviteeList]:
    events = list_readable_posts(session, viewer, Event, event_ids)
    access_by_event_id = {event.id: access for event, access in events if not access.is_sibling_only}
    invitees = list_invitees(session, viewer, access_by_event_id)
    return [InviteeList(invitees=invitees[event_id]) for event_id in access_by_event_id]


def _load_own_rsvps(session: Session, viewer: Viewer, access_by_event_id: AccessByPostId) -> dict[UUID, list[OwnRsvp]]:
    answers, responders = {}, {}
    rows = session.execute(_OWN_RSVP_QUERY, {"event_ids": list(access_by_event_id), "child_ids": viewer.child_ids})
    for event_id, child_id, answered_at, answer, responder in rows:
        if access_by_event_id[event_id].covers_time(answered_at):
            answers[event_id, child_id] = answer
            responders[event_id, child_id] = Person.from_user(responder)
    return {
        event_id: [
            OwnRsvp(
                child_id=child_id,
                is_sibling=child_id in access.sibling_ids,
                answer=answers.get((event_id, child_id)),
                responder=responders.get((event_id, child_id)),
            )
            for child_id in sorted(access.child_ids) + sorted(access.sibling_ids)
        ]
        for event_id, access in access_by_event_id.items()
    }


def _serialize_counts(counts: Counter[AnswerGroup]) -> RsvpCounts:
    return RsvpCounts(
        yes=counts[AnswerGroup(is_sibling=False, answer=RsvpAnswer.YES)],
        no=counts[AnswerGroup(is_sibling=False, answer=RsvpAnswer.NO)],
        unanswered=counts[AnswerGroup(is_sibling=False, answer=None)],
        sibling_yes=counts[AnswerGroup(is_sibling=True, answer=RsvpAnswer.YES)],
        sibling_no=counts[AnswerGroup(is_sibling=True, answer=RsvpAnswer.NO)],
    )


def _load_tasks(
    session: Session, viewer: Viewer, access_by_event_id: AccessByPostId
) -> defaultdict[UUID, list[EventTask]]:
    tasks = defaultdict(list)
    for task in session.scalars(_TASK_QUERY, {"event_ids": list(access_by_event_id)}).unique():
        access = access_by_event_id[task.event_id]
        if access.covers_time(task.created_at):
            tasks[task.event_id].append(_serialize_task(viewer, access, task))
    return tasks


def _serialize_task(viewer: Viewer, access: PostAccess, task: Task) -> EventTask:
    takers = [taker.user for taker in task.takers if access.covers_time(taker.created_at)]
    return EventTask(
        id=task.id,
        title=task.title,
        slots=task.slots,
        shift=Shift(start=task.starts_at, end=task.ends_at) if task.starts_at and task.ends_at else None,
        taker_count=len(takers),
        takers=[Person.from_user(user) for user in takers if not access.is_sibling_only or user.id == viewer.user.id],
        is_taken_by_me=any(user.id == viewer.user.id for user in takers),
    )
