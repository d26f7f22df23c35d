"""The order of Home's strips, which changes only with the catalog or the date."""

from collections.abc import Sequence
from datetime import date, timedelta
from functools import lru_cache
from typing import NamedTuple

from apps.common.city_time import get_day_start
from apps.discovery.catalog import Catalog
from apps.discovery.listings import Listing

DAYS_PER_WEEK = 7


class DailySections(NamedTuple):
    """Readers still check the current time: a listing can start or end during the day."""

    week_events: Sequence[Listing]
    campaigns: Sequence[Listing]
    guides: Sequence[Listing]
    places: Sequence[Listing]


@lru_cache(maxsize=1)
def get_daily_sections(catalog: Catalog, today: date) -> DailySections:
    day_start = get_day_start(today).timestamp()
    week_end = get_day_start(today + timedelta(days=DAYS_PER_WEEK)).timestamp()
    week_events = (
        event
        for event in catalog.events.values()
        if event.starts_at < week_end and event.ends_at > day_start
    )
    return DailySections(
        # A month-long exhibition follows the events that start this week.
        week_events=sorted(
            week_events, key=lambda event: (event.starts_at < day_start, event.starts_at, event.id)
        ),
        campaigns=sorted(
            catalog.campaigns.values(), key=lambda campaign: (campaign.ends_at, campaign.id)
        ),
        guides=sorted(catalog.guides.values(), key=lambda guide: (-guide.starts_at, guide.id)),
        places=sorted(
            catalog.places.values(), key=lambda place: (-place.rating_count, place.sort_key)
        ),
    )
