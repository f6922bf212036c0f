from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.comments.models import Comment
from ransel.posts.models import Post
from ransel.posts.recipients import list_post_scope_ids
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType


def record_comment(session: Session, comment: Comment) -> None:
    record_change(session, EntityType.COMMENT, comment.id, list_post_scope_ids(comment.post))


def record_post_comments(session: Session, posts: Collection[Post]) -> None:
    scope_ids_by_post_id = {post.id: list_post_scope_ids(post) for post in posts}
    query = select(Comment.id, Comment.post_id).where(Comment.post_id.in_(scope_ids_by_post_id))
    for comment_id, post_id in session.execute(query):
        record_change(session, EntityType.COMMENT, comment_id, scope_ids_by_post_id[post_id])
