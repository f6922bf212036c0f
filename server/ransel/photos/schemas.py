from uuid import UUID

from ransel.core.schemas import Schema


class PhotoReference(Schema):
    id: UUID
    width: int
    height: int
