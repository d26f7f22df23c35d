"""The fields that a venue's summary and a place's summary share."""

from collections.abc import Mapping
from typing import Any, TypedDict

from apps.common.opening_hours import OpeningHours


class RatedLocation(TypedDict):
    district: str
    lat: float
    lng: float
    rating_average: float | None
    rating_count: int
    opening_hours: OpeningHours


RATED_LOCATION_COLUMNS = (
    "district",
    "lat",
    "lng",
    "rating_average",
    "rating_count",
    "opening_hours",
)


def build_rated_location(row: Mapping[str, Any]) -> RatedLocation:
    """`row` has the keys of `RATED_LOCATION_COLUMNS`."""
    return {
        "district": row["district"],
        "lat": row["lat"],
        "lng": row["lng"],
        "rating_average": row["rating_average"],
        "rating_count": row["rating_count"],
        "opening_hours": row["opening_hours"],
    }
