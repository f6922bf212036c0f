from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.core.clock import get_now
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.core.storage import write_file
from ransel.photos.images import encode_photo
from ransel.photos.models import Photo
from ransel.users.models import User


def upload_photo(session: Session, user: User, client_id: str, content: bytes) -> Photo:
    # Encoding comes before the first query, so that it holds no database connection.
    encoded_photo = encode_photo(content)
    acquire_lock(session, "photos", user.id, client_id)
    if photo := session.scalar(select(Photo).where(Photo.uploader_id == user.id, Photo.client_id == client_id)):
        return photo

    photo = Photo(uploader_id=user.id, client_id=client_id, width=encoded_photo.width, height=encoded_photo.height)
    session.add(photo)
    session.flush()
    write_file(photo.image_key, encoded_photo.image)
    write_file(photo.thumbnail_key, encoded_photo.thumbnail)
    return photo


def claim_photo(session: Session, user: User, photo_id: UUID) -> Photo:
    """Mark the user's own unattached upload as attached, and return it for the caller to reference."""
    photo = session.get(Photo, photo_id, with_for_update=True)
    if photo is None or photo.uploader_id != user.id or photo.attached_at is not None:
        message = f"Photo {photo_id} is not an unattached upload of this user."
        raise BusinessRuleError("photo_unavailable", message, field="photo")
    photo.attached_at = get_now()
    return photo
