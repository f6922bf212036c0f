from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.moderation.known_people import get_known_person
from ransel.moderation.models import Block
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User


def block_person(session: Session, user: User, person_id: UUID) -> None:
    person = get_known_person(session, user, person_id)
    session.execute(insert(Block).values(blocker_id=user.id, blocked_id=person.id).on_conflict_do_nothing())
    record_change(session, EntityType.BLOCK, person.id, [user.scope_id])


def unblock_person(session: Session, user: User, person_id: UUID) -> None:
    if block := session.get(Block, (user.id, person_id)):
        session.delete(block)
        record_change(session, EntityType.BLOCK, person_id, [user.scope_id])
