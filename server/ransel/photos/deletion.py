from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from ransel.comments.models import Comment
from ransel.conversations.models import Message
from ransel.core.clock import get_now
from ransel.core.database import run_after_commit
from ransel.core.storage import delete_files
from ransel.photos.models import Photo, PostPhoto
from ransel.users.changes import reset_name_readers
from ransel.users.models import User

# An editor's draft refers to uploads that are not attached yet.
UNATTACHED_PHOTO_LIFETIME = timedelta(days=30)
CLEANUP_BATCH_SIZE = 5_000


def delete_photos(session: Session, photos: Collection[Photo]) -> None:
    """Delete `photos`, and their files after the commit. The caller records the entities that embed them."""
    keys = [key for photo in photos for key in (photo.image_key, photo.thumbnail_key)]
    session.execute(delete(Photo).where(Photo.id.in_([photo.id for photo in photos])))
    run_after_commit(session, lambda: delete_files(keys))


def delete_user_photos(session: Session, user: User) -> None:
    if photos := session.scalars(select(Photo).where(Photo.uploader_id == user.id)).all():
        delete_photos(session, photos)
        reset_name_readers(session, user)


def delete_unused_photos(session: Session) -> None:
    """Delete the photos whose post, comment or message is gone, and the abandoned uploads."""
    query = select(Photo).where(
        Photo.attached_at.is_not(None) | (Photo.created_at < get_now() - UNATTACHED_PHOTO_LIFETIME),
        ~exists().where(PostPhoto.photo_id == Photo.id),
        ~exists().where(Comment.photo_id == Photo.id),
        ~exists().where(Message.photo_id == Photo.id),
    )
    delete_photos(session, session.scalars(query.limit(CLEANUP_BATCH_SIZE).with_for_update(skip_locked=True)).all())
