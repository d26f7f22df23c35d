"""Sends simultaneous requests from several processes that share the test's database.

A test that uses it needs `django_db(transaction=True)`, so that its rows are committed.
"""

import multiprocessing
import sqlite3
import tempfile
import uuid
from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path

import django
import time_machine
from django.conf import settings
from django.db import connection
from django.urls import resolve

PROCESS_COUNT = 3
BARRIER_TIMEOUT_SECONDS = 180

_start_barrier = None


@dataclass(frozen=True)
class ConcurrentPost:
    user_id: str
    path: str
    body: dict | None = None
    idempotency_key: str | None = None


def send_concurrent_posts(posts, *, frozen_time=None):
    """Return the (status, body) of each post, in no particular order.

    `frozen_time` stops the processes' clocks, so that a slow start-up expires nothing.
    """
    context = multiprocessing.get_context("spawn")
    barrier = context.Barrier(len(posts))
    batches = [posts[index::PROCESS_COUNT] for index in range(min(PROCESS_COUNT, len(posts)))]
    with (
        _share_database() as database_name,
        ProcessPoolExecutor(
            len(batches), context, _set_up_process, (database_name, barrier, frozen_time)
        ) as pool,
    ):
        return [response for responses in pool.map(_send_batch, batches) for response in responses]


@contextmanager
def _share_database():
    """Yield a database name that other processes can open: SQLite's test database is in memory."""
    if connection.vendor != "sqlite":
        yield connection.settings_dict["NAME"]
        return
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "shared.sqlite3"
        with closing(sqlite3.connect(path)) as shared_database:
            connection.connection.backup(shared_database)
            shared_database.execute("PRAGMA journal_mode=WAL")
        yield str(path)
        with closing(sqlite3.connect(path)) as shared_database:
            shared_database.backup(connection.connection)


def _set_up_process(database_name, barrier, frozen_time):
    global _start_barrier
    _start_barrier = barrier
    settings.DATABASES["default"]["NAME"] = database_name
    settings.ALLOWED_HOSTS = ["testserver"]
    django.setup()
    if frozen_time:
        time_machine.travel(frozen_time, tick=False).start()


def _send_batch(posts):
    # Import every view now, so that no thread spends the race on imports.
    resolve("/api/v1/health")
    with ThreadPoolExecutor(len(posts)) as pool:
        return list(pool.map(_send_post, posts))


def _send_post(post):
    # These modules need django.setup(), which runs after a spawned process imports this one.
    from rest_framework.test import APIClient

    from apps.accounts.models import User

    client = APIClient()
    client.force_authenticate(User.objects.get(id=post.user_id))
    headers = {"Idempotency-Key": post.idempotency_key or uuid.uuid4().hex}
    _start_barrier.wait(BARRIER_TIMEOUT_SECONDS)
    try:
        response = client.post(post.path, post.body, headers=headers)
    finally:
        connection.close()
    return response.status_code, response.data
