"""Parses a spreadsheet of places to visit."""

import re
from typing import Any

from django.conf import settings

from apps.common.text import split_folded_words
from apps.place_import.hours import parse_opening_hours
from apps.places.models import PlaceKind
from apps.spreadsheets.headers import HeaderVocabulary
from apps.spreadsheets.tables import Row, Sheet, TableError, check_data_row_count

PLACE_VOCABULARY = HeaderVocabulary(
    {
        "name": ["name, place, place name, title, ad, adi, isim, yer, yer adi, mekan, mekan adi"],
        "kind": ["kind, type, category, tur, turu, tip, kategori"],
        "lat": ["lat, latitude, enlem"],
        "lng": ["lng, lon, long, longitude, boylam"],
        "coordinates": ["coordinates, koordinat, koordinatlar, konum"],
        "description": ["description, aciklama, tanitim"],
        "visit_info": ["visit info, visiting information, ziyaret bilgisi, ziyaret bilgileri"],
        "district": ["district, neighbourhood, ilce, semt, mahalle"],
        "address": ["address, adres"],
        "hours": ["hours, opening hours, saatler, calisma saatleri, ziyaret saatleri"],
        "closed_days": ["closed, closed days, kapali, kapali gun, kapali gunler"],
    }
)
TEXT_FIELDS = ("name", "description", "visit_info", "district", "address")
KINDS_BY_PHRASE = {
    **dict.fromkeys(["museum", "muze", "muzeler"], PlaceKind.MUSEUM),
    **dict.fromkeys(["park", "parklar", "bahce", "garden"], PlaceKind.PARK),
    **dict.fromkeys(
        ["historic", "historic site", "historic building", "tarihi", "tarihi yapi", "tarihi yer"],
        PlaceKind.HISTORIC,
    ),
}
# Larger than any province, and small enough to catch swapped or mistyped coordinates.
MAX_DEGREES_FROM_CENTRE = 2
DEGREES_PATTERN = re.compile(r"-?[0-9]{1,3}(?:[.,][0-9]+)?")


def find_place_rows(sheets: list[Sheet]) -> tuple[dict[str, int], list[Row]]:
    """Return the column index of each field and the data rows of the one sheet of places."""
    tables = [
        (sheet, header) for sheet in sheets if (header := PLACE_VOCABULARY.find_header(sheet))
    ]
    if len(tables) > 1:
        names = ", ".join(repr(sheet.name) for sheet, _ in tables)
        raise TableError("ambiguous_sheet", f"Several sheets hold places: {names}. Keep one.")
    if not tables or "name" not in tables[0][1].column_indexes_by_field:
        message = "No header was found. It needs name, kind, latitude and longitude columns."
        raise TableError("missing_name_column", message)

    sheet, header = tables[0]
    for field, indexes in header.column_indexes_by_field.items():
        if len(indexes) > 1:
            raise TableError("ambiguous_column", f"More than one column is the {field} column.")
    rows = header.list_data_rows(sheet)
    if not rows:
        raise TableError("empty_table", "The table has no rows below its header.")
    check_data_row_count(len(rows))
    return {field: indexes[0] for field, indexes in header.column_indexes_by_field.items()}, rows


def parse_place_values(row: Row, column_indexes: dict[str, int]) -> dict[str, Any]:
    """Return the `PlaceContent` values that `row` gives. An empty cell gives no key."""
    texts = {field: row.get_text(index) for field, index in column_indexes.items()}
    values: dict[str, Any] = {field: texts[field] for field in TEXT_FIELDS if texts.get(field)}
    if kind_text := texts.get("kind"):
        values["kind"] = _parse_kind(kind_text)
    if coordinates_text := texts.get("coordinates") or _join_coordinates(texts):
        values["lat"], values["lng"] = _parse_coordinates(coordinates_text)
    if hours := parse_opening_hours(texts.get("hours", ""), texts.get("closed_days", "")):
        values["opening_hours"] = hours
    return values


def _join_coordinates(texts: dict[str, str]) -> str:
    return f"{texts.get('lat', '')} {texts.get('lng', '')}".strip()


def _parse_kind(text: str) -> PlaceKind:
    kind = KINDS_BY_PHRASE.get(" ".join(split_folded_words(text)))
    if kind is None:
        raise TableError("invalid_kind", f"The kind {text!r} is not museum, park or historic.")
    return kind


def _parse_coordinates(text: str) -> tuple[float, float]:
    degrees = [float(number.replace(",", ".")) for number in DEGREES_PATTERN.findall(text)]
    if len(degrees) != 2:
        message = f"The coordinates {text!r} are not a decimal latitude and longitude."
        raise TableError("invalid_coordinates", message)
    lat, lng = degrees
    if max(abs(lat - settings.CITY_LAT), abs(lng - settings.CITY_LNG)) > MAX_DEGREES_FROM_CENTRE:
        message = f"Latitude {lat}, longitude {lng} is far from {settings.CITY_NAME}. Swapped?"
        raise TableError("distant_coordinates", message)
    return lat, lng
