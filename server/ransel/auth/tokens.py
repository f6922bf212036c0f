"""Session and socket tokens. Both name an AuthSession, and are valid only while that row exists."""

from datetime import timedelta
from enum import StrEnum, auto
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy.orm import Session

from ransel.auth.models import AuthSession
from ransel.auth.sessions import SESSION_LIFETIME, get_valid_auth_session
from ransel.core.clock import get_now
from ransel.core.errors import UnauthorizedError


class TokenPurpose(StrEnum):
    SESSION = auto()
    # A socket token travels in a URL, which can reach a proxy's log.
    SOCKET = auto()


TOKEN_LIFETIMES = {TokenPurpose.SESSION: SESSION_LIFETIME, TokenPurpose.SOCKET: timedelta(minutes=1)}
CLAIMS_CACHE_SIZE = 4096


class _Claims(NamedTuple):
    auth_session_id: UUID
    purpose: str
    expiry_timestamp: int


def create_token(auth_session: AuthSession, purpose: TokenPurpose = TokenPurpose.SESSION) -> str:
    token: str = create_access_token(
        str(auth_session.id), expires_delta=TOKEN_LIFETIMES[purpose], additional_claims={"purpose": purpose}
    )
    return token


def verify_token(session: Session, token: str, purpose: TokenPurpose) -> AuthSession:
    claims = _decode_claims(token)
    if claims.purpose != purpose or claims.expiry_timestamp <= get_now().timestamp():
        raise UnauthorizedError
    return get_valid_auth_session(session, claims.auth_session_id)


@lru_cache(CLAIMS_CACHE_SIZE)
def _decode_claims(token: str) -> _Claims:
    """Verify the signature, whose result never changes. The caller checks expiry and revocation at every use."""
    try:
        claims = decode_token(token, allow_expired=True)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError from error
    return _Claims(UUID(claims["sub"]), claims["purpose"], claims["exp"])
