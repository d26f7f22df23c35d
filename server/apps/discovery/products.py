"""Product rows for search results, cached per process.

A key holds the revision at which the item was indexed. Every menu write indexes its items again,
so an edited item gets a new key and its old price is never read.
"""

import threading
from collections import OrderedDict, defaultdict
from collections.abc import Collection, Iterator, Sequence
from sys import intern
from typing import NamedTuple

from apps.discovery.catalog import Catalog
from apps.discovery.schemas import ProductTarget
from apps.menus.allergens import passes_exclusions
from apps.menus.choices import MenuKind
from apps.menus.models import MenuSize
from apps.search_index.entries import Entry, intern_allergens
from apps.uploads.selectors import build_image

# An item takes about 0.5 KB.
MAX_CACHED_ITEMS = 20_000

# An item's ID and revision.
ItemKey = tuple[str, int]


class SizeRow(NamedTuple):
    """The field names are the lookups that load an available size."""

    allergens: frozenset[str] | None
    label: str
    price_kurus: int
    item__name: str
    item__photo_id: str | None
    item__section__kind: MenuKind


class SizeCache:
    """An LRU cache that loads all of a page's missing items in one query."""

    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._sizes_by_key: OrderedDict[ItemKey, list[SizeRow]] = OrderedDict()

    def get_sizes(self, keys: Sequence[ItemKey]) -> list[list[SizeRow]]:
        """Return the available sizes of each key, cheapest first."""
        with self._lock:
            missing_keys = [key for key in keys if key not in self._sizes_by_key]
            if missing_keys:
                sizes_by_item = _load_sizes([item_id for item_id, _ in missing_keys])
                self._sizes_by_key.update({key: sizes_by_item[key[0]] for key in missing_keys})
            for key in keys:
                self._sizes_by_key.move_to_end(key)
            sizes = [self._sizes_by_key[key] for key in keys]
            while len(self._sizes_by_key) > MAX_CACHED_ITEMS:
                self._sizes_by_key.popitem(last=False)
            return sizes


_size_cache = SizeCache()


def build_product_targets(
    catalog: Catalog, entries: Sequence[Entry], excluded_allergens: frozenset[str]
) -> Iterator[ProductTarget]:
    """Yield each entry's item with its cheapest size that passes `excluded_allergens`."""
    keys = [(entry.target_id, entry.publication.revision) for entry in entries]
    for entry, sizes in zip(entries, _size_cache.get_sizes(keys), strict=True):
        venue = catalog.venues.get(entry.business_id)
        allowed_sizes = (
            size for size in sizes if passes_exclusions(size.allergens, excluded_allergens)
        )
        if venue and (size := next(allowed_sizes, None)):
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


def _load_sizes(item_ids: Collection[str]) -> defaultdict[str, list[SizeRow]]:
    sizes = MenuSize.objects.filter(item_id__in=item_ids, sold_out=False)
    sizes_by_item: defaultdict[str, list[SizeRow]] = defaultdict(list)
    rows = sizes.order_by("price_kurus", "position").values_list("item_id", *SizeRow._fields)
    for item_id, allergens, *values in rows:
        # Names and labels repeat across sizes and venues, so the cache shares one string for each.
        shared_values = (intern(value) if isinstance(value, str) else value for value in values)
        sizes_by_item[item_id].append(SizeRow._make((intern_allergens(allergens), *shared_values)))
    return sizes_by_item
