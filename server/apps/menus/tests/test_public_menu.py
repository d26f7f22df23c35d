import gzip
import json
from datetime import UTC, datetime

import pytest
from django.test import Client
from django.utils import timezone

from apps.businesses.models import Business
from apps.menus.services.changes import mark_menu_changed
from apps.menus.tests.bodies import build_item_body, build_size_body, list_sizes
from apps.menus.tests.factories import (
    MenuItemFactory,
    MenuSizeFactory,
    TableCodeFactory,
    create_combo_of,
)
from apps.uploads.tests.factories import UploadFactory


@pytest.mark.parametrize("typed_code", ["DEM0CAFE", "dem0cafe", "demo-cafe"])
def test_table_code_opens_the_menu(guest_client, table_code, large, typed_code):
    menu = guest_client.get(f"/api/v1/table-codes/{typed_code}/menu").json()

    assert menu["table_label"] == "7"
    assert [size["price_kurus"] for size in list_sizes(menu)] == [5500]


def test_tables_share_the_cached_menu_but_keep_their_labels(
    guest_client, table_code, large, django_assert_num_queries
):
    other_table = TableCodeFactory(business=table_code.business, table_label='Bahçe "1"')
    menu = guest_client.get("/api/v1/table-codes/DEM0CAFE/menu").json()

    with django_assert_num_queries(1):
        other_menu = guest_client.get(f"/api/v1/table-codes/{other_table.code}/menu").json()

    assert other_menu == {**menu, "table_label": 'Bahçe "1"'}


@pytest.mark.parametrize("typed_code", ["ZZZZZZZZ", "%00"])
def test_unknown_table_code_is_refused(guest_client, typed_code):
    response = guest_client.get(f"/api/v1/table-codes/{typed_code}/menu")

    assert (response.status_code, response.json()["code"]) == (404, "unknown_table_code")


def test_archived_table_code_still_opens_the_menu(guest_client, business):
    table_code = TableCodeFactory(business=business, archived_at=timezone.now())

    assert guest_client.get(f"/api/v1/table-codes/{table_code.code}/menu").status_code == 200


def test_venue_without_items_has_an_empty_menu(guest_client, business):
    menu = guest_client.get(f"/api/v1/venues/{business.id}/menu").json()

    assert (menu["sections"], menu["table_label"]) == ([], None)


def test_same_code_shows_a_changed_price_and_allergen(scan_menu, staff_client, editor_url, large):
    scan_menu()
    size_body = build_size_body(large, price_kurus=6000, allergens=["soy", "gluten"])

    staff_client.put(f"{editor_url}/items/{large.item_id}", build_item_body(large.item, size_body))

    [size] = list_sizes(scan_menu())
    assert (size["price_kurus"], size["allergens"]) == (6000, ["gluten", "soy"])


def test_price_date_is_in_utc(scan_menu, business, time_machine):
    time_machine.move_to(datetime(2027, 5, 10, 21, 30, tzinfo=UTC), tick=False)

    mark_menu_changed(business_id=business.id, prices_changed=True)

    assert scan_menu()["prices_updated_at"] == "2027-05-10T21:30:00Z"


def test_cached_menu_shows_a_changed_venue_name(scan_menu, business, large):
    scan_menu()

    Business.objects.filter(id=business.id).update(name="Yeni Kahve")

    assert scan_menu()["venue"]["name"] == "Yeni Kahve"


def test_cached_menu_is_refused_after_a_suspension(scan_menu, business, large):
    scan_menu()

    Business.objects.filter(id=business.id).update(status="suspended")

    assert scan_menu()["code"] == "menu_unavailable"


def test_cached_menu_takes_one_query(scan_menu, large, django_assert_num_queries):
    scan_menu()

    with django_assert_num_queries(1):
        scan_menu()


def test_uncached_menu_takes_five_queries(scan_menu, business, django_assert_num_queries):
    create_combo_of(*MenuSizeFactory.create_batch(5, item__business=business))

    with django_assert_num_queries(5):
        scan_menu()


def test_hidden_item_and_its_empty_section_are_omitted(scan_menu, business):
    MenuSizeFactory(item__business=business, item__is_active=False)

    assert scan_menu()["sections"] == []


def test_undeclared_allergens_differ_from_none(scan_menu, latte):
    MenuSizeFactory(item=latte, allergens=None)
    MenuSizeFactory(item=latte, allergens=[], position=1)

    assert [size["allergens"] for size in list_sizes(scan_menu())] == [None, []]


def test_menu_of_80_items_is_under_10_kb_gzipped(table_code, latte, member):
    for number in range(80):
        item = MenuItemFactory(
            business=latte.business,
            section=latte.section,
            description=f"Taş fırında pişmiş, {number} baharatlı ev yapımı sos ile",
            photo=UploadFactory(owner=member),
        )
        MenuSizeFactory.create_batch(2, item=item, allergens=["gluten", "milk"])

    response = Client().get("/api/v1/table-codes/DEM0CAFE/menu", HTTP_ACCEPT_ENCODING="gzip")

    assert len(list_sizes(json.loads(gzip.decompress(response.content)))) == 160
    assert len(response.content) <= 10_000
