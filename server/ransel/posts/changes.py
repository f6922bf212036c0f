from collections.abc import Collection

from sqlalchemy.orm import Session

from ransel.comments.changes import record_post_comments
from ransel.posts.models import Post
from ransel.posts.recipients import list_post_scope_ids, list_sibling_guardians
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType


def record_post(session: Session, post: Post) -> None:
    record_posts(session, [post])


def record_posts(session: Session, posts: Collection[Post]) -> None:
    for post in posts:
        record_change(session, EntityType(post.kind), post.id, list_post_scope_ids(post))
    for guardian in list_sibling_guardians(session, posts):
        record_change(session, EntityType.EVENT, guardian.post_id, [guardian.scope_id])


def record_posts_with_comments(session: Session, posts: Collection[Post]) -> None:
    """Call before deleting a post, and both before and after changing its audience."""
    record_posts(session, posts)
    record_post_comments(session, posts)
