from typing import Annotated

from pydantic import AfterValidator, ConfigDict

from ransel.core.schemas import Grade, Name, Schema, SchoolId
from ransel.schools.models import SchoolKind

# Search would miss a name that has a no-break space or a line break in place of a space.
RegisterName = Annotated[Name, AfterValidator(lambda name: " ".join(name.split()))]


class SchoolRecord(Schema):
    """A unit in a register file and in GET /schools. A file omits the grades that are unknown."""

    # A misspelled optional key would otherwise be dropped without a message.
    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)

    id: SchoolId
    name: RegisterName
    kind: SchoolKind
    municipality: RegisterName
    departments: list[RegisterName]
    min_grade: Grade | None = None
    max_grade: Grade | None = None


class SchoolList(Schema):
    schools: list[SchoolRecord]
