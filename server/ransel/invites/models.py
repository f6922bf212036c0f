from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.children.models import Child
from ransel.core.models import Base, Record
from ransel.users.models import User


class InviteDecline(Base):
    """Stored per user: anyone can type the invited number, and the family must not learn that it has an account."""

    __tablename__ = "invite_declines"

    invite_id: Mapped[UUID] = mapped_column(ForeignKey("invites.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)


class Invite(Record):
    """An offer of guardianship, to a phone number or to a user. The row is deleted when it expires."""

    __tablename__ = "invites"
    __table_args__ = (
        UniqueConstraint("child_id", "client_id"),
        CheckConstraint("(phone IS NULL) <> (invitee_id IS NULL)", name="one_recipient"),
        CheckConstraint("(phone IS NULL) = (code IS NULL)", name="phone_has_code"),
    )

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"))
    client_id: Mapped[str]
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    invitee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    phone: Mapped[str | None] = mapped_column(index=True)
    code: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    is_open: Mapped[bool] = mapped_column(default=True)

    child: Mapped[Child] = relationship()
    inviter: Mapped[User] = relationship(foreign_keys=inviter_id)
    invitee: Mapped[User | None] = relationship(foreign_keys=invitee_id)
