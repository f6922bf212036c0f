"""The API with what a browser, Playwright and the benchmarks need in addition."""

import os

from flask_cors import CORS
from sqlalchemy import make_url

from dev import routes
from ransel.app import create_app
from ransel.core.application import Application
from ransel.core.jobs import celery_app

LOOPBACK_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def select_job_queue() -> None:
    """Name the queue after the database, so that servers that share Redis do not take each other's jobs."""
    celery_app.conf.task_default_queue = make_url(os.environ["DATABASE_URL"]).database


def create_dev_app() -> Application:
    app = create_app()
    select_job_queue()
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], expose_headers=["ETag"], max_age=3600)
    app.register_blueprint(routes.blueprint)
    return app
