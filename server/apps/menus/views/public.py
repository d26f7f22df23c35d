import gzip
from typing import cast

from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.common.errors import ApiError
from apps.common.responses import Ok
from apps.menus.cache import render_gzipped_menu
from apps.menus.schemas import PublicMenu
from apps.menus.selectors.public_menu import (
    MenuHeader,
    find_table_menu_header,
    find_venue_menu_header,
)


class VenueMenuView(PublicView):
    def get(self, request: Request, venue_id: str) -> Ok[PublicMenu]:
        return _build_menu_response(request, find_venue_menu_header(venue_id))


class TableMenuView(PublicView):
    """`code` is accepted in any letter case."""

    def get(self, request: Request, code: str) -> Ok[PublicMenu]:
        header = find_table_menu_header(code)
        if header is None:
            raise ApiError(404, "unknown_table_code", "No table has this code.")
        return _build_menu_response(request, header)


def _build_menu_response(request: Request, header: MenuHeader | None) -> Ok[PublicMenu]:
    if header is None or not header.is_listed:
        raise ApiError(404, "menu_unavailable", "The venue does not exist or is not listed.")
    body = render_gzipped_menu(header)
    response = Ok(cast(PublicMenu, None))
    if "gzip" in request.META.get("HTTP_ACCEPT_ENCODING", ""):
        response["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(body)
    # Assigning `content` marks the response as rendered, so the renderer does not run.
    response.content = body
    response["Content-Type"] = "application/json"
    response["Vary"] = "Accept-Encoding"
    response["Cache-Control"] = "no-cache"
    return response
