from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.classes.schemas import ClassSummary
from ransel.core.schemas import ClientId, LongText, Name, Schema, SchoolId
from ransel.council.models import CouncilRoleKind, MatterStatus
from ransel.schools.models import SchoolKind
from ransel.users.schemas import Person


class CouncilEntity(Schema):
    """The council of a school where the viewer is active, and what the viewer may do in it."""

    type: Literal["council"]
    id: UUID
    school_id: str
    school_name: str
    school_kind: SchoolKind
    has_board: bool
    can_claim_seat: bool
    can_manage_roles: bool
    can_verify_classes: bool
    claimable_contact_class_ids: list[UUID] = Field(description="Classes whose contact the viewer can become.")


class CouncilMatterEntity(Schema):
    type: Literal["councilMatter"]
    id: UUID
    school_id: str
    proposer: Person
    title: str
    description: str
    status: MatterStatus
    decision: str | None
    created_at: datetime
    status_changed_at: datetime | None
    can_edit: bool = Field(description="Covers withdrawing too.")
    can_change_status: bool


class CouncilRoleEntity(Schema):
    """A seat at one of the viewer's schools, or the contact of one of the viewer's classes."""

    type: Literal["councilRole"]
    id: UUID
    school_id: str
    role: CouncilRoleKind
    class_id: UUID | None
    person: Person
    can_remove: bool


class MatterInput(Schema):
    client_id: ClientId
    school_id: SchoolId
    title: Name
    description: LongText = ""


class MatterUpdate(Schema):
    title: Name | None = None
    description: LongText | None = None


class MatterStatusUpdate(Schema):
    status: MatterStatus
    decision: LongText | None = Field(None, description="Unchanged if omitted, and cleared by null or empty text.")


class CouncilRoleInput(Schema):
    school_id: SchoolId
    user_id: UUID
    role: CouncilRoleKind
    class_id: UUID | None = Field(None, description="Required for `classContact`, and null for the other roles.")


class RoleCandidate(Schema):
    person: Person
    class_ids: list[UUID] = Field(description="Classes whose contact the board can make this person.")


class RoleCandidateList(Schema):
    candidates: list[RoleCandidate]


class ClassVerification(ClassSummary):
    is_verified: bool


class ClassVerificationList(Schema):
    classes: list[ClassVerification]
