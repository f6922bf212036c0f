from typing import Literal
from uuid import UUID

from ransel.core.schemas import Schema


class InviteEntity(Schema):
    type: Literal["invite"]
    id: UUID
