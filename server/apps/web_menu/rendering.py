from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.cache import patch_cache_control, patch_vary_headers

from apps.common.localization import Language
from apps.web_menu.texts import TEXTS

APP_URL_SCHEME = "damga"
# The pages have no script. Images may come from a separate media host.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src * data:; form-action 'self'; "
    "base-uri 'none'; frame-ancestors 'none'"
)


def get_page_language(request: HttpRequest) -> Language:
    """Return `?lang=`, else the browser's language. Visitors with a third language get English."""
    if (language := request.GET.get("lang")) in Language.values:
        return Language(language)
    is_turkish = request.headers.get("Accept-Language", "tr").lower().startswith(("tr", "*"))
    return Language.TURKISH if is_turkish else Language.ENGLISH


def render_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], *, status: int = 200
) -> HttpResponse:
    """Render with `language`, `texts` and an `app_url` that opens the same path in the app."""
    language = get_page_language(request)
    page_context = {
        "language": language,
        "other_language": Language.ENGLISH if language == Language.TURKISH else Language.TURKISH,
        "texts": {name: text.get_text(language) for name, text in TEXTS.items()},
        "app_url": f"{APP_URL_SCHEME}://{request.path.lstrip('/')}",
        **context,
    }
    response = render(request, f"web_menu/{template_name}", page_context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    # A diner must never see an old price.
    patch_cache_control(response, no_cache=True)
    patch_vary_headers(response, ["Accept-Language"])
    return response


def render_message_page(
    request: HttpRequest, text_name: str, *, status: int = 200, **context: Any
) -> HttpResponse:
    """Render the texts `<text_name>_title` and `<text_name>_message`."""
    language = get_page_language(request)
    texts = {part: TEXTS[f"{text_name}_{part}"].get_text(language) for part in ("title", "message")}
    return render_page(request, "landing.html", {**texts, **context}, status=status)
