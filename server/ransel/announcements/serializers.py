from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.announcements import can_pin_announcement, load_contact_class_ids
from ransel.access.posts import list_readable_posts
from ransel.access.viewer import Viewer
from ransel.announcements.models import Announcement
from ransel.announcements.money_collections import load_collections
from ransel.announcements.poll_results import load_poll_results
from ransel.announcements.readers import count_readers
from ransel.announcements.schemas import AnnouncementEntity
from ransel.comments.engagement import load_engagement
from ransel.posts.schemas import Audience
from ransel.users.schemas import Person


def serialize_announcements(
    session: Session, viewer: Viewer, announcement_ids: Collection[UUID]
) -> list[AnnouncementEntity]:
    announcements = list_readable_posts(session, viewer, Announcement, announcement_ids)
    if not announcements:
        return []
    engagement = load_engagement(session, viewer, {announcement.id: access for announcement, access in announcements})
    poll_results = load_poll_results(session, viewer, announcements)
    collections = load_collections(session, viewer, announcements)
    reader_counts = count_readers(session, announcements)
    contact_class_ids = load_contact_class_ids(session, viewer.user)
    return [
        AnnouncementEntity(
            type="announcement",
            id=announcement.id,
            author=Person.from_user(announcement.author),
            text=announcement.text,
            audience=Audience.from_post(announcement),
            poll=poll_results.get(announcement.id),
            collection=collections.get(announcement.id),
            engagement=engagement[announcement.id],
            created_at=announcement.created_at,
            reader_count=reader_counts.get(announcement.id),
            is_edited=announcement.is_edited,
            is_pinned=announcement.is_pinned and not access.is_read_only,
            can_pin=can_pin_announcement(announcement, access, contact_class_ids),
            can_edit=access.can_edit,
            can_delete=access.is_author,
            is_read_only=access.is_read_only,
        )
        for announcement, access in announcements
    ]
