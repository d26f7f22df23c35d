"""The public event routes."""

from datetime import timedelta

from django.conf import settings
from django.core.cache import cache
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.requests import validate_query
from apps.common.responses import Ok
from apps.events import selectors
from apps.events.calendar_files import render_calendar
from apps.events.schemas import EventDetail, EventSummary
from apps.events.serializers import EventRangeSerializer

CALENDAR_CONTENT_TYPE = "text/calendar; charset=utf-8"
CALENDAR_RESPONSES = {(200, "text/calendar"): str}
FEED_HISTORY = timedelta(days=7)
FEED_MAX_EVENT_COUNT = 1000
FEED_CACHE_SECONDS = 300


class EventListView(PublicView):
    @extend_schema(parameters=[EventRangeSerializer])
    def get(self, request: Request) -> Ok[Page[EventSummary]]:
        """Events that overlap the date range and have not ended, by start."""
        events = selectors.get_events_between(**validate_query(request, EventRangeSerializer))
        return Ok(
            paginate(
                events.values(*selectors.SUMMARY_COLUMNS),
                ordering=("starts_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda rows: [selectors.build_event_summary(row) for row in rows],
            )
        )


class EventView(PublicView):
    def get(self, request: Request, event_id: str) -> Ok[EventDetail]:
        return Ok(selectors.get_event_detail(event_id))


class EventCalendarView(PublicView):
    @extend_schema(responses=CALENDAR_RESPONSES)
    def get(self, request: Request, event_id: str) -> HttpResponse:
        event = get_object_or_404(selectors.get_public_events(), id=event_id)
        return HttpResponse(render_calendar([event]), content_type=CALENDAR_CONTENT_TYPE)


class CityCalendarView(PublicView):
    @extend_schema(responses=CALENDAR_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        """The subscription feed. Cancelled events stay in it, so that subscribers are updated."""
        content = cache.get_or_set("events:city_calendar", _render_city_feed, FEED_CACHE_SECONDS)
        return HttpResponse(content, content_type=CALENDAR_CONTENT_TYPE)


def _render_city_feed() -> bytes:
    events = selectors.get_public_events().filter(ends_at__gt=timezone.now() - FEED_HISTORY)
    return render_calendar(
        events.order_by("starts_at", "id")[:FEED_MAX_EVENT_COUNT],
        name=f"Damga {settings.CITY_NAME}",
    )
