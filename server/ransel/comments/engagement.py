from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ransel.access.comments import build_content_filter
from ransel.access.photos import can_remove_photo, is_photo_visible
from ransel.access.posts import PostAccess
from ransel.access.viewer import Viewer
from ransel.comments.models import Comment, Reaction, ReactionEmoji
from ransel.comments.schemas import PostEngagement, ReactionCount
from ransel.photos.models import Photo, PostPhoto
from ransel.photos.schemas import GalleryPhoto

AccessByPostId = Mapping[UUID, PostAccess]


def load_engagement(session: Session, viewer: Viewer, access_by_post_id: AccessByPostId) -> dict[UUID, PostEngagement]:
    """Return the engagement of every post in `access_by_post_id`, in three queries."""
    reaction_counts, own_reactions = _load_reactions(session, viewer, access_by_post_id)
    comment_counts = _count_comments(session, access_by_post_id)
    photos = _load_photos(session, access_by_post_id)
    return {
        post_id: PostEngagement(
            reactions=[
                ReactionCount(emoji=emoji, count=count)
                for emoji in ReactionEmoji
                if (count := reaction_counts.get((post_id, emoji)))
            ],
            my_reaction=own_reactions.get(post_id),
            comment_count=comment_counts.get(post_id, 0),
            photos=_serialize_gallery(viewer, access, photos[post_id]),
            are_photos_withheld=not all(is_photo_visible(access, photo) for photo in photos[post_id]),
        )
        for post_id, access in access_by_post_id.items()
    }


def _load_reactions(
    session: Session, viewer: Viewer, access_by_post_id: AccessByPostId
) -> tuple[dict[tuple[UUID, ReactionEmoji], int], dict[UUID, ReactionEmoji]]:
    """Return the counts by post id and emoji, and the viewer's emoji by post id."""
    rows = session.execute(
        select(Reaction.post_id, Reaction.emoji, func.count(), func.bool_or(Reaction.user_id == viewer.user.id))
        .where(build_content_filter(access_by_post_id, Reaction.post_id, Reaction.created_at))
        .group_by(Reaction.post_id, Reaction.emoji)
    ).all()
    counts = {(post_id, emoji): count for post_id, emoji, count, _ in rows}
    return counts, {post_id: emoji for post_id, emoji, _, is_own in rows if is_own}


def _count_comments(session: Session, access_by_post_id: AccessByPostId) -> dict[UUID, int]:
    query = (
        select(Comment.post_id, func.count())
        .where(build_content_filter(access_by_post_id, Comment.post_id, Comment.created_at))
        .group_by(Comment.post_id)
    )
    return dict(session.execute(query).all())


def _load_photos(session: Session, access_by_post_id: AccessByPostId) -> defaultdict[UUID, list[Photo]]:
    query = (
        select(PostPhoto.post_id, Photo)
        .join_from(PostPhoto, Photo)
        .where(build_content_filter(access_by_post_id, PostPhoto.post_id, Photo.attached_at))
        .order_by(PostPhoto.sort_index)
    )
    photos_by_post_id = defaultdict(list)
    for post_id, photo in session.execute(query):
        photos_by_post_id[post_id].append(photo)
    return photos_by_post_id


def _serialize_gallery(viewer: Viewer, access: PostAccess, photos: list[Photo]) -> list[GalleryPhoto]:
    return [
        GalleryPhoto(
            id=photo.id, width=photo.width, height=photo.height, can_remove=can_remove_photo(viewer.user, access, photo)
        )
        for photo in photos
        if is_photo_visible(access, photo)
    ]
