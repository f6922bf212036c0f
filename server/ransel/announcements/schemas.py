import re
from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from ransel.comments.schemas import PostEngagement
from ransel.core.limits import MAX_POLL_OPTIONS, MAX_READ_MARKERS_PER_REQUEST, MAX_SUGGESTED_AMOUNT
from ransel.core.schemas import ClientId, LongText, Name, Schema, normalize_phone_number
from ransel.posts.schemas import Audience, AudienceInput
from ransel.users.schemas import Person


def _normalize_vipps_number(text: str) -> str:
    """Return a short Vipps number as its 4 to 6 digits, and a phone number in E.164 format."""
    digits = re.sub(r"[\s#]", "", text)
    return digits if re.fullmatch(r"[0-9]{4,6}", digits) else normalize_phone_number(text)


VippsNumber = Annotated[str, Field(max_length=40), AfterValidator(_normalize_vipps_number)]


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


class CollectionPayment(Schema):
    payer: Person
    vipps_number: str


class CollectionDetails(Schema):
    suggested_amount: int
    vipps_number: str | None = Field(description="Null for a viewer who may not get the author's contact details.")
    number_changed_at: datetime | None
    payments: list[CollectionPayment] = Field(description="The author gets all payments, and others only their own.")


class AnnouncementEntity(Schema):
    type: Literal["announcement"]
    id: UUID
    author: Person
    text: str
    audience: Audience
    poll: PollResult | None
    collection: CollectionDetails | None
    engagement: PostEngagement
    created_at: datetime
    reader_count: int | None = Field(description="Null unless the viewer is the author.")
    is_edited: bool
    is_pinned: bool
    can_pin: bool
    can_edit: bool
    can_delete: bool
    is_read_only: bool


class PollInput(Schema):
    options: list[Name] = Field(min_length=2, max_length=MAX_POLL_OPTIONS)
    multi: bool = False


class CollectionInput(Schema):
    suggested_amount: int = Field(ge=1, le=MAX_SUGGESTED_AMOUNT, description="In whole kroner.")
    vipps_number: VippsNumber


class AnnouncementUpdate(Schema):
    """Omitting `photoIds`, `poll` or `collection` keeps the stored value. An empty list or null removes it."""

    text: LongText
    audience: AudienceInput
    photo_ids: list[UUID] = Field(default_factory=list)
    poll: PollInput | None = None
    collection: CollectionInput | None = None


class AnnouncementInput(AnnouncementUpdate):
    """`text` can be empty if there are photos, and no poll or collection."""

    client_id: ClientId


class VoteInput(Schema):
    option_indexes: list[int] = Field(max_length=MAX_POLL_OPTIONS, description="Replaces the user's earlier choice.")


class PaymentInput(Schema):
    vipps_number: VippsNumber | None = Field(description="The number that the user paid to. Null removes the payment.")


class PinInput(Schema):
    is_pinned: bool


class AnnouncementReadInput(Schema):
    ids: list[UUID] = Field(max_length=MAX_READ_MARKERS_PER_REQUEST)
