"""The part of the web menu that is the same at every table, cached per worker."""

import zlib
from functools import lru_cache

from django.template.loader import render_to_string
from django.utils.safestring import SafeString, mark_safe

from apps.common.localization import Language
from apps.common.web_pages import translate_texts
from apps.menus.display import build_displayed_sections, has_allergen_labels
from apps.menus.selectors.content import build_menu_content
from apps.menus.selectors.public_menu import MenuHeader
from apps.web_menu.items import render_item
from apps.web_menu.texts import TEXTS

# An entry takes about 4 KB for 80 items.
MAX_CACHED_MENUS = 1000


def render_sections(header: MenuHeader, language: Language) -> SafeString:
    compressed_html = _render_compressed_sections(header.business_id, header.revision, language)
    return mark_safe(zlib.decompress(compressed_html).decode())


@lru_cache(maxsize=MAX_CACHED_MENUS)
def _render_compressed_sections(
    business_id: str, menu_revision: str | None, language: Language
) -> bytes:
    """`menu_revision` is part of the cache key: every menu change produces a new one."""
    sections = build_displayed_sections(build_menu_content(business_id), language)
    texts = translate_texts(TEXTS, language)
    context = {
        "texts": texts,
        "sections": [
            {
                "name": section.name,
                "item_htmls": [
                    render_item(item, sold_out_text=texts["sold_out"]) for item in section.items
                ],
            }
            for section in sections
        ],
        "has_allergen_labels": has_allergen_labels(sections),
    }
    return zlib.compress(render_to_string("web_menu/sections.html", context).encode())
