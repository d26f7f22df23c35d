"""The diner's menu. A `MenuHeader` is read on every request and determines the whole response."""

from datetime import UTC, datetime
from functools import cache
from typing import NamedTuple

from django.db import connection

from apps.businesses.models import Business, BusinessCategory, BusinessStatus
from apps.common.codes import normalize_code
from apps.menus.models import TableCode
from apps.menus.schemas import MenuContent, PublicMenu
from apps.menus.selectors.content import build_menu_content

BUSINESS_HEADER_FIELDS = (
    "id",
    "status",
    "name",
    "category",
    "phone",
    "messaging_number",
    "meal_helper_on",
    "menu__revision",
    "menu__prices_updated_at",
)


class MenuHeader(NamedTuple):
    business_id: str
    status: str
    name: str
    category: str
    phone: str
    messaging_number: str
    meal_helper_on: bool
    revision: str | None
    prices_updated_at: datetime | None
    table_label: str | None = None

    @property
    def is_listed(self) -> bool:
        return self.status == BusinessStatus.APPROVED


def find_venue_menu_header(business_id: str) -> MenuHeader | None:
    return _fetch_header(_compile_venue_header_sql(), business_id)


def find_table_menu_header(code: str) -> MenuHeader | None:
    """Look up `code` as typed, in any letter case. Archived tables are included."""
    code = normalize_code(code)
    # PostgreSQL raises on a NUL character instead of finding no row.
    return _fetch_header(_compile_table_header_sql(), code) if code.isalnum() else None


def build_public_menu(header: MenuHeader, content: MenuContent) -> PublicMenu:
    return {
        "venue": {
            "id": header.business_id,
            "name": header.name,
            "category": BusinessCategory(header.category),
            "phone": header.phone,
            "messaging_number": header.messaging_number,
            "meal_helper_on": header.meal_helper_on,
        },
        "table_label": header.table_label,
        "prices_updated_at": header.prices_updated_at,
        **content,
    }


def build_menu_preview(business: Business) -> PublicMenu:
    """The meal helper serves listed venues only, so an unlisted venue's preview omits it."""
    row = Business.objects.values_list(*BUSINESS_HEADER_FIELDS).get(id=business.id)
    header = MenuHeader(*row)
    header = header._replace(meal_helper_on=header.meal_helper_on and header.is_listed)
    return build_public_menu(header, build_menu_content(business.id))


# Building a queryset costs several times more than running it, so each is compiled once per worker.
@cache
def _compile_venue_header_sql() -> str:
    rows = Business.objects.filter(id="placeholder").values_list(*BUSINESS_HEADER_FIELDS)
    return rows.query.sql_with_params()[0]


@cache
def _compile_table_header_sql() -> str:
    rows = TableCode.objects.filter(code="placeholder").values_list(
        *(f"business__{field}" for field in BUSINESS_HEADER_FIELDS), "table_label"
    )
    return rows.query.sql_with_params()[0]


def _fetch_header(sql: str, parameter: str) -> MenuHeader | None:
    with connection.cursor() as cursor:
        cursor.execute(sql, [parameter])
        row = cursor.fetchone()
    if row is None:
        return None
    header = MenuHeader(*row)
    if header.prices_updated_at is None:
        return header
    # Both databases return UTC, but SQLite's cursor omits the time zone.
    return header._replace(prices_updated_at=header.prices_updated_at.replace(tzinfo=UTC))
