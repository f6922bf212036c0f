from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from ransel.access.content import POST_ACCESS, AccessByPostId, build_access_parameters, build_content_condition
from ransel.access.photos import can_remove_photo, is_photo_visible
from ransel.access.posts import PostAccess
from ransel.access.viewer import Viewer
from ransel.comments.models import Comment, Reaction, ReactionEmoji
from ransel.comments.schemas import PostEngagement, ReactionCount
from ransel.photos.models import Photo, PostPhoto
from ransel.photos.schemas import GalleryPhoto

_REACTION_QUERY = (
    select(Reaction.post_id, Reaction.emoji, func.count(), func.bool_or(Reaction.user_id == bindparam("user_id")))
    .join(POST_ACCESS, build_content_condition(Reaction.post_id, Reaction.created_at))
    .group_by(Reaction.post_id, Reaction.emoji)
)
_COMMENT_COUNT_QUERY = (
    select(Comment.post_id, func.count())
    .join(POST_ACCESS, build_content_condition(Comment.post_id, Comment.created_at))
    .group_by(Comment.post_id)
)
_PHOTO_QUERY = (
    select(PostPhoto.post_id, Photo)
    .join_from(PostPhoto, Photo)
    .join(POST_ACCESS, build_content_condition(PostPhoto.post_id, Photo.attached_at))
    .order_by(PostPhoto.sort_index)
)


def load_engagement(session: Session, viewer: Viewer, access_by_post_id: AccessByPostId) -> dict[UUID, PostEngagement]:
    parameters = build_access_parameters(access_by_post_id)
    reactions = session.execute(_REACTION_QUERY, parameters | {"user_id": viewer.user.id}).all()
    reaction_counts = {(post_id, emoji): count for post_id, emoji, count, _ in reactions}
    own_reactions = {post_id: emoji for post_id, emoji, _, is_own in reactions if is_own}
    comment_counts = dict(session.execute(_COMMENT_COUNT_QUERY, parameters).all())
    photos = defaultdict(list)
    for post_id, photo in session.execute(_PHOTO_QUERY, parameters):
        photos[post_id].append(photo)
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


def _serialize_gallery(viewer: Viewer, access: PostAccess, photos: list[Photo]) -> list[GalleryPhoto]:
    return [
        GalleryPhoto(
            id=photo.id,
            width=photo.width,
            height=photo.height,
            is_own=photo.uploader_id == viewer.user.id,
            can_remove=can_remove_photo(viewer.user, access, photo),
        )
        for photo in photos
        if is_photo_visible(access, photo)
    ]
