"""Builds the responses that let an owner check an import before applying it."""

from itertools import islice

from apps.menu_import.parsing.columns import ImportField
from apps.menu_import.parsing.layout import Layout
from apps.menu_import.planning import ImportPlan, PlannedRow
from apps.menu_import.schemas import (
    ImportColumn,
    ImportCounts,
    ImportPreview,
    ImportProblem,
    ImportRow,
    ImportTable,
)
from apps.menus.choices import MenuKind
from apps.spreadsheets.tables import Sheet, TableError

SAMPLE_VALUE_COUNT = 3
MAX_DISPLAYED_TEXT_LENGTH = 80


def _build_problem(error: TableError) -> ImportProblem:
    params = {
        name: value[:MAX_DISPLAYED_TEXT_LENGTH] if isinstance(value, str) else value
        for name, value in error.params.items()
    }
    return {"code": error.code, "message": error.message, "params": params}


def build_table(
    import_id: str, sheets: list[Sheet], sheet_index: int, layout: Layout
) -> ImportTable:
    return {
        "id": import_id,
        "sheet_names": [sheet.name for sheet in sheets],
        "sheet_index": sheet_index,
        "has_header": layout.header_row is not None,
        "row_count": len(layout.data_rows),
        "columns": _build_columns(layout),
        "column_problem": _build_problem(layout.column_error) if layout.column_error else None,
    }


def _build_columns(layout: Layout) -> list[ImportColumn]:
    """Return the columns that have a title or a value, each with its first values."""
    fields_by_index = {index: field for field, index in layout.column_indexes.items()}
    fields_by_index |= dict.fromkeys(layout.size_price_indexes, ImportField.SIZE_PRICE)
    rows = [layout.header_row, *layout.data_rows] if layout.header_row else layout.data_rows
    columns: list[ImportColumn] = []
    for index in range(max(len(row.cells) for row in rows)):
        title = layout.header_row.get_text(index) if layout.header_row else ""
        values = dict.fromkeys(filter(None, (row.get_text(index) for row in layout.data_rows)))
        if title or values:
            columns.append(
                {
                    "index": index,
                    "title": title[:MAX_DISPLAYED_TEXT_LENGTH],
                    "sample_values": [
                        value[:MAX_DISPLAYED_TEXT_LENGTH]
                        for value in islice(values, SAMPLE_VALUE_COUNT)
                    ],
                    "field": fields_by_index.get(index),
                }
            )
    return columns


def count_rows(plan: ImportPlan) -> ImportCounts:
    new_count = sum(row.is_new for row in plan.rows)
    changed_count = sum(_is_changed(row) for row in plan.rows)
    return {
        "new": new_count,
        "changed": changed_count,
        "unchanged": len(plan.rows) - new_count - changed_count,
        "invalid": len(plan.errors),
        "undeclared_allergens": sum(
            row.size.allergens is None and row.section.kind == MenuKind.PRODUCT for row in plan.rows
        ),
    }


def build_preview(plan: ImportPlan) -> ImportPreview:
    return {
        "counts": count_rows(plan),
        "sections": [
            {
                "name": planned.section.name,
                "kind": planned.settings.kind,
                "course": planned.settings.course,
                "is_alcoholic": planned.settings.is_alcoholic,
                "is_new": planned.is_new,
                "row_count": planned.row_count,
            }
            for planned in plan.sections_by_id.values()
        ],
        "new_rows": [_build_row(row) for row in plan.rows if row.is_new],
        "changed_rows": [_build_row(row) for row in plan.rows if _is_changed(row)],
        "invalid_rows": [
            {
                "line_number": row_error.line_number,
                "name": row_error.name,
                "problem": _build_problem(row_error.error),
            }
            for row_error in plan.errors
        ],
    }


def _is_changed(row: PlannedRow) -> bool:
    return not row.is_new and bool(row.previous_values)


def _build_row(row: PlannedRow) -> ImportRow:
    previous_values = {} if row.is_new else row.previous_values
    previous_price_kurus = previous_values.get("price_kurus")
    return {
        "line_number": row.row.line_number,
        "section": row.section.name,
        "name": row.item.name,
        "size": row.size.label,
        "price_kurus": row.size.price_kurus,
        "previous_price_kurus": (
            previous_price_kurus if isinstance(previous_price_kurus, int) else None
        ),
        "allergens": row.size.allergens,
        "contains_alcohol": row.item.contains_alcohol,
        "changed_fields": [ImportField(name.removesuffix("_kurus")) for name in previous_values],
    }
