"""Where one viewer's history of a conversation starts, and how far it is read. The queries bind `viewer_id`."""

from sqlalchemy import and_, bindparam, func, select

from ransel.children.models import Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement
from ransel.conversations.models import Conversation, ConversationMember, ConversationState, Message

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
    .limit(1)
    .scalar_subquery()
)

# Messages from before the viewer joined count as read. GREATEST ignores NULL.
READ_POSITION = func.greatest(
    0,
    ConversationState.last_read_sequence_number,
    ConversationMember.first_sequence_number - 1,
    _LAST_SEQUENCE_NUMBER_BEFORE_JOINING_CLASS,
)

VIEWER_STATE_QUERY = (
    select(
        Conversation,
        func.coalesce(ConversationMember.first_sequence_number, 1),
        ConversationMember.left_at,
        READ_POSITION,
        ConversationState.is_muted.is_(True),
    )
    .select_from(Conversation)
    .outerjoin(
        ConversationState,
        and_(ConversationState.conversation_id == Conversation.id, ConversationState.user_id == bindparam("viewer_id")),
    )
    .outerjoin(
        ConversationMember,
        and_(
            ConversationMember.conversation_id == Conversation.id, ConversationMember.user_id == bindparam("viewer_id")
        ),
    )
)
