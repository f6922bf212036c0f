from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from ransel.core.clock import get_now
from ransel.events.models import Event, Task, TaskTaker
from ransel.posts.changes import record_posts
from ransel.posts.models import Post
from ransel.users.models import User


def erase_user_events(session: Session, user: User) -> None:
    """Free the task slots of `user`, and erase the details of their ended events.

    The events stay: families count on the upcoming ones, and the ended ones hold other users' comments and photos.
    """
    event_ids = select(Task.event_id).join(TaskTaker).where(TaskTaker.user_id == user.id)
    record_posts(session, session.scalars(select(Post).where(Post.id.in_(event_ids))).all())
    session.execute(delete(TaskTaker).where(TaskTaker.user_id == user.id))
    _erase_ended_events(session, Event.author_id == user.id)


def erase_deleted_authors_events(session: Session) -> None:
    """Erase the details of the events that have ended since their author deleted the account."""
    _erase_ended_events(session, Event.author_id.in_(select(User.id).where(User.deleted_at.is_not(None))))


def _erase_ended_events(session: Session, condition: ColumnElement[bool]) -> None:
    has_details = Event.place.is_not(None) | (Event.description != "")
    ended_events = session.scalars(select(Event).where(condition, Event.ends_at <= get_now(), has_details)).all()
    for event in ended_events:
        event.place = None
        event.description = ""
        event.revision += 1
    record_posts(session, ended_events)
