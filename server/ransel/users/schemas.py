from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import EmailStr, Field

from ransel.core.schemas import Name, PhoneNumber, Schema, ShortText
from ransel.users.models import ShareLevel, Theme, User


class Person(Schema):
    """An adult's name, embedded in what they wrote or did. Both names are empty for a deleted account."""

    id: UUID
    first_name: str
    last_name: str

    @classmethod
    def from_user(cls, user: User) -> Self:
        return cls(id=user.id, first_name=user.first_name, last_name=user.last_name)


class NotificationPreferences(Schema):
    messages: bool = True
    announcements: bool = True
    events: bool = True
    comments: bool = True
    placements: bool = True
    family: bool = True
    council: bool = True
    event_email: bool = True
    daily_digest: bool = False


class ProfileEntity(Schema):
    type: Literal["profile"]
    id: UUID
    first_name: str
    last_name: str
    verified_name: str
    phone: str | None
    is_phone_verified: bool
    email: str | None
    is_email_verified: bool
    address: str | None
    share_level: ShareLevel
    locale: str
    theme: Theme
    notif_prefs: NotificationPreferences
    is_profile_complete: bool


class GuardianEntity(Person):
    """Contact details are null when empty or not shared with the viewer."""

    type: Literal["guardian"]
    phone: str | None
    email: str | None
    address: str | None
    can_message: bool
    school_ids: list[str] = Field(description="Schools where the share level `school` lists the guardian.")


class ProfileUpdate(Schema):
    """An omitted field is unchanged. Null clears `email` and `address`, and changes no other field."""

    first_name: Name | None = None
    last_name: Name | None = None
    phone: PhoneNumber | None = None
    email: EmailStr | None = None
    address: ShortText | None = None
    share_level: ShareLevel | None = None
    locale: Annotated[str, Field(pattern=r"^[a-z]{2,3}$")] | None = None
    theme: Theme | None = None
    notif_prefs: NotificationPreferences | None = None
