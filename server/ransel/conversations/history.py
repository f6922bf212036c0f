"""How far a viewer has read each conversation, and its latest messages. The statements bind `viewer_id`."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, literal_column, select, true

from ransel.access.messages import HISTORIES, IS_IN_HISTORY
from ransel.children.models import Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement
from ransel.conversations.models import Conversation, ConversationState, Message

MESSAGES_PER_PAGE = 50

_CLASS_JOIN_TIME = (
    select(func.min(func.greatest(Placement.activated_at, Guardianship.created_at)))
    .join_from(Placement, Guardianship, Guardianship.child_id == Placement.child_id)
    .where(
        Placement.class_id == Conversation.class_id,
        Placement.status.in_(MEMBER_STATUSES),
        Guardianship.user_id == bindparam("viewer_id"),
    )
    .correlate(Conversation)
    .scalar_subquery()
)

_LAST_SEQUENCE_NUMBER_BEFORE_JOINING_CLASS = (
    select(Message.sequence_number)
    .where(Message.conversation_id == Conversation.id, Message.created_at < _CLASS_JOIN_TIME)
    .order_by(Message.created_at.desc(), Message.sequence_number.desc())
    .limit(literal_column("1"))
    .scalar_subquery()
)

# Messages from before the viewer joined count as read. GREATEST ignores NULL.
READ_POSITION = func.greatest(
    ConversationState.last_read_sequence_number,
    HISTORIES.c.first_sequence_number - 1,
    _LAST_SEQUENCE_NUMBER_BEFORE_JOINING_CLASS,
).label("read_position")

# The readable conversations, joined with HISTORIES and the viewer's ConversationState.
READABLE_CONVERSATIONS = (
    select(Conversation)
    .join_from(Conversation, HISTORIES, HISTORIES.c.conversation_id == Conversation.id)
    .outerjoin(
        ConversationState,
        and_(ConversationState.conversation_id == Conversation.id, ConversationState.user_id == bindparam("viewer_id")),
    )
)


def select_latest_message_ids(count: int, *conditions: ColumnElement[bool]) -> Select[UUID]:
    """Select the last `count` messages that meet `conditions` in each row of HISTORIES."""
    latest_messages = (
        select(Message.id)
        .where(IS_IN_HISTORY, *conditions)
        .order_by(Message.sequence_number.desc())
        # A generic plan assumes that a bound limit is a tenth of the rows.
        .limit(literal_column(str(count)))
        .lateral()
    )
    return select(latest_messages.c.id).join_from(HISTORIES, latest_messages, true())
