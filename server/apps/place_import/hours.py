"""Parses a place's daily hours and closed days into weekly opening hours."""

import re

from apps.common.opening_hours import OpeningHours, TimeInterval
from apps.common.text import split_folded_words
from apps.spreadsheets.tables import TableError

# Indexed by day, where 0 is Sunday.
DAY_NAMES = [
    ("pazar", "paz", "sunday", "sundays", "sun"),
    ("pazartesi", "pzt", "monday", "mondays", "mon"),
    ("sali", "sal", "tuesday", "tuesdays", "tue"),
    ("carsamba", "car", "wednesday", "wednesdays", "wed"),
    ("persembe", "per", "thursday", "thursdays", "thu"),
    ("cuma", "cum", "friday", "fridays", "fri"),
    ("cumartesi", "cmt", "saturday", "saturdays", "sat"),
]
DAYS_BY_NAME = {name: day for day, names in enumerate(DAY_NAMES) for name in names}
IGNORED_DAY_WORDS = {"ve", "and", "yok", "none", "kapali", "closed", "gunu", "gunleri"}
ALL_DAY_PHRASES = {"24 saat", "24 saat acik", "7 24", "24 7", "24 hours"}
TIME_PATTERN = r"([01]?[0-9]|2[0-4])[:.]([0-5][0-9])"
INTERVAL_PATTERN = re.compile(rf"{TIME_PATTERN}\s*[-–—]\s*{TIME_PATTERN}")
DAY_RANGE_PATTERN = re.compile(r"\w\s*[-–—]\s*\w")


def parse_opening_hours(hours_text: str, closed_days_text: str) -> OpeningHours | None:
    """Return None if `hours_text` is empty: the hours are then unknown."""
    closed_days = _parse_days(closed_days_text)
    if not hours_text:
        if closed_days:
            raise TableError("missing_hours", "Closed days are given, but the hours are empty.")
        return None
    intervals = [_parse_interval(text.strip()) for text in re.split("[,;]", hours_text)]
    return {
        "weekly": [
            {"day": day, **interval}
            for day in range(len(DAY_NAMES))
            if day not in closed_days
            for interval in intervals
        ],
        "overrides": [],
    }


def _parse_interval(text: str) -> TimeInterval:
    if " ".join(split_folded_words(text)) in ALL_DAY_PHRASES:
        return {"open": "00:00", "close": "00:00"}
    match = INTERVAL_PATTERN.fullmatch(text)
    if match is None:
        raise TableError("invalid_hours", f"The hours {text!r} are not of the form 09:00-17:00.")
    open_hour, open_minute, close_hour, close_minute = match.groups()
    return {
        "open": f"{int(open_hour) % 24:02}:{open_minute}",
        "close": f"{int(close_hour) % 24:02}:{close_minute}",
    }


def _parse_days(text: str) -> set[int]:
    words = set(split_folded_words(text)) - IGNORED_DAY_WORDS
    if DAY_RANGE_PATTERN.search(text) or not words <= DAYS_BY_NAME.keys():
        raise TableError("invalid_days", f"{text!r} is not a comma-separated list of weekdays.")
    return {DAYS_BY_NAME[word] for word in words}
