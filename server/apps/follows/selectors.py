from collections.abc import Iterable, Mapping
from typing import Any

from apps.businesses.selectors import get_venue_summaries
from apps.follows.models import Follow
from apps.follows.schemas import FollowedVenue

FOLLOW_COLUMNS = ("id", "created_at", "business_id", "business__name")


def get_followed_venue_ids(user_id: str) -> list[str]:
    return list(Follow.objects.filter(user_id=user_id).values_list("business_id", flat=True))


def build_followed_venues(rows: Iterable[Mapping[str, Any]]) -> list[FollowedVenue]:
    """`rows` come from `values(*FOLLOW_COLUMNS)`. Costs one query."""
    names = {row["business_id"]: row["business__name"] for row in rows}
    venues = get_venue_summaries(names)
    return [
        {"venue_id": venue_id, "name": name, "venue": venues.get(venue_id)}
        for venue_id, name in names.items()
    ]
