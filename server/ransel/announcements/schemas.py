from typing import Literal
from uuid import UUID

from ransel.core.schemas import Schema


class AnnouncementEntity(Schema):
    type: Literal["announcement"]
    id: UUID
