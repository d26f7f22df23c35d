"""The values that the table reader returns, its limits and its errors."""

from dataclasses import dataclass
from decimal import Decimal

MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_UNZIPPED_MEGABYTES = 20
MAX_DATA_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 64
# Non-empty rows that may precede the data: titles, notes and the header.
MAX_LEADING_ROW_COUNT = 20

# A workbook's numeric cell stays a number: as text, 1.255 would read as a thousands group.
Cell = str | Decimal


class TableError(Exception):
    """A table or one of its cells is invalid. `code` and `params` are translated by the app."""

    def __init__(self, code: str, message: str, **params: str | int) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = params


@dataclass(frozen=True, slots=True)
class RowError:
    line_number: int
    name: str
    error: TableError


class InvalidRowsError(TableError):
    def __init__(self, row_errors: list[RowError]) -> None:
        lines = [f"Line {error.line_number}: {error.error.message}" for error in row_errors]
        message = "\n".join([f"Nothing was imported. Invalid rows: {len(row_errors)}.", *lines])
        super().__init__("invalid_rows", message, row_count=len(row_errors))


@dataclass(frozen=True, slots=True)
class Row:
    """A non-empty row. `line_number` is 1-based, as a spreadsheet program shows it."""

    line_number: int
    cells: tuple[Cell, ...]

    def get_cell(self, column_index: int | None) -> Cell:
        """Return the cell at `column_index`, or "" if the row has no such column."""
        if column_index is None or column_index >= len(self.cells):
            return ""
        return self.cells[column_index]

    def get_text(self, column_index: int | None) -> str:
        return str(self.get_cell(column_index))

    def list_values(self) -> list[Cell]:
        return [cell for cell in self.cells if cell != ""]


@dataclass(frozen=True, slots=True)
class Sheet:
    """A non-empty table. `name` is "" for CSV and pasted cells."""

    name: str
    rows: list[Row]
    is_comma_separated: bool = False


def check_data_row_count(data_row_count: int) -> None:
    if data_row_count > MAX_DATA_ROW_COUNT:
        raise TableError(
            "too_many_rows",
            f"The table has more than {MAX_DATA_ROW_COUNT} rows. Split it into smaller files.",
            max_row_count=MAX_DATA_ROW_COUNT,
        )
