from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.models import Base, Record
from ransel.sync.models import ScopeOwner
from ransel.users.models import User


class ConversationKind(StrEnum):
    DIRECT = auto()
    GROUP = auto()
    CLASS = auto()


class Conversation(Record, ScopeOwner):
    __tablename__ = "conversations"
    __table_args__ = (CheckConstraint("(kind = 'CLASS') = (class_id IS NOT NULL)", name="class_kind_has_class"),)

    kind: Mapped[ConversationKind]
    name: Mapped[str | None]
    class_id: Mapped[UUID | None] = mapped_column(ForeignKey("classes.id"), unique=True)
    last_sequence_number: Mapped[int] = mapped_column(default=0)


class ConversationMember(Base):
    """A member of a direct or group conversation. A class conversation's members follow from placements."""

    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    first_sequence_number: Mapped[int] = mapped_column(default=1)
    left_at: Mapped[datetime | None]


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_id"),
    )

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    text: Mapped[str]
    deleted_at: Mapped[datetime | None]

    sender: Mapped[User] = relationship()
