"""Venues and places around a position."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

from django.conf import settings
from django.http import Http404

from apps.common.geometry import Point, convert_to_chord_length, convert_to_point
from apps.discovery.catalog import Catalog, get_catalog
from apps.discovery.listings import Location
from apps.discovery.schemas import LocationTarget, MapPins, NearbyPage

PAGE_SIZE = 50


@dataclass(frozen=True, kw_only=True)
class NearbyFilters:
    """Without `lat` and `lng`, the radius is measured from the city centre."""

    radius_km: float
    open_now: bool
    lat: float | None = None
    lng: float | None = None
    category: str | None = None

    @property
    def origin(self) -> Point:
        if self.lat is None or self.lng is None:
            return convert_to_point(settings.CITY_LAT, settings.CITY_LNG)
        return convert_to_point(self.lat, self.lng)


def list_nearby(filters: NearbyFilters, *, offset: int) -> NearbyPage:
    """Order by distance, or by name when `filters` has no position."""
    catalog = get_catalog()
    max_distance = convert_to_chord_length(filters.radius_km)
    indexes: Iterable[int]
    if filters.lat is None:
        indexes = sorted(catalog.spatial_index.list_within(filters.origin, max_distance))
    else:
        indexes = catalog.spatial_index.iterate_nearest(filters.origin, max_distance)
    locations = _filter_locations(catalog, filters, indexes)
    end_index = offset + PAGE_SIZE
    results = [location.build_target() for location in islice(locations, offset, end_index)]
    return {"results": results, "next_cursor": str(end_index) if next(locations, None) else None}


def list_map_pins(filters: NearbyFilters) -> MapPins:
    catalog = get_catalog()
    max_distance = convert_to_chord_length(filters.radius_km)
    indexes = catalog.spatial_index.list_within(filters.origin, max_distance)
    return {"results": [location.pin for location in _filter_locations(catalog, filters, indexes)]}


def get_pin_target(pin_id: str) -> LocationTarget:
    catalog = get_catalog()
    location = catalog.venues.get(pin_id) or catalog.places.get(pin_id)
    if location is None:
        raise Http404(f"No listed venue or place has the ID {pin_id}.")
    target: LocationTarget = location.build_target()
    return target


def _filter_locations(
    catalog: Catalog, filters: NearbyFilters, indexes: Iterable[int]
) -> Iterator[Location]:
    locations: Iterator[Location] = map(catalog.locations.__getitem__, indexes)
    if filters.category:
        locations = (location for location in locations if location.category == filters.category)
    if filters.open_now:
        open_ids = catalog.get_open_ids()
        locations = (location for location in locations if location.id in open_ids)
    return locations
