"""A per-process snapshot of the city's public content.

Every write to that content advances the search index's revision in the same transaction. A
request reads the revision and reloads only what changed, so it never serves a stale row.
"""

import threading
from collections.abc import Callable, Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property, lru_cache
from operator import attrgetter
from typing import TypeVar

from django.db.models import Q
from django.utils import timezone

from apps.common.city_time import get_city_now
from apps.common.geometry import Point
from apps.common.opening_hours import is_open_at
from apps.common.spatial_index import SpatialIndex
from apps.discovery import listings
from apps.discovery.listings import Listing, Location
from apps.search_index.documents import DocumentType
from apps.search_index.revisions import (
    EMPTY_REVISION,
    IndexRevision,
    get_changed_ids,
    get_index_revision,
)
from apps.stories.schemas import StoryGroup
from apps.stories.selectors import load_story_groups, sort_by_latest_story

CATALOG_TYPES = frozenset(DocumentType) - {DocumentType.PRODUCT}

ListingType = TypeVar("ListingType", bound=Listing)


@dataclass(frozen=True, eq=False)
class Catalog:
    """Immutable and hashed by identity, so threads share it and caches can use it as a key."""

    venues: dict[str, Location] = field(default_factory=dict)
    places: dict[str, Location] = field(default_factory=dict)
    events: dict[str, Listing] = field(default_factory=dict)
    campaigns: dict[str, Listing] = field(default_factory=dict)
    guides: dict[str, Listing] = field(default_factory=dict)
    # Ordered by latest story.
    story_groups: Sequence[StoryGroup] = ()

    @cached_property
    def locations(self) -> list[Location]:
        """Venues and places in Turkish name order."""
        locations = [*self.venues.values(), *self.places.values()]
        return sorted(locations, key=attrgetter("sort_key", "id"))

    @cached_property
    def spatial_index(self) -> SpatialIndex:
        """Finds indexes into `locations`."""
        return _build_spatial_index(tuple(location.point for location in self.locations))

    @cached_property
    def listings_by_type(self) -> dict[str, Mapping[str, Listing]]:
        return {
            DocumentType.VENUE: self.venues,
            DocumentType.PLACE: self.places,
            DocumentType.EVENT: self.events,
            DocumentType.CAMPAIGN: self.campaigns,
            DocumentType.GUIDE: self.guides,
        }

    def get_open_ids(self) -> frozenset[str]:
        """Return the IDs of the venues and places that are open now."""
        return _get_open_ids_at(self, get_city_now().replace(second=0, microsecond=0))


class CatalogCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._snapshot = (EMPTY_REVISION, Catalog())

    def get_current_catalog(self, revision: IndexRevision | None = None) -> Catalog:
        """Costs one query while nothing has changed, or none if the caller has read `revision`."""
        revision = revision or get_index_revision()
        cached_revision, catalog = self._snapshot
        if revision == cached_revision != EMPTY_REVISION:
            return catalog
        with self._lock:
            return self._refresh_catalog()

    def _refresh_catalog(self) -> Catalog:
        # Read again: another thread may have loaded a later revision meanwhile.
        revision = get_index_revision()
        cached_revision, catalog = self._snapshot
        if revision == EMPTY_REVISION or not revision.is_successor_of(cached_revision):
            catalog = _load_catalog()
        elif revision != cached_revision:
            catalog = _apply_changes(catalog, after=cached_revision)
        self._snapshot = (revision, catalog)
        return catalog


get_catalog = CatalogCache().get_current_catalog


def _load_catalog() -> Catalog:
    return Catalog(
        venues=_index_by_id(listings.load_venues(Q())),
        places=_index_by_id(listings.load_places(Q())),
        events=_index_by_id(listings.load_events(Q())),
        campaigns=_index_by_id(listings.load_campaigns(Q())),
        guides=_index_by_id(listings.load_guides(Q())),
        story_groups=sort_by_latest_story(load_story_groups()),
    )


def _apply_changes(catalog: Catalog, *, after: IndexRevision) -> Catalog:
    changed_ids = get_changed_ids(CATALOG_TYPES, after=after)
    if not changed_ids:
        return catalog
    venue_ids = changed_ids[DocumentType.VENUE]
    return Catalog(
        venues=_reload(catalog.venues, listings.load_venues, venue_ids),
        places=_reload(catalog.places, listings.load_places, changed_ids[DocumentType.PLACE]),
        events=_reload(
            catalog.events, listings.load_events, changed_ids[DocumentType.EVENT], venue_ids
        ),
        campaigns=_reload(
            catalog.campaigns,
            listings.load_campaigns,
            changed_ids[DocumentType.CAMPAIGN],
            venue_ids,
        ),
        guides=_reload(catalog.guides, listings.load_guides, changed_ids[DocumentType.GUIDE]),
        story_groups=_reload_story_groups(catalog.story_groups, venue_ids),
    )


def _reload(
    current: dict[str, ListingType],
    load_listings: Callable[[Q], Iterable[ListingType]],
    ids: Collection[str],
    business_ids: Collection[str] = (),
) -> dict[str, ListingType]:
    """Return `current` with the listings that have `ids` or `business_ids` read again."""
    if not ids and not business_ids:
        return current
    condition = Q(id__in=ids) | Q(business_id__in=business_ids) if business_ids else Q(id__in=ids)
    unchanged = (
        listing
        for listing in current.values()
        if listing.id not in ids and listing.business_id not in business_ids
    )
    return _index_by_id([*unchanged, *load_listings(condition)])


def _reload_story_groups(
    current: Sequence[StoryGroup], venue_ids: Collection[str]
) -> Sequence[StoryGroup]:
    if not venue_ids:
        return current
    now = timezone.now()
    unchanged = (
        group
        for group in current
        if group["venue"]["id"] not in venue_ids and now < group["stories"][-1]["expires_at"]
    )
    return sort_by_latest_story([*unchanged, *load_story_groups(venue_ids)])


def _index_by_id(loaded_listings: Iterable[ListingType]) -> dict[str, ListingType]:
    return {listing.id: listing for listing in loaded_listings}


@lru_cache(maxsize=1)
def _build_spatial_index(points: tuple[Point, ...]) -> SpatialIndex:
    """Cached, because most changes to the catalog move nothing."""
    return SpatialIndex(points)


@lru_cache(maxsize=1)
def _get_open_ids_at(catalog: Catalog, city_minute: datetime) -> frozenset[str]:
    return frozenset(
        location.id
        for location in catalog.locations
        if is_open_at(location.opening_hours, city_minute)
    )
