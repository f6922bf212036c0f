from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ransel.access.members import select_active_guardian_ids
from ransel.classes.models import SchoolClass
from ransel.conversations.models import Conversation, ConversationKind, ConversationMember
from ransel.realtime.publisher import publish_frame
from ransel.realtime.schemas import MembershipChangedFrame
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User


def record_conversation(session: Session, conversation: Conversation) -> None:
    record_change(session, EntityType.CONVERSATION, conversation.id, [conversation.scope_id])


def record_membership_change(session: Session, conversation: Conversation, recipient_ids: Iterable[UUID]) -> None:
    record_conversation(session, conversation)
    frame = MembershipChangedFrame(type="membership.changed", conversation_id=conversation.id)
    publish_frame(session, recipient_ids, frame)


def record_class_conversation_members(session: Session, classes: Sequence[SchoolClass]) -> None:
    """Record the conversations of `classes`, whose member lists follow from placements and guardianships."""
    if not classes:
        return
    guardian_ids = select_active_guardian_ids().where(SchoolClass.id == Conversation.class_id).distinct()
    query = select(Conversation, func.array(guardian_ids.scalar_subquery())).where(
        Conversation.class_id.in_([school_class.id for school_class in classes])
    )
    for conversation, recipient_ids in session.execute(query):
        record_membership_change(session, conversation, recipient_ids)


def record_family_groups(session: Session, guardians: Sequence[User]) -> None:
    """Record the group conversations of `guardians`, whose listing depends on whether their children are hidden."""
    query = (
        select(Conversation)
        .join(ConversationMember)
        .where(
            Conversation.kind == ConversationKind.GROUP,
            ConversationMember.user_id.in_([guardian.id for guardian in guardians]),
            ConversationMember.left_at.is_(None),
        )
    )
    for conversation in session.scalars(query):
        record_conversation(session, conversation)
