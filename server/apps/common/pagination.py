"""Cursor pagination: a page costs the same at any depth and is stable while rows are added."""

from collections.abc import Callable, Sequence
from datetime import date
from typing import Any, Generic, TypedDict, TypeVar

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework.request import Request

from apps.common.errors import ApiError

PAGE_SIZE = 30

Item = TypeVar("Item")


class Page(TypedDict, Generic[Item]):
    results: list[Item]
    next_cursor: str | None


def get_cursor(request: Request) -> str | None:
    return request.query_params.get("cursor")


def paginate(
    queryset: QuerySet[Any, Any],
    *,
    ordering: Sequence[str],
    cursor: str | None,
    build_results: Callable[[list[Any]], list[Item]],
    page_size: int = PAGE_SIZE,
) -> Page[Item]:
    """Return the page after `cursor`.

    `ordering` names non-null fields of each row (a model or a `values()` dict) and ends with a
    unique one, such as `("-created_at", "id")`.
    """
    salt = f"cursor:{queryset.model._meta.label}:{','.join(ordering)}"
    if cursor:
        queryset = queryset.filter(_build_after_filter(ordering, _decode_cursor(cursor, salt)))
    rows = list(queryset.order_by(*ordering)[: page_size + 1])
    next_cursor = None
    if len(rows) > page_size:
        rows.pop()
        values = [_get_cursor_value(rows[-1], field.lstrip("-")) for field in ordering]
        next_cursor = signing.Signer(salt=salt).sign_object(values)
    return {"results": build_results(rows), "next_cursor": next_cursor}


def _decode_cursor(cursor: str, salt: str) -> list[Any]:
    try:
        return list(signing.Signer(salt=salt).unsign_object(cursor))
    except signing.BadSignature as error:
        raise ApiError(400, "invalid_cursor", "cursor is not from this list.") from error


def _get_cursor_value(row: Any, field_name: str) -> Any:
    value = row[field_name] if isinstance(row, dict) else getattr(row, field_name)
    return value.isoformat() if isinstance(value, date) else value


def _build_after_filter(ordering: Sequence[str], values: list[Any]) -> Q:
    after_filter, equal_filter = Q(), Q()
    for field, value in zip(ordering, values, strict=True):
        field_name = field.lstrip("-")
        comparison = "lt" if field.startswith("-") else "gt"
        after_filter |= equal_filter & Q(**{f"{field_name}__{comparison}": value})
        equal_filter &= Q(**{field_name: value})
    return after_filter
