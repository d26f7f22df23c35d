from apps.common.rated_locations import RatedLocation
from apps.places.models import PlaceKind
from apps.uploads.schemas import Image


class PlaceSummary(RatedLocation):
    id: str
    name: str
    kind: PlaceKind
    cover: Image | None


class PlaceDetail(PlaceSummary):
    version: int
    description: str
    visit_info: str
    address: str
    photos: list[Image]
