from pydantic import Field

from ransel.core.schemas import ClientId, LongText, Name, Schema


class FeedbackInput(Schema):
    client_id: ClientId
    text: LongText = Field(min_length=1)
    app_version: Name
