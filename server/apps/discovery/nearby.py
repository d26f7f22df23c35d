"""Venues and places around a position."""

import math
from dataclasses import dataclass
from itertools import repeat

from django.conf import settings
from django.http import Http404

from apps.discovery.catalog import Catalog, get_catalog
from apps.discovery.geometry import convert_to_chord_length, convert_to_point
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


def list_nearby(filters: NearbyFilters, *, offset: int) -> NearbyPage:
    """Order by distance, or by name when `filters` has no position."""
    catalog = get_catalog()
    distances = _measure_distances(catalog, filters)
    indexes = _filter_indexes(catalog, filters, distances)
    if filters.lat is not None:
        indexes.sort(key=distances.__getitem__)
    end_index = offset + PAGE_SIZE
    return {
        "results": [catalog.locations[index].build_target() for index in indexes[offset:end_index]],
        "next_cursor": str(end_index) if end_index < len(indexes) else None,
    }


def list_map_pins(filters: NearbyFilters) -> MapPins:
    catalog = get_catalog()
    indexes = _filter_indexes(catalog, filters, _measure_distances(catalog, filters))
    return {"results": [catalog.locations[index].pin for index in indexes]}


def get_pin_target(pin_id: str) -> LocationTarget:
    catalog = get_catalog()
    location = catalog.venues.get(pin_id) or catalog.places.get(pin_id)
    if location is None:
        raise Http404(f"No listed venue or place has the ID {pin_id}.")
    target: LocationTarget = location.build_target()
    return target


def _measure_distances(catalog: Catalog, filters: NearbyFilters) -> list[float]:
    """Return the chord length from the origin to each element of `catalog.locations`."""
    if filters.lat is None or filters.lng is None:
        origin = convert_to_point(settings.CITY_LAT, settings.CITY_LNG)
    else:
        origin = convert_to_point(filters.lat, filters.lng)
    return list(map(math.dist, catalog.points, repeat(origin)))


def _filter_indexes(catalog: Catalog, filters: NearbyFilters, distances: list[float]) -> list[int]:
    max_distance = convert_to_chord_length(filters.radius_km)
    locations = catalog.locations
    indexes = [index for index, distance in enumerate(distances) if distance <= max_distance]
    if filters.category:
        indexes = [index for index in indexes if locations[index].category == filters.category]
    if filters.open_now:
        open_ids = catalog.get_open_ids()
        indexes = [index for index in indexes if locations[index].id in open_ids]
    return indexes
