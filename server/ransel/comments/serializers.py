from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from ransel.access.photos import is_photo_visible
from ransel.access.posts import PostAccess, list_readable_posts
from ransel.access.viewer import Viewer
from ransel.comments.models import Comment
from ransel.comments.schemas import CommentEntity
from ransel.core.statements import match_any
from ransel.photos.schemas import PhotoReference
from ransel.posts.models import Post, PostKind
from ransel.users.schemas import Person

_COMMENT_QUERY = (
    select(Comment)
    .where(match_any(Comment.id, "comment_ids"))
    .options(joinedload(Comment.author, innerjoin=True), joinedload(Comment.photo))
    .order_by(Comment.created_at, Comment.id)
)


def serialize_comments(session: Session, viewer: Viewer, comment_ids: Collection[UUID]) -> list[CommentEntity]:
    comments = session.scalars(_COMMENT_QUERY, {"comment_ids": comment_ids}).all()
    readable_posts = list_readable_posts(session, viewer, Post, {comment.post_id for comment in comments})
    access_by_post_id = {post.id: access for post, access in readable_posts}
    kind_by_post_id = {post.id: post.kind for post, _ in readable_posts}
    return [
        _serialize_comment(viewer, comment, kind_by_post_id[comment.post_id], access)
        for comment in comments
        if (access := access_by_post_id.get(comment.post_id)) and access.shows_content(comment.created_at)
    ]


def _serialize_comment(viewer: Viewer, comment: Comment, post_kind: PostKind, access: PostAccess) -> CommentEntity:
    is_own = comment.author_id == viewer.user.id
    visible_photo = comment.photo if comment.photo and is_photo_visible(access, comment.photo) else None
    return CommentEntity(
        type="comment",
        id=comment.id,
        client_id=comment.client_id,
        parent_type=post_kind,
        parent_id=comment.post_id,
        author=Person.from_user(comment.author),
        text=comment.text,
        photo=PhotoReference.from_photo(visible_photo) if visible_photo else None,
        is_photo_withheld=visible_photo is not comment.photo,
        created_at=comment.created_at,
        is_edited=comment.is_edited,
        can_edit=is_own and access.can_write,
        can_delete=is_own,
    )
