from decimal import Decimal

import pytest

from apps.businesses.services.listing import suspend_business
from apps.discovery.tests.factories import (
    ALWAYS_OPEN,
    CITY_CENTER,
    build_position,
    create_campaign,
    create_event,
    create_guide,
    create_place,
    create_product,
    create_venue,
)
from apps.menus.selectors.editor_menu import get_menu_revision
from apps.menus.services.changes import mark_menu_changed
from apps.menus.services.repricing import RepricingRule, apply_repricing
from apps.menus.tests.factories import MenuItemFactory, MenuSizeFactory

pytestmark = pytest.mark.django_db

URL = "/api/v1/search"


@pytest.fixture
def venue():
    return create_venue(name="Tatar Evi", category="restaurant")


def search_products(client, **body):
    response = client.post(URL, {"q": "ciborek", "tab": "products", **body}, format="json")
    [page] = response.json()["pages"]
    return [target["summary"] for target in page["results"]]


def get_values(products, field_name):
    return [product[field_name] for product in products]


def test_results_are_split_into_five_tabs(guest_client):
    business = create_venue(name="Porsuk Kahvesi")
    create_place(name="Porsuk Parkı")
    create_product(business=business, name="Porsuk Tostu")
    create_event(title="Porsuk'ta Caz")
    create_campaign(business=business, title="Porsuk indirimi")
    create_guide(title="Porsuk boyunca", kind="collection")

    pages = guest_client.get(URL, {"q": "porsuk"}).json()["pages"]

    assert [
        (page["tab"], page["count"], [target["type"] for target in page["results"]])
        for page in pages
    ] == [
        ("venues", 2, ["venue", "place"]),
        ("products", 1, ["product"]),
        ("events", 1, ["event"]),
        ("campaigns", 1, ["campaign"]),
        ("guides", 1, ["guide"]),
    ]


def test_venue_is_found_by_its_description(guest_client):
    create_venue(name="Tatar Evi", description="Üç kuşaktır aynı çibörek.")

    [page] = guest_client.get(URL, {"q": "ciborek", "tab": "venues"}).json()["pages"]

    assert page["count"] == 1


def test_product_has_its_cheapest_available_size(guest_client, venue):
    size = create_product(business=venue, name="ÇİBÖREK", label="5 adet", price_kurus=21000)
    MenuSizeFactory(item=size.item, label="3 adet", price_kurus=14000)
    MenuSizeFactory(item=size.item, label="1 adet", price_kurus=5000, sold_out=True)

    [product] = search_products(guest_client)

    assert (product["size_label"], product["price_kurus"]) == ("3 adet", 14000)


def test_price_change_shows_in_the_next_search(guest_client, venue):
    size = create_product(business=venue, name="Çibörek", price_kurus=14000)
    search_products(guest_client)
    size.price_kurus = 15000
    size.save()
    mark_menu_changed(business_id=venue.id)

    assert get_values(search_products(guest_client), "price_kurus") == [15000]


def reprice_section(business, section_id, percent):
    rule = RepricingRule(
        percent=Decimal(percent), step_kurus=100, section_ids=[section_id], include_combos=False
    )
    apply_repricing(business=business, rule=rule, menu_revision=get_menu_revision(business.id))


def test_repricing_changes_the_prices_and_their_order(guest_client, venue):
    create_product(business=venue, name="Çibörek", price_kurus=14000)
    size = create_product(business=venue, name="Mini çibörek", price_kurus=10000)
    search_products(guest_client)

    reprice_section(venue, size.item.section_id, 50)

    assert get_values(search_products(guest_client, order="price"), "price_kurus") == [14000, 15000]


def test_repricing_does_not_rank_by_a_sold_out_size(guest_client, venue):
    create_product(business=venue, name="Çibörek", price_kurus=14000)
    item = create_product(business=venue, name="Mini çibörek", price_kurus=10000).item
    MenuSizeFactory(item=item, label="Yarım", price_kurus=1000, sold_out=True)

    reprice_section(venue, item.section_id, 50)

    assert get_values(search_products(guest_client, order="price"), "price_kurus") == [14000, 15000]


def test_repricing_does_not_list_a_hidden_product(guest_client, venue):
    item = create_product(business=venue, name="Çibörek", price_kurus=14000).item
    item.is_active = False
    item.save()
    mark_menu_changed(business_id=venue.id)

    reprice_section(venue, item.section_id, 50)

    assert search_products(guest_client) == []


