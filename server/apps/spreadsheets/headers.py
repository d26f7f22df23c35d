"""Finds a sheet's header row and maps its columns to fields by their Turkish or English names."""

import re
from collections.abc import Mapping, Set
from dataclasses import dataclass
from typing import Generic, TypeVar

from apps.common.text import split_folded_words
from apps.spreadsheets.tables import MAX_LEADING_ROW_COUNT, Row, Sheet

FieldT = TypeVar("FieldT", bound=str)

CAMEL_CASE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-zçğıöşü])(?=[A-ZÇĞİÖŞÜ][a-zçğıöşü])")
PARENTHESIS_PATTERN = re.compile(r"[(\[].*?[)\]]")
MAX_TITLE_LENGTH = 100


@dataclass(frozen=True)
class Header(Generic[FieldT]):
    row: Row
    # More than one index for a field means that its column is ambiguous.
    column_indexes_by_field: dict[FieldT, list[int]]

    def list_data_rows(self, sheet: Sheet) -> list[Row]:
        """Return the rows below the header, without the headers that a printed report repeats."""
        return [
            row
            for row in sheet.rows
            if row.line_number > self.row.line_number and row.cells != self.row.cells
        ]


@dataclass(frozen=True)
class HeaderVocabulary(Generic[FieldT]):
    """The column titles of each field, in tiers of decreasing preference.

    A tier is a comma-separated list of folded titles: "price, fiyat, satis fiyati".
    """

    title_tiers_by_field: Mapping[FieldT, list[str]]
    # Words that do not change a title's meaning, such as a currency.
    ignored_words: Set[str] = frozenset()

    def find_header(self, sheet: Sheet) -> Header[FieldT] | None:
        """Return the leading row that names the most fields, or None if none names two."""
        candidates = [self.match_row(row) for row in sheet.rows[:MAX_LEADING_ROW_COUNT]]
        header = max(candidates, key=lambda candidate: len(candidate.column_indexes_by_field))
        return header if len(header.column_indexes_by_field) >= 2 else None

    def match_row(self, row: Row) -> Header[FieldT]:
        titles = [self._normalize_title(str(cell)) for cell in row.cells]
        column_indexes_by_field = {}
        for field, title_tiers in self.title_tiers_by_field.items():
            for tier in title_tiers:
                known_titles = tier.split(", ")
                column_indexes = [
                    index for index, title in enumerate(titles) if title in known_titles
                ]
                if column_indexes:
                    column_indexes_by_field[field] = column_indexes
                    break
        return Header(row, column_indexes_by_field)

    def _normalize_title(self, title: str) -> str:
        bare_title = PARENTHESIS_PATTERN.sub(" ", title[:MAX_TITLE_LENGTH])
        words = split_folded_words(CAMEL_CASE_BOUNDARY_PATTERN.sub(" ", bare_title))
        return " ".join(word for word in words if word not in self.ignored_words)
