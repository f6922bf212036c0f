"""Who may read and change what is written on a post."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from ransel.access.posts import PostAccess, get_readable_post, get_writable_post
from ransel.comments.models import Comment
from ransel.core.errors import ForbiddenError
from ransel.posts.models import Post
from ransel.users.models import User


def get_readable_comment(session: Session, user: User, comment_id: UUID) -> Comment:
    if comment := session.get(Comment, comment_id):
        _, access = get_readable_post(session, user, Post, comment.post_id)
        if access.shows_content(comment.created_at):
            return comment
    raise ForbiddenError


def get_own_comment(session: Session, user: User, comment_id: UUID) -> Comment:
    """Lock and return a comment for deletion, which its author may do also after leaving."""
    # The post is locked before the comment, which is the order in which a post's deletion locks them.
    session.execute(
        select(Post.id)
        .join(Comment)
        .where(Comment.id == comment_id)
        .with_for_update(of=Post, read=True, key_share=True)
    )
    comment = session.get(Comment, comment_id, with_for_update=True)
    if comment is None or comment.author_id != user.id:
        raise ForbiddenError
    return comment


def get_editable_comment(session: Session, user: User, comment_id: UUID) -> Comment:
    comment = get_own_comment(session, user, comment_id)
    get_writable_post(session, user, Post, comment.post_id)
    return comment


def build_content_filter(
    access_by_post_id: Mapping[UUID, PostAccess],
    post_id_column: InstrumentedAttribute[UUID],
    time_column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
) -> ColumnElement[bool]:
    """Return `PostAccess.shows_content` as an SQL condition, so that PostgreSQL can count the matching rows."""
    post_ids_by_end = defaultdict(list)
    for post_id, access in access_by_post_id.items():
        if not access.is_sibling_only:
            post_ids_by_end[access.ended_at].append(post_id)
    conditions = [
        post_id_column.in_(post_ids) & (time_column <= ended_at if ended_at else true())
        for ended_at, post_ids in post_ids_by_end.items()
    ]
    return or_(false(), *conditions)
