from pydantic import Field

from ransel.core.schemas import Schema


class CalendarFeedState(Schema):
    url: str | None = Field(description="The secret address of the feed. Null while the feed is off.")
