from typing import Any

from django.http import HttpRequest, HttpResponse

from apps.common.web_pages import get_page_language, render_web_page
from apps.web_menu.texts import TEXTS

APP_URL_SCHEME = "damga"


def render_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], *, status: int = 200
) -> HttpResponse:
    """Render with an `app_url` that opens the same path in the app."""
    page_context = {"app_url": f"{APP_URL_SCHEME}://{request.path.lstrip('/')}", **context}
    return render_web_page(request, f"web_menu/{template_name}", TEXTS, page_context, status=status)


def render_message_page(
    request: HttpRequest, text_name: str, *, status: int = 200, **context: Any
) -> HttpResponse:
    """Render the texts `<text_name>_title` and `<text_name>_message`."""
    language = get_page_language(request)
    texts = {part: TEXTS[f"{text_name}_{part}"].get_text(language) for part in ("title", "message")}
    return render_page(request, "landing.html", {**texts, **context}, status=status)
