from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.comments.models import Comment
from ransel.core.statements import match_any
from ransel.posts.models import Post
from ransel.posts.recipients import list_post_scope_ids
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType

_COMMENT_ID_QUERY = select(Comment.id, Comment.post_id).where(match_any(Comment.post_id, "post_ids"))


def record_comment(session: Session, comment: Comment) -> None:
    record_change(session, EntityType.COMMENT, comment.id, list_post_scope_ids(comment.post))


def record_post_comments(session: Session, posts: Collection[Post]) -> None:
    scope_ids_by_post_id = {post.id: list_post_scope_ids(post) for post in posts}
    for comment_id, post_id in session.execute(_COMMENT_ID_QUERY, {"post_ids": list(scope_ids_by_post_id)}):
        record_change(session, EntityType.COMMENT, comment_id, scope_ids_by_post_id[post_id])
