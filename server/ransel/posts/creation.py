from functools import cache
from typing import Any

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from ransel.access.posts import PostT
from ransel.core.database import acquire_lock
from ransel.posts.models import Post
from ransel.users.models import User


def find_created_post(session: Session, user: User, model: type[PostT], client_id: str) -> PostT | None:
    """Return the post that an earlier request with `client_id` stored. A concurrent repeat waits for the commit."""
    acquire_lock(session, "posts", user.id, client_id)
    post: PostT | None = session.scalar(_select_by_client_id(model), {"user_id": user.id, "client_id": client_id})
    return post


@cache
def _select_by_client_id(model: type[Post]) -> Select[Any]:
    return select(model).where(Post.author_id == bindparam("user_id"), Post.client_id == bindparam("client_id"))
