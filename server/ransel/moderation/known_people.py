"""Whom a user may block or report."""

from collections.abc import Iterator
from itertools import chain
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from ransel.access.viewer import load_viewer
from ransel.core.errors import ForbiddenError
from ransel.sync.service import build_sync_page
from ransel.users.models import User
from ransel.users.schemas import Person
from ransel.users.serializers import serialize_guardians


def get_known_person(session: Session, user: User, person_id: UUID) -> Person:
    """Return another person whose name is in the user's sync data.

    Nearly every entity type embeds names, so the snapshot is the one complete record of whom a user can see.
    """
    # Most people are in a class list, which is much cheaper to check.
    guardians = serialize_guardians(session, load_viewer(session, user), [person_id])
    for person in chain(guardians, _iterate_synced_people(session, user)):
        if person.id == person_id and person.id != user.id:
            return person
    raise ForbiddenError


def _iterate_synced_people(session: Session, user: User) -> Iterator[Person]:
    cursor, has_more = "", True
    while has_more:
        page = build_sync_page(session, user, cursor)
        yield from _iterate_embedded_people(page.entities)
        cursor, has_more = page.cursor, page.has_more


def _iterate_embedded_people(value: object) -> Iterator[Person]:
    if isinstance(value, Person):
        yield value
    elif isinstance(value, BaseModel):
        for _, field_value in value:
            yield from _iterate_embedded_people(field_value)
    elif isinstance(value, list):
        for item in value:
            yield from _iterate_embedded_people(item)
