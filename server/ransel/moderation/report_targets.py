from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.comments import get_readable_comment
from ransel.access.council import get_readable_matter
from ransel.access.messages import get_readable_message
from ransel.access.posts import get_readable_post
from ransel.announcements.models import Announcement
from ransel.events.models import Event
from ransel.moderation.known_people import get_known_person
from ransel.moderation.models import ReportTargetType
from ransel.users.models import User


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
