from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ransel.classes.models import SchoolClass
from ransel.core.models import Record


class ClassInvite(Record):
    """Identifies a class to new families, and grants no access. It belongs to the class, so no creator is stored."""

    __tablename__ = "class_invites"

    class_id: Mapped[UUID] = mapped_column(ForeignKey("classes.id", ondelete="CASCADE"), unique=True)
    code: Mapped[str] = mapped_column(unique=True)
    # The public page has no user to rate limit, so its URL holds this unguessable value instead of `code`.
    link_token: Mapped[str] = mapped_column(unique=True)

    school_class: Mapped[SchoolClass] = relationship()
