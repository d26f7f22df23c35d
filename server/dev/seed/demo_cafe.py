"""The menu behind table code DEM0CAFE, loaded through the import like an owner's file."""

from apps.menu_import.services import apply_import, read_menu_layout
from apps.menus.models import MenuSize, TableCode
from apps.menus.services.changes import mark_menu_changed
from apps.menus.services.combos import ComboInput, create_combo
from apps.menus.services.settings import set_meal_helper
from apps.table_cards.services import create_table_codes
from dev.seed.businesses import DEMO_CAFE_KEY, get_demo_business, get_demo_owner
from dev.seed.catalog import DATA_DIRECTORY, load_records, upload_demo_image

DEMO_TABLE_CODE = "DEM0CAFE"
DEMO_TABLE_LABEL = "Masa 7"
TABLE_COUNT = 8


def seed_demo_cafe() -> None:
    business, owner = get_demo_business(DEMO_CAFE_KEY), get_demo_owner(DEMO_CAFE_KEY)
    layout = read_menu_layout((DATA_DIRECTORY / "demo_cafe_menu.csv").read_bytes())
    apply_import(business=business, layout=layout)

    edits = load_records("demo_cafe")
    for item_name, image_name in edits["photos"].items():
        business.menu_items.filter(name=item_name).update(
            photo_id=upload_demo_image(image_name, owner)
        )
    for section_name, course in edits["courses"].items():
        business.menu_sections.filter(name=section_name).update(course=course)
    mark_menu_changed(business_id=business.id, prices_changed=False)

    sizes = MenuSize.objects.filter(item__business=business)
    for combo in edits["combos"]:
        size_ids = [sizes.get(item__name=name, label=label).id for name, label in combo["lines"]]
        values = ComboInput(
            name=combo["name"],
            price_kurus=combo["price_kurus"],
            quantities_by_size_id=dict.fromkeys(size_ids, 1),
        )
        create_combo(business=business, values=values)
    set_meal_helper(business=business, is_on=True)

    table_labels = [f"Masa {number}" for number in range(1, TABLE_COUNT + 1)]
    create_table_codes(business=business, table_labels=table_labels)
    TableCode.objects.filter(business=business, table_label=DEMO_TABLE_LABEL).update(
        code=DEMO_TABLE_CODE
    )
