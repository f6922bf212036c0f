from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.clock import get_now
from ransel.core.models import Base, Record
from ransel.users.models import User


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="different_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    blocked: Mapped[User] = relationship(foreign_keys=blocked_id, lazy="joined", innerjoin=True)


class ReportTargetType(StrEnum):
    EVENT = auto()
    ANNOUNCEMENT = auto()
    COMMENT = auto()
    MESSAGE = auto()
    COUNCIL_MATTER = "councilMatter"
    PERSON = auto()


class Report(Record):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "client_id"),)

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[str]
    reason: Mapped[str]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    target_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # A copy, because the author can edit or delete the target before the operator reads the report.
    target_text: Mapped[str]
    resolved_at: Mapped[datetime | None]


class AuditEntry(Record):
    """One change by the operator. The arguments are ids, so an entry holds no name or text of a user."""

    __tablename__ = "audit_entries"

    operator: Mapped[str]
    command: Mapped[str]
    arguments: Mapped[dict[str, str]] = mapped_column(JSONB)
