from uuid import UUID

from sqlalchemy import bindparam, select, union_all
from sqlalchemy.orm import Session

from ransel.access.messages import can_read_message_photo
from ransel.access.posts import PostAccess, PostLock, get_readable_post
from ransel.comments.models import Comment
from ransel.core.errors import ForbiddenError
from ransel.events.models import Event
from ransel.photos.models import Photo, PostPhoto
from ransel.posts.models import Post
from ransel.users.models import User

_POST_ID_QUERY = union_all(
    select(PostPhoto.post_id).where(PostPhoto.photo_id == bindparam("photo_id")),
    select(Comment.post_id).where(Comment.photo_id == bindparam("photo_id")),
)


def is_photo_visible(access: PostAccess, photo: Photo) -> bool:
    return photo.attached_at is not None and access.shows_photo(photo.uploader_id, photo.attached_at)


def can_remove_photo(user: User, access: PostAccess, photo: Photo) -> bool:
    return access.is_author or photo.uploader_id == user.id


def get_readable_photo(session: Session, user: User, photo_id: UUID) -> Photo:
    """Return the user's own unattached upload, or a photo of a post, comment or message that they get."""
    photo = session.get(Photo, photo_id)
    if photo is None or not _can_read_photo(session, user, photo):
        raise ForbiddenError
    return photo


def get_removable_event_photo(session: Session, user: User, event_id: UUID, photo_id: UUID) -> tuple[Event, PostPhoto]:
    event, access = get_readable_post(session, user, Event, event_id, PostLock.SHARED)
    post_photo = session.get(PostPhoto, photo_id)
    if post_photo is None or post_photo.post_id != event_id or not can_remove_photo(user, access, post_photo.photo):
        raise ForbiddenError
    return event, post_photo


def _can_read_photo(session: Session, user: User, photo: Photo) -> bool:
    if photo.attached_at is None:
        return photo.uploader_id == user.id
    if post_id := session.scalar(_POST_ID_QUERY, {"photo_id": photo.id}):
        _, access = get_readable_post(session, user, Post, post_id)
        return is_photo_visible(access, photo)
    return can_read_message_photo(session, user, photo.id)
