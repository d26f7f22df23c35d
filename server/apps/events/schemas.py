from datetime import date, datetime
from typing import TypedDict

from apps.businesses.schemas import VenueReference
from apps.events.models import EventType
from apps.uploads.schemas import Image


class EventSummary(TypedDict):
    """`first_day` and `last_day` are the city dates that the event overlaps, inclusive."""

    id: str
    business_id: str | None
    title: str
    type: EventType
    starts_at: datetime
    ends_at: datetime
    first_day: date
    last_day: date
    is_all_day: bool
    is_cancelled: bool
    venue_name: str
    lat: float
    lng: float
    photo: Image | None


class EventDetail(EventSummary):
    description: str
    address: str
    organizer: VenueReference | None


class ManagedEvent(EventSummary):
    """An event as its editor sees it. The schedule fields match the request's."""

    version: int
    description: str
    address: str
    start_date: date
    start_time: str | None
    end_date: date
    end_time: str | None


class EventDays(TypedDict):
    days: list[date]
