from sqlalchemy.orm import Session

from ransel.auth.identities import VerifiedIdentity, get_or_create_user
from ransel.auth.schemas import SignInResult
from ransel.auth.sessions import create_auth_session
from ransel.auth.tokens import create_token
from ransel.users.serializers import serialize_profile


def sign_in(session: Session, verified: VerifiedIdentity, device_name: str, locale: str) -> SignInResult:
    user = get_or_create_user(session, verified, locale)
    auth_session = create_auth_session(session, user, device_name)
    return SignInResult(token=create_token(auth_session), profile=serialize_profile(user))
