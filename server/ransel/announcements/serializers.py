from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.posts import list_readable_posts
from ransel.access.viewer import Viewer
from ransel.announcements.models import Announcement
from ransel.announcements.poll_results import load_poll_results
from ransel.announcements.schemas import AnnouncementEntity
from ransel.comments.engagement import load_engagement
from ransel.posts.schemas import Audience
from ransel.users.schemas import Person


def serialize_announcements(
    session: Session, viewer: Viewer, announcement_ids: Collection[UUID]
) -> list[AnnouncementEntity]:
    announcements = list_readable_posts(session, viewer, Announcement, announcement_ids)
    engagement = load_engagement(session, viewer, {announcement.id: access for announcement, access in announcements})
    poll_results = load_poll_results(session, viewer, announcements)
    return [
        AnnouncementEntity(
            type="announcement",
            id=announcement.id,
            author=Person.from_user(announcement.author),
            text=announcement.text,
            audience=Audience.from_post(announcement),
            poll=poll_results.get(announcement.id),
            engagement=engagement[announcement.id],
            created_at=announcement.created_at,
            is_edited=announcement.is_edited,
            can_edit=access.can_edit,
            can_delete=access.is_author,
            is_read_only=access.is_read_only,
        )
        for announcement, access in announcements
    ]
