"""A venue's events and campaigns, read from the per-process catalog instead of the database."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from functools import lru_cache
from operator import attrgetter
from typing import Any

from django.utils import timezone

from apps.campaigns.schemas import CampaignSummary
from apps.discovery.catalog import Catalog
from apps.discovery.listings import Listing
from apps.events.schemas import EventSummary

MAX_EVENT_COUNT = 10

ListingsByVenueId = Mapping[str | None, list[Listing]]


def list_venue_events(catalog: Catalog, venue_id: str) -> list[EventSummary]:
    return _list_current_summaries(_group_events(catalog), venue_id)[:MAX_EVENT_COUNT]


def list_venue_campaigns(catalog: Catalog, venue_id: str) -> list[CampaignSummary]:
    """Campaigns that start later are included."""
    return _list_current_summaries(_group_campaigns(catalog), venue_id)


def _list_current_summaries(groups: ListingsByVenueId, venue_id: str) -> list[Any]:
    now = timezone.now().timestamp()
    listings = sorted(groups.get(venue_id, []), key=attrgetter("starts_at", "id"))
    return [listing.summary for listing in listings if listing.ends_at > now]


@lru_cache(maxsize=1)
def _group_events(catalog: Catalog) -> ListingsByVenueId:
    return _group_by_venue(catalog.events.values())


@lru_cache(maxsize=1)
def _group_campaigns(catalog: Catalog) -> ListingsByVenueId:
    return _group_by_venue(catalog.campaigns.values())


def _group_by_venue(listings: Iterable[Listing]) -> ListingsByVenueId:
    groups = defaultdict(list)
    for listing in listings:
        groups[listing.business_id].append(listing)
    return groups
