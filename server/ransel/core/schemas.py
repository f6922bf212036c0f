import unicodedata
from datetime import UTC, datetime
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from ransel.core.limits import MAX_LONG_TEXT_LENGTH, MAX_MESSAGE_LENGTH, MAX_NAME_LENGTH


class Schema(BaseModel):
    """A JSON object with camelCase keys. Response fields have no defaults, so that TypeScript requires them."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True)


def normalize_text(text: str) -> str:
    if "\0" in text:
        raise ValueError("the text contains the character U+0000")
    return unicodedata.normalize("NFC", text)


def normalize_phone_number(text: str) -> str:
    """Return `text` in E.164 format. A number without a country code is Norwegian."""
    try:
        number = phonenumbers.parse(text, "NO")
    except phonenumbers.NumberParseException as error:
        raise ValueError("the text is not a phone number") from error
    if not phonenumbers.is_possible_number(number):
        raise ValueError(f"the phone number has the wrong digit count for country code {number.country_code}")
    if not phonenumbers.is_valid_number(number):
        raise ValueError(f"the phone number is in no number range of country code {number.country_code}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


_STRIPPED = StringConstraints(strip_whitespace=True)
_NORMALIZED = AfterValidator(normalize_text)

Name = Annotated[str, _STRIPPED, Field(min_length=1, max_length=MAX_NAME_LENGTH), _NORMALIZED]
ShortText = Annotated[str, _STRIPPED, Field(max_length=MAX_NAME_LENGTH), _NORMALIZED]
MessageText = Annotated[str, _STRIPPED, Field(max_length=MAX_MESSAGE_LENGTH), _NORMALIZED]
LongText = Annotated[str, _STRIPPED, Field(max_length=MAX_LONG_TEXT_LENGTH), _NORMALIZED]
ClientId = Annotated[str, Field(pattern=r"^[\w.:-]{1,64}$")]
PhoneNumber = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone_number)]
Timestamp = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))]
SchoolId = Annotated[str, Field(pattern=r"^[0-9]{9}$")]
Grade = Annotated[int, Field(ge=1, le=10)]
