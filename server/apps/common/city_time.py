"""Dates in the city's time zone, which is Django's TIME_ZONE."""

from datetime import date, datetime, time

from django.utils import timezone


def get_city_now() -> datetime:
    return convert_to_city_time(timezone.now())


def get_city_today() -> date:
    return get_city_now().date()


def convert_to_city_time(instant: datetime) -> datetime:
    return instant.astimezone(timezone.get_default_timezone())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, timezone.get_default_timezone())
