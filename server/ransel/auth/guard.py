"""Every route requires a session token unless its view is marked with `allow_anonymous`."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from flask import current_app, g, request

from ransel.auth.models import AuthSession
from ransel.auth.tokens import TokenPurpose, verify_token
from ransel.core.errors import UnauthorizedError
from ransel.core.rate_limits import consume_write_limit
from ransel.core.request import get_session
from ransel.users.models import User

View = TypeVar("View", bound=Callable[..., object])

_anonymous_views: set[Callable[..., object]] = set()


def allow_anonymous(view: View) -> View:
    """Apply directly below the route decorator."""
    _anonymous_views.add(view)
    return view


def is_anonymous_view(view: Callable[..., object]) -> bool:
    return view in _anonymous_views


def get_current_auth_session() -> AuthSession:
    if "auth_session" not in g:
        g.auth_session = _verify_request_token()
    auth_session: AuthSession = g.auth_session
    return auth_session


def release_current_auth_session() -> tuple[UUID, UUID]:
    """Return the user's id and the auth session's, and free their models, which an open socket would keep in memory."""
    auth_session: AuthSession = g.pop("auth_session")
    return auth_session.user_id, auth_session.id


def get_current_user() -> User:
    return get_current_auth_session().user


def guard_request() -> None:
    if request.endpoint is None or request.endpoint == "static" or request.method == "OPTIONS":
        return
    if is_anonymous_view(current_app.view_functions[request.endpoint]):
        return
    user = get_current_user()
    if request.method not in ("GET", "HEAD"):
        # The body can arrive slowly, so authentication's database connection returns to the pool first.
        get_session().commit()
        consume_write_limit(user.id)


def _verify_request_token() -> AuthSession:
    if request.url_rule and request.url_rule.websocket:
        return verify_token(get_session(), request.args.get("token", ""), TokenPurpose.SOCKET)
    if request.authorization is None or request.authorization.type != "bearer":
        raise UnauthorizedError
    return verify_token(get_session(), request.authorization.token or "", TokenPurpose.SESSION)
