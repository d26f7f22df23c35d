"""The diner's menu. A `MenuHeader` is read on every request and determines the whole response."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, NamedTuple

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


_VENUE_HEADERS = Business.objects.values_list(*BUSINESS_HEADER_FIELDS)
_TABLE_HEADERS = TableCode.objects.values_list(
    *(f"business__{field}" for field in BUSINESS_HEADER_FIELDS), "table_label"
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
    return _fetch_header(_VENUE_HEADERS.filter(id=business_id))


def find_table_menu_header(code: str) -> MenuHeader | None:
    """Look up `code` as typed, in any letter case. Archived tables are included."""
    code = normalize_code(code)
    # PostgreSQL raises on a NUL character instead of finding no row.
    return _fetch_header(_TABLE_HEADERS.filter(code=code)) if code.isalnum() else None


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
        "prices_updated_at": header.prices_updated_at,
        **content,
        # Last, because `apps.menus.cache` appends it to the rest.
        "table_label": header.table_label,
    }


def build_menu_preview(business: Business) -> PublicMenu:
    """The meal helper serves listed venues only, so an unlisted venue's preview omits it."""
    row = Business.objects.values_list(*BUSINESS_HEADER_FIELDS).get(id=business.id)
    header = MenuHeader(*row)
    header = header._replace(meal_helper_on=header.meal_helper_on and header.is_listed)
    return build_public_menu(header, build_menu_content(business.id))


def _fetch_header(rows: Iterable[tuple[Any, ...]]) -> MenuHeader | None:
    return next((MenuHeader(*row) for row in rows), None)
