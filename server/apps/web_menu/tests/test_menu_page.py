import pytest

from apps.businesses.models import BusinessStatus
from apps.menus.choices import MenuKind
from apps.menus.models import MenuSize
from apps.menus.tests.factories import (
    MenuItemFactory,
    MenuSectionFactory,
    MenuSizeFactory,
    TableCodeFactory,
    create_combo_of,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def business():
    return TableCodeFactory(code="DEM0CAFE", table_label="Masa 7").business


def test_shows_the_menu_in_turkish_by_default(client, business):
    MenuSizeFactory(item__business=business, price_kurus=1999, allergens=["milk"])

    html = client.get("/t/DEM0CAFE").text

    assert "<i>Süt</i></div><b>₺19,99</b>" in html


@pytest.mark.parametrize(
    ("query", "accept_language"), [("", "en-GB,en"), ("", "de"), ("?lang=en", "tr")]
)
def test_shows_the_menu_in_english(client, business, query, accept_language):
    MenuSizeFactory(item__business=business, price_kurus=1999, allergens=["milk"])

    html = client.get(f"/t/DEM0CAFE{query}", headers={"Accept-Language": accept_language}).text

    assert "<i>Milk</i></div><b>₺19.99</b>" in html


@pytest.mark.parametrize("path", ["/t/dem0cafe", "/T/DEMO-CAFE/", "/t?code=dem0+cafe"])
def test_accepts_the_code_as_typed(client, business, path):
    assert "Masa 7" in client.get(path, follow=True).text


def test_links_to_the_same_table_in_the_app(client, business):
    assert 'href="damga://t/DEM0CAFE"' in client.get("/t/DEM0CAFE").text


@pytest.mark.parametrize("field_name", ["item__name", "item__description", "label"])
def test_markup_stays_text(client, business, field_name):
    MenuSizeFactory(item__business=business, **{field_name: "<script>alert(1)</script>"})

    html = client.get("/t/DEM0CAFE").text

    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in html
    assert "<script" not in html


def test_shows_alcohol_and_pork_flags(client, business):
    MenuSizeFactory(item__business=business, item__contains_alcohol=True, item__contains_pork=True)

    assert "Alkol içerir</mark><mark>Domuz ürünü içerir" in client.get("/t/DEM0CAFE").text


@pytest.mark.parametrize(
    ("kind", "is_shown"), [(MenuKind.PRODUCT, True), (MenuKind.SERVICE, False)]
)
def test_marks_undeclared_allergens_on_food_only(client, business, kind, is_shown):
    MenuSizeFactory(item__business=business, item__section__kind=kind, allergens=None)

    assert ("Alerjen belirtilmemiş" in client.get("/t/DEM0CAFE").text) is is_shown


def test_combo_with_an_undeclared_line_says_that_its_list_is_incomplete(client, business):
    create_combo_of(
        MenuSizeFactory(item__business=business, allergens=["milk"]),
        MenuSizeFactory(item__business=business, allergens=None),
    )

    assert "Diğer alerjenler belirtilmemiş" in client.get("/t/DEM0CAFE").text


def test_omits_hidden_items(client, business):
    MenuSizeFactory(item__business=business, item__name="Gizli", item__is_active=False)

    assert "Gizli" not in client.get("/t/DEM0CAFE").text


def test_page_of_120_items_is_under_50_kilobytes_uncompressed(client, business):
    section = MenuSectionFactory(business=business)
    items = MenuItemFactory.create_batch(
        120, business=business, section=section, description="Pide, yoğurt ve usta sosu ile"
    )
    MenuSize.objects.bulk_create(
        MenuSize(item=item, label=label, price_kurus=38500, allergens=["gluten", "milk"])
        for item in items
        for label in ("Normal", "Büyük")
    )

    assert len(client.get("/t/DEM0CAFE").content) < 50_000


@pytest.mark.parametrize("path", ["/t/ZZZZZZZZ", "/t/%00", "/t?code=//example.test"])
def test_unknown_code_offers_typed_entry(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert 'name="code"' in response.text


def test_suspended_venue_shows_no_menu(client):
    table = TableCodeFactory(business__status=BusinessStatus.SUSPENDED)
    MenuSizeFactory(item__business=table.business, item__name="Latte")

    response = client.get(f"/t/{table.code}")

    assert response.status_code == 404
    assert "Latte" not in response.text
