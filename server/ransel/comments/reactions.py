from uuid import UUID

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.posts import get_writable_post
from ransel.comments.models import Reaction, ReactionEmoji
from ransel.core.clock import get_now
from ransel.posts.changes import record_post
from ransel.posts.models import Post
from ransel.users.models import User

_DELETE_REACTION = delete(Reaction).filter_by(post_id=bindparam("post_id"), user_id=bindparam("user_id"))
_INSERT_REACTION = insert(Reaction)
_UPSERT_REACTION = _INSERT_REACTION.on_conflict_do_update(
    constraint="pk_reactions",
    set_={"emoji": _INSERT_REACTION.excluded.emoji, "created_at": _INSERT_REACTION.excluded.created_at},
    where=Reaction.emoji != _INSERT_REACTION.excluded.emoji,
)


def set_reaction(session: Session, user: User, post_id: UUID, emoji: ReactionEmoji | None) -> Post:
    post = get_writable_post(session, user, Post, post_id)
    key = {"post_id": post_id, "user_id": user.id}
    if emoji is None:
        session.execute(_DELETE_REACTION, key)
    else:
        session.execute(_UPSERT_REACTION, key | {"emoji": emoji, "created_at": get_now()})
    record_post(session, post)
    return post
