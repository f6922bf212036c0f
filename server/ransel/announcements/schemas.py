from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from ransel.comments.schemas import PostEngagement
from ransel.core.limits import MAX_POLL_OPTIONS
from ransel.core.schemas import ClientId, LongText, Name, Schema
from ransel.posts.schemas import Audience, AudienceInput
from ransel.users.schemas import Person


class PollOptionResult(Schema):
    text: str
    vote_count: int
    voters: list[Person] | None = Field(
        description="Null for a grade or school post, whose names come from `GET /announcements/{id}/voters`."
    )


class PollResult(Schema):
    options: list[PollOptionResult]
    multi: bool
    voter_count: int = Field(description="The poll cannot be edited while this is above zero.")
    my_option_indexes: list[int]


class PollVoters(Schema):
    voters_by_option: list[list[Person]]


class AnnouncementEntity(Schema):
    type: Literal["announcement"]
    id: UUID
    author: Person
    text: str
    audience: Audience
    poll: PollResult | None
    engagement: PostEngagement
    created_at: datetime
    is_edited: bool
    can_edit: bool
    can_delete: bool
    is_read_only: bool


class PollInput(Schema):
    options: list[Name] = Field(min_length=2, max_length=MAX_POLL_OPTIONS)
    multi: bool = False


class AnnouncementUpdate(Schema):
    """Omitting `photoIds` or `poll` keeps the stored value. An empty list or null removes it."""

    text: LongText
    audience: AudienceInput
    photo_ids: list[UUID] = Field(default_factory=list)
    poll: PollInput | None = None


class AnnouncementInput(AnnouncementUpdate):
    """`text` can be empty if there are photos and no poll."""

    client_id: ClientId


class VoteInput(Schema):
    option_indexes: list[int] = Field(max_length=MAX_POLL_OPTIONS, description="Replaces the user's earlier choice.")
