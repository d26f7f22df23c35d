"""The menu for a diner who does not have the app."""

import re

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe

from apps.common.codes import normalize_code
from apps.common.web_pages import get_page_language
from apps.menus.labels import format_prices_updated
from apps.menus.selectors.public_menu import (
    MenuHeader,
    find_table_menu_header,
    find_venue_menu_header,
)
from apps.web_menu.menu_opens import record_menu_open
from apps.web_menu.rendering import render_message_page, render_page
from apps.web_menu.sections import render_sections

CODE_PATTERN = re.compile(r"[0-9A-Z]{1,16}")


@require_safe
@gzip_page
def show_table_menu(request: HttpRequest, code: str) -> HttpResponse:
    is_well_formed = CODE_PATTERN.fullmatch(normalize_code(code)) is not None
    header = find_table_menu_header(code) if is_well_formed else None
    if header is None:
        return _render_unknown_code(request, code)
    if not header.is_listed:
        return render_message_page(request, "unavailable_menu", status=404, app_url=None)
    return _render_menu(request, header)


@require_safe
def redirect_to_typed_code(request: HttpRequest) -> HttpResponse:
    typed_code = request.GET.get("code", "")
    code = normalize_code(typed_code)
    if not CODE_PATTERN.fullmatch(code):
        return _render_unknown_code(request, typed_code)
    return redirect(f"/t/{code}?lang={get_page_language(request)}")


@require_safe
@gzip_page
def show_venue_menu(request: HttpRequest, venue_id: str) -> HttpResponse:
    header = find_venue_menu_header(venue_id)
    if header is None or not header.is_listed:
        return render_message_page(request, "missing_page", status=404)
    return _render_menu(request, header)


def _render_unknown_code(request: HttpRequest, typed_code: str) -> HttpResponse:
    return render_page(request, "unknown_code.html", {"typed_code": typed_code}, status=404)


def _render_menu(request: HttpRequest, header: MenuHeader) -> HttpResponse:
    record_menu_open(request, header.business_id)
    language = get_page_language(request)
    updated_at = header.prices_updated_at
    context = {
        "venue_name": header.name,
        "table_label": header.table_label,
        "prices_updated": format_prices_updated(updated_at, language) if updated_at else "",
        "sections_html": render_sections(header, language),
    }
    return render_page(request, "menu.html", context)
