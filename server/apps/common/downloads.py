"""Expiring links to private files, which the phone opens without a session token."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.core import signing
from django.http import HttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from django.utils.module_loading import import_string

from apps.common.errors import ApiError
from apps.common.schemas import DownloadLink

LINK_LIFETIME = timedelta(minutes=10)
SIGNING_SALT = "download"

CONTENT_TYPES = {
    "csv": "text/csv; charset=utf-8",
    "json": "application/json",
    "pdf": "application/pdf",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def create_download_link(
    render_file: Callable[..., bytes], *, file_name: str, **arguments: Any
) -> DownloadLink:
    """Return a link that serves `render_file(**arguments)` until it expires.

    `render_file` is a module-level function and `arguments` are JSON values.
    """
    function_path = f"{render_file.__module__}.{render_file.__name__}"
    token = signing.dumps([function_path, file_name, arguments], salt=SIGNING_SALT, compress=True)
    return {
        "url": f"{settings.PUBLIC_BASE_URL}/api/v1/downloads/{token}",
        "file_name": file_name,
        "expires_at": timezone.now() + LINK_LIFETIME,
    }


def render_download(token: str) -> HttpResponse:
    try:
        function_path, file_name, arguments = signing.loads(
            token, salt=SIGNING_SALT, max_age=LINK_LIFETIME
        )
    except signing.BadSignature as error:
        raise ApiError(410, "download_expired", "The link is expired or invalid.") from error
    return HttpResponse(
        import_string(function_path)(**arguments),
        content_type=CONTENT_TYPES[file_name.rpartition(".")[2]],
        headers={
            "Content-Disposition": content_disposition_header(True, file_name),
            "Cache-Control": "private, no-store",
        },
    )
