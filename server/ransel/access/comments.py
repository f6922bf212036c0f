"""Who may read and change what is written on a post."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.posts import get_readable_post, get_writable_post
from ransel.comments.models import Comment
from ransel.core.errors import ForbiddenError
from ransel.posts.models import Post
from ransel.users.models import User

_POST_LOCK_QUERY = (
    select(Post.id)
    .join(Comment)
    .where(Comment.id == bindparam("comment_id"))
    .with_for_update(of=Post, read=True, key_share=True)
)


def get_readable_comment(session: Session, user: User, comment_id: UUID) -> Comment:
    if comment := session.get(Comment, comment_id):
        _, access = get_readable_post(session, user, Post, comment.post_id)
        if access.shows_content(comment.created_at):
            return comment
    raise ForbiddenError


def get_own_comment(session: Session, user: User, comment_id: UUID) -> Comment:
    """Lock and return a comment for deletion, which its author may do also after leaving."""
    # The post is locked before the comment, which is the order in which a post's deletion locks them.
    session.execute(_POST_LOCK_QUERY, {"comment_id": comment_id})
    comment = session.get(Comment, comment_id, with_for_update=True)
    if comment is None or comment.author_id != user.id:
        raise ForbiddenError
    return comment


def get_editable_comment(session: Session, user: User, comment_id: UUID) -> Comment:
    comment = get_own_comment(session, user, comment_id)
    get_writable_post(session, user, Post, comment.post_id)
    return comment
