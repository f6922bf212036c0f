from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from ransel.classes.models import SchoolClass
from ransel.friend_groups.models import FriendGroup, FriendGroupRound
from ransel.notifications.service import record_notifications
from ransel.posts.changes import record_posts
from ransel.posts.models import Post, PostKind
from ransel.posts.recipients import IS_CLASS_IN_AUDIENCE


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