def test_products_sort_by_price(guest_client, venue):
    create_product(business=venue, name="Çibörek", price_kurus=14000)
    create_product(business=venue, name="Mini çibörek", price_kurus=6000)

    assert get_values(search_products(guest_client, order="price"), "price_kurus") == [6000, 14000]


def test_products_sort_by_distance(guest_client):
    far_venue = create_venue(**build_position(north_km=2))
    create_product(business=far_venue, name="Çibörek far", price_kurus=100)
    create_product(business=create_venue(), name="Çibörek near", price_kurus=200)

    products = search_products(guest_client, order="distance", **CITY_CENTER)

    assert get_values(products, "name") == ["Çibörek near", "Çibörek far"]


def test_open_now_filters_products_by_their_venue(guest_client, venue):
    create_product(business=venue, name="Çibörek unknown")
    create_product(business=create_venue(opening_hours=ALWAYS_OPEN), name="Çibörek open")

    assert get_values(search_products(guest_client, open_now=True), "name") == ["Çibörek open"]


def test_exclusion_selects_the_size_without_the_allergen(guest_client, venue):
    size = create_product(business=venue, name="Çibörek", price_kurus=100, allergens=["milk"])
    MenuSizeFactory(item=size.item, price_kurus=200, allergens=["gluten"])

    products = search_products(guest_client, excluded_allergens=["milk"])

    assert get_values(products, "price_kurus") == [200]


def test_exclusion_does_not_reuse_the_size_of_an_earlier_search(guest_client, venue):
    size = create_product(business=venue, name="Çibörek", price_kurus=100, allergens=["milk"])
    MenuSizeFactory(item=size.item, price_kurus=200, allergens=["gluten"])
    search_products(guest_client)

    products = search_products(guest_client, excluded_allergens=["milk"])

    assert get_values(products, "price_kurus") == [200]


def test_undeclared_size_fails_every_exclusion(guest_client, venue):
    create_product(business=venue, name="Çibörek", allergens=None)

    assert search_products(guest_client, excluded_allergens=["lupin"]) == []


def test_exclusions_in_a_url_are_refused(guest_client):
    response = guest_client.get(URL, {"q": "ciborek", "excluded_allergens": "milk"})

    assert response.status_code == 400


def test_alcohol_is_not_found(guest_client, venue):
    MenuSizeFactory(item=MenuItemFactory(business=venue, name="Rakı", contains_alcohol=True))

    assert search_products(guest_client, q="raki") == []


def test_suspended_venue_has_no_results(guest_client, venue, editor):
    create_product(business=venue, name="Tatar böreği")
    guest_client.get(URL, {"q": "tatar"})

    suspend_business(business_id=venue.id, editor=editor, reason="Closed down")

    pages = guest_client.get(URL, {"q": "tatar"}).json()["pages"]
    assert [page["count"] for page in pages] == [0] * 5


@pytest.mark.usefixtures("venue")
def test_typo_correction_is_reported(guest_client):
    results = guest_client.get(URL, {"q": "tatra", "tab": "venues"}).json()

    assert results["is_typo_corrected"]
    assert results["pages"][0]["count"] == 1


def test_cursor_continues_one_tab(guest_client, venue):
    for price_kurus in range(1, 22):
        create_product(business=venue, name=f"Çibörek {price_kurus}", price_kurus=price_kurus)
    cursor = guest_client.get(URL, {"q": "ciborek"}).json()["pages"][1]["next_cursor"]

    assert get_values(search_products(guest_client, cursor=cursor), "price_kurus") == [21]


@pytest.mark.usefixtures("venue")
@pytest.mark.parametrize("text", ["", "   ", "%_'\"*"])
def test_text_without_words_matches_nothing(guest_client, text):
    pages = guest_client.get(URL, {"q": text}).json()["pages"]

    assert [page["count"] for page in pages] == [0] * 5


@pytest.mark.parametrize(
    ("query", "field_name"),
    [({}, "q"), ({"q": "a" * 101}, "q"), ({"q": "a", "order": "distance"}, "lat")],
)
def test_invalid_query_names_the_field(guest_client, query, field_name):
    response = guest_client.get(URL, query)

    assert response.status_code == 400
    assert [error["field"] for error in response.json()["fields"]] == [field_name]


@pytest.mark.parametrize("venue_count", [1, 15])
def test_query_count_is_constant(guest_client, django_assert_num_queries, venue_count):
    for _ in range(venue_count):
        create_product(business=create_venue(name="Çibörekçi"), name="Çibörek")
    guest_client.get(URL, {"q": "ciborek"})

    with django_assert_num_queries(1):
        guest_client.get(URL, {"q": "ciborek"})
