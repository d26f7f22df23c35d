"""Cursor pagination: a page costs the same at any depth and is stable while rows are added."""

from bisect import bisect_right
from collections.abc import Callable, Iterable, Sequence
from datetime import date
from operator import attrgetter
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
    salt = _build_salt(queryset.model._meta.label, ordering)
    if cursor:
        queryset = queryset.filter(_build_after_filter(ordering, _decode_cursor(cursor, salt)))
    rows = list(queryset.order_by(*ordering)[: page_size + 1])
    return {
        "results": build_results(rows[:page_size]),
        "next_cursor": _encode_next_cursor(rows, page_size, ordering, salt),
    }


def paginate_in_memory(
    objects: Iterable[Any],
    *,
    list_name: str,
    ordering: tuple[str, str],
    cursor: str | None,
    build_results: Callable[[list[Any]], list[Item]],
) -> Page[Item]:
    """`paginate` for loaded `objects`. `ordering` names two string attributes, both ascending."""
    salt = _build_salt(list_name, ordering)
    get_key = attrgetter(*ordering)
    rows = sorted(objects, key=get_key)
    if cursor:
        rows = rows[bisect_right(rows, tuple(_decode_cursor(cursor, salt)), key=get_key) :]
    return {
        "results": build_results(rows[:PAGE_SIZE]),
        "next_cursor": _encode_next_cursor(rows, PAGE_SIZE, ordering, salt),
    }


def _build_salt(list_name: str, ordering: Sequence[str]) -> str:
    return f"cursor:{list_name}:{','.join(ordering)}"


def _encode_next_cursor(
    rows: Sequence[Any], page_size: int, ordering: Sequence[str], salt: str
) -> str | None:
    if len(rows) <= page_size:
        return None
    values = [_get_cursor_value(rows[page_size - 1], field.lstrip("-")) for field in ordering]
    return signing.Signer(salt=salt).sign_object(values)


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
