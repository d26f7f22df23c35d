from collections.abc import Iterable, Mapping
from typing import Any

from apps.businesses.selectors import get_venue_summaries
from apps.common.compiled_queries import CompiledQuery, Parameter
from apps.follows.models import Follow
from apps.follows.schemas import FollowedVenue

FOLLOW_COLUMNS = ("id", "created_at", "business_id", "business__name")

_FOLLOWED_IDS = CompiledQuery(
    Follow.objects.filter(user_id=Parameter("user_id")).values_list("business_id")
)


def get_followed_venue_ids(user_id: str) -> list[str]:
    return [venue_id for (venue_id,) in _FOLLOWED_IDS.fetch_rows(user_id=user_id)]


def build_followed_venues(rows: Iterable[Mapping[str, Any]]) -> list[FollowedVenue]:
    """`rows` come from `values(*FOLLOW_COLUMNS)`. Costs one query."""
    names = {row["business_id"]: row["business__name"] for row in rows}
    venues = get_venue_summaries(names)
    return [
        {"venue_id": venue_id, "name": name, "venue": venues.get(venue_id)}
        for venue_id, name in names.items()
    ]
