"""Publishing and scheduling Celery tasks."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Task, current_app, shared_task
from celery.schedules import crontab
from django.db import transaction


def enqueue_on_commit(task: Task, *arguments: Any) -> None:
    """Publish `task` after the transaction commits. A broker failure is logged, not raised."""

    def publish_task() -> None:
        task.delay(*arguments)

    transaction.on_commit(publish_task, robust=True)


def periodic_task(schedule: timedelta | crontab) -> Callable[[Callable[[], None]], Task]:
    """Declare a task that beat runs on `schedule`. It must be safe to run twice or late."""

    def register_task(function: Callable[[], None]) -> Task:
        task_name = f"{function.__module__}.{function.__name__}"
        current_app.conf.beat_schedule[task_name] = {"task": task_name, "schedule": schedule}
        return shared_task(name=task_name)(function)

    return register_task
