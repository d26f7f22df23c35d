"""Product rows for search results, cached per process.

The key is the index's entry, which holds the revision at which the item was indexed. Every menu
write indexes its items again, so an edited item gets a new key and its old price is never read.
"""

import threading
from collections import OrderedDict
from collections.abc import Collection, Iterator, Sequence
from sys import intern
from typing import NamedTuple

from apps.discovery.catalog import Catalog
from apps.discovery.schemas import ProductTarget
from apps.menus.choices import MenuKind
from apps.menus.models import MenuSize
from apps.search_index.entries import Entry, intern_allergens
from apps.uploads.selectors import build_image

# A cached size takes about 0.3 KB.
MAX_CACHED_SIZES = 20_000

# An item's ID and the allergens of one of its sizes.
VariantKey = tuple[str, frozenset[str] | None]


class SizeRow(NamedTuple):
    """The field names are the lookups that load an available size."""

    label: str
    price_kurus: int
    item__name: str
    item__photo_id: str | None
    item__section__kind: MenuKind


class SizeCache:
    """An LRU cache that loads all of a page's missing sizes in one query."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._sizes_by_entry: OrderedDict[Entry, SizeRow | None] = OrderedDict()

    def get_sizes(self, entries: Sequence[Entry]) -> list[SizeRow | None]:
        """Return the size of each entry, or None if it was removed during this request."""
        with self._lock:
            missing_entries = [entry for entry in entries if entry not in self._sizes_by_entry]
            if missing_entries:
                loaded_sizes = _load_cheapest_sizes([entry.target_id for entry in missing_entries])
                for entry in missing_entries:
                    key = (entry.target_id, entry.attributes.allergens)
                    self._sizes_by_entry[entry] = loaded_sizes.get(key)
            for entry in entries:
                self._sizes_by_entry.move_to_end(entry)
            sizes = [self._sizes_by_entry[entry] for entry in entries]
            while len(self._sizes_by_entry) > MAX_CACHED_SIZES:
                self._sizes_by_entry.popitem(last=False)
            return sizes


_size_cache = SizeCache()


def build_product_targets(catalog: Catalog, entries: Sequence[Entry]) -> Iterator[ProductTarget]:
    """Yield each entry's item with its cheapest size that has the entry's allergens."""
    for entry, size in zip(entries, _size_cache.get_sizes(entries), strict=True):
        venue = catalog.venues.get(entry.business_id)
        if venue and size:
            yield {
                "type": "product",
                "summary": {
                    "id": entry.target_id,
                    "name": size.item__name,
                    "kind": size.item__section__kind,
                    "photo": build_image(size.item__photo_id),
                    "size_label": size.label,
                    "price_kurus": size.price_kurus,
                    "venue": venue.summary,
                },
            }


def _load_cheapest_sizes(item_ids: Collection[str]) -> dict[VariantKey, SizeRow]:
    sizes = MenuSize.objects.filter(item_id__in=item_ids, sold_out=False)
    rows = sizes.order_by("price_kurus", "position").values_list(
        "item_id", "allergens", *SizeRow._fields
    )
    sizes_by_key: dict[VariantKey, SizeRow] = {}
    for item_id, allergens, *values in rows:
        # Names and labels repeat across sizes and venues, so the cache shares one string for each.
        size = SizeRow._make(intern(value) if isinstance(value, str) else value for value in values)
        sizes_by_key.setdefault((item_id, intern_allergens(allergens)), size)
    return sizes_by_key
