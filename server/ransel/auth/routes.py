from apiflask import APIBlueprint

from ransel.auth import sessions
from ransel.auth.guard import get_current_auth_session
from ransel.core.request import get_session

blueprint = APIBlueprint("auth", __name__)


@blueprint.delete("/auth/session")
@blueprint.output({}, status_code=204)
def delete_session() -> str:
    sessions.revoke_auth_session(get_session(), get_current_auth_session())
    return ""
