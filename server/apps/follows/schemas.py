from typing import TypedDict

from apps.businesses.schemas import VenueSummary


class FollowedVenue(TypedDict):
    """`venue` is null while the business is not listed."""

    venue_id: str
    name: str
    venue: VenueSummary | None


class FollowedVenueIds(TypedDict):
    venue_ids: list[str]
