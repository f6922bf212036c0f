from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ransel.access.announcements import select_counted_reads
from ransel.access.content import POST_ACCESS, build_access_parameters, build_content_condition
from ransel.access.posts import PostAccess, list_readable_posts
from ransel.access.viewer import load_viewer
from ransel.announcements.changes import record_reader_counts
from ransel.announcements.models import Announcement, AnnouncementRead
from ransel.core.statements import match_any
from ransel.posts.models import Post
from ransel.users.models import User

# The lock keeps an author from deleting a post before the insert.
_LOCK_QUERY = select(Post.id).where(match_any(Post.id, "post_ids")).with_for_update(read=True, key_share=True)
_INSERT_READS = insert(AnnouncementRead).on_conflict_do_nothing().returning(AnnouncementRead.announcement_id)
_READER_COUNT_QUERY = (
    select_counted_reads()
    .add_columns(func.count(AnnouncementRead.user_id.distinct()))
    .join(POST_ACCESS, build_content_condition(AnnouncementRead.announcement_id, AnnouncementRead.created_at))
    .group_by(AnnouncementRead.announcement_id)
)


def mark_announcements_read(session: Session, user: User, announcement_ids: Collection[UUID]) -> None:
    """Skip missing and forbidden ids, because the user did not ask for the marker and cannot act on an error."""
    locked_ids = session.scalars(_LOCK_QUERY, {"post_ids": announcement_ids}).all()
    posts = list_readable_posts(session, load_viewer(session, user), Announcement, locked_ids)
    rows = [
        {"announcement_id": post.id, "user_id": user.id}
        for post, access in posts
        if access.can_write and not access.is_author
    ]
    if not rows:
        return
    new_ids = session.scalars(_INSERT_READS, rows).all()
    record_reader_counts(session, (AnnouncementRead.user_id == user.id) & AnnouncementRead.announcement_id.in_(new_ids))


def count_readers(session: Session, announcements: Sequence[tuple[Announcement, PostAccess]]) -> dict[UUID, int]:
    """Return the reader count by announcement id, for those of `announcements` that the viewer wrote."""
    access_by_post_id = {post.id: access for post, access in announcements if access.is_author}
    if not access_by_post_id:
        return {}
    reader_counts = dict.fromkeys(access_by_post_id, 0)
    for announcement_id, reader_count in session.execute(
        _READER_COUNT_QUERY, build_access_parameters(access_by_post_id)
    ):
        reader_counts[announcement_id] = reader_count
    return reader_counts
