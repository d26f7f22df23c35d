"""Turns every refusal into the API's one error shape."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ObjectDoesNotExist, SuspiciousOperation
from django.db import IntegrityError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response

from apps.common.client_ids import IdConflictError, is_primary_key_violation
from apps.common.errors import ApiError
from apps.common.schemas import ErrorBody, FieldError


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    field_details = exception.detail if isinstance(exception, ValidationError) else {}
    body: ErrorBody = {
        "code": error.code,
        "message": error.message,
        "params": error.params,
        "fields": list(_list_field_errors(field_details, ())),
    }
    response = Response(body, status=error.status)
    if error.status == 401:
        response["WWW-Authenticate"] = "Bearer"
    if "retry_after_seconds" in error.params:
        response["Retry-After"] = str(error.params["retry_after_seconds"])
    return response


def render_server_error(request: HttpRequest) -> JsonResponse:
    body: ErrorBody = {
        "code": "server_error",
        "message": "The server failed to handle the request.",
        "params": {},
        "fields": [],
    }
    return JsonResponse(body, status=500)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case ValidationError():
            return ApiError(400, "validation_failed", "The request has invalid fields.")
        case Http404() | ObjectDoesNotExist():
            return ApiError(404, "not_found", "The resource does not exist.")
        case SuspiciousOperation():
            return ApiError(400, "parse_error", "The request is malformed or past a limit.")
        case IntegrityError() if is_primary_key_violation(exception):
            return IdConflictError()
        case APIException():
            return ApiError(exception.status_code, exception.default_code, str(exception.detail))
    return None


def _list_field_errors(detail: Any, path: tuple[str, ...]) -> Iterator[FieldError]:
    """Flatten DRF's nested errors into dotted field paths such as `sizes.0.price_kurus`."""
    if isinstance(detail, dict):
        for name, child in detail.items():
            child_path = path if name == "non_field_errors" else (*path, str(name))
            yield from _list_field_errors(child, child_path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            child_path = path if isinstance(child, str) else (*path, str(index))
            yield from _list_field_errors(child, child_path)
    else:
        yield {"field": ".".join(path), "code": detail.code, "message": str(detail)}
