"""Parsers for the text, integer and yes/no cells of a menu file. An empty cell gives None."""

import re

from apps.common.text import split_folded_words
from apps.spreadsheets.tables import TableError

TRUE_WORDS = {"evet", "var", "e", "x", "1", "icerir", "dogru", "yes", "y", "true"}
FALSE_WORDS = {"hayir", "yok", "h", "0", "icermez", "yanlis", "no", "n", "false"}
EMPTY_MARKS = {"", "-", "–", "—"}
INTEGER_PATTERN = re.compile(
    r"(?P<digits>[0-9]{1,2}[.,][0-9]{3}|[0-9]{1,6})(?:[.,]0{1,2})?"
    r"\s*(?:kcal|cal|kalori|dk\.?|dakika|min|minutes|kişi|kişilik|people)?",
    re.IGNORECASE,
)


def check_text_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise TableError(
            "text_too_long",
            f"The text {text[:20]!r}… is longer than {max_length} characters.",
            value=text[:20],
            max_length=max_length,
        )
    return text


def parse_label(text: str, max_length: int) -> str:
    """Return `text` on one line with single spaces."""
    return check_text_length(" ".join(text.split()), max_length)


def parse_paragraph(text: str, max_length: int) -> str | None:
    return check_text_length(text, max_length) or None


def parse_integer(text: str, minimum: int, maximum: int) -> int | None:
    if text in EMPTY_MARKS:
        return None
    match = INTEGER_PATTERN.fullmatch(text)
    number = int(re.sub(r"\D", "", match["digits"])) if match else None
    if number is None or not minimum <= number <= maximum:
        raise TableError(
            "invalid_integer",
            f"{text!r} is not an integer from {minimum} to {maximum}.",
            value=text,
            minimum=minimum,
            maximum=maximum,
        )
    return number


def parse_flag(text: str) -> bool | None:
    if text in EMPTY_MARKS:
        return None
    word = " ".join(split_folded_words(text))
    if word not in TRUE_WORDS | FALSE_WORDS:
        raise TableError("invalid_flag", f"{text!r} is neither yes nor no.", value=text)
    return word in TRUE_WORDS
