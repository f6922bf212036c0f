from apiflask import APIBlueprint

from ransel.auth.guard import get_current_auth_session
from ransel.auth.tokens import TokenPurpose, create_token
from ransel.realtime.schemas import SocketToken

blueprint = APIBlueprint("realtime", __name__)


@blueprint.post("/socket-token")
@blueprint.output(SocketToken)
def create_socket_token() -> SocketToken:
    return SocketToken(token=create_token(get_current_auth_session(), TokenPurpose.SOCKET))
