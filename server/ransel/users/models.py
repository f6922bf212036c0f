from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from ransel.core.models import Record
from ransel.sync.models import ScopeOwner


class ShareLevel(StrEnum):
    HIDDEN = auto()
    CLASS = auto()
    SCHOOL = auto()


class Theme(StrEnum):
    LIGHT = auto()
    DARK = auto()
    SYSTEM = auto()


class User(Record, ScopeOwner):
    """A guardian. A deleted account keeps its row, with the personal data erased."""

    __tablename__ = "users"

    first_name: Mapped[str]
    last_name: Mapped[str]
    verified_name: Mapped[str]
    phone: Mapped[str | None] = mapped_column(index=True)
    verified_phone: Mapped[str | None]
    email: Mapped[str | None]
    verified_email: Mapped[str | None]
    address: Mapped[str | None]
    share_level: Mapped[ShareLevel] = mapped_column(default=ShareLevel.CLASS)
    locale: Mapped[str] = mapped_column(default="nb")
    theme: Mapped[Theme] = mapped_column(default=Theme.SYSTEM)
    # Only the preferences that the user has set. NotificationPreferences has the defaults.
    notif_prefs: Mapped[dict[str, bool]] = mapped_column(JSONB, default=dict)
    is_profile_complete: Mapped[bool] = mapped_column(default=False)
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def is_phone_verified(self) -> bool:
        return self.phone is not None and self.phone == self.verified_phone

    @property
    def is_email_verified(self) -> bool:
        return self.email is not None and self.email == self.verified_email
