from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from ransel.core.limits import MAX_PHOTOS_PER_POST
from ransel.core.schemas import ClientId, Schema
from ransel.photos.models import Photo

PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTOS_PER_POST)]


class PhotoReference(Schema):
    id: UUID
    width: int
    height: int

    @classmethod
    def from_photo(cls, photo: Photo) -> Self:
        return cls(id=photo.id, width=photo.width, height=photo.height)


class PhotoUploadQuery(Schema):
    client_id: ClientId
