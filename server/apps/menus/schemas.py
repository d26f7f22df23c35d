from datetime import datetime
from typing import TypedDict

from apps.businesses.models import BusinessCategory
from apps.menus.choices import Allergen, Course, DietTag, MenuKind
from apps.uploads.schemas import Image


class MenuSizeDetail(TypedDict):
    id: str
    label: str
    price_kurus: int
    allergens: list[Allergen] | None
    serving_count: int
    sold_out: bool


class MenuItemDetail(TypedDict):
    id: str
    version: int
    name: str
    description: str
    ingredients: str
    photo: Image | None
    calories: int | None
    duration_minutes: int | None
    tags: list[DietTag]
    contains_alcohol: bool
    contains_pork: bool
    is_active: bool
    sizes: list[MenuSizeDetail]


class MenuSectionDetail(TypedDict):
    id: str
    version: int
    name: str
    kind: MenuKind
    course: Course
    items: list[MenuItemDetail]


class ComboLineDetail(TypedDict):
    """`size_id` is null when the size was deleted."""

    size_id: str | None
    item_name: str
    size_label: str
    quantity: int


class ComboDetail(TypedDict):
    """`allergens` is null if any line is undeclared; `declared_allergens` lists the known ones."""

    id: str
    version: int
    name: str
    photo: Image | None
    price_kurus: int
    serving_count: int
    savings_kurus: int
    is_available: bool
    allergens: list[Allergen] | None
    declared_allergens: list[Allergen]
    contains_alcohol: bool
    contains_pork: bool
    lines: list[ComboLineDetail]


class MenuContent(TypedDict):
    sections: list[MenuSectionDetail]
    combos: list[ComboDetail]


class MenuVenue(TypedDict):
    id: str
    name: str
    category: BusinessCategory
    phone: str
    messaging_number: str
    meal_helper_on: bool


class PublicMenu(MenuContent):
    venue: MenuVenue
    table_label: str | None
    prices_updated_at: datetime | None


class SavedMenuEntry(TypedDict):
    id: str
    version: int


class RepricingSummary(TypedDict):
    id: str
    percent: float
    change_count: int
    created_at: datetime


class EditorMenu(MenuContent):
    meal_helper_on: bool
    prices_updated_at: datetime | None
    undoable_repricing: RepricingSummary | None


class PriceChange(TypedDict):
    """`id` is a combo's ID if `is_combo`, and a size's otherwise."""

    id: str
    is_combo: bool
    name: str
    size_label: str
    old_price_kurus: int
    new_price_kurus: int


class RepricingPreview(TypedDict):
    menu_revision: str
    changes: list[PriceChange]


class RepricingUndoResult(TypedDict):
    restored_count: int
    skipped_count: int
