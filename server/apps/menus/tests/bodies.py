def build_size_body(size, **overrides):
    return {
        "id": size.id,
        "label": size.label,
        "price_kurus": size.price_kurus,
        "allergens": size.allergens,
        "serving_count": size.serving_count,
        **overrides,
    }


def build_new_item_body(section_id, name, *sizes):
    return {
        "section_id": section_id,
        "name": name,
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
    }


def build_item_body(item, *sizes, **overrides):
    body = build_new_item_body(item.section_id, item.name, *sizes)
    return {**body, "base_version": item.version, **overrides}


def list_sizes(menu):
    return [
        size for section in menu["sections"] for item in section["items"] for size in item["sizes"]
    ]
