from typing import Literal
from uuid import UUID

from ransel.core.schemas import Schema


class CouncilMatterEntity(Schema):
    type: Literal["councilMatter"]
    id: UUID


class CouncilRoleEntity(Schema):
    type: Literal["councilRole"]
    id: UUID
