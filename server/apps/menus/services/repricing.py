from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple, TypedDict

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.bulk_writes import build_value_by_key, split_into_batches
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.menus.models import Combo, MenuSize, Repricing
from apps.menus.pricing import calculate_new_price
from apps.menus.schemas import PriceChange, RepricingPreview, RepricingUndoResult
from apps.menus.selectors.content import DISPLAY_ORDER
from apps.menus.selectors.editor_menu import find_undoable_repricing, get_menu_revision
from apps.menus.services.changes import mark_menu_repriced
from apps.search_index.documents import ProductVariant

SIZE_ORDER = [
    f"{path}{name}" for path in ("item__section__", "item__", "") for name in DISPLAY_ORDER
]


class PricedEntry(NamedTuple):
    """A size of the item `item_id`, or a combo."""

    id: str
    name: str
    price_kurus: int
    size_label: str = ""
    item_id: str | None = None
    section_id: str | None = None
    allergens: list[str] | None = None
    sold_out: bool = False


class SavedChange(TypedDict):
    """What `Repricing.changes` keeps of a `PriceChange`."""

    id: str
    old_price_kurus: int
    new_price_kurus: int


@dataclass(frozen=True, kw_only=True)
class RepricingRule:
    percent: Decimal
    step_kurus: int
    section_ids: Collection[str]
    include_combos: bool


def preview_repricing(*, business: Business, rule: RepricingRule) -> RepricingPreview:
    # Read before the prices, so that an edit in between invalidates the preview.
    menu_revision = get_menu_revision(business.id)
    changes = _calculate_changes(_list_priced_entries(business), rule)
    return {"menu_revision": menu_revision, "changes": changes}


@transaction.atomic
def apply_repricing(
    *, business: Business, rule: RepricingRule, menu_revision: str, repricing_id: str | None = None
) -> Repricing:
    """Apply exactly the changes that the preview with `menu_revision` listed."""
    lock_business(business.id)
    if get_menu_revision(business.id) != menu_revision:
        raise ApiError(
            409, "repricing_outdated", f"The menu changed after menu_revision={menu_revision!r}."
        )
    entries = _list_priced_entries(business)
    changes = _calculate_changes(entries, rule)
    if not changes:
        raise ApiError(400, "repricing_empty", f"percent={rule.percent} changes no price.")
    _save_prices(business, entries, {change["id"]: change["new_price_kurus"] for change in changes})
    saved_changes = [
        SavedChange(
            id=change["id"],
            old_price_kurus=change["old_price_kurus"],
            new_price_kurus=change["new_price_kurus"],
        )
        for change in changes
    ]
    return business.repricings.create(
        id=claim_id(Repricing, repricing_id), percent=float(rule.percent), changes=saved_changes
    )


@transaction.atomic
def undo_repricing(*, business: Business, repricing_id: str) -> RepricingUndoResult:
    """Restore the old prices. A price that was edited or deleted afterwards is skipped."""
    lock_business(business.id)
    repricing = find_undoable_repricing(business.id)
    if repricing is None or repricing.id != repricing_id:
        raise ApiError(
            409,
            "repricing_not_undoable",
            f"repricing_id={repricing_id!r} is not the latest repricing or is already undone.",
        )
    changes: dict[str, SavedChange] = {change["id"]: change for change in repricing.changes}
    entries = _list_priced_entries(business)
    old_prices = {
        entry.id: changes[entry.id]["old_price_kurus"]
        for entry in entries
        if entry.id in changes and entry.price_kurus == changes[entry.id]["new_price_kurus"]
    }
    if old_prices:
        _save_prices(business, entries, old_prices)
    repricing.undone_at = timezone.now()
    repricing.save(update_fields=["undone_at"])
    return {"restored_count": len(old_prices), "skipped_count": len(changes) - len(old_prices)}


def _list_priced_entries(business: Business) -> list[PricedEntry]:
    """Return the sizes, then the combos, in the menu's order."""
    sizes = (
        MenuSize.objects.filter(item__business=business)
        .order_by(*SIZE_ORDER)
        .values_list(
            "id",
            "item__name",
            "price_kurus",
            "label",
            "item_id",
            "item__section_id",
            "allergens",
            "sold_out",
        )
    )
    combos = business.combos.order_by("created_at").values_list("id", "name", "price_kurus")
    return [PricedEntry(*row) for row in sizes] + [PricedEntry(*row) for row in combos]


def _calculate_changes(entries: Sequence[PricedEntry], rule: RepricingRule) -> list[PriceChange]:
    changes = (
        PriceChange(
            id=entry.id,
            is_combo=entry.item_id is None,
            name=entry.name,
            size_label=entry.size_label,
            old_price_kurus=entry.price_kurus,
            new_price_kurus=calculate_new_price(entry.price_kurus, rule.percent, rule.step_kurus),
        )
        for entry in entries
        if (entry.section_id in rule.section_ids if entry.item_id else rule.include_combos)
    )
    return [change for change in changes if change["new_price_kurus"] != change["old_price_kurus"]]


def _save_prices(
    business: Business, entries: Sequence[PricedEntry], prices_by_id: Mapping[str, int]
) -> None:
    """`entries` is the whole menu. Versions advance, so that a queued edit conflicts."""
    sizes_by_item: defaultdict[str, list[PricedEntry]] = defaultdict(list)
    combo_prices = {}
    for entry in entries:
        if entry.item_id:
            sizes_by_item[entry.item_id].append(entry)
        elif entry.id in prices_by_id:
            combo_prices[entry.id] = prices_by_id[entry.id]
    if combo_prices:
        Combo.objects.filter(id__in=combo_prices).update(
            price_kurus=build_value_by_key(Combo, "price_kurus", combo_prices),
            version=F("version") + 1,
        )
    new_sizes_by_item = {
        item_id: [
            size._replace(price_kurus=prices_by_id.get(size.id, size.price_kurus)) for size in sizes
        ]
        for item_id, sizes in sizes_by_item.items()
        if any(size.id in prices_by_id for size in sizes)
    }
    # These updates filter by item and by business, whose index pages `entries` has just loaded.
    for item_ids in split_into_batches(new_sizes_by_item):
        prices = {size.id: size.price_kurus for key in item_ids for size in new_sizes_by_item[key]}
        MenuSize.objects.filter(item_id__in=item_ids).update(
            price_kurus=build_value_by_key(MenuSize, "price_kurus", prices)
        )
    unchanged_item_ids = sizes_by_item.keys() - new_sizes_by_item.keys()
    business.menu_items.exclude(id__in=unchanged_item_ids).update(version=F("version") + 1)
    variants_by_item = {
        item_id: [
            ProductVariant(size.price_kurus, size.allergens) for size in sizes if not size.sold_out
        ]
        for item_id, sizes in new_sizes_by_item.items()
    }
    mark_menu_repriced(business_id=business.id, variants_by_item=variants_by_item)
