from urllib.parse import urlsplit

import pypdfium2
import pytest
import zxingcpp
from django.test import Client
from django.utils import timezone
from PIL import ImageOps

from apps.businesses.tests.factories import MembershipFactory
from apps.menus.models import MenuSize
from apps.menus.tests.factories import MenuItemFactory, MenuSizeFactory, TableCodeFactory


@pytest.fixture
def membership(db):
    return MembershipFactory()


@pytest.fixture
def business(membership):
    return membership.business


@pytest.fixture
def request_link(create_client, membership):
    client = create_client(membership.user)
    base_url = f"/api/v1/businesses/{membership.business_id}"
    return lambda route, **query: client.get(f"{base_url}/{route}", query).json()


@pytest.fixture
def download_pdf(request_link):
    def download(route, **query):
        return pypdfium2.PdfDocument(Client().get(request_link(route, **query)["url"]).content)

    return download


def read_text(document):
    return " ".join(" ".join(page.get_textpage().get_text_bounded() for page in document).split())


def decode_qr_codes(document):
    images = [page.render(scale=1.5).to_pil() for page in document]
    return sorted(barcode.text for image in images for barcode in zxingcpp.read_barcodes(image))


def test_cards_hold_the_url_of_each_active_table(business, download_pdf, settings):
    tables = TableCodeFactory.create_batch(5, business=business)
    TableCodeFactory(business=business, archived_at=timezone.now())

    urls = decode_qr_codes(download_pdf("table-cards"))

    assert urls == sorted(f"{settings.PUBLIC_BASE_URL}/t/{table.code}" for table in tables)


def test_printed_qr_code_opens_the_web_menu(business, download_pdf):
    TableCodeFactory(business=business)
    MenuSizeFactory(item__business=business, item__name="Şöbiyet")

    [url] = decode_qr_codes(download_pdf("table-cards"))

    assert "Şöbiyet" in Client().get(urlsplit(url).path).text


def test_printed_qr_code_has_a_white_margin_of_four_modules(business, download_pdf):
    TableCodeFactory(business=business)
    image = download_pdf("table-cards")[0].render(scale=4).to_pil().convert("L")
    [barcode] = zxingcpp.read_barcodes(image)
    start, end = barcode.position.top_left, barcode.position.bottom_right
    module_count = 17 + 4 * int(barcode.extra["Version"])
    margin = 4 * (end.x - start.x) // module_count

    square = image.crop((start.x - margin, start.y - margin, end.x + margin, end.y + margin))

    dark_pixel_box = ImageOps.invert(square).getbbox()
    symbol_box = (margin, margin, square.width - margin, square.height - margin)
    assert dark_pixel_box == pytest.approx(symbol_box, abs=2)


def test_cards_report_a_label_that_the_font_cannot_print(business, request_link):
    TableCodeFactory(business=business, table_label="Bahçe 🌿")
    TableCodeFactory(business=business, table_label="Терраса")

    assert request_link("table-cards")["unprintable_texts"] == ["Bahçe 🌿"]


def test_price_list_reports_a_name_that_the_font_cannot_print(business, request_link):
    MenuSizeFactory(item__business=business, item__name="فلافل", item__description="Nohut\nTahin")

    assert request_link("price-list")["unprintable_texts"] == ["فلافل"]


def test_card_names_the_venue_table_and_code(business, download_pdf):
    TableCodeFactory(business=business, table_label="Bahçe <b>1</b>", code="DEM0CAFE")

    assert "Köprübaşı Kahve Bahçe <b>1</b> DEM0 CAFE" in read_text(download_pdf("table-cards"))


def test_prints_one_table(business, download_pdf):
    table, _ = TableCodeFactory.create_batch(2, business=business)

    assert len(decode_qr_codes(download_pdf("table-cards", table_id=table.id))) == 1


def test_does_not_print_the_table_of_another_business(request_link):
    body = request_link("table-cards", table_id=TableCodeFactory().id)

    assert body["code"] == "no_tables_to_print"


def test_price_list_shows_prices_allergens_and_flags(business, download_pdf):
    item = MenuItemFactory(business=business, name="Tiramisu", contains_alcohol=True)
    MenuSizeFactory(item=item, label="Dilim", price_kurus=125050, allergens=["eggs", "milk"])

    text = read_text(download_pdf("price-list"))

    assert "Tiramisu Alkol içerir Dilim Yumurta, Süt ₺1.250,50" in text


def test_price_list_titles_the_allergen_column(business, download_pdf):
    MenuSizeFactory(item__business=business, item__section__name="Tatlılar", allergens=["milk"])

    assert "Tatlılar Alerjenler" in read_text(download_pdf("price-list"))


def test_price_list_marks_undeclared_allergens(business, download_pdf):
    MenuSizeFactory(item__business=business, allergens=None)

    assert "Alerjen belirtilmemiş" in read_text(download_pdf("price-list"))


@pytest.mark.parametrize("name", ["<script>alert(1)</script>", "=1+1", "<b>Saç & Fön"])
def test_price_list_keeps_markup_as_text(business, download_pdf, name):
    MenuSizeFactory(item__business=business, item__name=name)

    assert name in read_text(download_pdf("price-list"))


def test_price_list_breaks_an_item_with_many_sizes_across_pages(business, download_pdf):
    item = MenuItemFactory(business=business)
    MenuSize.objects.bulk_create(
        MenuSize(item=item, label=str(number), price_kurus=100) for number in range(60)
    )

    assert len(download_pdf("price-list")) > 1


def test_empty_menu_has_no_price_list(request_link):
    assert request_link("price-list")["code"] == "no_prices_to_print"
