"""Builds `MenuContent` dictionaries without a database."""

from itertools import count

_ids = count()


def build_size(price, *, allergens=(), serving_count=1, sold_out=False):
    return {
        "id": f"size{next(_ids)}",
        "label": "",
        "price_kurus": price,
        "allergens": None if allergens is None else list(allergens),
        "serving_count": serving_count,
        "sold_out": sold_out,
    }


def build_item(name, *sizes, tags=(), contains_alcohol=False, contains_pork=False):
    return {
        "id": f"item{next(_ids)}",
        "name": name,
        "photo": None,
        "tags": list(tags),
        "contains_alcohol": contains_alcohol,
        "contains_pork": contains_pork,
        "is_active": True,
        "sizes": list(sizes),
    }


def build_menu(*, combos=(), **items_by_course):
    sections = [
        {"name": course, "kind": "product", "course": course, "items": items}
        for course, items in items_by_course.items()
    ]
    return {"sections": sections, "combos": list(combos)}


def build_combo(name, price, *sizes, serving_count=1):
    is_declared = all(size["allergens"] is not None for size in sizes)
    return {
        "id": f"combo{next(_ids)}",
        "name": name,
        "photo": None,
        "price_kurus": price,
        "serving_count": serving_count,
        "savings_kurus": max(sum(size["price_kurus"] for size in sizes) - price, 0),
        "is_available": not any(size["sold_out"] for size in sizes),
        "allergens": [code for size in sizes for code in size["allergens"]]
        if is_declared
        else None,
        "lines": [{"size_id": size["id"], "quantity": 1} for size in sizes],
    }
