from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.access.viewer import Viewer
from ransel.moderation.models import Block
from ransel.moderation.schemas import BlockEntity
from ransel.users.schemas import Person


def serialize_blocks(session: Session, viewer: Viewer, user_ids: Collection[UUID]) -> list[BlockEntity]:
    query = select(Block).where(Block.blocker_id == viewer.user.id, Block.blocked_id.in_(user_ids))
    return [
        BlockEntity(
            type="block", id=block.blocked_id, person=Person.from_user(block.blocked), created_at=block.created_at
        )
        for block in session.scalars(query)
    ]
