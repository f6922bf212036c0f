"""A test login is a name. Everything that an identity provider would know is derived from it."""

import re
import unicodedata
from dataclasses import dataclass
from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy.orm import Session

from ransel.auth.identities import VerifiedIdentity, hash_subject
from ransel.auth.models import Provider
from ransel.auth.schemas import SignInResult
from ransel.auth.service import sign_in
from ransel.auth.sessions import create_auth_session
from ransel.auth.tokens import create_token
from ransel.core.translations import DEFAULT_LANGUAGE
from ransel.users.models import User

LISTED_LOGINS = {
    "Ingrid Solheim": "Emma in 3A and Jonas in Blåbær",
    "Henrik Solheim": "Ingrid's co-guardian",
    "Marte Haugen": "Class contact in 3A",
    "Ola Berg": "Council board member",
    "Silje Moen": "Twins in 3A",
    "Hanne Lund": "Guardian of a hidden child in 3A",
    "Amina Warsame": "Waiting for approval to join 3A",
}


@dataclass(frozen=True)
class Login:
    subject: str
    first_name: str
    last_name: str
    phone: str
    email: str


def build_login(name: str) -> Login:
    words = name.split()
    *first_names, last_name = words if len(words) > 1 else [*words, "Nordmann"]
    key = ".".join([*first_names, last_name]).casefold()
    subject = uuid5(NAMESPACE_OID, key)
    ascii_key = unicodedata.normalize("NFKD", key.replace("ø", "o").replace("æ", "ae")).encode("ascii", "ignore")
    mailbox = ".".join(re.findall(r"\w+", ascii_key.decode())) or subject.hex
    phone = f"+479{subject.int % 10**7:07}"
    return Login(str(subject), " ".join(first_names), last_name, phone, f"{mailbox}@example.com")


def build_identity(login: Login, provider: Provider) -> VerifiedIdentity:
    return VerifiedIdentity(
        provider=provider,
        national_id_hash=hash_subject(provider, login.subject),
        first_name=login.first_name,
        last_name=login.last_name,
        phone=login.phone,
        email=login.email,
    )


def sign_in_by_name(session: Session, name: str) -> SignInResult:
    """Sign in as if `name` had been chosen on the local provider's Vipps page."""
    return sign_in(session, build_identity(build_login(name), Provider.VIPPS), "Test login", DEFAULT_LANGUAGE)


def create_user_token(session: Session, user_id: UUID) -> str:
    """Return a session token for a generated user, who has no test login."""
    return create_token(create_auth_session(session, session.get_one(User, user_id), "Test login"))
