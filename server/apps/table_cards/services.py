from django.db import transaction
from django.utils import timezone

from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.codes import generate_code
from apps.common.errors import ApiError
from apps.common.text import lowercase_turkish
from apps.common.versions import advance_version
from apps.menus.models import TABLE_CODE_LENGTH, TableCode

MAX_TABLE_COUNT = 500


@transaction.atomic
def create_table_codes(*, business: Business, table_labels: list[str]) -> list[TableCode]:
    lock_business(business.id)
    _check_labels_can_be_added(business.id, table_labels)
    codes = _generate_unused_codes(len(table_labels))
    return TableCode.objects.bulk_create(
        TableCode(business=business, code=code, table_label=table_label)
        for code, table_label in zip(codes, table_labels, strict=True)
    )


@transaction.atomic
def update_table_code(
    *, table: TableCode, base_version: int, table_label: str, is_archived: bool
) -> TableCode:
    """Rename, archive or restore `table`. Its code never changes and always opens the menu."""
    lock_business(table.business_id)
    advance_version(table, base_version)
    if not is_archived:
        _check_labels_can_be_added(table.business_id, [table_label], replaced_table_id=table.id)
    table.table_label = table_label
    table.archived_at = (table.archived_at or timezone.now()) if is_archived else None
    table.save(update_fields=["table_label", "archived_at"])
    return table


def _check_labels_can_be_added(
    business_id: str, table_labels: list[str], replaced_table_id: str = ""
) -> None:
    stored_labels = list(
        TableCode.objects.filter(business_id=business_id, archived_at=None)
        .exclude(id=replaced_table_id)
        .values_list("table_label", flat=True)
    )
    if len(stored_labels) + len(table_labels) > MAX_TABLE_COUNT:
        message = f"A business may have {MAX_TABLE_COUNT} tables that are not archived."
        raise ApiError(409, "table_limit_reached", message, max_count=MAX_TABLE_COUNT)
    used_labels = set(map(lowercase_turkish, stored_labels))
    for table_label in table_labels:
        if lowercase_turkish(table_label) in used_labels:
            message = f"A table is already labelled {table_label!r}."
            raise ApiError(409, "table_label_taken", message, table_label=table_label)
        used_labels.add(lowercase_turkish(table_label))


def _generate_unused_codes(code_count: int) -> set[str]:
    codes: set[str] = set()
    while len(codes) < code_count:
        codes.update(generate_code(TABLE_CODE_LENGTH) for _ in range(code_count - len(codes)))
        codes -= set(TableCode.objects.filter(code__in=codes).values_list("code", flat=True))
    return codes
