import csv
import re
from itertools import groupby

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.menus.choices import Course
from apps.menus.models import MenuSize
from apps.menus.services.items import ItemInput, SizeInput, create_item, set_size_sold_out
from apps.menus.services.sections import create_section
from apps.menus.services.settings import set_meal_helper
from dev.seed.accounts import EDITOR_EMAIL, get_demo_user
from dev.seed.businesses import get_demo_business
from dev.seed.catalog import DATA_DIRECTORY, load_records, upload_demo_image

MenuRow = dict[str, str]

# Venues that share a row group charge different prices for it.
PRICE_FACTORS = (1.0, 1.0, 1.1, 0.95, 1.05, 1.15, 0.9)
PRICE_STEP_KURUS = 500


def seed_menus() -> None:
    with (DATA_DIRECTORY / "menus.csv").open(newline="") as file:
        all_rows = list(csv.DictReader(file))
    for index, (key, record) in enumerate(load_records("businesses").items()):
        rows = [row for name in record["menus"] for row in all_rows if row["menu"] == name]
        business = get_demo_business(key)
        _create_menu(business, rows, PRICE_FACTORS[index % len(PRICE_FACTORS)])
        if record["category"] == "restaurant" and any(row["course"] == Course.MAIN for row in rows):
            set_meal_helper(business=business, is_on=True)
    tatar_evi = get_demo_business("tatarevi")
    pie_size = MenuSize.objects.get(item__business=tatar_evi, item__name="Göbete")
    set_size_sold_out(business=tatar_evi, size_id=pie_size.id, sold_out=True)


def _create_menu(business: Business, rows: list[MenuRow], price_factor: float) -> None:
    photo_owner = get_demo_user(EDITOR_EMAIL)
    for section_name, row_group in groupby(rows, key=lambda row: row["section"]):
        section_rows = list(row_group)
        section = create_section(
            business=business,
            name=section_name,
            kind=section_rows[0]["kind"],
            course=section_rows[0]["course"],
        )
        for row in section_rows:
            values = _build_item(row, section.id, price_factor, photo_owner)
            create_item(business=business, values=values)


def _build_item(row: MenuRow, section_id: str, price_factor: float, photo_owner: User) -> ItemInput:
    tags = set(row["tags"].split())
    return ItemInput(
        section_id=section_id,
        name=row["name"],
        description=row["description"],
        photo_id=upload_demo_image(row["photo"], photo_owner) if row["photo"] else None,
        duration_minutes=int(row["duration_minutes"] or 0) or None,
        tags=sorted(tags - {"alcohol", "pork"}),
        contains_alcohol="alcohol" in tags,
        contains_pork="pork" in tags,
        sizes=[_build_size(price, row, price_factor) for price in row["prices"].split(";")],
    )


def _build_size(labelled_price: str, row: MenuRow, price_factor: float) -> SizeInput:
    label, price_lira = labelled_price.split("=")
    step_count = round(int(price_lira) * 100 * price_factor / PRICE_STEP_KURUS)
    serving_match = re.fullmatch(r"(\d) kişilik", label)
    return SizeInput(
        label=label,
        price_kurus=step_count * PRICE_STEP_KURUS,
        allergens=set(row["allergens"].split()) - {"none"} if row["allergens"] else None,
        serving_count=int(serving_match[1]) if serving_match else 1,
    )
