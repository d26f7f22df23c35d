from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import TypeVar

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.bulk_writes import upsert_instances
from apps.common.errors import ApiError
from apps.menus.models import Combo, MenuItem, MenuSize, Repricing
from apps.menus.pricing import calculate_new_price
from apps.menus.schemas import PriceChange, RepricingPreview, RepricingUndoResult
from apps.menus.selectors.content import build_full_menu_content, index_sizes
from apps.menus.selectors.editor_menu import find_undoable_repricing, get_menu_revision
from apps.menus.services.changes import mark_menu_changed

Priced = TypeVar("Priced", MenuSize, Combo)


@dataclass(frozen=True, kw_only=True)
class RepricingRule:
    percent: Decimal
    step_kurus: int
    section_ids: Collection[str]
    include_combos: bool


def preview_repricing(*, business: Business, rule: RepricingRule) -> RepricingPreview:
    # Read before the prices, so that an edit in between invalidates the preview.
    menu_revision = get_menu_revision(business.id)
    content = build_full_menu_content(business.id)
    sections = [section for section in content["sections"] if section["id"] in rule.section_ids]
    prices = [
        (size["id"], False, item["name"], size["label"], size["price_kurus"])
        for item, size in index_sizes(sections).values()
    ]
    if rule.include_combos:
        prices += [
            (combo["id"], True, combo["name"], "", combo["price_kurus"])
            for combo in content["combos"]
        ]
    changes = [
        PriceChange(
            id=target_id,
            is_combo=is_combo,
            name=name,
            size_label=size_label,
            old_price_kurus=price_kurus,
            new_price_kurus=calculate_new_price(price_kurus, rule.percent, rule.step_kurus),
        )
        for target_id, is_combo, name, size_label, price_kurus in prices
    ]
    return {
        "menu_revision": menu_revision,
        "changes": [
            change for change in changes if change["new_price_kurus"] != change["old_price_kurus"]
        ],
    }


@transaction.atomic
def apply_repricing(*, business: Business, rule: RepricingRule, menu_revision: str) -> Repricing:
    """Apply exactly the changes that the preview with `menu_revision` listed."""
    lock_business(business.id)
    preview = preview_repricing(business=business, rule=rule)
    if preview["menu_revision"] != menu_revision:
        raise ApiError(
            409, "repricing_outdated", f"The menu changed after menu_revision={menu_revision!r}."
        )
    changes = preview["changes"]
    if not changes:
        raise ApiError(400, "repricing_empty", f"percent={rule.percent} changes no price.")
    _replace_prices(
        business,
        {
            change["id"]: (change["old_price_kurus"], change["new_price_kurus"])
            for change in changes
        },
    )
    return Repricing.objects.create(business=business, percent=float(rule.percent), changes=changes)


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
    changes: list[PriceChange] = repricing.changes
    restored_count = _replace_prices(
        business,
        {
            change["id"]: (change["new_price_kurus"], change["old_price_kurus"])
            for change in changes
        },
    )
    repricing.undone_at = timezone.now()
    repricing.save(update_fields=["undone_at"])
    return {"restored_count": restored_count, "skipped_count": len(changes) - restored_count}


def _replace_prices(business: Business, transitions: Mapping[str, tuple[int, int]]) -> int:
    """Apply each `(expected, replacement)` whose size or combo still has the expected price.

    Versions advance, so that a queued edit based on the previous price conflicts.
    """
    sizes = _assign_prices(MenuSize.objects.filter(item__business=business), transitions)
    combos = _assign_prices(business.combos.all(), transitions)
    upsert_instances(MenuSize, sizes, ["price_kurus"])
    upsert_instances(Combo, combos, ["price_kurus"])

    item_ids = {size.item_id for size in sizes}
    MenuItem.objects.filter(id__in=item_ids).update(version=F("version") + 1)
    Combo.objects.filter(id__in=[combo.id for combo in combos]).update(version=F("version") + 1)
    changed_count = len(sizes) + len(combos)
    mark_menu_changed(business_id=business.id, prices_changed=changed_count > 0, item_ids=item_ids)
    return changed_count


def _assign_prices(
    rows: Iterable[Priced], transitions: Mapping[str, tuple[int, int]]
) -> list[Priced]:
    changed_rows = []
    for row in rows:
        if row.id in transitions and row.price_kurus == transitions[row.id][0]:
            row.price_kurus = transitions[row.id][1]
            changed_rows.append(row)
    return changed_rows
