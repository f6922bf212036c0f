from datetime import datetime

from pydantic import Field

from ransel.core.schemas import Schema, ShortText


class ClassInviteDetails(Schema):
    code: str = Field(description='Grouped for display: "BCDF GHJK".')
    url: str
    expires_at: datetime = Field(description="The end of the class's school year.")


class ClassInviteQuery(Schema):
    code: ShortText = Field(description="Case, spaces and punctuation are ignored.")
