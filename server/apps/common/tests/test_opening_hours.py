from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from apps.common.opening_hours import build_empty_opening_hours, is_open_at
from apps.common.opening_hours_serializers import OpeningHoursSerializer


def build_january_time(day_of_month, *time_parts):
    """11 January 2027 is a Monday."""
    return datetime(2027, 1, day_of_month, *time_parts, tzinfo=ZoneInfo("Europe/Istanbul"))


def build_hours(*weekly, overrides=()):
    return {
        "weekly": [{"day": day, "open": start, "close": end} for day, start, end in weekly],
        "overrides": list(overrides),
    }


def test_interval_that_spans_midnight_covers_a_closed_day():
    assert is_open_at(build_hours((1, "19:00", "04:00")), build_january_time(12, 2))


@pytest.mark.parametrize(("day_of_month", "expected"), [(15, False), (17, True), (18, False)])
def test_early_morning_belongs_to_the_previous_day(day_of_month, expected):
    hours = build_hours((5, "18:00", "02:00"), (6, "18:00", "02:00"))

    assert is_open_at(hours, build_january_time(day_of_month, 1)) is expected


def test_gap_between_intervals_is_closed():
    hours = build_hours((1, "12:00", "15:00"), (1, "17:00", "21:00"))

    assert not is_open_at(hours, build_january_time(11, 16))


def test_equal_times_mean_24_hours():
    assert is_open_at(build_hours((1, "00:00", "00:00")), build_january_time(11, 23, 59, 30))


def test_override_replaces_the_weekly_intervals():
    hours = build_hours((1, "09:00", "18:00"), overrides=[{"date": "2027-01-11", "intervals": []}])

    assert not is_open_at(hours, build_january_time(11, 12))


def test_unknown_hours_are_not_reported_as_open():
    assert not is_open_at(build_empty_opening_hours(), build_january_time(11, 12))


def test_serializer_sorts_intervals_and_keeps_dates_as_text():
    overrides = [{"date": "2027-05-19", "intervals": []}]
    serializer = OpeningHoursSerializer(
        data=build_hours((1, "17:00", "21:00"), (1, "12:00", "15:00"), overrides=overrides)
    )

    serializer.is_valid(raise_exception=True)

    assert serializer.validated_data == build_hours(
        (1, "12:00", "15:00"), (1, "17:00", "21:00"), overrides=overrides
    )


@pytest.mark.parametrize(
    "hours",
    [
        build_hours((1, "09:00", "15:00"), (1, "14:00", "21:00")),
        build_hours((1, "09:00", "02:00"), (1, "20:00", "21:00")),
        build_hours((7, "09:00", "15:00")),
        build_hours((1, "24:00", "15:00")),
        build_hours(overrides=[{"date": "2027-05-19", "intervals": []}] * 2),
    ],
    ids=["overlap", "overnight_overlap", "day_out_of_range", "invalid_time", "duplicate_date"],
)
def test_serializer_rejects_invalid_hours(hours):
    assert not OpeningHoursSerializer(data=hours).is_valid()
