from collections.abc import Collection, Sequence
from dataclasses import dataclass

from django.db import transaction
from django.db.models import F

from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.client_ids import check_unused_ids, claim_id
from apps.common.codes import generate_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.menus.allergens import sort_allergens
from apps.menus.choices import DietTag
from apps.menus.models import MenuItem, MenuSize
from apps.menus.selectors.editor_menu import get_item, get_section, get_size
from apps.menus.services.changes import mark_menu_changed
from apps.menus.services.positions import apply_order, get_next_position


@dataclass(frozen=True, kw_only=True)
class SizeInput:
    """An `id` that the item already has updates that size; any other `id` creates one."""

    price_kurus: int
    label: str = ""
    allergens: Collection[str] | None = None
    serving_count: int = 1
    id: str | None = None


@dataclass(frozen=True, kw_only=True)
class ItemInput:
    section_id: str
    name: str
    sizes: Sequence[SizeInput]
    description: str = ""
    ingredients: str = ""
    photo_id: str | None = None
    calories: int | None = None
    duration_minutes: int | None = None
    tags: Collection[str] = ()
    contains_alcohol: bool = False
    contains_pork: bool = False
    is_active: bool = True


@transaction.atomic
def create_item(*, business: Business, values: ItemInput, item_id: str | None = None) -> MenuItem:
    lock_business(business.id)
    item = MenuItem(id=claim_id(MenuItem, item_id), business=business)
    _assign_values(item, business, values)
    item.save(force_insert=True)
    _save_sizes(item, values.sizes, existing_sizes={})
    mark_menu_changed(business_id=business.id, prices_changed=True, item_ids=[item.id])
    return item


@transaction.atomic
def update_item(
    *, business: Business, item_id: str, base_version: int, values: ItemInput
) -> MenuItem:
    """Replace the item's values and sizes. The `sold_out` switches keep their state."""
    lock_business(business.id)
    item = get_item(business, item_id)
    advance_version(item, base_version)
    _assign_values(item, business, values)
    item.save()

    existing_sizes = item.sizes.in_bulk()
    old_prices = {size.id: size.price_kurus for size in existing_sizes.values()}
    sizes = _save_sizes(item, values.sizes, existing_sizes)
    prices_changed = any(old_prices.get(size.id) != size.price_kurus for size in sizes)
    mark_menu_changed(business_id=business.id, prices_changed=prices_changed, item_ids=[item.id])
    return item


@transaction.atomic
def delete_item(*, business: Business, item_id: str) -> None:
    lock_business(business.id)
    get_item(business, item_id).delete()
    mark_menu_changed(business_id=business.id, item_ids=[item_id])


@transaction.atomic
def reorder_items(*, business: Business, section_id: str, ids: Sequence[str]) -> None:
    lock_business(business.id)
    apply_order(get_section(business, section_id).items.all(), ids)
    mark_menu_changed(business_id=business.id, item_ids=())


@transaction.atomic
def set_size_sold_out(*, business: Business, size_id: str, sold_out: bool) -> None:
    """Leaves the item's `version` unchanged, so it never conflicts with an open item form."""
    lock_business(business.id)
    size = get_size(business, size_id)
    size.sold_out = sold_out
    size.save(update_fields=["sold_out"])
    mark_menu_changed(business_id=business.id, item_ids=[size.item_id])


def _assign_values(item: MenuItem, business: Business, values: ItemInput) -> None:
    section = get_section(business, values.section_id)
    if section.items.filter(name=values.name).exclude(id=item.id).exists():
        raise ApiError(
            409,
            "item_name_taken",
            f"Section {section.name!r} already has an item with name={values.name!r}.",
            name=values.name,
        )
    if item.section_id != section.id:
        item.section = section
        item.position = get_next_position(section.items.all())
    item.name = values.name
    item.description = values.description
    item.ingredients = values.ingredients
    item.photo_id = values.photo_id
    item.calories = values.calories
    item.duration_minutes = values.duration_minutes
    item.tags = [tag for tag in DietTag if tag in values.tags]
    item.contains_alcohol = values.contains_alcohol
    item.contains_pork = values.contains_pork
    item.is_active = values.is_active


def _save_sizes(
    item: MenuItem, inputs: Sequence[SizeInput], existing_sizes: dict[str, MenuSize]
) -> list[MenuSize]:
    sizes = [
        MenuSize(
            id=size.id or generate_id(),
            item=item,
            label=size.label,
            price_kurus=size.price_kurus,
            allergens=sort_allergens(size.allergens),
            serving_count=size.serving_count,
            position=position,
        )
        for position, size in enumerate(inputs)
    ]
    kept_sizes = [size for size in sizes if size.id in existing_sizes]
    if existing_sizes:
        item.sizes.exclude(id__in=[size.id for size in kept_sizes]).delete()
        # Two sizes may swap labels, and the unique constraint is checked row by row.
        item.sizes.update(label=F("id"))
        MenuSize.objects.bulk_update(
            kept_sizes, ["label", "price_kurus", "allergens", "serving_count", "position"]
        )
    new_sizes = [size for size in sizes if size.id not in existing_sizes]
    check_unused_ids(MenuSize, [size.id for size in new_sizes])
    MenuSize.objects.bulk_create(new_sizes)
    return sizes
