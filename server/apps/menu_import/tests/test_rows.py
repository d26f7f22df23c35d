import pytest

from apps.menu_import.parsing.columns import ImportField
from apps.menu_import.parsing.rows import parse_menu_rows
from apps.menu_import.services import read_menu_layout
from apps.spreadsheets.tables import TableError


def read_layout(*lines):
    return read_menu_layout("\n".join(lines).encode())


def list_names(*lines):
    rows, errors = parse_menu_rows(read_layout(*lines))
    assert errors == []
    return [(row.section, row.name, row.size) for row in rows]


def list_error_codes(*lines):
    return [row_error.error.code for row_error in parse_menu_rows(read_layout(*lines))[1]]


@pytest.mark.parametrize(
    "header",
    [
        "Ürün Kodu;Ürün Adı;Alış Fiyatı;Satış Fiyatı (KDV dahil)",
        "SKU;item_name;Cost price;Price TRY",
        "No;ProductName;Eski fiyat;FIYAT*",
    ],
)
def test_finds_name_and_price_among_similar_titles(header):
    layout = read_layout(header, "1;Çay;8;20")

    assert layout.column_indexes == {ImportField.NAME: 1, ImportField.PRICE: 3}


def test_two_price_columns_are_ambiguous():
    error = read_layout("Ürün;Fiyat;Yeni fiyat", "Çay;20;25").column_error

    assert (error.code, error.params) == ("ambiguous_column", {"titles": "Fiyat, Yeni fiyat"})


@pytest.mark.parametrize(
    "title", ["Fiyat (Alış)", "Price (cost)", "Fiyat (KDV hariç)", "Fiyat €", "Price (USD)"]
)
def test_cost_or_foreign_currency_column_is_not_the_price(title):
    assert read_layout(f"Ürün;{title}", "Çay;2").column_error.code == "missing_price_column"


def test_lira_column_is_chosen_beside_a_foreign_currency():
    layout = read_layout("Ürün;Fiyat (€);Fiyat (₺)", "Çay;1;40")

    assert layout.column_indexes[ImportField.PRICE] == 2


def test_heading_rows_name_the_sections():
    names = list_names("Ürün;Fiyat", "Çorbalar;", "Yayla;90", "Tatlılar;", "Sütlaç;80")

    assert names == [("Çorbalar", "Yayla", ""), ("Tatlılar", "Sütlaç", "")]


def test_name_without_a_price_is_an_error_in_a_file_without_headings():
    assert list_error_codes("Ürün;Fiyat", "Yayla;90", "Ezogelin;") == ["missing_price"]


def test_merged_cells_repeat_the_section_and_name():
    names = list_names("Bölüm;Ürün;Boy;Fiyat", "Kahve;Latte;Küçük;40", ";;Büyük;55")

    assert names == [("Kahve", "Latte", "Küçük"), ("Kahve", "Latte", "Büyük")]


def test_repeated_header_and_total_rows_are_skipped():
    names = list_names("Ürün;Fiyat", "Çay;20", "Ürün;Fiyat", "Boza;70", "TOPLAM;90")

    assert names == [("", "Çay", ""), ("", "Boza", "")]


def test_row_with_values_only_in_ignored_columns_is_skipped():
    assert list_names("No;Ürün;Fiyat", "1;Çay;20", "2;;") == [("", "Çay", "")]


def test_unquoted_decimal_comma_is_an_error():
    assert list_error_codes("name,price", "Salep,75,50") == ["too_many_cells"]


@pytest.mark.parametrize("price", ["75,50", "1,250", "₺1.250,50", "75,50 TL"])
def test_unquoted_comma_in_a_price_before_an_empty_last_cell_is_an_error(price):
    assert list_error_codes("name,price,notes", f"Salep,{price},") == ["too_many_cells"]


@pytest.mark.parametrize(
    "lines",
    [
        ("name;price;stock", "Salep;75;50;"),
        ("name,price,notes", "Salep,75,Sıcak,"),
        ("name,price,notes", "Salep,75,2 kişilik,"),
    ],
)
def test_trailing_delimiter_is_ignored(lines):
    assert list_names(*lines) == [("", "Salep", "")]


def test_overlong_name_is_an_error():
    assert list_error_codes("name,price", f"{'a' * 121},20") == ["text_too_long"]


def test_accepts_5000_rows():
    assert len(read_layout("Başlık", "name,price", *["Çay,20"] * 5000).data_rows) == 5000


def test_refuses_5001_rows():
    with pytest.raises(TableError, match="more than 5000 rows"):
        read_layout("name,price", *["Çay,20"] * 5001)


@pytest.mark.parametrize(
    "header",
    ["Ürün;Küçük;Büyük", "Ürün;Fiyat (Küçük);Fiyat (Büyük)", "Ürün;Küçük fiyatı;Büyük (TL)"],
)
def test_each_size_column_gives_a_size(header):
    rows, _ = parse_menu_rows(read_layout(header, "Latte;90;120"))

    assert [(row.size, row.price_kurus) for row in rows] == [("Küçük", 9000), ("Büyük", 12000)]


def test_empty_size_cells_give_no_size():
    names = list_names("Ürün;Fiyat;Küçük;Büyük", "Çay;20;;", "Latte;;-;120")

    assert names == [("", "Çay", ""), ("", "Latte", "Büyük")]


def test_row_with_only_empty_size_cells_is_an_error():
    assert list_error_codes("Ürün;Küçük;Büyük", "Latte;90;120", "Çay;-;-") == ["missing_price"]


def test_each_size_column_counts_towards_the_row_limit():
    layout = read_layout("Ürün;Küçük;Büyük", *["Latte;90;120"] * 2501)

    with pytest.raises(TableError, match="more than 5000 rows"):
        parse_menu_rows(layout)


def test_traces_are_added_to_the_allergens():
    rows, _ = parse_menu_rows(read_layout("Ürün;Fiyat;Alerjen;İçerebilir", "Kek;90;yok;fındık"))

    assert rows[0].allergens == ["tree_nuts"]


def test_traces_without_declared_allergens_are_an_error():
    error_codes = list_error_codes("Ürün;Fiyat;Alerjen;İçerebilir", "Kek;90;;fındık")

    assert error_codes == ["traces_without_allergens"]
