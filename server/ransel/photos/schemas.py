from typing import Self
from uuid import UUID

from ransel.core.schemas import ClientId, Schema
from ransel.photos.models import Photo


class PhotoReference(Schema):
    id: UUID
    width: int
    height: int

    @classmethod
    def from_photo(cls, photo: Photo) -> Self:
        return cls(id=photo.id, width=photo.width, height=photo.height)


class PhotoUploadQuery(Schema):
    client_id: ClientId


class GalleryPhoto(PhotoReference):
    is_own: bool
    can_remove: bool


class EventPhotosInput(Schema):
    photo_ids: list[UUID]
