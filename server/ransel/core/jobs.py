from celery import Celery

celery_app = Celery("ransel")
celery_app.conf.update(
    timezone="Europe/Oslo",
    task_ignore_result=True,
    # Every task is idempotent, so one that loses its worker runs again.
    task_acks_late=True,
    task_reject_on_worker_lost=True,
)
