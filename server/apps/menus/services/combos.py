from collections.abc import Mapping
from dataclasses import dataclass

from django.db import transaction

from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.menus.choices import MenuKind
from apps.menus.models import Combo, ComboLine, MenuSize
from apps.menus.selectors.editor_menu import get_combo
from apps.menus.services.changes import mark_menu_changed


@dataclass(frozen=True, kw_only=True)
class ComboInput:
    name: str
    price_kurus: int
    quantities_by_size_id: Mapping[str, int]
    serving_count: int = 1


@transaction.atomic
def create_combo(*, business: Business, values: ComboInput, combo_id: str | None = None) -> Combo:
    lock_business(business.id)
    combo = Combo.objects.create(
        id=claim_id(Combo, combo_id),
        business=business,
        name=values.name,
        price_kurus=values.price_kurus,
        serving_count=values.serving_count,
    )
    _create_lines(combo, values.quantities_by_size_id)
    mark_menu_changed(business_id=business.id, prices_changed=True, item_ids=())
    return combo


@transaction.atomic
def update_combo(
    *, business: Business, combo_id: str, base_version: int, values: ComboInput
) -> Combo:
    lock_business(business.id)
    combo = get_combo(business, combo_id)
    advance_version(combo, base_version)
    prices_changed = combo.price_kurus != values.price_kurus
    combo.name = values.name
    combo.price_kurus = values.price_kurus
    combo.serving_count = values.serving_count
    combo.save()
    combo.lines.all().delete()
    _create_lines(combo, values.quantities_by_size_id)
    mark_menu_changed(business_id=business.id, prices_changed=prices_changed, item_ids=())
    return combo


@transaction.atomic
def delete_combo(*, business: Business, combo_id: str) -> None:
    lock_business(business.id)
    get_combo(business, combo_id).delete()
    mark_menu_changed(business_id=business.id, item_ids=())


def _create_lines(combo: Combo, quantities_by_size_id: Mapping[str, int]) -> None:
    sizes = (
        MenuSize.objects.filter(
            item__business_id=combo.business_id, item__section__kind=MenuKind.PRODUCT
        )
        .select_related("item")
        .in_bulk(list(quantities_by_size_id))
    )
    if missing_ids := sorted(quantities_by_size_id.keys() - sizes.keys()):
        raise ApiError(
            409, "combo_size_missing", f"This menu has no product size with id in {missing_ids}."
        )
    ComboLine.objects.bulk_create(
        ComboLine(
            combo=combo,
            size_id=size_id,
            quantity=quantity,
            item_name=sizes[size_id].item.name,
            size_label=sizes[size_id].label,
        )
        for size_id, quantity in quantities_by_size_id.items()
    )
