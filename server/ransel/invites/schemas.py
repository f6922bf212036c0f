from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.core.schemas import ClientId, PhoneNumber, Schema, ShortText
from ransel.users.schemas import Person


class SentInvite(Schema):
    """The part of an invite that only the child's guardians get."""

    child_id: UUID
    phone: str | None = Field(description="The number that the inviter typed. Null for an invite by guardian id.")
    code: str | None = Field(description="The one-time code to share with the owner of `phone`.")
    invitee: Person | None = Field(description="Null for an invite by phone number.")


class InviteEntity(Schema):
    """An open co-guardian invite that the viewer has received, or that the viewer's family has sent."""

    type: Literal["invite"]
    id: UUID
    inviter_verified_name: str
    requires_code: bool = Field(description="The viewer is the invitee, and needs the one-time code to accept.")
    sent: SentInvite | None = Field(description="Null when the viewer is the invitee.")
    created_at: datetime
    expires_at: datetime


class InviteInput(Schema):
    """Exactly one of `phone` and `guardianId` is required."""

    client_id: ClientId
    phone: PhoneNumber | None = None
    guardian_id: UUID | None = None


class InviteAcceptance(Schema):
    code: ShortText = ""
