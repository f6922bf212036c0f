from dev.logins import build_identity, build_login
from ransel.auth.login_store import create_code, create_pending_login
from ransel.auth.models import Provider
from ransel.auth.schemas import AuthorizationRequest
from ransel.auth.sessions import create_auth_session
from ransel.core.database import create_session
from ransel.users.models import User
from tests.access.matrix import EVERYONE, OWNER_ONLY, SIGNED_IN, access_case
from tests.support.sign_in import AUTHORIZE_QUERY, CODE_CHALLENGE, CODE_VERIFIER


@access_case("GET /auth/sessions", SIGNED_IN)
@access_case("GET /auth/identities", SIGNED_IN)
@access_case("GET /schools", SIGNED_IN)
def build_list_request(scenario):
    return {}


@access_case("GET /auth/authorize", EVERYONE)
def build_authorization(scenario):
    return {"query_string": AUTHORIZE_QUERY}


@access_case("GET /auth/callback/<provider_name>", EVERYONE)
def build_callback(scenario):
    login = create_pending_login(AuthorizationRequest(**AUTHORIZE_QUERY), Provider.VIPPS)
    return {"path": "/auth/callback/vipps", "query_string": {"state": login.state, "error": "access_denied"}}


@access_case("POST /auth/session", EVERYONE)
@access_case("POST /auth/identities", SIGNED_IN)
def build_code_exchange(scenario):
    code = create_code(build_identity(build_login(scenario.caller.id), Provider.VIPPS), CODE_CHALLENGE)
    return {"json": {"code": code, "codeVerifier": CODE_VERIFIER}}


@access_case("DELETE /auth/sessions/<uuid:session_id>", OWNER_ONLY)
def build_device_sign_out(scenario):
    with create_session() as session, session.begin():
        auth_session = create_auth_session(session, session.get_one(User, scenario.owner.id))
    return {"path": f"/auth/sessions/{auth_session.id}"}
