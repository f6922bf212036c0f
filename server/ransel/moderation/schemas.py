from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.core.schemas import ClientId, MessageText, Schema
from ransel.moderation.models import ReportTargetType
from ransel.users.schemas import Person


class BlockEntity(Schema):
    """A person whom the viewer has blocked."""

    type: Literal["block"]
    id: UUID = Field(description="The blocked user's id.")
    person: Person
    created_at: datetime


class ReportInput(Schema):
    client_id: ClientId
    target_type: ReportTargetType
    target_id: UUID
    reason: MessageText = ""


class Operator(Schema):
    """Who runs the service and controls its personal data."""

    name: str
    email: str
