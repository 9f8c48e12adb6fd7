"""Stands in for Celery beat: runs each periodic task in a thread of the development server."""

import time
from datetime import timedelta
from threading import Thread

from celery import Celery
from flask import Flask

from vozi.jobs import task_definitions


def start_periodic_tasks(app: Flask) -> None:
    for name, definition in task_definitions.items():
        if definition.interval is not None:
            arguments = (app.extensions["celery"], name, definition.interval)
            Thread(target=repeat_task, args=arguments, daemon=True).start()


def repeat_task(celery: Celery, task_name: str, interval: timedelta) -> None:
    while True:
        # apply logs a task's exception instead of raising it.
        celery.signature(task_name).apply()
        time.sleep(interval.total_seconds())
