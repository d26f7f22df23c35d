"""The diner's menu. A `MenuHeader` is read on every request and determines the whole response."""

from datetime import datetime
from typing import NamedTuple

from apps.businesses.models import Business, BusinessCategory, BusinessStatus
from apps.common.codes import normalize_code
from apps.menus.models import TableCode
from apps.menus.schemas import MenuContent, PublicMenu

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
    rows = Business.objects.filter(id=business_id).values_list(*BUSINESS_HEADER_FIELDS)
    return next((MenuHeader(*row) for row in rows), None)


def find_table_menu_header(code: str) -> MenuHeader | None:
    """Look up `code` as typed, in any letter case. Archived tables are included."""
    code = normalize_code(code)
    if not code.isalnum():
        return None
    rows = TableCode.objects.filter(code=code).values_list(
        *(f"business__{field}" for field in BUSINESS_HEADER_FIELDS), "table_label"
    )
    return next((MenuHeader(*row) for row in rows), None)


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
