from sqlalchemy import delete, select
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

    ended_events = session.scalars(select(Event).where(Event.author_id == user.id, Event.ends_at <= get_now())).all()
    for event in ended_events:
        event.place = None
        event.description = ""
    record_posts(session, ended_events)
