from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ransel.comments.schemas import PostEngagement
from ransel.core.limits import MAX_SLOTS_PER_TASK, MAX_TASKS_PER_EVENT
from ransel.core.schemas import ClientId, LongText, Name, Schema, ShortText, Timestamp
from ransel.events.models import RsvpAnswer
from ransel.posts.schemas import Audience, AudienceInput
from ransel.users.schemas import Person

Day = Annotated[date, Field(ge=date(2000, 1, 2), lt=date(2099, 12, 31))]


class DateRange(Schema):
    """Dates in Europe/Oslo, both inclusive."""

    first: Day
    last: Day


class Shift(Schema):
    start: Timestamp
    end: Timestamp


class InvitedChild(Schema):
    id: UUID
    first_name: str
    last_name: str


class Invitee(Schema):
    """One child's line in the lists of who is attending, who is not, and who has not answered."""

    child: InvitedChild | None = Field(description="Null for a child outside the viewer's classes.")
    is_sibling: bool
    answer: RsvpAnswer | None
    responder: Person | None


class InviteeList(Schema):
    invitees: list[Invitee]


class OwnRsvp(Schema):
    """One of the viewer's invited children. An answer for a sibling is optional."""

    child_id: UUID
    is_sibling: bool
    answer: RsvpAnswer | None
    responder: Person | None


class RsvpCounts(Schema):
    yes: int
    no: int
    unanswered: int
    sibling_yes: int
    sibling_no: int


class EventTask(Schema):
    id: UUID
    title: str
    slots: int
    shift: Shift | None
    taker_count: int
    takers: list[Person] = Field(description="A sibling-only guardian gets no taker but themselves.")
    is_taken_by_me: bool


class EventEntity(Schema):
    type: Literal["event"]
    id: UUID
    author: Person | None
    co_organizers: list[Person] = Field(description="Only those who are on the viewer's lists of the invited classes.")
    title: str
    start: datetime
    end: datetime
    all_day_dates: DateRange | None
    rsvp_deadline: date | None = Field(description="The last day to answer. A later answer is still accepted.")
    reminded_at: datetime | None = Field(description="The time of the last RSVP reminder. Null unless `canEdit`.")
    is_cancelled: bool
    place: str | None
    description: str
    audience: Audience | None
    include_siblings: bool
    created_at: datetime
    revision: int = Field(description="Increases with each edit, and with the cancellation.")
    own_rsvps: list[OwnRsvp]
    counts: RsvpCounts | None
    invitees: list[Invitee] | None = Field(
        description="Null for a grade or school event, whose names come from `GET /events/{id}/invitees`. "
        "Children outside the viewer's classes are only counted until they answer."
    )
    tasks: list[EventTask]
    engagement: PostEngagement
    can_edit: bool
    can_delete: bool
    can_take_tasks: bool
    is_read_only: bool
    is_sibling_only: bool = Field(
        description="The viewer is invited only through a sibling. `author`, `audience`, `counts` and `invitees` "
        "are null, and there are no comments, reactions or photos to read or write."
    )


class TaskInput(Schema):
    id: UUID | None = Field(None, description="The id of an existing task, which keeps its takers.")
    title: Name
    slots: int = Field(ge=1, le=MAX_SLOTS_PER_TASK)
    shift: Shift | None = None


class EventFields(Schema):
    title: Name
    start: Timestamp
    end: Timestamp
    all_day_dates: DateRange | None = Field(default=None, description="Replaces `start` and `end`.")
    rsvp_deadline: Day | None = None
    place: ShortText | None = None
    description: LongText = ""
    audience: AudienceInput
    include_siblings: bool = False
    co_organizer_ids: list[UUID] = Field(default_factory=list)
    tasks: list[TaskInput] = Field(default_factory=list, max_length=MAX_TASKS_PER_EVENT)


class EventUpdate(EventFields):
    """`audience`, `includeSiblings` and `coOrganizerIds` apply only when the author sends them."""

    base_revision: int | None = Field(
        default=None,
        description="The `revision` that was edited. The update fails with `event_changed` if the event has another.",
    )


class EventInput(EventFields):
    client_id: ClientId


class RsvpInput(Schema):
    answer: RsvpAnswer
