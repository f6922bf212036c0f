"""Whom a user may block, and what they may report."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from ransel.access.comments import get_readable_comment
from ransel.access.conversations import get_readable_message
from ransel.access.council import get_readable_matter
from ransel.access.posts import get_readable_post
from ransel.access.viewer import load_viewer
from ransel.announcements.models import Announcement
from ransel.core.errors import ForbiddenError
from ransel.events.models import Event
from ransel.moderation.models import ReportTargetType
from ransel.sync.service import build_sync_page
from ransel.users.models import User
from ransel.users.schemas import Person
from ransel.users.serializers import serialize_guardians


@dataclass(frozen=True)
class ReportTarget:
    user_id: UUID
    text: str


def get_report_target(session: Session, user: User, target_type: ReportTargetType, target_id: UUID) -> ReportTarget:
    """Return the author and the text of something that `user` can see."""
    match target_type:
        case ReportTargetType.EVENT:
            event, _ = get_readable_post(session, user, Event, target_id)
            lines = [event.title, event.place, event.description, *(task.title for task in event.tasks)]
            return ReportTarget(event.author_id, "\n".join(filter(None, lines)))
        case ReportTargetType.ANNOUNCEMENT:
            announcement, _ = get_readable_post(session, user, Announcement, target_id)
            options = [option.text for option in announcement.poll.options] if announcement.poll else []
            return ReportTarget(announcement.author_id, "\n".join([announcement.text, *options]))
        case ReportTargetType.COMMENT:
            comment = get_readable_comment(session, user, target_id)
            return ReportTarget(comment.author_id, comment.text)
        case ReportTargetType.MESSAGE:
            message = get_readable_message(session, user, target_id)
            return ReportTarget(message.sender_id, message.text)
        case ReportTargetType.COUNCIL_MATTER:
            matter = get_readable_matter(session, user, target_id)
            return ReportTarget(matter.proposer_id, f"{matter.title}\n{matter.description}")
        case ReportTargetType.PERSON:
            person = get_known_person(session, user, target_id)
            return ReportTarget(person.id, f"{person.first_name} {person.last_name}")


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
