from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index, Sequence
from sqlalchemy.orm import Mapped, mapped_column

from ransel.core.models import Base

scope_id_sequence = Sequence("scope_id_sequence", metadata=Base.metadata)


class EntityType(StrEnum):
    PROFILE = "profile"
    GUARDIAN = "guardian"
    CHILD = "child"
    CLASS = "class"
    PLACEMENT = "placement"
    PLACEMENT_REQUEST = "placementRequest"
    INVITE = "invite"
    EVENT = "event"
    ANNOUNCEMENT = "announcement"
    COMMENT = "comment"
    CONVERSATION = "conversation"
    MESSAGE = "message"
    NOTIFICATION = "notification"
    COUNCIL = "council"
    COUNCIL_MATTER = "councilMatter"
    COUNCIL_ROLE = "councilRole"
    BLOCK = "block"
    FRIEND_GROUP_ROUND = "friendGroupRound"


class ScopeOwner:
    """A user, class, friend group, school or conversation: a model whose readers share one change log."""

    scope_id: Mapped[int] = mapped_column(server_default=scope_id_sequence.next_value(), unique=True)


class Scope(Base):
    """The version counter of a scope. The row is created at the scope's first change."""

    __tablename__ = "scopes"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[int] = mapped_column(BigInteger)
    # A cursor with a lower version gets a fresh snapshot.
    reset_version: Mapped[int] = mapped_column(BigInteger)


class Change(Base):
    """The scope version at which an entity last changed. There is one row per entity that is or was in the scope."""

    __tablename__ = "changes"
    __table_args__ = (Index(None, "scope_id", "version"),)

    scope_id: Mapped[int] = mapped_column(primary_key=True)
    entity_type: Mapped[EntityType] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
