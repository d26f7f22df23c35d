from collections.abc import Iterable, Mapping
from typing import Any

from apps.common.rated_locations import RATED_LOCATION_COLUMNS, build_rated_location
from apps.places.models import Place
from apps.places.schemas import PlaceDetail, PlaceSummary
from apps.uploads.selectors import build_image

SUMMARY_COLUMNS = ("id", "name", "sort_key", "kind", "cover_id", *RATED_LOCATION_COLUMNS)


def get_place_summaries(place_ids: Iterable[str]) -> dict[str, PlaceSummary]:
    """Map IDs to summaries in one query. Unknown IDs are omitted."""
    rows = Place.objects.filter(id__in=place_ids).values(*SUMMARY_COLUMNS)
    return {row["id"]: build_place_summary(row) for row in rows}


def build_place_summary(row: Mapping[str, Any]) -> PlaceSummary:
    """`row` has the keys of `SUMMARY_COLUMNS`."""
    return {
        "id": row["id"],
        "name": row["name"],
        "kind": row["kind"],
        "cover": build_image(row["cover_id"]),
        **build_rated_location(row),
    }


def build_place_detail(place: Place) -> PlaceDetail:
    """Costs one query, for the gallery."""
    photo_ids = place.photos.values_list("upload_id", flat=True)
    return {
        **build_place_summary(vars(place)),
        "version": place.version,
        "description": place.description,
        "visit_info": place.visit_info,
        "address": place.address,
        "photos": [build_image(photo_id) for photo_id in photo_ids],
    }
