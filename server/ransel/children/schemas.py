from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from ransel.classes.schemas import PlacementEntity, PlacementInput
from ransel.core.clock import get_today
from ransel.core.schemas import Name, Schema

MAX_AGE_YEARS = 20


def validate_birth_date(birth_date: date) -> date:
    today = get_today()
    if birth_date > today or birth_date.year < today.year - MAX_AGE_YEARS:
        raise ValueError(f"the birth date must be within the last {MAX_AGE_YEARS} years")
    return birth_date


BirthDate = Annotated[date, AfterValidator(validate_birth_date)]


class Birthday(Schema):
    month: int
    day: int


class ChildEntity(Schema):
    type: Literal["child"]
    id: UUID
    first_name: str
    last_name: str
    birthday: Birthday
    birth_date: date | None = Field(description="Null unless the child is the viewer's own.")
    class_ids: list[UUID] = Field(description="The viewer's classes that list the child.")
    guardian_ids: list[UUID]
    is_own: bool
    hidden: bool
    is_hidden_by_me: bool


class ChildInput(PlacementInput):
    first_name: Name
    last_name: Name
    birth_date: BirthDate
    hidden: bool = False


class ChildUpdate(Schema):
    first_name: Name | None = None
    last_name: Name | None = None
    birth_date: BirthDate | None = None
    hidden: bool | None = None


class ChildWithPlacement(Schema):
    child: ChildEntity
    placement: PlacementEntity
