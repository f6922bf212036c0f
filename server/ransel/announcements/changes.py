from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ransel.access.announcements import select_counted_reads
from ransel.announcements.models import Announcement, AnnouncementRead
from ransel.posts.changes import record_posts
from ransel.posts.models import Post
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User


def record_reader_counts(session: Session, condition: ColumnElement[bool]) -> None:
    """Record, for their authors alone, the announcements with a counted read that matches `condition`."""
    query = select_counted_reads().join(Post.author).add_columns(User.scope_id).where(condition)
    for announcement_id, author_scope_id in session.execute(query):
        record_change(session, EntityType.ANNOUNCEMENT, announcement_id, [author_scope_id])


def record_family_announcements(session: Session, guardians: Sequence[User]) -> None:
    guardian_ids = [guardian.id for guardian in guardians]
    record_reader_counts(session, AnnouncementRead.user_id.in_(guardian_ids))
    # An unverified class gets only its own members' Vipps numbers.
    query = select(Announcement).join(Announcement.collection).where(Post.author_id.in_(guardian_ids))
    record_posts(session, session.scalars(query).all())
