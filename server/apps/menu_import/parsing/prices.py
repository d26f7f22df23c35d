"""Parses prices as Turkish and English owners type them."""

import re
from decimal import ROUND_HALF_UP, Decimal

from apps.common.text import fold_text
from apps.menus.models import MAX_PRICE_KURUS
from apps.spreadsheets.tables import Cell, TableError

KURUS_PER_LIRA = 100
FREE_WORDS = {"ucretsiz", "ikram", "bedava", "free"}
CURRENCY_PATTERN = re.compile(r"^(?:₺|tl\.?|try)\s*|(?:[.,]-)?\s*(?:₺|t\.?l\.?|try|lira)?$")
# One separator throughout, before groups of exactly three digits; then at most two decimals.
AMOUNT_PATTERN = re.compile(
    r"""
    (?P<lira>[1-9][0-9]{0,2}(?P<separator>[.,\s'’])[0-9]{3}(?:(?P=separator)[0-9]{3})*|[0-9]+)
    (?:(?!(?P=separator))[.,](?P<kurus>[0-9]{1,2}))?
    """,
    re.VERBOSE,
)
MAX_PRICE_TEXT_LENGTH = 40


def parse_price_kurus(cell: Cell) -> int:
    """Return the price in kuruş: "2,4" gives 240 and "1.250" gives 125000."""
    if cell == "":
        raise TableError("missing_price", "The price is empty.")
    amount = cell if isinstance(cell, Decimal) else _parse_amount(cell)
    if amount is None or not amount.is_finite():
        raise TableError(
            "invalid_price", f"The price {str(cell)!r} is not a number.", value=str(cell)
        )
    if amount < 0:
        raise TableError("negative_price", f"The price {str(cell)!r} is negative.", value=str(cell))
    price_kurus = int((amount * KURUS_PER_LIRA).to_integral_value(ROUND_HALF_UP))
    if price_kurus > MAX_PRICE_KURUS:
        raise TableError(
            "price_too_high",
            f"The price {str(cell)!r} exceeds {MAX_PRICE_KURUS // KURUS_PER_LIRA} TL.",
            value=str(cell),
        )
    return price_kurus


def is_split_price(text: str, next_text: str) -> bool:
    """Return whether two adjacent cells form one price when a comma joins them."""
    return next_text[:1].isdigit() and _parse_amount(f"{text},{next_text}") is not None


def _parse_amount(text: str) -> Decimal | None:
    if len(text) > MAX_PRICE_TEXT_LENGTH:
        return None
    if fold_text(text) in FREE_WORDS:
        return Decimal(0)
    unsigned_text, sign_count = re.subn(r"^(₺?)\s*[-−]\s*", r"\1", text.lower())
    match = AMOUNT_PATTERN.fullmatch(CURRENCY_PATTERN.sub("", unsigned_text))
    if match is None:
        return None
    lira_digits = re.sub(r"\D", "", match["lira"])
    amount = Decimal(f"{lira_digits}.{match['kurus'] or 0}")
    return -amount if sign_count else amount
