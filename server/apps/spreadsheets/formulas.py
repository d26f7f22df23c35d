"""Reversible escaping of CSV text that a spreadsheet program would evaluate as a formula."""

import re

# Leading apostrophes are part of the pattern so that escaping stays reversible for "'=1".
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@]")


def is_formula_like(text: str) -> bool:
    return FORMULA_PATTERN.match(text) is not None


def escape_formula(text: str) -> str:
    return f"'{text}" if is_formula_like(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and is_formula_like(text) else text
