"""Titles of columns that hold the price of one size: "Küçük", "Büyük boy fiyatı"."""

import re

from apps.common.text import fold_text

# Folded. "S", "M" and "L" are absent because a shop's sheet has stock counts under them.
SIZE_NAMES = (
    *("kucuk", "orta", "buyuk", "normal", "jumbo", "tek", "duble", "az", "yarim", "tam", "ceyrek"),
    *("kadeh", "sise", "bardak", "fincan", "demlik", "dilim", "butun"),
    *("small", "medium", "large", "regular", "single", "double", "half", "glass", "bottle"),
    *("tall", "grande", "venti"),
)
PRICE_WORDS = {"fiyat", "fiyati", "price", "tl", "try", "₺", "kdv", "dahil"}
TITLE_SEPARATOR_PATTERN = re.compile(r"[\s()\[\]:_-]+")

SIZE_LABELS = [f"{name}{suffix}" for name in SIZE_NAMES for suffix in ("", " boy", " porsiyon")]
SIZE_PRICE_TITLES = [
    template.format(label)
    for label in SIZE_LABELS
    for template in ("{}", "{} fiyat", "{} fiyati", "fiyat {}", "{} price", "price {}")
]


def get_size_label(title: str) -> str:
    """Return `title` without its price words: "Fiyat (Küçük)" gives "Küçük"."""
    words = TITLE_SEPARATOR_PATTERN.split(title)
    return " ".join(word for word in words if word and fold_text(word) not in PRICE_WORDS)


def is_size_title(title: str) -> bool:
    return fold_text(get_size_label(title)) in SIZE_LABELS
