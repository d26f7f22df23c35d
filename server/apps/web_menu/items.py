"""The HTML of one menu item. A template would take three times as long for a whole menu.

It is repeated for every item, so it is styled by element and uses no classes.
"""

from functools import lru_cache

from django.utils.html import format_html, format_html_join
from django.utils.safestring import SafeString

from apps.menus.display import DisplayedItem, DisplayedSize

MAX_CACHED_LABELS = 1000


def render_item(item: DisplayedItem, *, sold_out_text: str) -> SafeString:
    photo_html = ""
    if item.photo:
        photo_html = format_html('<img src="{}" alt="" loading="lazy">', item.photo["small_url"])
    return format_html(
        "<article><div>{}<div><h3>{}</h3>{}{}{}</div></div><ul>{}</ul></article>",
        photo_html,
        item.name,
        format_html_join("", "<p>{}</p>", ([paragraph] for paragraph in item.paragraphs)),
        _render_labels("<mark>{}</mark>", *item.warning_labels),
        _render_labels("<em>{}</em>", *item.fact_labels),
        format_html_join(
            "",
            "<li><div>{}{}</div>{}</li>",
            (_render_size_parts(size, sold_out_text) for size in item.sizes),
        ),
    )


def _render_size_parts(size: DisplayedSize, sold_out_text: str) -> tuple[str, str, str]:
    """Return the HTML of the label, the allergens and the price."""
    label_html = _render_labels("<span>{}</span>", size.label) if size.label else ""
    allergen_format = "<small>{}</small>" if size.is_allergen_free else "<i>{}</i>"
    if size.is_available:
        price_html = _render_labels("<b>{}</b>", size.price)
    else:
        price_html = format_html("<mark>{}</mark><s>{}</s>", sold_out_text, size.price)
    return label_html, _render_labels(allergen_format, *size.allergen_labels), price_html


@lru_cache(maxsize=MAX_CACHED_LABELS)
def _render_labels(format_string: str, *labels: str) -> SafeString:
    """Cached, because size names, allergens and prices repeat across items and venues."""
    return format_html_join("", format_string, ([label] for label in labels))
