"""Decides which rows of a sheet are data and which column holds each field."""

from dataclasses import dataclass

from apps.menu_import.parsing.columns import (
    MENU_VOCABULARY,
    REQUIRED_FIELDS,
    ColumnIndexes,
    ImportField,
)
from apps.spreadsheets.tables import Row, Sheet, TableError, check_data_row_count


@dataclass(frozen=True)
class Layout:
    header_row: Row | None
    data_rows: list[Row]
    column_indexes: ColumnIndexes
    # Set while the columns cannot be imported: a required one is missing, or one is ambiguous.
    column_error: TableError | None


def get_sheet(sheets: list[Sheet], sheet_index: int) -> Sheet:
    if sheet_index >= len(sheets):
        raise TableError("unknown_sheet", f"The file has no sheet at index {sheet_index}.")
    return sheets[sheet_index]


def list_menu_sheet_indexes(sheets: list[Sheet]) -> list[int]:
    """Return the indexes of the sheets whose header names the required fields."""
    headers = [MENU_VOCABULARY.find_header(sheet) for sheet in sheets]
    return [
        index
        for index, header in enumerate(headers)
        if header and all(field in header.column_indexes_by_field for field in REQUIRED_FIELDS)
    ]


def detect_layout(
    sheet: Sheet,
    chosen_column_indexes: ColumnIndexes | None = None,
    *,
    has_header: bool | None = None,
) -> Layout:
    """Return the layout of `sheet`. The optional parameters override what is detected."""
    header = MENU_VOCABULARY.find_header(sheet)
    if has_header is False:
        header = None
    elif has_header and header is None:
        header = MENU_VOCABULARY.match_row(max(sheet.rows[:3], key=_count_values))

    data_rows = header.list_data_rows(sheet) if header else sheet.rows
    check_data_row_count(len(data_rows))

    if chosen_column_indexes is None:
        candidates = header.column_indexes_by_field if header else {}
    else:
        candidates = {field: [index] for field, index in chosen_column_indexes.items()}
    return Layout(
        header_row=header.row if header else None,
        data_rows=data_rows,
        column_indexes={
            field: indexes[0] for field, indexes in candidates.items() if len(indexes) == 1
        },
        column_error=_find_column_error(candidates, header.row if header else None),
    )


def _count_values(row: Row) -> int:
    return len(row.list_values())


def _find_column_error(
    candidates: dict[ImportField, list[int]], header_row: Row | None
) -> TableError | None:
    for field, indexes in candidates.items():
        if header_row and len(indexes) > 1:
            titles = ", ".join(header_row.get_text(index) for index in indexes)
            message = f"More than one column could be the {field.value} column: {titles}."
            return TableError("ambiguous_column", message, titles=titles)
    for field in REQUIRED_FIELDS:
        if field not in candidates:
            message = f"No {field.value} column was found. The header needs a name and a price."
            return TableError(f"missing_{field.value}_column", message)
    return None
