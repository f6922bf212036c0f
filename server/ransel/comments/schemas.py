from typing import Literal
from uuid import UUID

from ransel.core.schemas import Schema


class CommentEntity(Schema):
    type: Literal["comment"]
    id: UUID
