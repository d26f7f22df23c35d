from typing import TypedDict

from apps.common.opening_hours import OpeningHours
from apps.places.models import PlaceKind
from apps.uploads.schemas import Image


class PlaceSummary(TypedDict):
    id: str
    name: str
    kind: PlaceKind
    cover: Image | None
    district: str
    lat: float
    lng: float
    rating_average: float | None
    rating_count: int
    opening_hours: OpeningHours


class PlaceDetail(PlaceSummary):
    version: int
    description: str
    visit_info: str
    address: str
    photos: list[Image]
