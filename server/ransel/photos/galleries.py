"""The photos of an announcement or event."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from ransel.access.photos import get_removable_event_photo
from ransel.access.posts import get_writable_post
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.core.limits import MAX_PHOTOS_PER_POST
from ransel.events.models import Event
from ransel.photos.models import PostPhoto
from ransel.photos.service import claim_photo
from ransel.posts.changes import record_post
from ransel.posts.models import Post
from ransel.users.models import User

_GALLERY_QUERY = select(PostPhoto).where(PostPhoto.post_id == bindparam("post_id")).order_by(PostPhoto.sort_index)


def list_post_photos(session: Session, post: Post) -> Sequence[PostPhoto]:
    return session.scalars(_GALLERY_QUERY, {"post_id": post.id}).all()


def set_post_photos(session: Session, user: User, post: Post, photo_ids: Sequence[UUID]) -> None:
    """Give `post` exactly `photo_ids`, in that order. Those that are new to it must be uploads of `user`."""
    unique_ids = list(dict.fromkeys(photo_ids))
    _validate_photo_count(len(unique_ids))

    remaining_photos = {post_photo.photo_id: post_photo for post_photo in list_post_photos(session, post)}
    for sort_index, photo_id in enumerate(unique_ids):
        if post_photo := remaining_photos.pop(photo_id, None):
            post_photo.sort_index = sort_index
        else:
            session.add(PostPhoto(post_id=post.id, photo=claim_photo(session, user, photo_id), sort_index=sort_index))
    for post_photo in remaining_photos.values():
        session.delete(post_photo)


def add_event_photos(session: Session, user: User, event_id: UUID, photo_ids: Sequence[UUID]) -> None:
    """Append `photo_ids`. The limit applies to each uploader, so that one cannot fill the gallery."""
    event = get_writable_post(session, user, Event, event_id)
    acquire_lock(session, "gallery", event_id)
    gallery = list_post_photos(session, event)
    own_ids = {post_photo.photo_id for post_photo in gallery if post_photo.photo.uploader_id == user.id}
    new_ids = [photo_id for photo_id in dict.fromkeys(photo_ids) if photo_id not in own_ids]
    _validate_photo_count(len(own_ids) + len(new_ids))

    first_index = gallery[-1].sort_index + 1 if gallery else 0
    for sort_index, photo_id in enumerate(new_ids, first_index):
        session.add(PostPhoto(post_id=event_id, photo=claim_photo(session, user, photo_id), sort_index=sort_index))
    record_post(session, event)


def remove_event_photo(session: Session, user: User, event_id: UUID, photo_id: UUID) -> None:
    event, post_photo = get_removable_event_photo(session, user, event_id, photo_id)
    session.delete(post_photo)
    record_post(session, event)


def _validate_photo_count(photo_count: int) -> None:
    if photo_count > MAX_PHOTOS_PER_POST:
        message = f"A user can add at most {MAX_PHOTOS_PER_POST} photos to a post, not {photo_count}."
        raise BusinessRuleError("too_many_photos", message, field="photoIds")
