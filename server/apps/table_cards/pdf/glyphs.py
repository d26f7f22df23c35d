"""Finds and removes the characters that the PDFs' font lacks, such as emoji."""

from collections.abc import Iterable
from typing import cast

from django.utils.text import Truncator
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from apps.table_cards.pdf import style

MAX_REPORTED_TEXT_COUNT = 3
MAX_REPORTED_TEXT_LENGTH = 60


def remove_unprintable_characters(text: str) -> str:
    """Return `text` on one line, with only the characters that the font has."""
    style.register_fonts()
    glyphs = cast(TTFont, pdfmetrics.getFont(style.REGULAR_FONT)).face.charToGlyph
    words = ("".join(letter for letter in word if ord(letter) in glyphs) for word in text.split())
    return " ".join(filter(None, words))


def find_unprintable_texts(texts: Iterable[str]) -> list[str]:
    """Return the first distinct `texts` that lose a character in print, shortened for display."""
    unprintable_texts = [
        text
        for text in dict.fromkeys(texts)
        if remove_unprintable_characters(text).split() != text.split()
    ]
    return [
        Truncator(text).chars(MAX_REPORTED_TEXT_LENGTH)
        for text in unprintable_texts[:MAX_REPORTED_TEXT_COUNT]
    ]
