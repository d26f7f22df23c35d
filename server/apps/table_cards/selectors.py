import re

from django.conf import settings

from apps.common.text import get_sort_key
from apps.menus.models import TABLE_LABEL_MAX_LENGTH, TableCode
from apps.table_cards.schemas import TableCodeDetail

NUMBER_PATTERN = re.compile(r"([0-9]+)")


def list_table_codes(business_id: str) -> list[TableCodeDetail]:
    """Return all tables of the business, archived ones too, with "Masa 2" before "Masa 10"."""
    tables = TableCode.objects.filter(business_id=business_id).order_by("created_at", "id")
    return [build_table_code(table) for table in sorted(tables, key=_get_natural_sort_key)]


def list_printable_tables(business_id: str, table_id: str | None) -> list[TableCodeDetail]:
    """Return the tables that are not archived, or only `table_id` among them."""
    return [
        table
        for table in list_table_codes(business_id)
        if not table["is_archived"] and table_id in (None, table["id"])
    ]


def build_table_code(table: TableCode) -> TableCodeDetail:
    return {
        "id": table.id,
        "version": table.version,
        "code": table.code,
        "table_label": table.table_label,
        "url": f"{settings.PUBLIC_BASE_URL}/t/{table.code}",
        "is_archived": table.archived_at is not None,
    }


def _get_natural_sort_key(table: TableCode) -> list[str]:
    # Splitting on a captured group puts the numbers at the odd indexes.
    return [
        part.zfill(TABLE_LABEL_MAX_LENGTH) if index % 2 else get_sort_key(part)
        for index, part in enumerate(NUMBER_PATTERN.split(table.table_label))
    ]
