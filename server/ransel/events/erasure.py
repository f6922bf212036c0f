from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ransel.core.clock import get_now
from ransel.events.models import Event, Task, TaskTaker
from ransel.events.service import remove_event
from ransel.posts.changes import record_posts
from ransel.posts.models import Post
from ransel.users.models import User


def erase_user_events(session: Session, user: User) -> None:
    """Free the task slots of `user` and delete their ended events. Families still count on the upcoming ones."""
    event_ids = select(Task.event_id).join(TaskTaker).where(TaskTaker.user_id == user.id)
    record_posts(session, session.scalars(select(Post).where(Post.id.in_(event_ids))).all())
    session.execute(delete(TaskTaker).where(TaskTaker.user_id == user.id))
    for event in session.scalars(select(Event).where(Event.author_id == user.id, Event.ends_at <= get_now())).all():
        remove_event(session, event)
