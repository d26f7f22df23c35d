import io

import openpyxl
import pytest

from apps.spreadsheets.reader import read_sheets
from apps.spreadsheets.writer import write_csv, write_xlsx

FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)"]


@pytest.mark.parametrize("text", [*FORMULAS, "\t=1+1"])
def test_csv_prefixes_formula_with_an_apostrophe(text):
    assert write_csv([[text]]).decode("utf-8-sig") == f'"\'{text}"\r\n'


def test_csv_keeps_negative_numbers_numeric():
    assert write_csv([[-5]]).decode("utf-8-sig") == "-5\r\n"


@pytest.mark.parametrize("text", [*FORMULAS, "#N/A"])
def test_xlsx_stores_formula_as_a_string(text):
    cell = openpyxl.load_workbook(io.BytesIO(write_xlsx([["name"], [text]]))).active["A2"]

    assert (cell.value, cell.data_type) == (text, "s")


@pytest.mark.parametrize("write_table", [write_csv, write_xlsx])
@pytest.mark.parametrize("text", [*FORMULAS, "'=1+1", "'quoted'", "two\nlines"])
def test_written_text_reads_back_unchanged(write_table, text):
    rows = read_sheets(write_table([["name", "note"], [text, "note"]]))[0].rows

    assert rows[1].get_text(0) == text
