from typing import Literal
from uuid import UUID

from ransel.core.schemas import Schema


class EventEntity(Schema):
    type: Literal["event"]
    id: UUID
