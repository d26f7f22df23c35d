"""Reading a request's input."""

from functools import cache
from typing import Any

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.throttling import BaseThrottle

from apps.common.localization import Language

MAX_INSTALLATION_ID_LENGTH = 64


def validate_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return dict(_get_shared_serializer(serializer_class).run_validation(request.data))


def validate_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return dict(_get_shared_serializer(serializer_class).run_validation(request.query_params))


def get_request_language(request: HttpRequest) -> Language:
    is_english = request.META.get("HTTP_ACCEPT_LANGUAGE", "").lower().startswith("en")
    return Language.ENGLISH if is_english else Language.TURKISH


def get_installation_id(request: HttpRequest) -> str:
    """Return the app's X-Installation-Id header, or an empty string for other clients."""
    return str(request.META.get("HTTP_X_INSTALLATION_ID", ""))[:MAX_INSTALLATION_ID_LENGTH]


def get_client_address(request: Any) -> str:
    """Return the client's IP address, trusting only PROXY_COUNT forwarding proxies."""
    return str(BaseThrottle().get_ident(request))


@cache
def _get_shared_serializer(serializer_class: type[Serializer]) -> Serializer:
    """An instance copies its fields on first use, which costs more than validating input."""
    return serializer_class()
