from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, strategies

from apps.common.opening_hours import is_open_at

WEEK_START = datetime(2027, 1, 10, tzinfo=ZoneInfo("Europe/Istanbul"))  # A Sunday.
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY

# Whole hours make an instant fall on an interval's edge often.
day_minutes = strategies.integers(0, 23).map(lambda hour: hour * 60) | strategies.integers(
    0, MINUTES_PER_DAY - 1
)
days = strategies.integers(0, 6)
week_minutes = strategies.builds(
    lambda day, minute: day * MINUTES_PER_DAY + minute, days, day_minutes
)
schedules = strategies.lists(strategies.tuples(days, day_minutes, day_minutes), max_size=10)


def format_minute(day_minute):
    return f"{time(*divmod(day_minute, 60)):%H:%M}"


def build_hours(schedule, closed_dates=()):
    return {
        "weekly": [
            {"day": day, "open": format_minute(start), "close": format_minute(end)}
            for day, start, end in schedule
        ],
        "overrides": [{"date": day.isoformat(), "intervals": []} for day in closed_dates],
    }


def list_open_minutes(schedule):
    """Return each minute of the week that an interval covers."""
    return {
        (day * MINUTES_PER_DAY + start + offset) % MINUTES_PER_WEEK
        for day, start, end in schedule
        for offset in range((end - start) % MINUTES_PER_DAY or MINUTES_PER_DAY)
    }


@given(schedules, week_minutes, strategies.integers(-60, 60))
def test_open_exactly_in_the_minutes_that_an_interval_covers(schedule, week_minute, week_offset):
    instant = WEEK_START + timedelta(weeks=week_offset, minutes=week_minute)

    assert is_open_at(build_hours(schedule), instant) == (
        week_minute in list_open_minutes(schedule)
    )


@given(schedules, days, week_minutes)
def test_closed_date_removes_only_the_intervals_that_start_on_it(schedule, closed_day, week_minute):
    instant = WEEK_START + timedelta(minutes=week_minute)
    # The latest such date, since an interval from last Saturday can cover this Sunday.
    closed_date = instant.date() - timedelta(days=(instant.isoweekday() - closed_day) % 7)
    remaining_schedule = [interval for interval in schedule if interval[0] != closed_day]

    is_open = is_open_at(build_hours(schedule, [closed_date]), instant)

    assert is_open == (week_minute in list_open_minutes(remaining_schedule))
