from collections.abc import Sequence
from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.common.errors import ApiError

# The boundaries, headers and small fields that a multipart body has beside its file.
MULTIPART_OVERHEAD_BYTES = 4096


class BaseView(APIView):
    """Refuses an oversized body before reading it."""

    permission_classes: Sequence[type[BasePermission]] = ()
    max_body_bytes = 256 * 1024

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        content_length = request.META.get("CONTENT_LENGTH") or "0"
        if content_length.isdecimal() and int(content_length) > self.max_body_bytes:
            raise ApiError(
                413,
                "body_too_large",
                f"Content-Length {content_length} exceeds {self.max_body_bytes} bytes.",
                max_bytes=self.max_body_bytes,
            )
        super().initial(request, *args, **kwargs)
