"""Conversion between city calendar dates and the instants that events store."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from apps.common.city_time import convert_to_city_time, get_day_start


@dataclass(frozen=True)
class EventPeriod:
    starts_at: datetime
    ends_at: datetime
    is_all_day: bool = False


def build_period(
    start_date: date, end_date: date, start_time: time | None = None, end_time: time | None = None
) -> EventPeriod:
    """Without both times, the period covers `start_date` to `end_date` inclusive."""
    if start_time is None or end_time is None:
        return EventPeriod(
            get_day_start(start_date),
            get_day_start(end_date + timedelta(days=1)),
            is_all_day=True,
        )
    time_zone = get_day_start(start_date).tzinfo
    return EventPeriod(
        datetime.combine(start_date, start_time, time_zone),
        datetime.combine(end_date, end_time, time_zone),
    )


def get_first_day(starts_at: datetime) -> date:
    return convert_to_city_time(starts_at).date()


def get_last_day(ends_at: datetime) -> date:
    """`ends_at` is exclusive, so an event that ends at midnight does not reach the next day."""
    return convert_to_city_time(ends_at - timedelta(microseconds=1)).date()
