from pydantic import ConfigDict

from ransel.core.schemas import Grade, Name, Schema, SchoolId
from ransel.schools.models import SchoolKind


class SchoolRecord(Schema):
    """A unit in a register file and in GET /schools. A file omits the grades that are unknown."""

    # A misspelled optional key would otherwise be dropped without a message.
    model_config = ConfigDict(extra="forbid", coerce_numbers_to_str=True)

    id: SchoolId
    name: Name
    kind: SchoolKind
    municipality: Name
    departments: list[Name]
    min_grade: Grade | None = None
    max_grade: Grade | None = None


class SchoolList(Schema):
    schools: list[SchoolRecord]
