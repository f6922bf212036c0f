from contextlib import suppress
from typing import TypeVar
from uuid import UUID

import click
from sqlalchemy.orm import Session

from ransel.core.models import Record
from ransel.schools.models import School

RecordT = TypeVar("RecordT", bound=Record)


def find_record(session: Session, model: type[RecordT], record_id: str) -> RecordT | None:
    with suppress(ValueError):
        return session.get(model, UUID(record_id))
    return None


def get_record(session: Session, model: type[RecordT], record_id: str) -> RecordT:
    record = find_record(session, model, record_id)
    if record is None:
        raise click.ClickException(f"No {model.__name__} has the id {record_id!r}.")
    return record


def get_school(session: Session, school_id: str) -> School:
    school = session.get(School, school_id)
    if school is None:
        raise click.ClickException(f"No School has the id {school_id!r}.")
    return school
