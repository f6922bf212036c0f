from collections.abc import Sequence

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from ransel.comments.models import Comment
from ransel.photos.models import Photo, PostPhoto
from ransel.posts.changes import record_posts_with_comments
from ransel.posts.models import Post
from ransel.users.models import User


def record_family_photos(session: Session, guardians: Sequence[User]) -> None:
    """Record the posts with photos by `guardians`, because an unverified class gets only its own members' photos."""
    is_by_guardian = Photo.uploader_id.in_([guardian.id for guardian in guardians])
    post_ids = union(
        select(PostPhoto.post_id).join(Photo).where(is_by_guardian),
        select(Comment.post_id).join(Photo).where(is_by_guardian),
    )
    if posts := session.scalars(select(Post).where(Post.id.in_(post_ids))).all():
        record_posts_with_comments(session, posts)
