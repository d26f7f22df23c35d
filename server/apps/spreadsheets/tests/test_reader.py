import io
import zipfile
from decimal import Decimal

import pytest

from apps.spreadsheets.reader import read_sheets
from apps.spreadsheets.tables import MAX_FILE_BYTES, MAX_UNZIPPED_MEGABYTES, TableError
from apps.spreadsheets.tests.workbooks import build_workbook


def list_values(sheets):
    return [row.list_values() for row in sheets[0].rows]


def get_error(content):
    with pytest.raises(TableError) as raised:
        read_sheets(content)
    return raised.value


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_detects_the_delimiter(delimiter):
    content = f"Ürün{delimiter}Fiyat\nÇay{delimiter}20\n".encode()

    assert list_values(read_sheets(content)) == [["Ürün", "Fiyat"], ["Çay", "20"]]


def test_semicolon_is_the_delimiter_although_commas_are_more_frequent():
    content = "Ürün;Fiyat\nÇay, açık, şekerli;20,50\n".encode()

    assert list_values(read_sheets(content))[1] == ["Çay, açık, şekerli", "20,50"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1254"])
def test_decodes_turkish_letters(encoding):
    content = "Ürün;Fiyat\r\nŞöbiyet ığ İ;160\r\n".encode(encoding)

    assert list_values(read_sheets(content)) == [["Ürün", "Fiyat"], ["Şöbiyet ığ İ", "160"]]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1254"])
def test_decodes_text_that_is_mostly_turkish_letters(encoding):
    content = "ÜRÜN;FİYAT\r\nÜÇLÜ SÖĞÜŞ;160\r\n".encode(encoding)

    assert list_values(read_sheets(content))[1] == ["ÜÇLÜ SÖĞÜŞ", "160"]


def test_utf8_symbol_is_not_read_as_windows_1254():
    assert list_values(read_sheets("name;price\n☕;60".encode()))[1] == ["☕", "60"]


def test_line_numbers_count_empty_rows():
    rows = read_sheets(b"a,b\n\n,\nc,d\n")[0].rows

    assert [row.line_number for row in rows] == [1, 4]


def test_unclosed_quote_names_its_line():
    error = get_error(b'name,price\n"Tea,20\nCoffee,30\n')

    assert (error.code, error.params) == ("unbalanced_quote", {"line_number": 2})


def test_pasted_cell_may_start_with_a_quotation_mark():
    assert list_values(read_sheets('"Usta" köftesi\t300'.encode())) == [['"Usta" köftesi', "300"]]


def test_workbook_numbers_stay_numbers():
    sheets = read_sheets(build_workbook({"Menü": [["Çay", 0.1 + 0.2]]}))

    assert list_values(sheets) == [["Çay", Decimal("0.3")]]


def test_empty_worksheets_are_dropped():
    sheets = read_sheets(build_workbook({"Sayfa1": [], "Menü": [["Çay", 20]]}))

    assert [sheet.name for sheet in sheets] == ["Menü"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty_table", id="empty"),
        pytest.param(b"x" * (MAX_FILE_BYTES + 1), "table_too_large", id="too large"),
        pytest.param(b"Tea,20\n" * 6000, "too_many_rows", id="too many rows"),
        pytest.param(b"PK\x03\x04 truncated", "unsupported_table_format", id="damaged workbook"),
        pytest.param(
            b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(504),
            "unsupported_table_format",
            id="legacy xls",
        ),
        pytest.param(b"Tea;20\x81", "unsupported_table_format", id="invalid in every encoding"),
        pytest.param(
            "Ürün;Fiyat\nŞiş;20".encode("utf-16-le"),
            "unsupported_table_format",
            id="UTF-16 without a byte order mark",
        ),
    ],
)
def test_refuses_unusable_file(content, expected_code):
    assert get_error(content).code == expected_code


def test_refuses_workbook_that_unzips_past_the_limit():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNZIPPED_MEGABYTES * 1024 * 1024 + 1))

    assert get_error(output.getvalue()).code == "workbook_too_large"


def test_refuses_workbook_whose_repeated_text_expands_past_the_limit():
    content = build_workbook({"Menü": [["x" * 32_000] * 10] * 70})

    assert get_error(content).code == "workbook_too_large"
