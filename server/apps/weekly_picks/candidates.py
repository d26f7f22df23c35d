"""The listings that can be picked, indexed by interest once per catalog and date."""

import heapq
from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from datetime import date
from functools import lru_cache
from itertools import chain

from apps.common.interests import Interest
from apps.discovery.catalog import Catalog
from apps.discovery.deck import is_top_rated
from apps.discovery.listings import Listing
from apps.discovery.sections import get_daily_sections


class CandidatePool:
    def __init__(self, catalog: Catalog, listings: Sequence[Listing]) -> None:
        self._listings = listings
        self._indexes_by_interest: dict[str, list[int]] = defaultdict(list)
        for index, listing in enumerate(listings):
            for interest in get_listing_interests(catalog, listing):
                self._indexes_by_interest[interest].append(index)

    def iterate_matches_first(self, interests: Collection[str]) -> Iterator[Listing]:
        """Yield the listings with one of `interests`, then the others, each in the pool's order."""
        matching_indexes = heapq.merge(
            *(self._indexes_by_interest.get(interest, ()) for interest in interests)
        )
        seen_indexes: set[int] = set()
        for index in chain(matching_indexes, range(len(self._listings))):
            if index not in seen_indexes:
                seen_indexes.add(index)
                yield self._listings[index]


@lru_cache(maxsize=1)
def get_candidate_pools(
    catalog: Catalog, today: date
) -> tuple[CandidatePool, CandidatePool, CandidatePool]:
    """Return the events and the campaigns, soonest first, and the venues, best rated first."""
    sections = get_daily_sections(catalog, today)
    top_venues = sorted(
        filter(is_top_rated, catalog.venues.values()),
        key=lambda venue: (-venue.rating_average, -venue.rating_count, venue.id),
    )
    return (
        CandidatePool(catalog, sections.week_events),
        CandidatePool(catalog, sections.campaigns),
        CandidatePool(catalog, top_venues),
    )


def get_listing_interests(catalog: Catalog, listing: Listing) -> tuple[Interest, ...]:
    """A campaign has no interests of its own and takes those of its venue."""
    venue = catalog.venues.get(listing.business_id or "")
    return listing.interests or (venue.interests if venue else ())
