"""Landing pages for links that were shared or emailed and did not open in the app."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from apps.common.date_formats import format_date
from apps.common.web_pages import get_page_language
from apps.guides.schemas import Target
from apps.guides.targets import get_target_title, resolve_targets
from apps.menus.models import MenuItem
from apps.uploads.schemas import Image
from apps.web_menu.rendering import render_message_page, render_page


@require_safe
def show_target_page(request: HttpRequest, target_type: str, target_id: str) -> HttpResponse:
    target = resolve_targets([(target_type, target_id)]).get((target_type, target_id))
    if target is None:
        return render_message_page(request, "missing_page", status=404)
    has_menu = (
        target["type"] == "venue"
        and MenuItem.objects.filter(business_id=target_id, is_active=True).exists()
    )
    context = {
        "title": get_target_title(target),
        "message": " · ".join(filter(None, _list_details(target, get_page_language(request)))),
        "image": _get_image(target),
        "menu_path": f"/venues/{target_id}/menu" if has_menu else None,
    }
    return render_page(request, "landing.html", context)


@require_safe
def show_app_page(request: HttpRequest) -> HttpResponse:
    return render_message_page(request, "app_page")


def _list_details(target: Target, language: str) -> list[str]:
    if target["type"] == "venue" or target["type"] == "place":
        return [target["summary"]["district"], settings.CITY_NAME]
    if target["type"] == "event":
        first_day = format_date(target["summary"]["first_day"]).get_text(language)
        return [first_day, target["summary"]["venue_name"]]
    if target["type"] == "campaign":
        return [target["summary"]["venue"]["name"], settings.CITY_NAME]
    return [target["summary"]["subtitle"] or settings.CITY_NAME]


def _get_image(target: Target) -> Image | None:
    if target["type"] == "event" or target["type"] == "campaign":
        return target["summary"]["photo"]
    return target["summary"]["cover"]
