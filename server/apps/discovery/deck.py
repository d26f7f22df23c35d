"""The daily discovery deck.

Each pool is a ring of candidates ordered by a hash of the date and their ID. A seed fixes the
order in which the pools take turns and the point of the ring at which each draw lands, so a new
venue rarely moves a card. The sequence does not depend on favourites, so excluding one card
changes no other.
"""

import hashlib
import random
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator
from datetime import date
from functools import lru_cache
from itertools import chain, islice
from operator import itemgetter

from django.utils import timezone

from apps.common.interests import Interest
from apps.common.targets import TargetType
from apps.discovery.catalog import Catalog
from apps.discovery.listings import Listing
from apps.discovery.schemas import DeckCard, DeckReason
from apps.discovery.sections import get_daily_sections

DECK_SIZE = 10
MIN_TOP_RATING_AVERAGE = 4.5
MIN_TOP_RATING_COUNT = 3

# The reader's interests share this weight equally.
TOTAL_INTEREST_WEIGHT = 7.0
GENERAL_POOL_WEIGHTS: dict[str, float] = {
    DeckReason.TOP_RATED: 1.5,
    DeckReason.EXPLORE: 1.5,
    DeckReason.THIS_WEEK: 1.0,
    DeckReason.LANDMARK: 1.0,
}

Ring = list[tuple[bytes, Listing]]


def build_deck(
    catalog: Catalog,
    *,
    seed: str,
    today: date,
    interests: Collection[str],
    excluded_keys: Collection[tuple[str, str]],
) -> list[DeckCard]:
    """`excluded_keys` holds (target type, ID) pairs."""
    now = timezone.now().timestamp()
    candidates = (
        listing
        for listing in _draw_listings(_build_rings(catalog, today), f"{seed}:{today}", interests)
        if now < listing.ends_at and (listing.type, listing.id) not in excluded_keys
    )
    return [_build_card(listing, interests) for listing in islice(candidates, DECK_SIZE)]


def is_top_rated(listing: Listing) -> bool:
    return (
        listing.rating_average >= MIN_TOP_RATING_AVERAGE
        and listing.rating_count >= MIN_TOP_RATING_COUNT
    )


def _draw_listings(
    rings: dict[str, Ring], seed: str, interests: Collection[str]
) -> Iterator[Listing]:
    """Yield every candidate once, choosing the pool of each draw by weight."""
    weights = GENERAL_POOL_WEIGHTS | {
        interest: TOTAL_INTEREST_WEIGHT / len(interests) for interest in sorted(interests)
    }
    iterators = {name: _iterate_ring(rings.get(name, []), f"{seed}:{name}") for name in weights}
    generator = random.Random(seed)
    drawn_keys: set[tuple[str, str]] = set()
    while weights:
        [name] = generator.choices(list(weights), list(weights.values()))
        listing = next(iterators[name], None)
        if listing is None:
            del weights[name]
        elif (listing.type, listing.id) not in drawn_keys:
            drawn_keys.add((listing.type, listing.id))
            yield listing


def _iterate_ring(ring: Ring, seed: str) -> Iterator[Listing]:
    """Yield every listing once. Each draw takes the first remaining one after a seeded point."""
    drawn_indexes: set[int] = set()
    for draw_number in range(len(ring)):
        point = _hash_text(f"{seed}:{draw_number}")
        index = bisect_left(ring, point, key=itemgetter(0)) % len(ring)
        while index in drawn_indexes:
            index = (index + 1) % len(ring)
        drawn_indexes.add(index)
        yield ring[index][1]


@lru_cache(maxsize=1)
def _build_rings(catalog: Catalog, today: date) -> dict[str, Ring]:
    """Return one ring per interest and one per general reason."""
    candidates: Iterable[Listing] = chain(
        catalog.locations, get_daily_sections(catalog, today).week_events
    )
    entries = [(_hash_text(f"{today}:{listing.id}"), listing) for listing in candidates]
    rings: defaultdict[str, Ring] = defaultdict(list)
    for entry in sorted(entries, key=itemgetter(0)):
        for name in (*entry[1].interests, _get_general_reason(entry[1])):
            rings[name].append(entry)
    return dict(rings)


def _build_card(listing: Listing, interests: Collection[str]) -> DeckCard:
    interest: Interest | None = next(
        (value for value in listing.interests if value in interests), None
    )
    return {
        "reason": DeckReason.INTEREST if interest else _get_general_reason(listing),
        "interest": interest,
        "target": listing.build_target(),
    }


def _get_general_reason(listing: Listing) -> DeckReason:
    if listing.type == TargetType.EVENT:
        return DeckReason.THIS_WEEK
    if listing.type == TargetType.PLACE:
        return DeckReason.LANDMARK
    return DeckReason.TOP_RATED if is_top_rated(listing) else DeckReason.EXPLORE


def _hash_text(text: str) -> bytes:
    return hashlib.blake2b(text.encode(), digest_size=8).digest()
