"""Reads a whole menu in four queries, whatever its size."""

from collections import defaultdict

from apps.menus.allergens import merge_allergens
from apps.menus.choices import Course, MenuKind
from apps.menus.models import Combo, ComboLine, MenuItem, MenuSection, MenuSize
from apps.menus.schemas import (
    ComboDetail,
    ComboLineDetail,
    MenuContent,
    MenuItemDetail,
    MenuSectionDetail,
    MenuSizeDetail,
)
from apps.uploads.selectors import build_image

SizeIndex = dict[str, tuple[MenuItemDetail, MenuSizeDetail]]

DISPLAY_ORDER = ("position", "created_at")


def build_full_menu_content(business_id: str) -> MenuContent:
    """Return the menu as its owner sees it, with hidden items and empty sections."""
    sections = _build_sections(business_id)
    return {"sections": sections, "combos": _build_combos(business_id, index_sizes(sections))}


def build_menu_content(business_id: str) -> MenuContent:
    """Return the menu as diners see it, without hidden items and empty sections."""
    content = build_full_menu_content(business_id)
    for section in content["sections"]:
        section["items"] = [item for item in section["items"] if item["is_active"]]
    content["sections"] = [section for section in content["sections"] if section["items"]]
    return content


def index_sizes(sections: list[MenuSectionDetail]) -> SizeIndex:
    return {
        size["id"]: (item, size)
        for section in sections
        for item in section["items"]
        for size in item["sizes"]
    }


def _build_sections(business_id: str) -> list[MenuSectionDetail]:
    items_by_section_id = _build_items(business_id)
    rows = MenuSection.objects.filter(business_id=business_id).order_by(*DISPLAY_ORDER).values()
    return [
        {
            "id": row["id"],
            "version": row["version"],
            "name": row["name"],
            "kind": MenuKind(row["kind"]),
            "course": Course(row["course"]),
            "items": items_by_section_id[row["id"]],
        }
        for row in rows
    ]


def _build_items(business_id: str) -> dict[str, list[MenuItemDetail]]:
    sizes_by_item_id = _build_sizes(business_id)
    rows = (
        MenuItem.objects.filter(business_id=business_id)
        .order_by(*DISPLAY_ORDER)
        .values(
            "id",
            "section_id",
            "version",
            "name",
            "description",
            "ingredients",
            "photo_id",
            "calories",
            "duration_minutes",
            "tags",
            "contains_alcohol",
            "contains_pork",
            "is_active",
        )
    )
    items_by_section_id: dict[str, list[MenuItemDetail]] = defaultdict(list)
    for row in rows:
        items_by_section_id[row["section_id"]].append(
            {
                "id": row["id"],
                "version": row["version"],
                "name": row["name"],
                "description": row["description"],
                "ingredients": row["ingredients"],
                "photo": build_image(row["photo_id"]),
                "calories": row["calories"],
                "duration_minutes": row["duration_minutes"],
                "tags": row["tags"],
                "contains_alcohol": row["contains_alcohol"],
                "contains_pork": row["contains_pork"],
                "is_active": row["is_active"],
                "sizes": sizes_by_item_id[row["id"]],
            }
        )
    return items_by_section_id


def _build_sizes(business_id: str) -> dict[str, list[MenuSizeDetail]]:
    rows = (
        MenuSize.objects.filter(item__business_id=business_id)
        .order_by(*DISPLAY_ORDER)
        .values("id", "item_id", "label", "price_kurus", "allergens", "serving_count", "sold_out")
    )
    sizes_by_item_id: dict[str, list[MenuSizeDetail]] = defaultdict(list)
    for row in rows:
        sizes_by_item_id[row["item_id"]].append(
            {
                "id": row["id"],
                "label": row["label"],
                "price_kurus": row["price_kurus"],
                "allergens": row["allergens"],
                "serving_count": row["serving_count"],
                "sold_out": row["sold_out"],
            }
        )
    return sizes_by_item_id


def _build_combos(business_id: str, size_index: SizeIndex) -> list[ComboDetail]:
    lines = (
        ComboLine.objects.filter(combo__business_id=business_id)
        .select_related("combo")
        .order_by("combo__created_at", "id")
    )
    lines_by_combo: dict[Combo, list[ComboLine]] = defaultdict(list)
    for line in lines:
        lines_by_combo[line.combo].append(line)
    return [
        _build_combo(combo, combo_lines, size_index)
        for combo, combo_lines in lines_by_combo.items()
    ]


def _build_combo(combo: Combo, lines: list[ComboLine], size_index: SizeIndex) -> ComboDetail:
    parts = [
        (*size_index[line.size_id], line.quantity) for line in lines if line.size_id in size_index
    ]
    is_complete = len(parts) == len(lines)
    declarations = [size["allergens"] for _, size, _ in parts]
    separate_total_kurus = sum(size["price_kurus"] * quantity for _, size, quantity in parts)
    return {
        "id": combo.id,
        "version": combo.version,
        "name": combo.name,
        "photo": next((item["photo"] for item, _, _ in parts if item["photo"]), None),
        "price_kurus": combo.price_kurus,
        "serving_count": combo.serving_count,
        "savings_kurus": max(separate_total_kurus - combo.price_kurus, 0) if is_complete else 0,
        "is_available": is_complete
        and all(item["is_active"] and not size["sold_out"] for item, size, _ in parts),
        "allergens": merge_allergens(declarations) if is_complete else None,
        "declared_allergens": merge_allergens(filter(None, declarations)) or [],
        "contains_alcohol": any(item["contains_alcohol"] for item, _, _ in parts),
        "contains_pork": any(item["contains_pork"] for item, _, _ in parts),
        "lines": [_build_combo_line(line, size_index) for line in lines],
    }


def _build_combo_line(line: ComboLine, size_index: SizeIndex) -> ComboLineDetail:
    item_name, size_label = line.item_name, line.size_label
    if line.size_id in size_index:
        item, size = size_index[line.size_id]
        item_name, size_label = item["name"], size["label"]
    return {
        "size_id": line.size_id,
        "item_name": item_name,
        "size_label": size_label,
        "quantity": line.quantity,
    }
