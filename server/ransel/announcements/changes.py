from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from ransel.access.announcements import select_counted_reads
from ransel.posts.models import Post
from ransel.sync.changes import record_change
from ransel.sync.models import EntityType
from ransel.users.models import User


def record_reader_counts(session: Session, condition: ColumnElement[bool]) -> None:
    """Record, for their authors alone, the announcements with a counted read that matches `condition`."""
    query = select_counted_reads().join(Post.author).add_columns(User.scope_id).where(condition)
    for announcement_id, author_scope_id in session.execute(query):
        record_change(session, EntityType.ANNOUNCEMENT, announcement_id, [author_scope_id])
