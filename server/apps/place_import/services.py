from dataclasses import dataclass
from typing import Any, cast

from django.db import transaction

from apps.accounts.models import User
from apps.common.opening_hours import build_empty_opening_hours
from apps.place_import.rows import find_place_rows, parse_place_values
from apps.places.models import Place
from apps.places.serializers import PlaceContentSerializer
from apps.places.services import PlaceContent, create_place, update_place
from apps.spreadsheets.names import fold_name
from apps.spreadsheets.reader import read_sheets
from apps.spreadsheets.tables import InvalidRowsError, RowError, TableError

OPTIONAL_TEXT_FIELDS = ("description", "visit_info", "district", "address")


@dataclass(frozen=True)
class PlannedPlace:
    content: PlaceContent
    stored_place: Place | None
    is_changed: bool


def plan_place_import(content: bytes) -> list[PlannedPlace]:
    """Match the rows of a CSV or XLSX file to stored places by name. Saves nothing."""
    column_indexes, rows = find_place_rows(read_sheets(content))
    stored_places = {fold_name(place.name): place for place in Place.objects.all()}
    line_numbers_by_name: dict[str, int] = {}
    planned_places, row_errors = [], []
    for row in rows:
        name = row.get_text(column_indexes["name"])
        first_line_number = line_numbers_by_name.setdefault(fold_name(name), row.line_number)
        try:
            if name and first_line_number != row.line_number:
                raise TableError("conflicting_row", f"{name!r} repeats line {first_line_number}.")
            values = parse_place_values(row, column_indexes)
            planned_places.append(_plan_place(values, stored_places.get(fold_name(name))))
        except TableError as error:
            row_errors.append(RowError(row.line_number, name, error))
    if row_errors:
        raise InvalidRowsError(row_errors)
    return planned_places


@transaction.atomic
def import_places(*, editor: User, content: bytes) -> list[PlannedPlace]:
    """Create and update the places of a file, or raise TableError and change nothing."""
    planned_places = plan_place_import(content)
    for planned in planned_places:
        place = planned.stored_place
        if place is None:
            create_place(editor=editor, **planned.content)
        elif planned.is_changed:
            update_place(
                editor=editor,
                place=place,
                base_version=place.version,
                photo_ids=list(place.photos.values_list("upload_id", flat=True)),
                **planned.content,
            )
    return planned_places


def _get_content(place: Place) -> dict[str, Any]:
    return {field: getattr(place, field) for field in PlaceContent.__annotations__}


def _plan_place(values: dict[str, Any], stored_place: Place | None) -> PlannedPlace:
    """Validate `values`, completed from `stored_place`, by the rules of the editor console."""
    merged_values: dict[str, Any]
    if stored_place:
        merged_values = _get_content(stored_place) | values | {"name": stored_place.name}
        # A file has no holiday hours, so the stored ones are kept.
        merged_values["opening_hours"] = {
            "weekly": merged_values["opening_hours"]["weekly"],
            "overrides": stored_place.opening_hours["overrides"],
        }
    else:
        empty_texts = dict.fromkeys(OPTIONAL_TEXT_FIELDS, "")
        merged_values = {**empty_texts, "opening_hours": build_empty_opening_hours(), **values}

    serializer = PlaceContentSerializer(data={**merged_values, "photo_ids": []})
    if not serializer.is_valid():
        messages = (
            f"{field}: {_get_first_message(detail)}" for field, detail in serializer.errors.items()
        )
        raise TableError("invalid_place", " ".join(messages))
    content = {field: serializer.validated_data[field] for field in PlaceContent.__annotations__}
    is_changed = stored_place is not None and _get_content(stored_place) != content
    return PlannedPlace(cast(PlaceContent, content), stored_place, is_changed)


def _get_first_message(detail: Any) -> str:
    if isinstance(detail, str):
        return detail
    return _get_first_message(next(iter(detail.values() if isinstance(detail, dict) else detail)))
