"""Request fields shared by events, campaigns and stories."""

from datetime import date, datetime
from typing import Any

from rest_framework import serializers

MIN_YEAR = 2000
MAX_YEAR = 2100


def validate_year(value: date) -> None:
    """Refuse the extreme years in which date arithmetic overflows."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(
            f"The year must be between {MIN_YEAR} and {MAX_YEAR}.", code="invalid"
        )


class CalendarDateField(serializers.DateField):
    def __init__(self, **options: Any) -> None:
        super().__init__(validators=[validate_year], **options)


class InstantField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        # Validators run too late: the conversion itself overflows in year 1.
        validate_year(value)
        return super().enforce_timezone(value)


class PeriodQuerySerializer(serializers.Serializer):
    period = serializers.ChoiceField(["current", "past"], default="current")
