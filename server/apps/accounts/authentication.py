from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from apps.accounts.models import User
from apps.accounts.sessions import find_session_user


class BearerAuthentication(BaseAuthentication):
    """Treats a missing, expired or signed-out token as a guest, so public routes keep working."""

    def authenticate(self, request: Request) -> tuple[User, str] | None:
        scheme, _, access_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        return find_session_user(access_token) if scheme == "Bearer" else None

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "bearer"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
