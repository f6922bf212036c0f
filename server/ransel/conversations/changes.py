from collections.abc import Sequence

from sqlalchemy.orm import Session

from ransel.classes.models import SchoolClass
from ransel.conversations.models import Conversation
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType


def record_conversation(session: Session, conversation: Conversation) -> None:
    record_change(session, EntityType.CONVERSATION, conversation.id, [conversation.scope_id])


def record_class_conversation_members(session: Session, classes: Sequence[SchoolClass]) -> None:
    """Record the conversations of `classes`, whose member lists follow from placements and guardianships."""
