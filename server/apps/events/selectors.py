from collections.abc import Iterable, Mapping
from datetime import date
from typing import Any

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.businesses.models import BusinessStatus
from apps.businesses.selectors import build_venue_reference
from apps.common.city_time import convert_to_city_time
from apps.events.models import Event
from apps.events.periods import build_period, get_first_day, get_last_day
from apps.events.schemas import EventDetail, EventSummary, ManagedEvent
from apps.uploads.selectors import build_image

SUMMARY_COLUMNS = (
    "id",
    "business_id",
    "title",
    "type",
    "starts_at",
    "ends_at",
    "is_all_day",
    "is_cancelled",
    "venue_name",
    "lat",
    "lng",
    "photo_id",
)


def get_public_events() -> QuerySet[Event]:
    """City events and those of listed businesses, cancelled and past ones included."""
    return Event.objects.filter(Q(business=None) | Q(business__status=BusinessStatus.APPROVED))


def get_current_events() -> QuerySet[Event]:
    """Public events that have not ended and are not cancelled."""
    return get_public_events().filter(is_cancelled=False, ends_at__gt=timezone.now())


def get_events_between(
    start_date: date, end_date: date, event_type: str | None = None
) -> QuerySet[Event]:
    """Current events that overlap the city dates `start_date` to `end_date`, inclusive."""
    period = build_period(start_date, end_date)
    events = get_public_events().filter(
        is_cancelled=False,
        starts_at__lt=period.ends_at,
        ends_at__gt=max(period.starts_at, timezone.now()),
    )
    return events.filter(type=event_type) if event_type else events


def get_event_summaries(event_ids: Iterable[str]) -> dict[str, EventSummary]:
    """Map IDs to summaries of public events in one query, cancelled and past ones included."""
    rows = get_public_events().filter(id__in=event_ids).values(*SUMMARY_COLUMNS)
    return {row["id"]: build_event_summary(row) for row in rows}


def get_event_detail(event_id: str) -> EventDetail:
    event = get_object_or_404(get_public_events().select_related("business"), id=event_id)
    return {
        **build_event_summary(vars(event)),
        "description": event.description,
        "address": event.address,
        "organizer": build_venue_reference(event.business) if event.business else None,
    }


def build_event_summary(row: Mapping[str, Any]) -> EventSummary:
    """`row` has the keys of `SUMMARY_COLUMNS`."""
    return {
        "id": row["id"],
        "business_id": row["business_id"],
        "title": row["title"],
        "type": row["type"],
        "starts_at": row["starts_at"],
        "ends_at": row["ends_at"],
        "first_day": get_first_day(row["starts_at"]),
        "last_day": get_last_day(row["ends_at"]),
        "is_all_day": row["is_all_day"],
        "is_cancelled": row["is_cancelled"],
        "venue_name": row["venue_name"],
        "lat": row["lat"],
        "lng": row["lng"],
        "photo": build_image(row["photo_id"]),
    }


def build_managed_event(event: Event) -> ManagedEvent:
    starts_at, ends_at = convert_to_city_time(event.starts_at), convert_to_city_time(event.ends_at)
    return {
        **build_event_summary(vars(event)),
        "version": event.version,
        "description": event.description,
        "address": event.address,
        "start_date": starts_at.date(),
        "start_time": None if event.is_all_day else f"{starts_at:%H:%M}",
        "end_date": get_last_day(ends_at) if event.is_all_day else ends_at.date(),
        "end_time": None if event.is_all_day else f"{ends_at:%H:%M}",
    }
