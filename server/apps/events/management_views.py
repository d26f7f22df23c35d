"""The routes of the business console, and of the editor console for city events."""

from django.db.models import Q, QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView
from apps.businesses.api import BusinessView
from apps.common.content_fields import PeriodQuerySerializer
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.requests import validate_body, validate_query
from apps.common.responses import Created, Ok
from apps.events.models import Event
from apps.events.schemas import ManagedEvent
from apps.events.selectors import build_managed_event
from apps.events.serializers import EventCreateSerializer, EventUpdateSerializer
from apps.events.services import cancel_event, create_event, update_event


class BusinessEventListView(BusinessView):
    @extend_schema(parameters=[PeriodQuerySerializer])
    def get(self, request: Request, business_id: str) -> Ok[Page[ManagedEvent]]:
        return Ok(_paginate_period(request, self.business.events.all()))

    @extend_schema(request=EventCreateSerializer)
    def post(self, request: Request, business_id: str) -> Created[ManagedEvent]:
        body = validate_body(request, EventCreateSerializer)
        event = create_event(user=self.user, business=self.business, **body)
        return Created(build_managed_event(event))


class BusinessEventView(BusinessView):
    @extend_schema(request=EventUpdateSerializer)
    def put(self, request: Request, business_id: str, event_id: str) -> Ok[ManagedEvent]:
        event = self.business.events.get(id=event_id)
        body = validate_body(request, EventUpdateSerializer)
        return Ok(build_managed_event(update_event(user=self.user, event=event, **body)))


class BusinessEventCancelView(BusinessView):
    @extend_schema(request=None)
    def post(self, request: Request, business_id: str, event_id: str) -> Ok[ManagedEvent]:
        event = self.business.events.get(id=event_id)
        return Ok(build_managed_event(cancel_event(user=self.user, event=event)))


class CityEventListView(AdminView):
    @extend_schema(parameters=[PeriodQuerySerializer])
    def get(self, request: Request) -> Ok[Page[ManagedEvent]]:
        return Ok(_paginate_period(request, Event.objects.filter(business=None)))

    @extend_schema(request=EventCreateSerializer)
    def post(self, request: Request) -> Created[ManagedEvent]:
        body = validate_body(request, EventCreateSerializer)
        return Created(build_managed_event(create_event(user=self.user, business=None, **body)))


class CityEventView(AdminView):
    @extend_schema(request=EventUpdateSerializer)
    def put(self, request: Request, event_id: str) -> Ok[ManagedEvent]:
        event = Event.objects.get(business=None, id=event_id)
        body = validate_body(request, EventUpdateSerializer)
        return Ok(build_managed_event(update_event(user=self.user, event=event, **body)))


class CityEventCancelView(AdminView):
    @extend_schema(request=None)
    def post(self, request: Request, event_id: str) -> Ok[ManagedEvent]:
        event = Event.objects.get(business=None, id=event_id)
        return Ok(build_managed_event(cancel_event(user=self.user, event=event)))


def _paginate_period(request: Request, events: QuerySet[Event]) -> Page[ManagedEvent]:
    """Cancelled events are in the past list."""
    is_current = validate_query(request, PeriodQuerySerializer)["period"] == "current"
    current_filter = Q(is_cancelled=False, ends_at__gt=timezone.now())
    return paginate(
        events.filter(current_filter if is_current else ~current_filter),
        ordering=("starts_at" if is_current else "-starts_at", "id"),
        cursor=get_cursor(request),
        build_results=lambda rows: [build_managed_event(event) for event in rows],
    )
