from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.core.models import Record
from ransel.users.models import User


class Provider(StrEnum):
    VIPPS = auto()
    BANKID = auto()


class Identity(Record):
    """A user's account at one identity provider."""

    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("user_id", "provider"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider: Mapped[Provider]
    national_id_hash: Mapped[str] = mapped_column(unique=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class AuthSession(Record):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
