from collections.abc import Sequence
from itertools import pairwise
from operator import itemgetter
from typing import Any

from rest_framework import serializers

from apps.common.opening_hours import OpeningHours, TimeInterval, spans_midnight

TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
MAX_INTERVALS_PER_DAY = 12
MAX_OVERRIDE_COUNT = 60


class TimeIntervalSerializer(serializers.Serializer):
    open = serializers.RegexField(TIME_PATTERN)
    close = serializers.RegexField(TIME_PATTERN)


class WeeklyIntervalSerializer(TimeIntervalSerializer):
    day = serializers.IntegerField(min_value=0, max_value=6)


class DateOverrideSerializer(serializers.Serializer):
    date = serializers.DateField()
    intervals = serializers.ListField(
        child=TimeIntervalSerializer(), max_length=MAX_INTERVALS_PER_DAY
    )


class OpeningHoursSerializer(serializers.Serializer):
    """Validates to an `OpeningHours` value, sorted and ready for a JSONField."""

    weekly = serializers.ListField(
        child=WeeklyIntervalSerializer(), max_length=7 * MAX_INTERVALS_PER_DAY
    )
    overrides = serializers.ListField(child=DateOverrideSerializer(), max_length=MAX_OVERRIDE_COUNT)

    def validate(self, attrs: dict[str, Any]) -> OpeningHours:
        weekly = sorted(attrs["weekly"], key=itemgetter("day", "open"))
        for day in range(7):
            _check_no_overlap([item for item in weekly if item["day"] == day], f"day {day}")

        hours: OpeningHours = {"weekly": weekly, "overrides": []}
        for override in sorted(attrs["overrides"], key=itemgetter("date")):
            iso_date = override["date"].isoformat()
            if hours["overrides"] and hours["overrides"][-1]["date"] == iso_date:
                raise serializers.ValidationError(
                    f"overrides contains {iso_date} twice.", code="duplicate_date"
                )
            intervals = sorted(override["intervals"], key=itemgetter("open"))
            _check_no_overlap(intervals, iso_date)
            hours["overrides"].append({"date": iso_date, "intervals": intervals})
        return hours


def _check_no_overlap(sorted_intervals: Sequence[TimeInterval], day_label: str) -> None:
    for earlier, later in pairwise(sorted_intervals):
        if spans_midnight(earlier) or later["open"] < earlier["close"]:
            raise serializers.ValidationError(
                f"The intervals of {day_label} overlap at {later['open']}.",
                code="overlapping_intervals",
            )
