"""What the catalog keeps of each public object, and the queries that load it."""

import math
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from functools import lru_cache
from typing import Any, Unpack

from django.db.models import Q
from orjson import Fragment

from apps.businesses import selectors as venues
from apps.campaigns import selectors as campaigns
from apps.common.geometry import Point, convert_to_point
from apps.common.interests import Interest
from apps.common.opening_hours import OpeningHours, WeeklyInterval
from apps.common.renderers import encode_json
from apps.common.targets import TargetType
from apps.discovery.interests import get_interests
from apps.discovery.schemas import MapPin
from apps.events import selectors as events
from apps.guides import summaries as guides
from apps.places import selectors as places
from apps.places.models import Place


@dataclass(frozen=True, kw_only=True, slots=True)
class Listing:
    """`summary` is encoded JSON, which the renderer copies through. Times are POSIX timestamps."""

    type: TargetType
    id: str
    summary: Any
    business_id: str | None = None
    # A venue's category, a place's kind or an event's type.
    category: str | None = None
    interests: tuple[Interest, ...] = ()
    rating_average: float = 0
    rating_count: int = 0
    starts_at: float = -math.inf
    ends_at: float = math.inf

    def build_target(self) -> Any:
        """Return the member of the `Target` union for `type`."""
        return {"type": self.type.value, "summary": self.summary}


@dataclass(frozen=True, kw_only=True, slots=True)
class Location(Listing):
    """A venue or a place. `pin` is an encoded `MapPin`."""

    sort_key: str
    point: Point
    opening_hours: OpeningHours
    pin: Any


def load_venues(condition: Q) -> Iterator[Location]:
    businesses = venues.get_listed_businesses().filter(condition)
    for row in businesses.values(*venues.SUMMARY_COLUMNS, "sort_key", "description"):
        interests = get_interests(row["category"], f"{row['name']} {row['description']}")
        summary = venues.build_summary_from_row(row)
        yield _build_location(TargetType.VENUE, row, summary, interests)


def load_places(condition: Q) -> Iterator[Location]:
    for row in Place.objects.filter(condition).values(*places.SUMMARY_COLUMNS):
        interests = get_interests(row["kind"], row["name"])
        summary = places.build_place_summary(row)
        yield _build_location(
            TargetType.PLACE, {**row, "category": row["kind"]}, summary, interests
        )


def load_events(condition: Q) -> Iterator[Listing]:
    for row in events.get_current_events().filter(condition).values(*events.SUMMARY_COLUMNS):
        yield Listing(
            type=TargetType.EVENT,
            id=row["id"],
            summary=_encode_fragment(events.build_event_summary(row)),
            business_id=row["business_id"],
            category=row["type"],
            interests=get_interests(row["type"], row["title"]),
            starts_at=row["starts_at"].timestamp(),
            ends_at=row["ends_at"].timestamp(),
        )


def load_campaigns(condition: Q) -> Iterator[Listing]:
    rows = campaigns.get_public_campaigns().filter(condition).values(*campaigns.SUMMARY_COLUMNS)
    for row in rows:
        yield Listing(
            type=TargetType.CAMPAIGN,
            id=row["id"],
            summary=_encode_fragment(campaigns.build_campaign_summary(row)),
            business_id=row["business_id"],
            starts_at=row["starts_at"].timestamp(),
            ends_at=row["ends_at"].timestamp(),
        )


def load_guides(condition: Q) -> Iterator[Listing]:
    for row in guides.get_published_guides().filter(condition).values(*guides.SUMMARY_COLUMNS):
        yield Listing(
            type=TargetType.GUIDE,
            id=row["id"],
            summary=_encode_fragment(guides.build_guide_summary(row)),
            starts_at=row["published_at"].timestamp(),
        )


def _build_location(
    target_type: TargetType,
    row: Mapping[str, Any],
    summary: object,
    interests: tuple[Interest, ...],
) -> Location:
    pin = MapPin(
        id=row["id"], name=row["name"], category=row["category"], lat=row["lat"], lng=row["lng"]
    )
    return Location(
        type=target_type,
        id=row["id"],
        summary=_encode_fragment(summary),
        interests=interests,
        rating_average=row["rating_average"] or 0,
        rating_count=row["rating_count"],
        category=row["category"],
        sort_key=row["sort_key"],
        point=convert_to_point(row["lat"], row["lng"]),
        opening_hours=_share_opening_hours(row["opening_hours"]),
        pin=_encode_fragment(pin),
    )


def _share_opening_hours(hours: OpeningHours) -> OpeningHours:
    """Equal intervals become one object, because a venue's own copies take 3 KB."""
    weekly = [_build_interval(**interval) for interval in hours["weekly"]]
    return {"weekly": weekly, "overrides": hours["overrides"]}


@lru_cache(maxsize=2_000)
def _build_interval(**interval: Unpack[WeeklyInterval]) -> WeeklyInterval:
    return interval


def _encode_fragment(value: object) -> Fragment:
    # Copying drops the spare capacity of orjson's output buffer, which a cache would retain.
    return Fragment(bytes(memoryview(encode_json(value))))
