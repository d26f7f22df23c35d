"""Geocoding against the stored addresses of places and listed venues."""

from apps.businesses.directory_selectors import search_venue_addresses
from apps.businesses.schemas import AddressMatch
from apps.common.text import split_folded_words
from apps.places.models import Place

MAX_MATCH_COUNT = 6


def search_addresses(query: str) -> list[AddressMatch]:
    """Return matching places, then venues. Each word of `query` must start a stored word."""
    prefixes = split_folded_words(query)
    if not prefixes:
        return []
    matches = [*_search_places(prefixes), *search_venue_addresses(query, limit=MAX_MATCH_COUNT)]
    return matches[:MAX_MATCH_COUNT]


def _search_places(prefixes: list[str]) -> list[AddressMatch]:
    # A city has few places, so they are matched here instead of in a stored search column.
    rows = Place.objects.order_by("sort_key").values(
        "id", "name", "address", "district", "lat", "lng"
    )
    return [row for row in rows if _has_word_prefixes(row, prefixes)]


def _has_word_prefixes(place: AddressMatch, prefixes: list[str]) -> bool:
    words = split_folded_words(f"{place['name']} {place['address']} {place['district']}")
    return all(any(word.startswith(prefix) for word in words) for prefix in prefixes)
