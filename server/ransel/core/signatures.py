"""Signed tokens for requests without a session token: the background fetch, links in e-mail, and calendar feeds."""

from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from ransel.core.errors import UnauthorizedError
from ransel.core.settings import get_settings


class SignaturePurpose(StrEnum):
    PUSH = auto()
    EMAIL_CONFIRMATION = auto()
    UNSUBSCRIPTION = auto()
    CALENDAR_FEED = auto()


def create_signed_token(purpose: SignaturePurpose, owner_id: UUID, value: str) -> str:
    """The token is not encrypted, so its holder can read `owner_id` and `value`."""
    return _build_serializer(purpose).dumps([owner_id.hex, value])


def verify_signed_token(purpose: SignaturePurpose, token: str, max_age: timedelta | None = None) -> tuple[UUID, str]:
    try:
        owner_id, value = _build_serializer(purpose).loads(token, int(max_age.total_seconds()) if max_age else None)
    except BadData as error:
        raise UnauthorizedError from error
    return UUID(owner_id), value


def _build_serializer(purpose: SignaturePurpose) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt=purpose.value)
