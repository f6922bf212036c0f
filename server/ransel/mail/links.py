"""The signed links in e-mail, and what following them does."""

import hmac
from datetime import timedelta

from sqlalchemy.orm import Session

from ransel.core.errors import UnauthorizedError
from ransel.core.settings import get_settings
from ransel.core.signatures import SignaturePurpose, create_signed_token, verify_signed_token
from ransel.notifications.preferences import Preference
from ransel.users.changes import record_profile
from ransel.users.models import User

CONFIRMATION_LIFETIME = timedelta(days=3)


def build_confirmation_url(user: User) -> str:
    return _build_url("confirm", create_signed_token(SignaturePurpose.EMAIL_CONFIRMATION, user.id, _hash_email(user)))


def get_confirming_user(session: Session, token: str) -> User:
    """Reject a link that has expired, or that was sent to another address than the user's current one."""
    user_id, email_hash = verify_signed_token(SignaturePurpose.EMAIL_CONFIRMATION, token, CONFIRMATION_LIFETIME)
    user = session.get(User, user_id)
    if user is None or email_hash != _hash_email(user):
        raise UnauthorizedError
    return user


def confirm_email(session: Session, user: User) -> None:
    user.verified_email = user.email
    record_profile(session, user)


def build_unsubscribe_url(user: User, preference: Preference) -> str:
    return _build_url("unsubscribe", create_signed_token(SignaturePurpose.UNSUBSCRIPTION, user.id, preference))


def get_subscription(session: Session, token: str) -> tuple[User, Preference]:
    user_id, preference = verify_signed_token(SignaturePurpose.UNSUBSCRIPTION, token)
    user = session.get(User, user_id)
    if user is None or user.deleted_at:
        raise UnauthorizedError
    return user, Preference(preference)


def disable_preference(session: Session, user: User, preference: Preference) -> None:
    user.notif_prefs = user.notif_prefs | {preference.value: False}
    record_profile(session, user)


def _build_url(action: str, token: str) -> str:
    return f"{get_settings().public_url.rstrip('/')}/mail/{action}?token={token}"


def _hash_email(user: User) -> str:
    """URLs reach logs, so a link holds a keyed hash of the address."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), f"email:{user.email}".encode(), "sha256").hexdigest()
