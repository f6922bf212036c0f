from celery.schedules import crontab

from ransel.core.jobs import celery_app
from ransel.schools import refresh
from ransel.schools.settings import UdirSettings


@celery_app.task
def refresh_register() -> None:
    refresh.refresh_register()


if UdirSettings().udir_weekly_refresh:
    celery_app.add_periodic_task(crontab(day_of_week="sunday", hour=4, minute=20), refresh_register.s())
