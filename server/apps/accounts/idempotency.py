"""Makes a write with an Idempotency-Key take effect once, however often it is sent."""

import re
from collections.abc import Callable

import orjson
from django.db import IntegrityError, transaction
from rest_framework.response import Response

from apps.accounts.models import IdempotencyRecord, User
from apps.common.errors import ApiError
from apps.common.renderers import encode_json

KEY_PATTERN = re.compile(r"[\w.:-]{1,64}", re.ASCII)


def run_write_once(
    *, user: User, key: str, request_line: str, run_write: Callable[[], Response]
) -> Response:
    """Run `run_write` and store its response in one transaction, or replay the stored response.

    A refusal rolls the transaction back and stores nothing.
    """
    if not KEY_PATTERN.fullmatch(key):
        raise ApiError(
            400, "invalid_idempotency_key", f"Idempotency-Key must match {KEY_PATTERN.pattern}."
        )
    record = IdempotencyRecord(user=user, key=key, request_line=request_line, status=0, body=b"")
    try:
        with transaction.atomic():
            # Inserting first makes a concurrent request with the same key wait, then replay.
            record.save()
            response = run_write()
            record.status = response.status_code
            record.body = encode_json(response.data)
            record.save(update_fields=["status", "body"])
            return response
    except IntegrityError:
        if record.pk:
            raise
    return _replay_response(IdempotencyRecord.objects.get(user=user, key=key), request_line)


def _replay_response(record: IdempotencyRecord, request_line: str) -> Response:
    if record.request_line != request_line:
        raise ApiError(
            409, "idempotency_key_reused", f"Idempotency-Key was used for {record.request_line}."
        )
    return Response(orjson.loads(record.body), status=record.status)
