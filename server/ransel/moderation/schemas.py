from typing import Literal
from uuid import UUID

from ransel.core.schemas import Schema


class BlockEntity(Schema):
    type: Literal["block"]
    id: UUID
