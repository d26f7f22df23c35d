from collections.abc import Iterator, Sequence

from apps.discovery.catalog import Catalog
from apps.discovery.schemas import ProductSummary, ProductTarget
from apps.menus.allergens import passes_exclusions
from apps.menus.choices import MenuKind
from apps.menus.models import MenuSize
from apps.uploads.selectors import build_image


def build_product_targets(
    catalog: Catalog, item_ids: Sequence[str], excluded_allergens: frozenset[str]
) -> Iterator[ProductTarget]:
    """Yield the items in the order of `item_ids`. Prices come from one query, not from a cache."""
    if not item_ids:
        return
    sizes = MenuSize.objects.filter(item_id__in=item_ids, sold_out=False).values(
        "item_id",
        "label",
        "price_kurus",
        "allergens",
        "item__name",
        "item__photo_id",
        "item__business_id",
        "item__section__kind",
    )
    summaries: dict[str, ProductSummary] = {}
    for size in sizes.order_by("price_kurus", "position"):
        venue = catalog.venues.get(size["item__business_id"])
        is_allowed = passes_exclusions(size["allergens"], excluded_allergens)
        if venue and is_allowed and size["item_id"] not in summaries:
            summaries[size["item_id"]] = {
                "id": size["item_id"],
                "name": size["item__name"],
                "kind": MenuKind(size["item__section__kind"]),
                "photo": build_image(size["item__photo_id"]),
                "size_label": size["label"],
                "price_kurus": size["price_kurus"],
                "venue": venue.summary,
            }
    for item_id in item_ids:
        if item_id in summaries:
            yield {"type": "product", "summary": summaries[item_id]}
