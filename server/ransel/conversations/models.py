from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.models import Base, Record
from ransel.photos.models import Photo
from ransel.sync.models import ScopeOwner
from ransel.users.models import User


class ConversationKind(StrEnum):
    DIRECT = auto()
    GROUP = auto()
    CLASS = auto()


class Conversation(Record, ScopeOwner):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("creator_id", "client_id"),
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint("(kind = 'CLASS') = (class_id IS NOT NULL)", name="class_kind_has_class"),
        CheckConstraint("(kind = 'DIRECT') = (first_user_id < second_user_id IS TRUE)", name="direct_has_sorted_pair"),
    )

    kind: Mapped[ConversationKind]
    name: Mapped[str | None]
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"), unique=True)
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    # The request that created a group.
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str | None]
    # The two users of a direct conversation.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    second_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    @property
    def direct_user_ids(self) -> set[UUID]:
        return {user_id for user_id in (self.first_user_id, self.second_user_id) if user_id}


class LeaveReason(StrEnum):
    """Why a guardian was taken out of a friend group's conversation, to which they can return with its history."""

    CHILD_HIDDEN = auto()
    PLACEMENT_ENDED = auto()


class ConversationMember(Base):
    """A reader of a direct or group conversation. A class conversation's members follow from placements.

    The other user of a direct conversation gets a row with its first message, and learns nothing of it before.
    """

    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    first_sequence_number: Mapped[int] = mapped_column(default=1)
    left_at: Mapped[datetime | None]
    leave_reason: Mapped[LeaveReason | None]


# A past member can read the messages from before `left_at`.
IS_PAST_MEMBER = ConversationMember.leave_reason == LeaveReason.PLACEMENT_ENDED
IS_READER = ConversationMember.left_at.is_(None) | IS_PAST_MEMBER


class ConversationState(Base):
    """One user's read position and mute setting, which no other user sees."""

    __tablename__ = "conversation_states"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    last_read_sequence_number: Mapped[int] = mapped_column(default=0)
    is_muted: Mapped[bool] = mapped_column(default=False)


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_id", "conversation_id"),
        Index(None, "conversation_id", "created_at"),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    deleted_at: Mapped[datetime | None]

    sender: Mapped[User] = relationship()
    photo: Mapped[Photo | None] = relationship()
