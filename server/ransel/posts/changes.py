from collections.abc import Collection

from sqlalchemy.orm import Session

from ransel.comments.changes import record_post_comments
from ransel.posts.models import Post
from ransel.posts.recipients import list_post_scope_ids, load_sibling_guardian_scopes
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType


def record_post(session: Session, post: Post) -> None:
    scope_ids = list_post_scope_ids(post).union(load_sibling_guardian_scopes(session, post).values())
    record_change(session, EntityType(post.kind), post.id, scope_ids)


def record_posts(session: Session, posts: Collection[Post]) -> None:
    for post in posts:
        record_post(session, post)


def record_posts_with_comments(session: Session, posts: Collection[Post]) -> None:
    """Call before deleting a post, and both before and after changing its audience."""
    record_posts(session, posts)
    record_post_comments(session, posts)
