"""IDs that the app generates, so that a queued write can refer to a record not yet created."""

from collections.abc import Collection

from django.db import IntegrityError
from psycopg.errors import UniqueViolation

from apps.common.codes import generate_id
from apps.common.errors import ApiError
from apps.common.models import BaseModel


class IdConflictError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "id_conflict", "An id in the request is already in use.")


def check_unused_ids(model: type[BaseModel], ids: Collection[str]) -> None:
    """Raise a 409 if one of `ids` is repeated or belongs to a row of `model`."""
    if len(set(ids)) < len(ids) or model._base_manager.filter(id__in=ids).exists():
        raise IdConflictError


def claim_id(model: type[BaseModel], client_id: str | None) -> str:
    """Return `client_id` if it is unused, or a new ID for None."""
    if client_id:
        check_unused_ids(model, [client_id])
    return client_id or generate_id()


def is_primary_key_violation(error: IntegrityError) -> bool:
    """Return whether a concurrent create took the ID after its check.

    Only PostgreSQL can do that: SQLite runs one write transaction at a time.
    """
    cause = error.__cause__
    return isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).endswith("_pkey")
