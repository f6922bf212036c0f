from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ransel.core.models import Base


class DigestState(Base):
    __tablename__ = "digest_states"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # The next digest counts the notifications after this time.
    covered_until: Mapped[datetime]
