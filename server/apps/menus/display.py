"""A menu as localized text, shared by the web page and the printed price list."""

from dataclasses import dataclass

from apps.menus import labels
from apps.menus.choices import MenuKind
from apps.menus.schemas import ComboDetail, MenuContent, MenuItemDetail, MenuSizeDetail
from apps.uploads.schemas import Image


@dataclass(frozen=True)
class DisplayedSize:
    label: str
    price: str
    allergen_labels: list[str]
    is_allergen_free: bool
    is_available: bool


@dataclass(frozen=True)
class DisplayedItem:
    name: str
    paragraphs: list[str]
    warning_labels: list[str]
    fact_labels: list[str]
    photo: Image | None
    sizes: list[DisplayedSize]


@dataclass(frozen=True)
class DisplayedSection:
    name: str
    items: list[DisplayedItem]


def build_displayed_sections(content: MenuContent, language: str) -> list[DisplayedSection]:
    """Return the sections of `content`, followed by its combos as one more section."""
    sections = [
        DisplayedSection(
            section["name"],
            [_build_item(item, section["kind"], language) for item in section["items"]],
        )
        for section in content["sections"]
    ]
    if content["combos"]:
        combos = [_build_combo(combo, language) for combo in content["combos"]]
        sections.append(DisplayedSection(labels.COMBOS.get_text(language), combos))
    return sections


def has_allergen_labels(sections: list[DisplayedSection]) -> bool:
    return any(
        size.allergen_labels
        for section in sections
        for item in section.items
        for size in item.sizes
    )


def _build_item(item: MenuItemDetail, kind: MenuKind, language: str) -> DisplayedItem:
    paragraphs = [item["description"]] if item["description"] else []
    if item["ingredients"]:
        ingredients = labels.INGREDIENTS.format(ingredients=item["ingredients"])
        paragraphs.append(ingredients.get_text(language))
    return DisplayedItem(
        name=item["name"],
        paragraphs=paragraphs,
        warning_labels=labels.list_warning_labels(item, language),
        fact_labels=labels.list_fact_labels(item, language),
        photo=item["photo"],
        sizes=[_build_size(size, kind, language) for size in item["sizes"]],
    )


def _build_size(size: MenuSizeDetail, kind: MenuKind, language: str) -> DisplayedSize:
    # A haircut or a notebook is not food, so its missing declaration is not shown.
    shows_allergens = kind == MenuKind.PRODUCT or bool(size["allergens"])
    allergen_labels = labels.list_allergen_labels(size["allergens"], language)
    return DisplayedSize(
        label=size["label"],
        price=labels.format_price(size["price_kurus"], language),
        allergen_labels=allergen_labels if shows_allergens else [],
        is_allergen_free=size["allergens"] == [],
        is_available=not size["sold_out"],
    )


def _build_combo(combo: ComboDetail, language: str) -> DisplayedItem:
    size = DisplayedSize(
        label="",
        price=labels.format_price(combo["price_kurus"], language),
        allergen_labels=labels.list_combo_allergen_labels(combo, language),
        is_allergen_free=combo["allergens"] == [],
        is_available=combo["is_available"],
    )
    return DisplayedItem(
        name=combo["name"],
        paragraphs=[labels.describe_combo_lines(combo)],
        warning_labels=labels.list_warning_labels(combo, language),
        fact_labels=[],
        photo=None,
        sizes=[size],
    )
