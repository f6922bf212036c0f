from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.class_invites.schemas import ClassInviteDetails
from ransel.classes.models import PlacementOrigin, PlacementStatus, SchoolClass
from ransel.core.schemas import ClientId, Grade, Schema, SchoolId, ShortText
from ransel.schools.models import SchoolKind
from ransel.users.schemas import Person


class ClassSummary(Schema):
    id: UUID
    school_id: str
    school_name: str
    school_kind: SchoolKind
    school_year: int
    grade: int | None
    name: str
    label: str = Field(description='Grade and name as parents write them: "3A", "3. trinn" or "Blåbær".')

    @staticmethod
    def from_class(school_class: SchoolClass) -> "ClassSummary":
        return ClassSummary(
            id=school_class.id,
            school_id=school_class.school_id,
            school_name=school_class.school.name,
            school_kind=school_class.school.kind,
            school_year=school_class.school_year,
            grade=school_class.grade,
            name=school_class.name,
            label=school_class.label,
        )


class ClassEntity(ClassSummary):
    """A class in which the viewer has an active or past placement."""

    type: Literal["class"]
    conversation_id: UUID
    is_read_only: bool
    is_verified: bool
    is_restricted: bool = Field(description="The viewer gets no photos or contact details from other classes.")
    is_family_hidden: bool = Field(description="All the viewer's children in the class are hidden.")
    invite: ClassInviteDetails | None = Field(description="Null if the class has none, or is read-only.")


class PlacementEntity(Schema):
    """A placement of one of the viewer's own children."""

    type: Literal["placement"]
    id: UUID
    child_id: UUID
    class_id: UUID
    school_class: ClassSummary
    status: PlacementStatus
    origin: PlacementOrigin
    approver: Person | None
    is_removed: bool = Field(description="The status is `rejected` because the family was removed from the class.")
    needs_new_school: bool = Field(description="The class's year is over, and the child has no class for the next.")
    created_at: datetime
    ended_at: datetime | None


class PlacementRequestEntity(Schema):
    """Another family's request to join the viewer's class: pending, or an approval that the viewer can undo."""

    type: Literal["placementRequest"]
    id: UUID
    class_id: UUID
    status: PlacementStatus
    requester: Person
    requester_verified_name: str
    child_name: str | None = Field(description="Null for a hidden child.")
    created_at: datetime
    activated_at: datetime | None
    undo_deadline: datetime | None


class PlacementDecision(Schema):
    id: UUID
    class_id: UUID
    status: PlacementStatus


class ClassChoice(Schema):
    """A class as a guardian types it. It is created if it does not exist."""

    school_id: SchoolId
    grade: Grade | None = None
    class_name: ShortText = ""
    school_year: int | None = Field(None, description="The current school year by default.")


class PlacementInput(ClassChoice):
    client_id: ClientId


class ClassOptionQuery(Schema):
    school_id: SchoolId
    school_year: int | None = Field(None, ge=2000, le=2100)


class ClassOption(ClassSummary):
    requires_approval: bool


class ClassOptionList(Schema):
    classes: list[ClassOption]
