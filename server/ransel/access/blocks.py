from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from ransel.moderation.models import Block


def list_blocker_ids(session: Session, blocked_id: UUID, user_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `user_ids` who have blocked `blocked_id`."""
    query = select(Block.blocker_id).where(Block.blocked_id == blocked_id, Block.blocker_id.in_(user_ids))
    return set(session.scalars(query))
