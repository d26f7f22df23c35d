"""Writes CSV and XLSX files whose text cells are never evaluated as formulas."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

import openpyxl
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from apps.spreadsheets.formulas import escape_formula, is_formula_like

MAX_COLUMN_WIDTH = 48

OutputCell = str | int | Decimal | date | None


def write_csv(rows: Iterable[Sequence[OutputCell]]) -> bytes:
    """Return `rows` as UTF-8 CSV, with the byte order mark that Excel needs."""
    output = io.StringIO()
    # Quoted text stays one cell in a program that splits on semicolons.
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(
        [escape_formula(value) if isinstance(value, str) else value for value in row]
        for row in rows
    )
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(rows: Iterable[Sequence[OutputCell]]) -> bytes:
    """Return `rows` as a workbook of one sheet. The first row is the header."""
    workbook = openpyxl.Workbook()
    worksheet = workbook.worksheets[0]
    column_widths: dict[int, int] = {}
    for row_number, row in enumerate(rows, start=1):
        for column_number, value in enumerate(row, start=1):
            if value is None or value == "":
                continue
            cell = worksheet.cell(row_number, column_number)
            if isinstance(value, str):
                cell.value = ILLEGAL_CHARACTERS_RE.sub("", value)
                # openpyxl infers a formula from "=" and an error value from "#N/A".
                cell.data_type = "s"
                if is_formula_like(value):
                    cell.quotePrefix = True
            else:
                cell.value = value
            column_widths[column_number] = max(column_widths.get(column_number, 0), len(str(value)))

    for header_cell in worksheet[1]:
        header_cell.font = Font(name="Calibri", bold=True)
    for column_number, width in column_widths.items():
        dimension = worksheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = min(width + 3, MAX_COLUMN_WIDTH)
    worksheet.freeze_panes = "A2"

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
