"""The Celery entry point of the dev server."""

from dev.app import select_job_queue
from ransel import worker
from ransel.core.jobs import celery_app

__all__ = ["celery_app", "worker"]

select_job_queue()
