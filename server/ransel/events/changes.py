from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement, SchoolClass
from ransel.friend_groups.models import FriendGroup, FriendGroupRound
from ransel.notifications.service import record_notifications
from ransel.posts.changes import record_posts
from ransel.posts.models import Post, PostKind
from ransel.posts.recipients import IS_CLASS_IN_AUDIENCE, IS_PLACEMENT_IN_AUDIENCE
from ransel.users.models import User


def record_family_events(session: Session, child: Child, guardians: Sequence[User]) -> None:
    """Record the events that invite `child` or a sibling, because their invitees and counts follow from families."""
    # A hidden child is in no other family's events, and its own family gets a fresh snapshot.
    if child.is_hidden:
        return
    guardian_ids = [guardian.id for guardian in guardians]
    family_child_ids = [
        child.id,
        *session.scalars(select(Guardianship.child_id).where(Guardianship.user_id.in_(guardian_ids))),
    ]
    event_ids = (
        select(Post.id)
        .join_from(Placement, SchoolClass)
        .join(Post, IS_PLACEMENT_IN_AUDIENCE)
        .join(Child, Child.id == Placement.child_id)
        .where(
            Post.kind == PostKind.EVENT,
            Placement.status.in_(MEMBER_STATUSES),
            Child.id.in_(family_child_ids),
            ~Child.is_hidden,
            (Child.id == child.id) | Post.include_siblings,
        )
    )
    _record_invitee_change(session, session.scalars(select(Post).where(Post.id.in_(event_ids))).all())


def record_class_events(session: Session, class_ids: Collection[UUID]) -> None:
    """Record the events that invite any of `class_ids` or their friend groups, for a change to many placements."""
    has_class = exists().where(IS_CLASS_IN_AUDIENCE, SchoolClass.id.in_(class_ids))
    group_ids = select(FriendGroup.id).join(FriendGroupRound).where(FriendGroupRound.class_id.in_(class_ids))
    query = select(Post).where(Post.kind == PostKind.EVENT, has_class | Post.friend_group_id.in_(group_ids))
    _record_invitee_change(session, session.scalars(query).all())


def record_friend_group_events(session: Session, groups: Collection[FriendGroup]) -> None:
    query = select(Post).where(Post.friend_group_id.in_([group.id for group in groups]))
    _record_invitee_change(session, session.scalars(query).all())


def _record_invitee_change(session: Session, events: Sequence[Post]) -> None:
    record_posts(session, events)
    # A sibling-only guardian who gains or loses an event also gains or loses its notifications.
    record_notifications(session, [event.id for event in events if event.include_siblings])
