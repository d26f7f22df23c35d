from collections.abc import Mapping

from django.db import transaction

from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.bulk_writes import upsert_instances
from apps.menu_import.menu_tree import load_menu_tree
from apps.menu_import.parsing.layout import Layout, detect_layout, list_menu_sheet_indexes
from apps.menu_import.planning import (
    ITEM_DETAIL_ATTRIBUTES,
    ITEM_FLAG_ATTRIBUTES,
    SECTION_ATTRIBUTES,
    SIZE_ATTRIBUTES,
    ImportPlan,
    plan_import,
)
from apps.menu_import.section_settings import SectionSettings
from apps.menus.models import MenuItem, MenuSection, MenuSize
from apps.menus.services.changes import mark_menu_changed
from apps.spreadsheets.reader import read_sheets
from apps.spreadsheets.tables import InvalidRowsError, TableError


def read_menu_layout(content: bytes, sheet_name: str | None = None) -> Layout:
    """Return the detected layout of a CSV or XLSX file, for callers that cannot ask the owner."""
    sheets = read_sheets(content)
    names = ", ".join(repr(sheet.name) for sheet in sheets)
    if sheet_name is not None:
        sheets = [sheet for sheet in sheets if sheet.name == sheet_name]
        if not sheets:
            raise TableError("unknown_sheet", f"No sheet is named {sheet_name!r}. Sheets: {names}.")
    sheet_indexes = list_menu_sheet_indexes(sheets) or [0]
    if len(sheet_indexes) > 1:
        raise TableError("ambiguous_sheet", f"Several sheets hold a menu. Choose one of {names}.")
    return detect_layout(sheets[sheet_indexes[0]])


def preview_import(
    *,
    business: Business,
    layout: Layout,
    settings_by_section_name: Mapping[str, SectionSettings] | None = None,
) -> ImportPlan:
    return plan_import(
        layout=layout,
        tree=load_menu_tree(business.id),
        business_category=business.category,
        settings_by_section_name=settings_by_section_name or {},
    )


@transaction.atomic
def apply_import(
    *,
    business: Business,
    layout: Layout,
    settings_by_section_name: Mapping[str, SectionSettings] | None = None,
) -> ImportPlan:
    """Create and update the rows of `layout`, or raise InvalidRowsError and change nothing."""
    lock_business(business.id)
    plan = preview_import(
        business=business, layout=layout, settings_by_section_name=settings_by_section_name
    )
    if plan.errors:
        raise InvalidRowsError(plan.errors)

    rows = [row for row in plan.rows if row.is_new or row.previous_values]
    items = {row.item.id: row.item for row in rows}.values()
    sections = [
        planned.section
        for planned in plan.sections_by_id.values()
        if planned.is_new or planned.is_changed
    ]
    if not rows and not sections:
        return plan

    versioned_instances: list[MenuSection | MenuItem] = [*sections, *items]
    for instance in versioned_instances:
        instance.business_id = business.id
        if not instance._state.adding:
            instance.version += 1
    upsert_instances(MenuSection, sections, ["version", *SECTION_ATTRIBUTES])
    upsert_instances(MenuItem, items, ["version", *ITEM_DETAIL_ATTRIBUTES, *ITEM_FLAG_ATTRIBUTES])
    upsert_instances(MenuSize, [row.size for row in rows], [*SIZE_ATTRIBUTES])
    # A search result shows its section's kind, so a changed section needs every item indexed.
    has_changed_section = any(
        planned.is_changed and not planned.is_new for planned in plan.sections_by_id.values()
    )
    mark_menu_changed(
        business_id=business.id,
        item_ids=None if has_changed_section else [item.id for item in items],
        prices_changed=any(row.is_new or "price_kurus" in row.previous_values for row in rows),
    )
    return plan
