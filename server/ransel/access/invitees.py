"""Which of an event's invited children a viewer may count, and which of them by name.

Both functions cover the invited children and the siblings that have an answer, and skip sibling-only events.
A hidden child is included only for its own guardians.
"""

from collections import Counter, defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, false, func, null, select, true, union_all
from sqlalchemy.orm import Bundle, Session, aliased

from ransel.access.content import (
    PERSON_COLUMNS,
    POST_ACCESS,
    AccessByPostId,
    build_access_parameters,
    build_content_condition,
)
from ransel.access.people import load_roster
from ransel.access.viewer import Viewer
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, SchoolClass
from ransel.core.statements import match_any
from ransel.events.models import Rsvp, RsvpAnswer
from ransel.events.schemas import InvitedChild, Invitee
from ransel.posts.models import Post
from ransel.posts.recipients import IS_PLACEMENT_IN_AUDIENCE
from ransel.users.models import User
from ransel.users.schemas import Person


class AnswerGroup(NamedTuple):
    is_sibling: bool
    answer: RsvpAnswer | None


# A family that has left keeps the children who were invited while it was.
_IS_PLACEMENT_CONCURRENT = case(
    (POST_ACCESS.c.ended_at.is_(None), Placement.ended_at.is_(None)),
    else_=(Placement.activated_at <= POST_ACCESS.c.ended_at)
    & (Placement.ended_at.is_(None) | (Placement.ended_at >= Post.created_at)),
)
_INVITED_PLACEMENTS = (
    select(Placement.child_id)
    .join(SchoolClass)
    .join(Child)
    .where(IS_PLACEMENT_IN_AUDIENCE, Placement.status.in_(MEMBER_STATUSES), _IS_PLACEMENT_CONCURRENT)
    .correlate_except(Placement, SchoolClass, Child)
)
_IS_RSVP_VISIBLE = build_content_condition(Rsvp.event_id, Rsvp.answered_at)
_INVITED_CHILDREN = (
    _INVITED_PLACEMENTS.add_columns(Rsvp.answer, Rsvp.responder_id, false().label("is_sibling"))
    .add_columns(func.array_agg(Placement.class_id).label("class_ids"))
    .outerjoin(Rsvp, (Rsvp.child_id == Placement.child_id) & _IS_RSVP_VISIBLE)
    .where(~Child.is_hidden | match_any(Child.id, "own_child_ids"))
    .group_by(Placement.child_id, Rsvp.answer, Rsvp.responder_id)
)

_Sibling = aliased(Child, name="sibling")
_SiblingGuardianship = aliased(Guardianship, name="sibling_guardianship")
_ANSWERED_SIBLINGS = (
    select(_Sibling.id, Rsvp.answer, Rsvp.responder_id, true(), null())
    .join_from(Rsvp, _Sibling)
    .where(
        Post.include_siblings,
        _IS_RSVP_VISIBLE,
        ~_Sibling.is_hidden,
        ~_INVITED_PLACEMENTS.where(Child.id == _Sibling.id).exists(),
        _INVITED_PLACEMENTS.join(Guardianship, Guardianship.child_id == Child.id)
        .join(_SiblingGuardianship, _SiblingGuardianship.user_id == Guardianship.user_id)
        .where(_SiblingGuardianship.child_id == _Sibling.id, ~Child.is_hidden)
        .exists(),
    )
    .correlate(Post, POST_ACCESS)
)

_INVITEES = union_all(_INVITED_CHILDREN, _ANSWERED_SIBLINGS).lateral("invitees")
_ANSWER_QUERY = (
    select(Post.id, _INVITEES.c.is_sibling, _INVITEES.c.answer)
    .join_from(POST_ACCESS, Post, Post.id == POST_ACCESS.c.post_id)
    .join(_INVITEES, true())
)
_COUNT_QUERY = _ANSWER_QUERY.add_columns(func.count()).group_by(*_ANSWER_QUERY.selected_columns)

_ListedChild = aliased(Child, name="listed_child")
_LIST_QUERY = (
    _ANSWER_QUERY.add_columns(
        _INVITEES.c.class_ids,
        Bundle("child", _ListedChild.id, _ListedChild.first_name, _ListedChild.last_name),
        PERSON_COLUMNS,
    )
    .join(_ListedChild, _ListedChild.id == _INVITEES.c.child_id)
    .outerjoin(User, User.id == _INVITEES.c.responder_id)
    .order_by(_ListedChild.id)
)


def count_answers(
    session: Session, viewer: Viewer, access_by_event_id: AccessByPostId
) -> defaultdict[UUID, Counter[AnswerGroup]]:
    counts: defaultdict[UUID, Counter[AnswerGroup]] = defaultdict(Counter)
    for event_id, is_sibling, answer, count in session.execute(
        _COUNT_QUERY, _build_parameters(viewer, access_by_event_id)
    ):
        counts[event_id][AnswerGroup(is_sibling, answer)] = count
    return counts


def list_invitees(
    session: Session, viewer: Viewer, access_by_event_id: AccessByPostId
) -> defaultdict[UUID, list[Invitee]]:
    """A child outside the viewer's classes is listed only once it has an answer, and without its id and name."""
    invitees: defaultdict[UUID, list[Invitee]] = defaultdict(list)
    if not access_by_event_id:
        return invitees
    class_ids_by_child_id, current_class_ids_by_child_id = defaultdict(set), defaultdict(set)
    for entry in load_roster(session, viewer):
        class_ids_by_child_id[entry.child_id].add(entry.class_id)
        if entry.is_current:
            current_class_ids_by_child_id[entry.child_id].add(entry.class_id)

    rows = session.execute(_LIST_QUERY, _build_parameters(viewer, access_by_event_id)).all()
    for event_id, is_sibling, answer, invited_class_ids, child, responder in rows:
        is_read_only = access_by_event_id[event_id].is_read_only
        known_class_ids = (class_ids_by_child_id if is_read_only else current_class_ids_by_child_id)[child.id]
        # A child known from another class stays unnamed, because the name would reveal where the child is placed.
        is_known = bool(known_class_ids if is_sibling else known_class_ids.intersection(invited_class_ids))
        is_named = is_known or child.id in viewer.child_ids
        if is_named or answer:
            invitee = Invitee(
                child=InvitedChild(id=child.id, first_name=child.first_name, last_name=child.last_name)
                if is_named
                else None,
                is_sibling=is_sibling,
                answer=answer,
                responder=Person.from_user(responder) if answer else None,
            )
            invitees[event_id].append(invitee)
    return invitees


def _build_parameters(viewer: Viewer, access_by_event_id: AccessByPostId) -> dict[str, object]:
    return build_access_parameters(access_by_event_id) | {"own_child_ids": viewer.child_ids}
