from typing import TypedDict

from apps.menu_import.parsing.columns import ImportField
from apps.menus.choices import Allergen, Course, MenuKind


class ImportProblem(TypedDict):
    code: str
    message: str
    params: dict[str, str | int]


class ImportColumn(TypedDict):
    index: int
    title: str
    sample_values: list[str]
    field: ImportField | None


class ImportTable(TypedDict):
    id: str
    sheet_names: list[str]
    sheet_index: int
    has_header: bool
    row_count: int
    columns: list[ImportColumn]
    column_problem: ImportProblem | None


class ImportSection(TypedDict):
    name: str
    kind: MenuKind
    course: Course
    is_alcoholic: bool
    is_new: bool
    row_count: int


class ImportRow(TypedDict):
    line_number: int
    section: str
    name: str
    size: str
    price_kurus: int
    previous_price_kurus: int | None
    allergens: list[Allergen] | None
    contains_alcohol: bool
    changed_fields: list[ImportField]


class InvalidImportRow(TypedDict):
    line_number: int
    name: str
    problem: ImportProblem


class ImportCounts(TypedDict):
    new: int
    changed: int
    unchanged: int
    invalid: int
    undeclared_allergens: int


class ImportPreview(TypedDict):
    counts: ImportCounts
    sections: list[ImportSection]
    new_rows: list[ImportRow]
    changed_rows: list[ImportRow]
    invalid_rows: list[InvalidImportRow]
