"""Who may pin an announcement, who gets its Vipps number, and who counts as its reader."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from ransel.access.council import CONTACT_CLASS_IDS
from ransel.access.posts import PostAccess, PostLock, get_readable_post
from ransel.announcements.models import Announcement, AnnouncementRead
from ransel.children.models import Child, Guardianship
from ransel.classes.models import MEMBER_STATUSES, Placement
from ransel.core.errors import ForbiddenError
from ransel.posts.models import Post
from ransel.posts.recipients import IS_CLASS_IN_AUDIENCE
from ransel.users.models import User


def load_contact_class_ids(session: Session, user: User) -> set[UUID]:
    return {class_id for class_id in session.scalars(CONTACT_CLASS_IDS, {"user_id": user.id}) if class_id}


def can_pin_announcement(announcement: Announcement, access: PostAccess, contact_class_ids: set[UUID]) -> bool:
    """A pin applies to the whole audience, so a class contact must be the contact of every class in it."""
    class_ids = {target.class_id for target in announcement.audience_classes}
    is_contact = bool(class_ids) and class_ids <= contact_class_ids and not announcement.is_for_grade_or_school
    return access.can_edit or (is_contact and access.can_write)


def get_pinnable_announcement(session: Session, user: User, announcement_id: UUID) -> Announcement:
    announcement, access = get_readable_post(session, user, Announcement, announcement_id, PostLock.SHARED)
    if not can_pin_announcement(announcement, access, load_contact_class_ids(session, user)):
        raise ForbiddenError
    return announcement


def can_see_vipps_number(announcement: Announcement, access: PostAccess) -> bool:
    """The number is a contact detail: a past family gets none, and an unverified class none from other classes."""
    return access.shows_personal_data(announcement.author_id) and not access.is_read_only


def select_counted_reads() -> Select[UUID]:
    """Select the announcement id of each read, once for each visible child that its reader has in the audience."""
    return (
        select(AnnouncementRead.announcement_id)
        .join(Post, Post.id == AnnouncementRead.announcement_id)
        .join(Guardianship, Guardianship.user_id == AnnouncementRead.user_id)
        .join(Child, Child.id == Guardianship.child_id)
        .join(Placement, Placement.child_id == Child.id)
        .join(Placement.school_class)
        .where(~Child.is_hidden, Placement.status.in_(MEMBER_STATUSES), IS_CLASS_IN_AUDIENCE)
    )
