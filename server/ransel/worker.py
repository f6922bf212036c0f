"""The Celery entry point: `celery --app ransel.worker worker`, and likewise `beat`."""

from ransel.app import create_app
from ransel.core.jobs import celery_app

# Flask-Mail and the e-mail templates need an application context.
create_app().app_context().push()
celery_app.autodiscover_tasks(
    [
        "ransel.auth",
        "ransel.classes",
        "ransel.events",
        "ransel.invites",
        "ransel.mail",
        "ransel.notifications",
        "ransel.photos",
        "ransel.schools",
    ]
)
