from collections import Counter
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.events import is_invitee, is_organizer, load_co_organizers
from ransel.access.invitees import CountedInvitee, RsvpRow, load_invitees
from ransel.access.posts import PostAccess, list_readable_posts
from ransel.access.viewer import Viewer
from ransel.children.models import Child
from ransel.comments.engagement import load_engagement
from ransel.events.models import Event, RsvpAnswer, Task
from ransel.events.schemas import (
    DateRange,
    EventEntity,
    EventTask,
    InvitedChild,
    Invitee,
    InviteeList,
    OwnRsvp,
    RsvpCounts,
    Shift,
)
from ransel.posts.schemas import Audience
from ransel.users.schemas import Person


def serialize_events(session: Session, viewer: Viewer, event_ids: Collection[UUID]) -> list[EventEntity]:
    events = list_readable_posts(session, viewer, Event, event_ids)
    invitees = load_invitees(session, viewer, events)
    children = _load_named_children(session, invitees.values())
    engagement = load_engagement(session, viewer, {event.id: access for event, access in events})
    co_organizers = load_co_organizers(
        session, {event.id: invitees[event.id] for event, access in events if access.can_write}
    )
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
            co_organizers=[Person.from_user(user) for user in co_organizers[event.id]],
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
            own_rsvps=_serialize_own_rsvps(access, invitees[event.id]),
            counts=None if access.is_sibling_only else _count_answers(invitees[event.id]),
            invitees=None
            if access.is_sibling_only or event.is_for_grade_or_school
            else _serialize_invitees(invitees[event.id], children),
            tasks=[
                _serialize_task(viewer, access, task) for task in event.tasks if access.covers_time(task.created_at)
            ],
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
    invitees = load_invitees(
        session, viewer, [(event, access) for event, access in events if not access.is_sibling_only]
    )
    children = _load_named_children(session, invitees.values())
    return [InviteeList(invitees=_serialize_invitees(event_invitees, children)) for event_invitees in invitees.values()]


def _load_named_children(session: Session, invitee_lists: Collection[list[CountedInvitee]]) -> dict[UUID, InvitedChild]:
    child_ids = {invitee.child_id for invitees in invitee_lists for invitee in invitees if invitee.is_named}
    query = select(Child.id, Child.first_name, Child.last_name).where(Child.id.in_(child_ids))
    return {row.id: InvitedChild(**row._asdict()) for row in session.execute(query)}


def _serialize_invitees(invitees: list[CountedInvitee], children: dict[UUID, InvitedChild]) -> list[Invitee]:
    return [
        Invitee(
            child=children[invitee.child_id] if invitee.is_named else None,
            is_sibling=invitee.is_sibling,
            answer=invitee.rsvp.answer if invitee.rsvp else None,
            responder=_serialize_responder(invitee.rsvp),
        )
        for invitee in sorted(invitees, key=lambda invitee: invitee.child_id)
        if invitee.is_named or invitee.rsvp
    ]


def _serialize_own_rsvps(access: PostAccess, invitees: list[CountedInvitee]) -> list[OwnRsvp]:
    rsvps = {invitee.child_id: invitee.rsvp for invitee in invitees if invitee.rsvp}
    return [
        OwnRsvp(
            child_id=child_id,
            is_sibling=child_id in access.sibling_ids,
            answer=rsvps[child_id].answer if child_id in rsvps else None,
            responder=_serialize_responder(rsvps.get(child_id)),
        )
        for child_id in sorted(access.child_ids) + sorted(access.sibling_ids)
    ]


def _serialize_responder(rsvp: RsvpRow | None) -> Person | None:
    if rsvp is None:
        return None
    return Person(id=rsvp.responder_id, first_name=rsvp.responder_first_name, last_name=rsvp.responder_last_name)


def _count_answers(invitees: list[CountedInvitee]) -> RsvpCounts:
    counts = Counter((invitee.is_sibling, invitee.rsvp.answer if invitee.rsvp else None) for invitee in invitees)
    return RsvpCounts(
        yes=counts[False, RsvpAnswer.YES],
        no=counts[False, RsvpAnswer.NO],
        unanswered=counts[False, None],
        sibling_yes=counts[True, RsvpAnswer.YES],
        sibling_no=counts[True, RsvpAnswer.NO],
    )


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
