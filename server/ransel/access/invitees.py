"""Which of an event's invited children a viewer may count, and which of them by name."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ransel.access.people import load_roster
from ransel.access.posts import PostAccess
from ransel.access.viewer import Viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, SchoolClass
from ransel.events.models import Event, Rsvp, RsvpAnswer
from ransel.friend_groups.models import FriendGroupMember
from ransel.posts.models import Post
from ransel.posts.recipients import IS_CLASS_IN_AUDIENCE, build_audience_condition
from ransel.users.models import User


class RsvpRow(NamedTuple):
    """A snapshot has thousands of RSVPs to school events, and tuples load faster than models."""

    child_id: UUID
    answer: RsvpAnswer
    answered_at: datetime
    responder_id: UUID
    responder_first_name: str
    responder_last_name: str


class CountedInvitee(NamedTuple):
    child_id: UUID
    is_sibling: bool
    # False for a child outside the viewer's classes, whose id and name never go into a response.
    is_named: bool
    rsvp: RsvpRow | None


class _ClassMember(NamedTuple):
    child_id: UUID
    class_id: UUID
    activated_at: datetime
    ended_at: datetime | None


def load_invitees(
    session: Session, viewer: Viewer, events: Sequence[tuple[Event, PostAccess]]
) -> dict[UUID, list[CountedInvitee]]:
    """Return by event id the invited children, and the siblings that have an answer.

    A hidden child is included only for its own guardians.
    """
    event_ids = [event.id for event, _ in events]
    members_by_event_id = _load_members(session, viewer, [event for event, _ in events])
    rsvps_by_event_id = _load_rsvps(session, event_ids)
    guardian_ids = _load_guardian_ids(session, [event for event, _ in events if event.include_siblings])
    roster = load_roster(session, viewer)

    invitees_by_event_id = {}
    for event, access in events:
        members = [member for member in members_by_event_id[event.id] if _is_invited(member, event, access)]
        rsvps = {rsvp.child_id: rsvp for rsvp in rsvps_by_event_id[event.id] if access.covers_time(rsvp.answered_at)}
        child_ids = {member.child_id for member in members}
        sibling_ids = (
            _filter_siblings(rsvps.keys() - child_ids, child_ids, guardian_ids) if event.include_siblings else set()
        )

        # A child known from another class stays unnamed, because the name would reveal where the child is placed.
        listings = {(entry.class_id, entry.child_id) for entry in roster if entry.is_current or access.is_read_only}
        named_ids = {member.child_id for member in members if (member.class_id, member.child_id) in listings}
        named_ids |= viewer.child_ids | {child_id for _, child_id in listings if child_id in sibling_ids}

        invitees_by_event_id[event.id] = [
            CountedInvitee(child_id, child_id in sibling_ids, child_id in named_ids, rsvps.get(child_id))
            for child_id in child_ids | sibling_ids
        ]
    return invitees_by_event_id


def _is_invited(member: _ClassMember, event: Event, access: PostAccess) -> bool:
    """A family that has left keeps the children who were invited while it was."""
    if not access.is_read_only:
        return member.ended_at is None
    return access.covers_time(member.activated_at) and (member.ended_at is None or member.ended_at >= event.created_at)


def _filter_siblings(
    candidate_ids: set[UUID], invited_ids: set[UUID], guardian_ids: dict[UUID, list[UUID]]
) -> set[UUID]:
    invited_guardian_ids = {user_id for child_id in invited_ids for user_id in guardian_ids.get(child_id, [])}
    return {child_id for child_id in candidate_ids if invited_guardian_ids.intersection(guardian_ids.get(child_id, []))}


def _load_members(session: Session, viewer: Viewer, events: Collection[Event]) -> defaultdict[UUID, list[_ClassMember]]:
    event_ids = [event.id for event in events]
    class_query = select(Post.id, SchoolClass.id).join(SchoolClass, IS_CLASS_IN_AUDIENCE).where(Post.id.in_(event_ids))
    event_ids_by_class_id = defaultdict(list)
    for event_id, class_id in session.execute(class_query):
        event_ids_by_class_id[class_id].append(event_id)

    member_query = (
        select(Placement.child_id, Placement.class_id, Placement.activated_at, Placement.ended_at)
        .join(Child)
        .where(
            Placement.status.in_(MEMBER_STATUSES),
            ~Child.is_hidden | Child.id.in_(viewer.child_ids),
        )
    )
    members_by_event_id = defaultdict(list)
    for row in session.execute(member_query.where(Placement.class_id.in_(event_ids_by_class_id))):
        member = _ClassMember._make(row)
        for event_id in event_ids_by_class_id[member.class_id]:
            members_by_event_id[event_id].append(member)

    if group_event_ids := [event.id for event in events if event.friend_group_id]:
        group_query = (
            member_query.join(FriendGroupMember, FriendGroupMember.placement_id == Placement.id)
            .join(Post, Post.friend_group_id == FriendGroupMember.group_id)
            .add_columns(Post.id)
            .where(Post.id.in_(group_event_ids))
        )
        for *columns, event_id in session.execute(group_query):
            members_by_event_id[event_id].append(_ClassMember._make(columns))
    return members_by_event_id


def _load_rsvps(session: Session, event_ids: Collection[UUID]) -> defaultdict[UUID, list[RsvpRow]]:
    query = (
        select(Rsvp.event_id, Rsvp.child_id, Rsvp.answer, Rsvp.answered_at, User.id, User.first_name, User.last_name)
        .join_from(Rsvp, User)
        .where(Rsvp.event_id.in_(event_ids))
    )
    rsvps_by_event_id = defaultdict(list)
    for row in session.execute(query).all():
        rsvps_by_event_id[row[0]].append(RsvpRow(*row[1:]))
    return rsvps_by_event_id


def _load_guardian_ids(session: Session, events: Collection[Event]) -> dict[UUID, list[UUID]]:
    """Return the guardians of each visible child that is in the audience of one of `events`, or has an RSVP."""
    if not events:
        return {}
    event_ids = [event.id for event in events]
    placed_ids = select(Placement.child_id).join(SchoolClass).join(Post, build_audience_condition(events))
    answered_ids = select(Rsvp.child_id).where(Rsvp.event_id.in_(event_ids))
    query = (
        select(Child.id, func.array_agg(Guardianship.user_id))
        .join(Guardianship)
        .where(Child.id.in_(placed_ids.union(answered_ids)), ~Child.is_hidden)
        .group_by(Child.id)
    )
    return {child_id: list(user_ids) for child_id, user_ids in session.execute(query)}
