from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.common.pagination import Page, get_cursor
from apps.common.requests import get_installation_id, validate_body, validate_query
from apps.common.responses import Ok
from apps.discovery.catalog import get_catalog
from apps.discovery.event_days import get_event_days
from apps.discovery.feed import build_feed
from apps.discovery.nearby import NearbyFilters, get_pin_target, list_map_pins, list_nearby
from apps.discovery.places import list_places
from apps.discovery.schemas import (
    Feed,
    LocationTarget,
    MapPins,
    NearbyPage,
    SearchResults,
    SearchTab,
)
from apps.discovery.search import ProductFilters, search_city
from apps.discovery.serializers import (
    FeedQuerySerializer,
    MapPinsQuerySerializer,
    NearbyQuerySerializer,
    SearchQuerySerializer,
    SearchSerializer,
)
from apps.events.schemas import EventDays
from apps.events.serializers import EventRangeSerializer
from apps.places.schemas import PlaceSummary
from apps.places.serializers import PlaceQuerySerializer
from apps.stories.schemas import StoryGroups
from apps.stories.selectors import build_story_ring
from apps.stories.serializers import StoryQuerySerializer


class FeedView(PublicView):
    """Everything on Home. A guest's deck is seeded by the X-Installation-Id header."""

    @extend_schema(parameters=[FeedQuerySerializer])
    def get(self, request: Request) -> Ok[Feed]:
        values = validate_query(request, FeedQuerySerializer)
        return Ok(
            build_feed(
                user=self.viewer,
                installation_id=get_installation_id(request),
                guest_interests=values.get("interests", ()),
            )
        )


class StoryGroupListView(PublicView):
    @extend_schema(parameters=[StoryQuerySerializer])
    def get(self, request: Request) -> Ok[StoryGroups]:
        venue_ids = validate_query(request, StoryQuerySerializer).get("venue_ids")
        groups = get_catalog().story_groups
        if venue_ids:
            groups = [group for group in groups if group["venue"]["id"] in venue_ids]
        return Ok({"results": build_story_ring(groups, self.viewer.id if self.viewer else None)})


class EventDaysView(PublicView):
    @extend_schema(parameters=[EventRangeSerializer])
    def get(self, request: Request) -> Ok[EventDays]:
        """The dates to mark on the calendar."""
        days = get_event_days(**validate_query(request, EventRangeSerializer))
        return Ok({"days": days})


class PlaceListView(PublicView):
    @extend_schema(parameters=[PlaceQuerySerializer])
    def get(self, request: Request) -> Ok[Page[PlaceSummary]]:
        query = validate_query(request, PlaceQuerySerializer)
        return Ok(list_places(cursor=get_cursor(request), **query))


class NearbyView(PublicView):
    """Venues and places, nearest first; without a position, around the city centre by name."""

    @extend_schema(parameters=[NearbyQuerySerializer])
    def get(self, request: Request) -> Ok[NearbyPage]:
        values = validate_query(request, NearbyQuerySerializer)
        offset = int(values.pop("cursor", 0))
        return Ok(list_nearby(NearbyFilters(**values), offset=offset))


class MapPinsView(PublicView):
    """Every venue and place in the radius, unpaginated, for the app to cluster."""

    @extend_schema(parameters=[MapPinsQuerySerializer])
    def get(self, request: Request) -> Ok[MapPins]:
        return Ok(list_map_pins(NearbyFilters(**validate_query(request, MapPinsQuerySerializer))))


class MapPinView(PublicView):
    def get(self, request: Request, pin_id: str) -> Ok[LocationTarget]:
        return Ok(get_pin_target(pin_id))


class SearchView(PublicView):
    @extend_schema(parameters=[SearchQuerySerializer])
    def get(self, request: Request) -> Ok[SearchResults]:
        """The first page of every tab, or one page of `tab`."""
        # Ignoring the parameter would return products that the caller believes are filtered.
        if "excluded_allergens" in request.query_params:
            raise ValidationError({"excluded_allergens": "Send it in a POST body."})
        return Ok(_run_search(validate_query(request, SearchQuerySerializer)))

    @extend_schema(request=SearchSerializer)
    def post(self, request: Request) -> Ok[SearchResults]:
        """The same search with allergen exclusions, which are health data and stay out of URLs."""
        return Ok(_run_search(validate_body(request, SearchSerializer)))


def _run_search(values: dict[str, Any]) -> SearchResults:
    return search_city(
        values["q"],
        tab=SearchTab(values["tab"]) if "tab" in values else None,
        offset=int(values.get("cursor", 0)),
        filters=ProductFilters(
            order=values["order"],
            origin=(values["lat"], values["lng"]) if "lat" in values else None,
            open_now=values["open_now"],
            excluded_allergens=frozenset(values.get("excluded_allergens", ())),
        ),
    )
