from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from ransel.access.announcements import get_pinnable_announcement
from ransel.access.posts import get_editable_post, get_own_post
from ransel.announcements.models import Announcement
from ransel.announcements.money_collections import set_collection
from ransel.announcements.polls import set_poll
from ransel.announcements.schemas import AnnouncementInput, AnnouncementUpdate
from ransel.core.errors import BusinessRuleError
from ransel.notifications.kinds import NotificationKind
from ransel.notifications.scopes import SharedScopes
from ransel.notifications.service import delete_notifications, notify_users, update_notifications
from ransel.photos.galleries import list_post_photos, set_post_photos
from ransel.posts.audience import set_audience
from ransel.posts.changes import record_post, record_posts_with_comments
from ransel.posts.creation import find_created_post
from ransel.posts.recipients import load_audience_scopes
from ransel.posts.schemas import Audience
from ransel.users.models import User


def create_announcement(session: Session, user: User, data: AnnouncementInput) -> Announcement:
    if announcement := find_created_post(session, user, Announcement, data.client_id):
        return announcement

    announcement = Announcement(author=user, client_id=data.client_id, text=data.text, poll=None, collection=None)
    set_audience(session, announcement, data.audience)
    if data.photo_ids:
        set_post_photos(session, user, announcement, data.photo_ids)
    set_poll(session, announcement, data.poll)
    set_collection(session, announcement, data.collection)
    _check_content(session, announcement)
    record_post(session, announcement)
    audience_scopes = load_audience_scopes(session, announcement)
    _notify_recipients(session, announcement, audience_scopes.reader_ids, audience_scopes)
    return announcement


def update_announcement(session: Session, user: User, announcement_id: UUID, update: AnnouncementUpdate) -> None:
    announcement = get_editable_post(session, user, Announcement, announcement_id)
    previous_audience = Audience.from_post(announcement)
    audience_scopes = load_audience_scopes(session, announcement)
    record_posts_with_comments(session, [announcement])

    is_text_changed = announcement.text != update.text
    announcement.is_edited |= is_text_changed
    announcement.text = update.text
    set_audience(session, announcement, update.audience)
    if "photo_ids" in update.model_fields_set:
        set_post_photos(session, user, announcement, update.photo_ids)
    if "poll" in update.model_fields_set:
        set_poll(session, announcement, update.poll)
    if "collection" in update.model_fields_set:
        set_collection(session, announcement, update.collection)
    _check_content(session, announcement)

    is_audience_changed = Audience.from_post(announcement) != previous_audience
    if is_audience_changed:
        record_posts_with_comments(session, [announcement])
        previous_user_ids = audience_scopes.reader_ids
        audience_scopes = load_audience_scopes(session, announcement)
        _notify_recipients(session, announcement, audience_scopes.reader_ids - previous_user_ids, audience_scopes)
    if is_audience_changed or is_text_changed:
        update_notifications(session, announcement.id, announcement.text, audience_scopes)


def set_pinned(session: Session, user: User, announcement_id: UUID, *, is_pinned: bool) -> None:
    announcement = get_pinnable_announcement(session, user, announcement_id)
    announcement.is_pinned = is_pinned
    record_post(session, announcement)


def delete_announcement(session: Session, user: User, announcement_id: UUID) -> None:
    remove_announcement(session, get_own_post(session, user, Announcement, announcement_id))


def remove_announcement(session: Session, announcement: Announcement) -> None:
    """Delete `announcement` without an access check."""
    record_posts_with_comments(session, [announcement])
    delete_notifications(session, announcement.id, load_audience_scopes(session, announcement))
    session.delete(announcement)


def _check_content(session: Session, announcement: Announcement) -> None:
    if announcement.text:
        return
    if announcement.poll:
        raise BusinessRuleError("poll_question_missing", "An announcement with a poll requires text.", field="text")
    if announcement.collection:
        message = "An announcement with a collection requires text."
        raise BusinessRuleError("collection_purpose_missing", message, field="text")
    if not list_post_photos(session, announcement):
        raise BusinessRuleError("empty_announcement", "An announcement requires text or a photo.", field="text")


def _notify_recipients(
    session: Session, announcement: Announcement, user_ids: Collection[UUID], audience_scopes: SharedScopes
) -> None:
    notify_users(
        session,
        user_ids,
        NotificationKind.ANNOUNCEMENT,
        target_id=announcement.id,
        actor=announcement.author,
        subject=announcement.text,
        shared_scopes=audience_scopes,
    )
