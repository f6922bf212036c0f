import hmac
from collections.abc import Sequence

from pydantic import BaseModel
from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from ransel.auth.models import AuthSession, Identity, Provider
from ransel.auth.sessions import revoke_auth_session
from ransel.auth.settings import get_auth_settings
from ransel.children.models import Guardianship
from ransel.core.database import acquire_lock
from ransel.core.errors import BusinessRuleError
from ransel.core.translations import DEFAULT_LANGUAGE
from ransel.schools.models import SchoolAffiliation
from ransel.sync.changes import reset_scopes
from ransel.users.erasure import erase_personal_data
from ransel.users.models import User
from ransel.users.service import create_user


class VerifiedIdentity(BaseModel):
    """What a provider's validated response says about a person."""

    provider: Provider
    national_id_hash: str
    first_name: str
    last_name: str
    phone: str | None = None
    email: str | None = None


def hash_subject(provider: Provider, subject: str) -> str:
    key = get_auth_settings().identity_hash_key.get_secret_value()
    return hmac.new(key.encode(), f"{provider}:{subject}".encode(), "sha256").hexdigest()


def get_or_create_user(session: Session, verified: VerifiedIdentity, locale: str = DEFAULT_LANGUAGE) -> User:
    if identity := _lock_identity(session, verified):
        _update_verified_phone(session, identity.user, verified)
        return identity.user
    user = create_user(session, verified.first_name, verified.last_name, verified.phone, verified.email)
    user.locale = locale
    _add_identity(session, user, verified)
    return user


def link_identity(session: Session, user: User, verified: VerifiedIdentity) -> None:
    """Let `verified` sign in as `user`. An empty account that it signs in to today is deleted."""
    acquire_lock(session, "identities", user.id)
    identity = _lock_identity(session, verified)
    if identity and identity.user_id == user.id:
        return
    if verified.provider in list_linked_providers(session, user):
        raise BusinessRuleError("provider_already_linked", f"The user has another {verified.provider} identity.")
    if identity:
        _delete_empty_account(session, identity.user)
    _add_identity(session, user, verified)
    _update_verified_phone(session, user, verified)


def list_linked_providers(session: Session, user: User) -> Sequence[Provider]:
    query = select(Identity.provider).where(Identity.user_id == user.id).order_by(Identity.created_at)
    return session.scalars(query).all()


def delete_user_credentials(session: Session, user: User) -> None:
    """Sign `user` out on every device, and make their next sign-in create a new account."""
    session.execute(delete(Identity).where(Identity.user_id == user.id))
    for auth_session in session.scalars(select(AuthSession).where(AuthSession.user_id == user.id)):
        revoke_auth_session(session, auth_session)


def _lock_identity(session: Session, verified: VerifiedIdentity) -> Identity | None:
    acquire_lock(session, "identity", verified.national_id_hash)
    return session.scalar(select(Identity).where(Identity.national_id_hash == verified.national_id_hash))


def _add_identity(session: Session, user: User, verified: VerifiedIdentity) -> None:
    session.add(Identity(user=user, provider=verified.provider, national_id_hash=verified.national_id_hash))


def _update_verified_phone(session: Session, user: User, verified: VerifiedIdentity) -> None:
    if verified.phone and verified.phone != user.verified_phone:
        user.verified_phone = verified.phone
        # Both the profile and the invites to the number depend on it.
        reset_scopes(session, [user.scope_id])


def _delete_empty_account(session: Session, user: User) -> None:
    # The lock that adding a child takes, so that the account stays empty until the commit.
    acquire_lock(session, "children", user.id)
    has_content = exists().where(Guardianship.user_id == user.id) | exists().where(SchoolAffiliation.user_id == user.id)
    if user.suspended_at or session.scalar(select(has_content)):
        raise BusinessRuleError("identity_in_use", "The identity belongs to another account that is not empty.")
    delete_user_credentials(session, user)
    erase_personal_data(user)
