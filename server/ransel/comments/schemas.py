from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.comments.models import ReactionEmoji
from ransel.core.schemas import ClientId, MessageText, Schema
from ransel.photos.schemas import GalleryPhoto, PhotoReference
from ransel.posts.models import PostKind
from ransel.users.schemas import Person


class CommentEntity(Schema):
    type: Literal["comment"]
    id: UUID
    client_id: str
    parent_type: PostKind
    parent_id: UUID
    author: Person
    text: str
    photo: PhotoReference | None
    is_photo_withheld: bool = Field(description="The photo is omitted because the viewer's class is unverified.")
    created_at: datetime
    is_edited: bool
    can_edit: bool
    can_delete: bool


class CommentUpdate(Schema):
    text: MessageText


class CommentInput(CommentUpdate):
    client_id: ClientId
    photo_id: UUID | None = None


class ReactionCount(Schema):
    emoji: ReactionEmoji
    count: int


class ReactionInput(Schema):
    emoji: ReactionEmoji | None = Field(description="Null removes the user's reaction.")


class PostEngagement(Schema):
    """The reactions, comment count and photos of an event or announcement."""

    reactions: list[ReactionCount] = Field(description="The emoji that are in use, in the order of `ReactionEmoji`.")
    my_reaction: ReactionEmoji | None
    comment_count: int
    photos: list[GalleryPhoto]
    are_photos_withheld: bool = Field(description="Photos are omitted because the viewer's class is unverified.")
