"""Base views, one per level of access."""

from collections.abc import Callable
from functools import partial
from typing import Any, cast

from rest_framework.permissions import SAFE_METHODS, AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.authentication import BearerAuthentication
from apps.accounts.idempotency import run_write_once
from apps.accounts.models import User
from apps.common.api import BaseView
from apps.common.errors import ApiError


class PublicView(BaseView):
    """Open to guests. The session is looked up only if the handler reads `viewer`."""

    authentication_classes = (BearerAuthentication,)
    permission_classes = (AllowAny,)

    @property
    def viewer(self) -> User | None:
        return cast(User | None, self.request.user)

    def perform_authentication(self, request: Request) -> None:
        pass


class MemberView(BaseView):
    """Needs a session. A write with an Idempotency-Key runs once, in one transaction."""

    authentication_classes = (BearerAuthentication,)
    permission_classes = (IsAuthenticated,)
    uses_idempotency_key = True

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if request.method not in SAFE_METHODS:
            # DRF looks the handler up by method name after `initial` returns.
            handler_name = str(request.method).lower()
            if handler := getattr(self, handler_name, None):
                setattr(self, handler_name, partial(self._run_write_handler, handler))

    def prepare_write(self) -> None:
        """Override to read and check before the write's transaction takes SQLite's one lock."""

    def _run_write_handler(
        self, handler: Callable[..., Response], request: Request, **path_values: str
    ) -> Response:
        key = request.META.get("HTTP_IDEMPOTENCY_KEY")
        if not (key and self.uses_idempotency_key):
            self.prepare_write()
            return handler(request, **path_values)
        # Reading the body now keeps a slow client from holding the transaction open.
        _ = request.data
        return run_write_once(
            user=self.user,
            key=key,
            request_line=f"{request.method} {request.path}",
            prepare_write=self.prepare_write,
            run_write=partial(handler, request, **path_values),
        )


class AdminView(MemberView):
    """For city editors."""

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if not self.user.is_admin:
            raise ApiError(403, "permission_denied", "The route requires the admin role.")
