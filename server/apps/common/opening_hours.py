"""Opening hours of venues and places, as stored in JSON and sent to the app.

Times are "HH:mm" in the city's time zone and `day` 0 is Sunday. An interval whose `close` is not
after its `open` ends on the next day, so equal times mean 24 hours.
"""

from datetime import date, datetime, timedelta
from typing import TypedDict


class TimeInterval(TypedDict):
    open: str
    close: str


class WeeklyInterval(TimeInterval):
    day: int


class DateOverride(TypedDict):
    """Replaces the intervals that start on `date`. Empty `intervals` means closed."""

    date: str
    intervals: list[TimeInterval]


class OpeningHours(TypedDict):
    weekly: list[WeeklyInterval]
    overrides: list[DateOverride]


def build_empty_opening_hours() -> OpeningHours:
    return {"weekly": [], "overrides": []}


def is_open_at(hours: OpeningHours, city_datetime: datetime) -> bool:
    """Return whether an interval covers `city_datetime`. Unknown hours give False."""
    time_of_day = city_datetime.strftime("%H:%M")
    today = city_datetime.date()
    is_covered_by_today = any(
        interval["open"] <= time_of_day
        and (spans_midnight(interval) or time_of_day < interval["close"])
        for interval in _get_intervals(hours, today)
    )
    return is_covered_by_today or any(
        spans_midnight(interval) and time_of_day < interval["close"]
        for interval in _get_intervals(hours, today - timedelta(days=1))
    )


def spans_midnight(interval: TimeInterval) -> bool:
    return interval["close"] <= interval["open"]


def _get_intervals(hours: OpeningHours, start_date: date) -> list[TimeInterval]:
    for override in hours["overrides"]:
        if override["date"] == start_date.isoformat():
            return override["intervals"]
    day = start_date.isoweekday() % 7
    return [interval for interval in hours["weekly"] if interval["day"] == day]
