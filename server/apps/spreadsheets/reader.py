"""Reads CSV files, XLSX workbooks and pasted cells into sheets of trimmed cells."""

import codecs
import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Iterator
from contextlib import suppress
from decimal import Decimal
from itertools import islice
from pathlib import Path

import openpyxl
from openpyxl.worksheet.worksheet import Worksheet

from apps.spreadsheets.formulas import unescape_formula
from apps.spreadsheets.tables import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_FILE_MEGABYTES,
    MAX_LEADING_ROW_COUNT,
    MAX_UNZIPPED_MEGABYTES,
    Cell,
    Row,
    Sheet,
    TableError,
    check_data_row_count,
)

ZIP_SIGNATURE = b"PK\x03\x04"
# In order of preference: a comma is the most likely of them to occur inside a cell.
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_LINE_COUNT = 200
# The last row of a worksheet.
MAX_ROW_NUMBER = 1_048_576
EMPTY_ROW_BYTES = 16
INVISIBLE_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\ufeff]")


def read_limited_bytes(path: Path) -> bytes:
    """Return the content of `path`, cut one byte past the limit that `read_sheets` enforces."""
    try:
        with path.open("rb") as file:
            return file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise TableError("unreadable_file", f"Cannot read {path}: {error.strerror}.") from error


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the non-empty sheets of a CSV or XLSX file, identified by content.

    Raises TableError if the file is unreadable, empty or exceeds a limit.
    """
    _check_file_size(len(content))
    if content.startswith(ZIP_SIGNATURE):
        return _drop_empty_sheets(_read_workbook(content))
    return _drop_empty_sheets([_read_delimited_text(_decode_text(content))])


def _decode_text(content: bytes) -> str:
    """Use the first encoding that is valid. Statistical detection misreads short Turkish text."""
    has_utf16_mark = content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    # A binary file, or UTF-16 without the mark, could decode as Windows-1254 to wrong letters.
    if not has_utf16_mark and b"\x00" in content:
        raise _build_format_error()
    for encoding in ["utf-16"] if has_utf16_mark else ["utf-8-sig", "cp1254"]:
        with suppress(UnicodeDecodeError):
            return content.decode(encoding)
    raise _build_format_error()


def _check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise TableError(
            "table_too_large",
            f"The file is larger than {MAX_FILE_MEGABYTES} MB.",
            max_megabytes=MAX_FILE_MEGABYTES,
        )


def _build_format_error() -> TableError:
    return TableError(
        "unsupported_table_format",
        "The file is not a readable CSV or XLSX file. Save it as XLSX, without a password.",
    )


def _drop_empty_sheets(sheets: list[Sheet]) -> list[Sheet]:
    non_empty_sheets = [sheet for sheet in sheets if sheet.rows]
    if not non_empty_sheets:
        raise TableError("empty_table", "The table has no rows.")
    return non_empty_sheets


def _collect_rows(records: Iterable[tuple[Cell, ...]]) -> list[Row]:
    """Number `records` and drop the empty ones, stopping as soon as the row limit is exceeded."""
    rows = []
    for line_number, cells in enumerate(records, start=1):
        if cells.count("") < len(cells):
            rows.append(Row(line_number, cells))
            check_data_row_count(len(rows) - MAX_LEADING_ROW_COUNT)
    return rows


def _clean_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", text.replace("\r\n", "\n"))
    return unicodedata.normalize("NFC", visible_text).strip()


def _read_delimited_text(text: str) -> Sheet:
    lines = io.StringIO(text.rstrip("\r\n"), newline=None).readlines()
    if len(lines) > MAX_ROW_NUMBER:
        check_data_row_count(len(lines))
    sample_lines = list(islice(filter(str.strip, lines), DELIMITER_SAMPLE_LINE_COUNT))
    delimiter = max(DELIMITERS, key=lambda value: sum(value in line for line in sample_lines))
    try:
        rows = _collect_rows(_split_records(lines, delimiter, is_quoted=True))
    except TableError as error:
        if error.code != "unbalanced_quote" or delimiter != "\t":
            raise
        # The clipboard does not quote a cell that merely starts with a quotation mark.
        rows = _collect_rows(_split_records(lines, delimiter, is_quoted=False))
    return Sheet("", rows, is_comma_separated=delimiter == ",")


def _split_records(
    lines: list[str], delimiter: str, *, is_quoted: bool
) -> Iterator[tuple[Cell, ...]]:
    reader = csv.reader(
        lines,
        delimiter=delimiter,
        quoting=csv.QUOTE_MINIMAL if is_quoted else csv.QUOTE_NONE,
        skipinitialspace=True,
        strict=True,
    )
    line_number = 1
    try:
        for record in reader:
            texts = record[:MAX_COLUMN_COUNT]
            yield tuple(map(unescape_formula, map(_clean_text, texts))) if any(texts) else ()
            line_number += 1
    except csv.Error as error:
        raise TableError(
            "unbalanced_quote",
            f"Line {line_number} has an unbalanced quotation mark or an overlong cell ({error}).",
            line_number=line_number,
        ) from error


class _SizeBudget:
    """Bounds a workbook's expanded size, which shared strings and skipped rows make unlimited."""

    def __init__(self) -> None:
        self._remaining_byte_count = MAX_UNZIPPED_MEGABYTES * 1024 * 1024

    def consume_bytes(self, byte_count: int) -> None:
        self._remaining_byte_count -= byte_count
        if self._remaining_byte_count < 0:
            raise TableError(
                "workbook_too_large",
                f"The workbook is larger than {MAX_UNZIPPED_MEGABYTES} MB when unzipped.",
                max_megabytes=MAX_UNZIPPED_MEGABYTES,
            )


def _read_workbook(content: bytes) -> list[Sheet]:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            _SizeBudget().consume_bytes(sum(entry.file_size for entry in archive.infolist()))
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        budget = _SizeBudget()
        return [
            Sheet(worksheet.title, _collect_rows(_iterate_records(worksheet, budget)))
            for worksheet in workbook.worksheets
            if worksheet.sheet_state == "visible"
        ]
    except TableError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged part raises whatever its parser raises.
        raise _build_format_error() from error


def _iterate_records(worksheet: Worksheet, budget: _SizeBudget) -> Iterator[tuple[Cell, ...]]:
    # Explicit bounds override the stored dimensions, which exporters often get wrong.
    for values in worksheet.iter_rows(
        max_row=MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True
    ):
        if values.count(None) == len(values):
            budget.consume_bytes(EMPTY_ROW_BYTES)
            yield ()
        else:
            budget.consume_bytes(sum(len(value) for value in values if isinstance(value, str)))
            yield tuple("" if value is None else _convert_value(value) for value in values)


def _convert_value(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        # 15 significant digits are what a spreadsheet program shows of a float.
        return Decimal(f"{value:.15g}")
    return _clean_text(str(value))
