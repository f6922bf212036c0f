from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.comments import get_editable_comment, get_own_comment
from ransel.access.posts import get_writable_post, load_author_access
from ransel.announcements.models import Announcement
from ransel.children.models import Guardianship
from ransel.comments.changes import record_comment
from ransel.comments.models import Comment
from ransel.comments.schemas import CommentInput
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.events.models import Event
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.service import notify_users
from ransel.photos.service import claim_photo
from ransel.posts.changes import record_post
from ransel.posts.models import Post
from ransel.posts.recipients import AUDIENCE_GUARDIANS
from ransel.users.models import User

_REPEATED_COMMENT_QUERY = select(Comment).filter_by(author_id=bindparam("user_id"), client_id=bindparam("client_id"))
_INVITED_COMMENTER_QUERY = AUDIENCE_GUARDIANS.join(
    Comment, (Comment.post_id == Post.id) & (Comment.author_id == Guardianship.user_id)
).where(Post.id == bindparam("post_id"))


def add_comment(session: Session, user: User, post_id: UUID, data: CommentInput) -> Comment:
    acquire_lock(session, "comments", user.id, data.client_id)
    if comment := session.scalar(_REPEATED_COMMENT_QUERY, {"user_id": user.id, "client_id": data.client_id}):
        return comment
    post = get_writable_post(session, user, Post, post_id)
    _check_content(data.text, data.photo_id)

    photo = claim_photo(session, user, data.photo_id) if data.photo_id else None
    comment = Comment(post=post, author=user, client_id=data.client_id, text=data.text, photo=photo)
    session.add(comment)
    session.flush()
    record_comment(session, comment)
    record_post(session, post)
    _notify_participants(session, user, post)
    return comment


def update_comment(session: Session, user: User, comment_id: UUID, text: str) -> None:
    comment = get_editable_comment(session, user, comment_id)
    _check_content(text, comment.photo_id)
    if comment.text != text:
        comment.text = text
        comment.is_edited = True
        record_comment(session, comment)


def delete_comment(session: Session, user: User, comment_id: UUID) -> None:
    remove_comment(session, get_own_comment(session, user, comment_id))


def remove_comment(session: Session, comment: Comment) -> None:
    """Delete `comment` without an access check."""
    record_comment(session, comment)
    record_post(session, comment.post)
    session.delete(comment)


def _check_content(text: str, photo_id: UUID | None) -> None:
    if not text and photo_id is None:
        raise BusinessRuleError("empty_comment", "A comment requires text or a photo.", field="text")


def _notify_participants(session: Session, commenter: User, post: Post) -> None:
    """Notify the author and the earlier commenters who still get the post's new comments."""
    user_ids = set(session.scalars(_INVITED_COMMENTER_QUERY, {"post_id": post.id})) - {commenter.id}
    if post.author_id != commenter.id and load_author_access(session, post).can_write:
        user_ids.add(post.author_id)

    # The subject names the post, so that no notification keeps the text of a deleted comment.
    if isinstance(post, Event):
        kind, subject = NotificationKind.EVENT_COMMENT, post.title
    else:
        kind, subject = NotificationKind.ANNOUNCEMENT_COMMENT, session.get_one(Announcement, post.id).text
    notify_users(session, user_ids, kind, target_id=post.id, actor=commenter, subject=subject)
