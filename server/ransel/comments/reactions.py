from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.posts import get_writable_post
from ransel.comments.models import Reaction, ReactionEmoji
from ransel.core.clock import get_now
from ransel.posts.changes import record_post
from ransel.posts.models import Post
from ransel.users.models import User


def set_reaction(session: Session, user: User, post_id: UUID, emoji: ReactionEmoji | None) -> Post:
    post = get_writable_post(session, user, Post, post_id)
    if emoji is None:
        session.execute(delete(Reaction).filter_by(post_id=post_id, user_id=user.id))
    else:
        values = {"emoji": emoji, "created_at": get_now()}
        session.execute(
            insert(Reaction)
            .values(post_id=post_id, user_id=user.id, **values)
            .on_conflict_do_update(constraint="pk_reactions", set_=values, where=Reaction.emoji != emoji)
        )
    record_post(session, post)
    return post
