"""The API with what a browser, Playwright and the benchmarks need in addition."""

from flask_cors import CORS
from sqlalchemy import make_url

from dev.logins import sign_in_by_name
from ransel.app import create_app
from ransel.auth.guard import allow_anonymous
from ransel.auth.schemas import SignInResult
from ransel.core.application import Application
from ransel.core.jobs import celery_app
from ransel.core.request import get_session
from ransel.core.schemas import Name, Schema
from ransel.core.settings import get_settings

LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


class TokenRequest(Schema):
    name: Name


def select_job_queue() -> None:
    """Name the queue after the database, so that servers that share Redis do not take each other's jobs."""
    celery_app.conf.task_default_queue = make_url(get_settings().database_url).database


def create_dev_app() -> Application:
    app = create_app()
    select_job_queue()
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], expose_headers=["ETag"], max_age=3600)
    # The option takes no pattern. Any origin is safe here, because a token authenticates the socket, not a cookie.
    app.config.setdefault("SOCK_SERVER_OPTIONS", {})["cors_allowed_origins"] = "*"

    @app.post("/dev/token")
    @allow_anonymous
    @app.input(TokenRequest)
    @app.output(SignInResult)
    def create_dev_token(json_data: TokenRequest) -> SignInResult:
        return sign_in_by_name(get_session(), json_data.name)

    return app
