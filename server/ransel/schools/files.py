"""The register file: a JSON array of SchoolRecord."""

import json
from collections import Counter

from pydantic import TypeAdapter, ValidationError

from ransel.schools.schemas import SchoolRecord
from ransel.schools.service import RegisterError


def parse_register(content: bytes) -> list[SchoolRecord]:
    try:
        records = TypeAdapter(list[SchoolRecord]).validate_python(json.loads(content))
    except ValidationError as error:
        first_error = error.errors()[0]
        path = "".join(f"[{part}]" if isinstance(part, int) else f".{part}" for part in first_error["loc"])
        raise RegisterError(f"${path}: {first_error['msg']} (error 1 of {error.error_count()}).") from error
    except (ValueError, RecursionError) as error:
        raise RegisterError(f"The file is not valid JSON: {error}.") from error

    for school_id, record_count in Counter(record.id for record in records).items():
        if record_count > 1:
            raise RegisterError(f"The id {school_id} is in {record_count} records.")
    return records


def format_register(records: list[SchoolRecord]) -> str:
    return "[\n" + ",\n".join(record.model_dump_json(exclude_none=True) for record in records) + "\n]\n"
