from flask_compress import Compress
from flask_jwt_extended import JWTManager

from ransel import health
from ransel.account import routes as account
from ransel.announcements import routes as announcements
from ransel.auth import routes as auth
from ransel.auth.guard import guard_request
from ransel.calendar_feed import routes as calendar_feed
from ransel.children import routes as children
from ransel.class_invites import routes as class_invites
from ransel.classes import routes as classes
from ransel.comments import routes as comments
from ransel.conversations import routes as conversations
from ransel.core.application import Application
from ransel.core.error_handlers import register_error_handlers
from ransel.core.jobs import celery_app
from ransel.core.limits import MAX_JSON_BODY_BYTES
from ransel.core.request import close_session
from ransel.core.settings import get_settings
from ransel.council import routes as council
from ransel.events import routes as events
from ransel.feedback import routes as feedback
from ransel.friend_groups import routes as friend_groups
from ransel.invites import routes as invites
from ransel.mail import routes as mail
from ransel.moderation import routes as moderation
from ransel.notifications import routes as notifications
from ransel.photos import routes as photos
from ransel.posts import routes as posts
from ransel.realtime import routes as realtime
from ransel.schools import routes as schools
from ransel.sync import routes as sync
from ransel.users import routes as users

ROUTE_MODULES = (
    health,
    auth,
    sync,
    realtime,
    users,
    account,
    schools,
    children,
    classes,
    class_invites,
    invites,
    posts,
    events,
    calendar_feed,
    announcements,
    comments,
    photos,
    conversations,
    notifications,
    mail,
    council,
    friend_groups,
    moderation,
    feedback,
)


def migrate_database() -> None:
    """Migrate the database at DATABASE_URL to the latest schema."""
    # Imported here, because Alembic would take about 5 MiB in every worker.
    from ransel.core.migrations import upgrade_database

    upgrade_database()


def create_app() -> Application:
    settings = get_settings()
    app = Application("ransel", title="Ransel", version="1", docs_path=None, spec_path=None)
    app.config.update(
        JWT_SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        COMPRESS_ALGORITHM="gzip",
    )
    celery_app.conf.update(broker_url=settings.redis_url)

    Compress(app)
    JWTManager(app)
    register_error_handlers(app)
    app.before_request(guard_request)
    app.teardown_request(close_session)
    app.cli.command("migrate")(migrate_database)
    for module in ROUTE_MODULES:
        app.register_blueprint(module.blueprint)
    return app
