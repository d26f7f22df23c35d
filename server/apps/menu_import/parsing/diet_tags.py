"""Parses a cell that lists diet tags by their Turkish or English labels."""

import re

from apps.common.text import split_folded_words
from apps.menu_import.parsing.values import EMPTY_MARKS
from apps.menus.choices import DietTag
from apps.menus.labels import DIET_TAG_LABELS
from apps.spreadsheets.tables import TableError

NONE_WORDS = (["yok"], ["none"])
TAGS_BY_WORDS = {
    tuple(split_folded_words(text)): tag
    for tag, label in DIET_TAG_LABELS.items()
    for text in (label.tr, label.en)
}


def parse_diet_tags(text: str) -> list[str] | None:
    """Return the tags in the order of `DietTag`, or None if the cell is empty."""
    if text in EMPTY_MARKS:
        return None
    if split_folded_words(text) in NONE_WORDS:
        return []
    tags = {_parse_tag(entry.strip()) for entry in re.split(r"[,;/\n]", text) if entry.strip()}
    return [tag.value for tag in DietTag if tag in tags]


def _parse_tag(entry: str) -> str:
    tag = TAGS_BY_WORDS.get(tuple(split_folded_words(entry)))
    if tag is None:
        raise TableError("unknown_diet_tag", f"{entry!r} is not a diet tag.", value=entry)
    return tag
