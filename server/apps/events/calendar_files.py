"""iCalendar (RFC 5545) files for one event and for the city's feed."""

from collections.abc import Iterable
from datetime import UTC, timedelta
from urllib.parse import urlsplit

import icalendar
from django.conf import settings
from django.utils import timezone

from apps.events.models import Event
from apps.events.periods import get_first_day, get_last_day


def render_calendar(events: Iterable[Event], name: str | None = None) -> bytes:
    """Pass `name` only for a feed: calendar apps import a named file as a new calendar."""
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Damga//Events//TR")
    calendar.add("version", "2.0")
    if name:
        calendar.add("x-wr-calname", name)
    for event in events:
        calendar.add_component(_build_component(event))
    return bytes(calendar.to_ical())


def _build_component(event: Event) -> icalendar.Event:
    component = icalendar.Event()
    component.add("uid", f"{event.id}@{urlsplit(settings.PUBLIC_BASE_URL).hostname}")
    component.add("dtstamp", timezone.now())
    component.add("sequence", event.version - 1)
    component.add("status", "CANCELLED" if event.is_cancelled else "CONFIRMED")
    component.add("summary", event.title)
    component.add("description", event.description)
    component.add("location", ", ".join(filter(None, [event.venue_name, event.address])))
    component.add("geo", (event.lat, event.lng))
    component.add("url", f"{settings.PUBLIC_BASE_URL}/events/{event.id}")
    if event.is_all_day:
        component.add("dtstart", get_first_day(event.starts_at))
        component.add("dtend", get_last_day(event.ends_at) + timedelta(days=1))
    else:
        component.add("dtstart", event.starts_at.astimezone(UTC))
        component.add("dtend", event.ends_at.astimezone(UTC))
    return component
