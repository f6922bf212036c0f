from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.core.statements import match_any
from ransel.notifications.service import record_notifications
from ransel.posts.changes import record_posts
from ransel.posts.models import Post

_GROUP_EVENT_QUERY = select(Post).where(match_any(Post.friend_group_id, "group_ids"))


@contextmanager
def track_friend_group_events(session: Session, group_ids: Collection[UUID]) -> Iterator[None]:
    """Wrap a change to the groups' members, who are the invitees of the groups' events."""
    events = session.scalars(_GROUP_EVENT_QUERY, {"group_ids": group_ids}).all()
    record_posts(session, events)
    yield
    record_posts(session, events)
    # A sibling-only guardian who gains or loses an event also gains or loses its notifications.
    record_notifications(session, [event.id for event in events if event.include_siblings])
