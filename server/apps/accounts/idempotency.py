"""Makes a write with an Idempotency-Key take effect once, however often it is sent."""

import re
import threading
from collections.abc import Callable
from contextlib import AbstractContextManager, ExitStack, nullcontext

import orjson
from django.db import connection, transaction
from rest_framework.response import Response

from apps.accounts.models import IdempotencyRecord, User
from apps.common.errors import ApiError
from apps.common.renderers import encode_json

KEY_PATTERN = re.compile(r"[\w.:-]{1,64}", re.ASCII)

_sqlite_write_lock = threading.Lock()


def run_write_once(
    *,
    user: User,
    key: str,
    request_line: str,
    prepare_write: Callable[[], None],
    run_write: Callable[[], Response],
) -> Response:
    """Run `run_write` and store its response in one transaction, or replay the stored response.

    `prepare_write` runs before the transaction. A refusal by either stores nothing. A repeat runs
    both again and is rolled back, so any effect outside the database must wait for the commit.
    """
    if not KEY_PATTERN.fullmatch(key):
        raise ApiError(
            400, "invalid_idempotency_key", f"Idempotency-Key must match {KEY_PATTERN.pattern}."
        )
    try:
        with ExitStack() as lock_scope:
            lock_scope.enter_context(_get_write_lock())
            prepare_write()
            with transaction.atomic():
                # Unlocks before the write's own callbacks, which may wait for the task broker.
                transaction.on_commit(lock_scope.close)
                response = run_write()
                IdempotencyRecord.objects.create(
                    user=user,
                    key=key,
                    request_line=request_line,
                    status=response.status_code,
                    body=encode_json(response.data),
                )
                return response
    except Exception:
        # A repeat is refused by its own checks or by the key's unique constraint, and rolls back.
        earlier_record = IdempotencyRecord.objects.filter(user=user, key=key).first()
        if earlier_record is None:
            raise
    return _replay_response(earlier_record, request_line)


def _get_write_lock() -> AbstractContextManager[object]:
    """SQLite runs one write at a time and makes the others poll, so a worker's threads queue."""
    return _sqlite_write_lock if connection.vendor == "sqlite" else nullcontext()


def _replay_response(record: IdempotencyRecord, request_line: str) -> Response:
    if record.request_line != request_line:
        raise ApiError(
            409, "idempotency_key_reused", f"Idempotency-Key was used for {record.request_line}."
        )
    return Response(orjson.loads(record.body), status=record.status)
