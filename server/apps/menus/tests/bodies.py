def build_size_body(size, **overrides):
    return {
        "id": size.id,
        "label": size.label,
        "price_kurus": size.price_kurus,
        "allergens": size.allergens,
        "serving_count": size.serving_count,
        **overrides,
    }


def build_item_body(item, *sizes, **overrides):
    return {
        "base_version": item.version,
        "section_id": item.section_id,
        "name": item.name,
        "description": "",
        "ingredients": "",
        "photo_id": None,
        "calories": None,
        "duration_minutes": None,
        "tags": [],
        "contains_alcohol": False,
        "contains_pork": False,
        "is_active": True,
        "sizes": list(sizes),
        **overrides,
    }


def list_sizes(menu):
    return [
        size for section in menu["sections"] for item in section["items"] for size in item["sizes"]
    ]
