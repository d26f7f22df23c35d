import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from apps.businesses.tests.factories import BusinessFactory
from apps.common.text import fold_text
from apps.menu_import.export import render_menu_export
from apps.menu_import.previews import count_rows
from apps.menu_import.services import apply_import, preview_import, read_menu_layout
from apps.menus.allergens import sort_allergens
from apps.menus.choices import Allergen, DietTag
from apps.menus.models import MAX_PRICE_KURUS, MenuSize
from apps.menus.tests.factories import (
    MenuItemFactory,
    MenuSectionFactory,
    MenuSizeFactory,
    create_combo_of,
)
from apps.uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db

EXPORTED_FIELDS = (
    *("item__section__name", "item__name", "label", "price_kurus", "allergens", "serving_count"),
    *("item__description", "item__calories", "item__contains_alcohol", "item__contains_pork"),
    *("item__tags", "item__is_active"),
)

words = st.text(alphabet="abçğıİşÖ019=+-@'\",;|<>&#", min_size=1, max_size=8)
labels = st.lists(words, min_size=1, max_size=3).map(" ".join)
sizes = st.fixed_dictionaries(
    {
        "price_kurus": st.integers(0, MAX_PRICE_KURUS),
        "allergens": (st.none() | st.sets(st.sampled_from(Allergen))).map(sort_allergens),
        "serving_count": st.integers(1, 8),
    }
)
item_details = st.fixed_dictionaries(
    {
        "description": st.lists(labels, max_size=2).map("\n".join),
        "calories": st.none() | st.integers(0, 3000),
        "contains_alcohol": st.booleans(),
        "contains_pork": st.booleans(),
        "tags": st.sets(st.sampled_from(DietTag)).map(
            lambda tags: [tag for tag in DietTag if tag in tags]
        ),
        "is_active": st.booleans(),
    }
)


def build_named_lists(name_strategy, value_strategy):
    entries = st.tuples(name_strategy, value_strategy)
    return st.lists(entries, min_size=1, max_size=3, unique_by=lambda entry: fold_text(entry[0]))


items = st.tuples(item_details, build_named_lists(st.just("") | labels, sizes))
menus = build_named_lists(labels, build_named_lists(labels, items))


def create_menu(sections):
    business = BusinessFactory()
    for section_name, section_items in sections:
        section = MenuSectionFactory(business=business, name=section_name)
        for name, (details, item_sizes) in section_items:
            item = MenuItemFactory(business=business, section=section, name=name, **details)
            for label, size in item_sizes:
                MenuSize.objects.create(item=item, label=label, **size)
    return business


def list_sizes(business):
    rows = MenuSize.objects.filter(item__business=business).values_list(*EXPORTED_FIELDS)
    return sorted(rows, key=lambda row: row[:3])


def read_export(business, file_format="xlsx", language="tr"):
    content = render_menu_export(
        business_id=business.id, file_format=file_format, language=language
    )
    return read_menu_layout(content)


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@settings(deadline=None, max_examples=30, suppress_health_check=[HealthCheck.too_slow])
@given(sections=menus, language=st.sampled_from(["tr", "en"]))
def test_export_imports_as_the_same_menu(file_format, sections, language):
    with transaction.atomic():
        source, copy = create_menu(sections), BusinessFactory()

        apply_import(business=copy, layout=read_export(source, file_format, language))

        assert list_sizes(copy) == list_sizes(source)
        transaction.set_rollback(True)


def test_reimporting_an_export_changes_nothing_even_when_names_differ_only_in_case():
    item = MenuItemFactory(name="Çay")
    MenuSizeFactory(item=item, price_kurus=2000, allergens=None)
    MenuSizeFactory(item__business=item.business, item__section=item.section, item__name="ÇAY")

    plan = preview_import(business=item.business, layout=read_export(item.business))

    assert count_rows(plan)["unchanged"] == 2


def test_importing_an_earlier_export_keeps_what_the_file_omits():
    size = MenuSizeFactory(item__photo=UploadFactory(), price_kurus=2000, sold_out=True)
    combo = create_combo_of(size)
    layout = read_export(size.item.business)
    MenuSize.objects.update(price_kurus=2500)

    apply_import(business=size.item.business, layout=layout)

    stored_values = MenuSize.objects.values_list(
        "price_kurus", "item__photo", "sold_out", "combo_lines__combo"
    )
    assert list(stored_values) == [(2000, size.item.photo_id, True, combo.id)]


def test_formula_name_is_escaped_in_csv():
    size = MenuSizeFactory(item__name="=1+1")

    content = render_menu_export(
        business_id=size.item.business_id, file_format="csv", language="tr"
    )

    assert b'"\'=1+1"' in content
