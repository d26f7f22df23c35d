"""Decides which rows of a sheet are data and which column holds each field."""

from dataclasses import dataclass

from apps.menu_import.parsing.columns import (
    MENU_VOCABULARY,
    ColumnCandidates,
    ImportField,
    is_other_amount_title,
)
from apps.menu_import.parsing.size_columns import is_size_title
from apps.spreadsheets.headers import Header
from apps.spreadsheets.tables import Row, Sheet, TableError, check_data_row_count


@dataclass(frozen=True)
class Layout:
    header_row: Row | None
    data_rows: list[Row]
    is_comma_separated: bool
    # The column of each field that has exactly one. `SIZE_PRICE` is in `size_price_indexes`.
    column_indexes: dict[ImportField, int]
    size_price_indexes: list[int]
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
        if header and _find_missing_field(header.column_indexes_by_field) is None
    ]


def detect_layout(
    sheet: Sheet, chosen_columns: ColumnCandidates | None = None, *, has_header: bool | None = None
) -> Layout:
    """Return the layout of `sheet`. The optional parameters override what is detected."""
    header = MENU_VOCABULARY.find_header(sheet)
    if has_header is False:
        header = None
    elif has_header and header is None:
        header = MENU_VOCABULARY.match_row(max(sheet.rows[:3], key=_count_values))

    data_rows = header.list_data_rows(sheet) if header else sheet.rows
    check_data_row_count(len(data_rows))

    candidates = _detect_columns(header) if chosen_columns is None else chosen_columns
    return Layout(
        header_row=header.row if header else None,
        data_rows=data_rows,
        is_comma_separated=sheet.is_comma_separated,
        column_indexes={
            field: indexes[0]
            for field, indexes in candidates.items()
            if len(indexes) == 1 and field != ImportField.SIZE_PRICE
        },
        size_price_indexes=sorted(candidates.get(ImportField.SIZE_PRICE, [])),
        column_error=_find_column_error(candidates, header.row if header else None),
    )


def _count_values(row: Row) -> int:
    return len(row.list_values())


def _detect_columns(header: Header[ImportField] | None) -> ColumnCandidates:
    if header is None:
        return {}
    candidates = dict(header.column_indexes_by_field)
    size_price_indexes = candidates.pop(ImportField.SIZE_PRICE, [])
    # The vocabulary ignores parentheses and symbols, so it reads "Fiyat (Küçük)" and "Fiyat €"
    # as plain price columns.
    for index in size_price_indexes + candidates.pop(ImportField.PRICE, []):
        title = header.row.get_text(index)
        if is_other_amount_title(title):
            continue
        is_size_price = index in size_price_indexes or is_size_title(title)
        field = ImportField.SIZE_PRICE if is_size_price else ImportField.PRICE
        candidates.setdefault(field, []).append(index)
    return candidates


def _find_missing_field(candidates: ColumnCandidates) -> ImportField | None:
    if ImportField.NAME not in candidates:
        return ImportField.NAME
    has_price = ImportField.PRICE in candidates or ImportField.SIZE_PRICE in candidates
    return None if has_price else ImportField.PRICE


def _find_column_error(candidates: ColumnCandidates, header_row: Row | None) -> TableError | None:
    for field, indexes in candidates.items():
        if field == ImportField.SIZE_PRICE:
            if not header_row or not all(header_row.get_text(index) for index in indexes):
                message = "A size_price column needs a title that names its size."
                return TableError("untitled_size_column", message)
        elif header_row and len(indexes) > 1:
            titles = ", ".join(header_row.get_text(index) for index in indexes)
            message = f"More than one column could be the {field.value} column: {titles}."
            return TableError("ambiguous_column", message, titles=titles)
    if missing_field := _find_missing_field(candidates):
        message = (
            f"No {missing_field.value} column was found. "
            "The header needs a name and a selling price in TL."
        )
        return TableError(f"missing_{missing_field.value}_column", message)
    return None
