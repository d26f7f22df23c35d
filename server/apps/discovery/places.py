from apps.common.pagination import Page, paginate_in_memory
from apps.discovery.catalog import get_catalog
from apps.places.schemas import PlaceSummary


def list_places(*, cursor: str | None, kind: str | None = None) -> Page[PlaceSummary]:
    """Order by name."""
    places = get_catalog().places.values()
    return paginate_in_memory(
        (place for place in places if kind is None or place.category == kind),
        list_name="places.Place",
        ordering=("sort_key", "id"),
        cursor=cursor,
        build_results=lambda rows: [row.summary for row in rows],
    )
