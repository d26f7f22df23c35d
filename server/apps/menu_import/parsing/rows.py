"""Turns the data rows of a sheet into validated menu rows, one per size."""

from dataclasses import dataclass

from apps.common.text import split_folded_words
from apps.menu_import.parsing.allergens import parse_allergens_with_traces
from apps.menu_import.parsing.columns import ImportField
from apps.menu_import.parsing.diet_tags import parse_diet_tags
from apps.menu_import.parsing.layout import Layout
from apps.menu_import.parsing.prices import is_split_price, parse_price_kurus
from apps.menu_import.parsing.size_columns import get_size_label
from apps.menu_import.parsing.values import (
    EMPTY_MARKS,
    check_text_length,
    parse_flag,
    parse_integer,
    parse_label,
    parse_paragraph,
)
from apps.menus.models import (
    DESCRIPTION_MAX_LENGTH,
    ITEM_NAME_MAX_LENGTH,
    MAX_SERVING_COUNT,
    SECTION_NAME_MAX_LENGTH,
    SIZE_LABEL_MAX_LENGTH,
)
from apps.menus.serializers import MAX_CALORIES, MAX_DURATION_MINUTES
from apps.spreadsheets.tables import Cell, Row, RowError, TableError, check_data_row_count

TOTAL_ROW_LABELS = {"toplam", "genel toplam", "ara toplam", "total", "grand total", "subtotal"}


@dataclass(frozen=True, slots=True)
class MenuRow:
    """One size of an item. None means that the file does not give the value."""

    line_number: int
    section: str
    name: str
    size: str
    price_kurus: int
    allergens: list[str] | None
    serving_count: int | None
    description: str | None
    ingredients: str | None
    calories: int | None
    duration_minutes: int | None
    contains_alcohol: bool | None
    contains_pork: bool | None
    tags: list[str] | None
    is_active: bool | None


def parse_menu_rows(layout: Layout) -> tuple[list[MenuRow], list[RowError]]:
    """Return the valid rows and the first error of each invalid row.

    An empty section repeats the one above, as merged cells and heading rows imply. So does the
    empty name of a further size.
    """
    section_index = layout.column_indexes.get(ImportField.SECTION)
    name_index = layout.column_indexes[ImportField.NAME]
    size_index = layout.column_indexes.get(ImportField.SIZE)
    heading_index = _find_heading_column_index(layout)
    chosen_indexes = [*layout.column_indexes.values(), *layout.size_price_indexes]

    menu_rows: list[MenuRow] = []
    row_errors: list[RowError] = []
    section = continued_name = ""
    for row in layout.data_rows:
        if _is_total_row(row):
            continue
        if row.list_values() == [row.get_cell(heading_index)]:
            section, continued_name = row.get_text(heading_index), ""
            continue
        if not any(row.get_text(index) for index in chosen_indexes):
            continue
        if row.get_text(section_index) not in {"", section}:
            section, continued_name = row.get_text(section_index), ""
        has_size = row.get_text(size_index) != ""
        name = row.get_text(name_index) or (continued_name if has_size else "")
        continued_name = name if has_size else ""
        try:
            menu_rows += _parse_row(row, layout, section=section, name=name)
        except TableError as error:
            row_errors.append(RowError(row.line_number, name[:ITEM_NAME_MAX_LENGTH], error))
        # A row with size columns counts once per size.
        check_data_row_count(len(menu_rows))
    return menu_rows, row_errors


def _find_heading_column_index(layout: Layout) -> int | None:
    """Return the column in which a lone value is a section heading, not an item without a price."""
    if ImportField.SECTION in layout.column_indexes:
        return layout.column_indexes[ImportField.SECTION]
    if layout.data_rows and len(values := layout.data_rows[0].list_values()) == 1:
        return layout.data_rows[0].cells.index(values[0])
    return None


def _is_total_row(row: Row) -> bool:
    label, *values = map(str, row.list_values())
    return " ".join(split_folded_words(label)) in TOTAL_ROW_LABELS and all(
        value.lstrip("₺ ")[:1].isdigit() for value in values
    )


def _list_price_cells(row: Row, layout: Layout) -> list[tuple[str, Cell]]:
    """Return the size label and the price cell of each size that `row` offers."""
    size_price_cells = [
        (get_size_label(layout.header_row.get_text(index)), row.get_cell(index))
        for index in layout.size_price_indexes
        if layout.header_row and row.get_text(index) not in EMPTY_MARKS
    ]
    price_index = layout.column_indexes.get(ImportField.PRICE)
    if size_price_cells and row.get_text(price_index) in EMPTY_MARKS:
        return size_price_cells
    size = row.get_text(layout.column_indexes.get(ImportField.SIZE))
    return [(size, row.get_cell(price_index)), *size_price_cells]


def _has_shifted_cells(row: Row, layout: Layout) -> bool:
    """Return whether an unquoted delimiter has split a value and moved every later cell."""
    surplus_cells = row.cells[len(layout.header_row.cells) :] if layout.header_row else ()
    if any(surplus_cells):
        return True
    if not (surplus_cells and layout.is_comma_separated):
        return False
    # An empty surplus cell is a trailing comma, unless a price continues in the next cell.
    price_indexes = [layout.column_indexes.get(ImportField.PRICE), *layout.size_price_indexes]
    return any(
        is_split_price(row.get_text(index), row.get_text(index + 1))
        for index in price_indexes
        if index is not None
    )


def _parse_row(row: Row, layout: Layout, *, section: str, name: str) -> list[MenuRow]:
    def get_text(field: ImportField) -> str:
        return row.get_text(layout.column_indexes.get(field))

    if _has_shifted_cells(row, layout):
        message = "The row has more cells than the header. Quote values that contain a separator."
        raise TableError("too_many_cells", message)
    if not name:
        raise TableError("missing_name", "The name is empty.")
    return [
        MenuRow(
            line_number=row.line_number,
            section=parse_label(section, SECTION_NAME_MAX_LENGTH),
            name=parse_label(name, ITEM_NAME_MAX_LENGTH),
            size=parse_label(size, SIZE_LABEL_MAX_LENGTH),
            price_kurus=parse_price_kurus(price_cell),
            allergens=parse_allergens_with_traces(
                check_text_length(get_text(ImportField.ALLERGENS), DESCRIPTION_MAX_LENGTH),
                check_text_length(get_text(ImportField.TRACE_ALLERGENS), DESCRIPTION_MAX_LENGTH),
            ),
            serving_count=parse_integer(get_text(ImportField.SERVING_COUNT), 1, MAX_SERVING_COUNT),
            description=parse_paragraph(get_text(ImportField.DESCRIPTION), DESCRIPTION_MAX_LENGTH),
            ingredients=parse_paragraph(get_text(ImportField.INGREDIENTS), DESCRIPTION_MAX_LENGTH),
            calories=parse_integer(get_text(ImportField.CALORIES), 0, MAX_CALORIES),
            duration_minutes=parse_integer(
                get_text(ImportField.DURATION_MINUTES), 1, MAX_DURATION_MINUTES
            ),
            contains_alcohol=parse_flag(get_text(ImportField.CONTAINS_ALCOHOL)),
            contains_pork=parse_flag(get_text(ImportField.CONTAINS_PORK)),
            tags=parse_diet_tags(get_text(ImportField.TAGS)),
            is_active=parse_flag(get_text(ImportField.IS_ACTIVE)),
        )
        for size, price_cell in _list_price_cells(row, layout)
    ]
