from datetime import timedelta
from typing import Any

from rest_framework import serializers

from apps.common.content_fields import CalendarDateField
from apps.common.fields import IdField, LatitudeField, LongitudeField, VersionField
from apps.events.models import EventType
from apps.events.periods import build_period

MAX_DURATION = timedelta(days=366)
MAX_QUERY_RANGE = timedelta(days=62)


class EventRangeSerializer(serializers.Serializer):
    start_date = CalendarDateField()
    end_date = CalendarDateField()
    type = serializers.ChoiceField(EventType.choices, required=False, source="event_type")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not timedelta(0) <= attrs["end_date"] - attrs["start_date"] <= MAX_QUERY_RANGE:
            message = f"end_date must be 0 to {MAX_QUERY_RANGE.days} days after start_date."
            raise serializers.ValidationError({"end_date": message}, code="invalid")
        return attrs


class EventContentSerializer(serializers.Serializer):
    """Dates and times are on the city's clock. Both times are null for an all-day event."""

    title = serializers.CharField(max_length=100)
    description = serializers.CharField(max_length=2000, allow_blank=True)
    type = serializers.ChoiceField(EventType.choices)
    start_date = CalendarDateField()
    start_time = serializers.TimeField(input_formats=["%H:%M"], allow_null=True)
    end_date = CalendarDateField()
    end_time = serializers.TimeField(input_formats=["%H:%M"], allow_null=True)
    venue_name = serializers.CharField(max_length=80)
    address = serializers.CharField(max_length=200, allow_blank=True)
    lat = LatitudeField()
    lng = LongitudeField()
    photo_id = IdField(allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["start_time"] is None) != (attrs["end_time"] is None):
            message = "start_time and end_time must both be set or both be null."
            raise serializers.ValidationError({"end_time": message}, code="required")
        period = build_period(
            *(attrs.pop(name) for name in ("start_date", "end_date", "start_time", "end_time"))
        )
        if period.ends_at <= period.starts_at:
            message = "The end must be after the start."
            raise serializers.ValidationError({"end_date": message}, code="ends_before_start")
        if period.ends_at - period.starts_at > MAX_DURATION:
            message = f"The duration must not exceed {MAX_DURATION.days} days."
            raise serializers.ValidationError({"end_date": message}, code="event_too_long")
        return {**attrs, "period": period}


class EventCreateSerializer(EventContentSerializer):
    id = IdField(required=False, source="event_id")


class EventUpdateSerializer(EventContentSerializer):
    base_version = VersionField()
