"""Rendering the pages that extend templates/web/base.html."""

from collections.abc import Mapping
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.cache import patch_cache_control, patch_vary_headers

from apps.common.localization import Language, LocalizedText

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


def translate_texts(texts: Mapping[str, LocalizedText], language: Language) -> dict[str, str]:
    return {name: text.get_text(language) for name, text in texts.items()}


def render_web_page(
    request: HttpRequest,
    template_name: str,
    texts: Mapping[str, LocalizedText],
    context: Mapping[str, Any],
    *,
    status: int = 200,
) -> HttpResponse:
    """Render with `context`, the page's `language` and `texts` in that language."""
    language = get_page_language(request)
    page_context = {
        "language": language,
        "other_language": Language.ENGLISH if language == Language.TURKISH else Language.TURKISH,
        "texts": translate_texts(texts, language),
        **context,
    }
    response = render(request, template_name, page_context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    # A diner must never see an old price.
    patch_cache_control(response, no_cache=True)
    patch_vary_headers(response, ["Accept-Language"])
    return response
