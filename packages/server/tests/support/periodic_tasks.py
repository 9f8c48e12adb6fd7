"""Runs a task as Celery beat does."""

from contextvars import Context

from flask import current_app


def run_periodic_task(task_name):
    celery = current_app.extensions["celery"]
    entry = celery.conf.beat_schedule[task_name]
    Context().run(celery.signature(entry["task"]).apply, throw=True)
