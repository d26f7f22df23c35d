"""Merges parsed rows into a menu tree in memory and records what that changes. Saves nothing."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass, field, replace

from apps.menu_import.menu_tree import ItemNode, NameIndex, SectionNode
from apps.menu_import.name_inference import infer_serving_count, is_alcoholic_name
from apps.menu_import.parsing.layout import Layout
from apps.menu_import.parsing.rows import MenuRow, parse_menu_rows
from apps.menu_import.section_settings import SectionSettings, suggest_section_settings
from apps.menus.choices import Course, MenuKind
from apps.menus.models import MenuItem, MenuSection, MenuSize
from apps.menus.serializers import MAX_SIZE_COUNT
from apps.spreadsheets.tables import RowError, TableError

DEFAULT_SECTION_NAME = "Menü"
# Attributes that `MenuRow` shares with each model.
SECTION_ATTRIBUTES = ("kind", "course")
SIZE_ATTRIBUTES = ("price_kurus", "allergens", "serving_count")
ITEM_FLAG_ATTRIBUTES = ("contains_alcohol", "contains_pork")
ITEM_DETAIL_ATTRIBUTES = (
    "description",
    "ingredients",
    "calories",
    "duration_minutes",
    "tags",
    "is_active",
)


@dataclass(frozen=True, slots=True)
class PlannedRow:
    row: MenuRow
    section: MenuSection
    item: MenuItem
    size: MenuSize
    is_new: bool
    # The stored value of each attribute that the row changes.
    previous_values: dict[str, object]


@dataclass
class PlannedSection:
    section: MenuSection
    settings: SectionSettings
    is_new: bool
    is_changed: bool
    row_count: int = 0


@dataclass
class ImportPlan:
    rows: list[PlannedRow] = field(default_factory=list)
    errors: list[RowError] = field(default_factory=list)
    sections_by_id: dict[str, PlannedSection] = field(default_factory=dict)


def plan_import(
    *,
    layout: Layout,
    tree: NameIndex[SectionNode],
    business_category: str,
    settings_by_section_name: Mapping[str, SectionSettings],
) -> ImportPlan:
    """Merge the rows of `layout` into `tree`, whose model instances are modified but not saved."""
    if layout.column_error:
        raise layout.column_error
    menu_rows, row_errors = parse_menu_rows(layout)
    if not menu_rows and not row_errors:
        raise TableError("empty_table", "The table has no rows below its header.")

    planner = _Planner(tree, business_category, settings_by_section_name)
    for row in menu_rows:
        try:
            planner.merge_row(row)
        except TableError as error:
            row_errors.append(RowError(row.line_number, row.name, error))
    planner.plan.errors = sorted(row_errors, key=lambda row_error: row_error.line_number)
    return planner.plan


class _Planner:
    def __init__(
        self,
        tree: NameIndex[SectionNode],
        business_category: str,
        settings_by_section_name: Mapping[str, SectionSettings],
    ) -> None:
        self.plan = ImportPlan()
        self._tree = tree
        self._business_category = business_category
        self._settings_by_section_name = settings_by_section_name
        self._rows_by_size_id: dict[str, MenuRow] = {}
        self._assigned_item_attributes: set[tuple[str, str]] = set()
        self._next_positions: Counter[str | None] = Counter()
        for section_node in tree:
            self._reserve_position(None, section_node.section.position)
            for item_node in section_node.items:
                self._reserve_position(section_node.section.id, item_node.item.position)
                for size in item_node.sizes:
                    self._reserve_position(item_node.item.id, size.position)

    def merge_row(self, row: MenuRow) -> None:
        section_node = self._resolve_section(row)
        planned_section = self._plan_section(section_node)
        item_node = self._resolve_item(section_node, row)
        size = self._find_size(item_node, row)
        if size and self._is_repeated_row(row, size):
            return

        is_new = size is None
        size = size or self._add_size(item_node, row)
        self._rows_by_size_id[size.id] = row

        if row.contains_alcohol is None and _is_alcoholic(item_node.item, planned_section.settings):
            row = replace(row, contains_alcohol=True)
        previous_values = _assign_attributes(size, row, SIZE_ATTRIBUTES)
        previous_values |= self._merge_item_attributes(item_node.item, row)
        planned_section.row_count += 1
        self.plan.rows.append(
            PlannedRow(row, section_node.section, item_node.item, size, is_new, previous_values)
        )

    def _reserve_position(self, parent_id: str | None, position: int) -> None:
        self._next_positions[parent_id] = max(self._next_positions[parent_id], position + 1)

    def _allocate_position(self, parent_id: str | None) -> int:
        self._next_positions[parent_id] += 1
        return self._next_positions[parent_id] - 1

    def _resolve_section(self, row: MenuRow) -> SectionNode:
        # A price list without sections updates items in whichever section they already are.
        if not row.section:
            nodes = [node for node in self._tree if node.items.find_value(row.name)]
            if len(nodes) > 1:
                message = f"{row.name!r} is in several sections. Add a section column."
                raise TableError("ambiguous_item", message)
            if nodes:
                return nodes[0]
        name = row.section or DEFAULT_SECTION_NAME
        node = self._tree.find_value(name)
        if node is None:
            node = SectionNode(MenuSection(name=name, position=self._allocate_position(None)))
            self._tree.add_value(name, node)
        return node

    def _plan_section(self, node: SectionNode) -> PlannedSection:
        section = node.section
        if section.id not in self.plan.sections_by_id:
            is_new = section._state.adding
            settings = self._settings_by_section_name.get(section.name) or (
                suggest_section_settings(section.name, self._business_category)
                if is_new
                else _get_stored_settings(node)
            )
            is_changed = bool(_assign_attributes(section, settings, SECTION_ATTRIBUTES))
            self.plan.sections_by_id[section.id] = PlannedSection(
                section, settings, is_new, is_changed
            )
        return self.plan.sections_by_id[section.id]

    def _resolve_item(self, section_node: SectionNode, row: MenuRow) -> ItemNode:
        node = section_node.items.find_value(row.name)
        if node is None:
            section_id = section_node.section.id
            position = self._allocate_position(section_id)
            node = ItemNode(MenuItem(section_id=section_id, name=row.name, position=position))
            section_node.items.add_value(row.name, node)
        return node

    def _find_size(self, item_node: ItemNode, row: MenuRow) -> MenuSize | None:
        size = item_node.sizes.find_value(row.size)
        if size or row.size:
            return size
        # A row without a size refers to the item's only stored size, whatever its label.
        stored_sizes = [size for size in item_node.sizes if not size._state.adding]
        if len(stored_sizes) > 1:
            raise TableError("missing_size", f"{row.name!r} has several sizes. Name the size.")
        if not stored_sizes:
            return None
        # If an earlier row named that size, this row is another one.
        earlier_row = self._rows_by_size_id.get(stored_sizes[0].id)
        return None if earlier_row and earlier_row.size else stored_sizes[0]

    def _add_size(self, item_node: ItemNode, row: MenuRow) -> MenuSize:
        if len(item_node.sizes) >= MAX_SIZE_COUNT:
            message = f"{row.name!r} has more than {MAX_SIZE_COUNT} sizes."
            raise TableError("too_many_sizes", message, max_count=MAX_SIZE_COUNT)
        position = self._allocate_position(item_node.item.id)
        size = MenuSize(
            item_id=item_node.item.id,
            label=row.size,
            position=position,
            serving_count=infer_serving_count(f"{row.size} {row.name}"),
        )
        item_node.sizes.add_value(row.size, size)
        return size

    def _is_repeated_row(self, row: MenuRow, size: MenuSize) -> bool:
        """Return whether `row` repeats an earlier row. Raise if it contradicts that row."""
        earlier_row = self._rows_by_size_id.get(size.id)
        if earlier_row is None:
            return False
        if any(getattr(row, name) != getattr(earlier_row, name) for name in SIZE_ATTRIBUTES):
            raise TableError(
                "conflicting_row",
                f"The row repeats line {earlier_row.line_number} with another price or allergens.",
                earlier_line_number=earlier_row.line_number,
            )
        return True

    def _merge_item_attributes(self, item: MenuItem, row: MenuRow) -> dict[str, object]:
        """An item takes each value from its first row that has one; a "yes" flag always wins."""
        names = [
            name
            for name in ITEM_DETAIL_ATTRIBUTES + ITEM_FLAG_ATTRIBUTES
            if getattr(row, name) is not None
            and (
                (item.id, name) not in self._assigned_item_attributes
                or (name in ITEM_FLAG_ATTRIBUTES and getattr(row, name))
            )
        ]
        self._assigned_item_attributes.update((item.id, name) for name in names)
        return _assign_attributes(item, row, tuple(names))


def _is_alcoholic(item: MenuItem, settings: SectionSettings) -> bool:
    """A new drink is judged by its name too, since beer is often listed beside soft drinks."""
    is_new_drink = item._state.adding and settings.course == Course.DRINK
    return settings.is_alcoholic or (is_new_drink and is_alcoholic_name(item.name))


def _get_stored_settings(node: SectionNode) -> SectionSettings:
    flags = [item_node.item.contains_alcohol for item_node in node.items]
    is_alcoholic = bool(flags) and all(flags)
    return SectionSettings(MenuKind(node.section.kind), Course(node.section.course), is_alcoholic)


def _assign_attributes(target: object, source: object, names: tuple[str, ...]) -> dict[str, object]:
    """Copy the attributes of `source` that are not None and return the values they replaced."""
    previous_values = {}
    for name in names:
        value = getattr(source, name)
        if value is not None and value != getattr(target, name):
            previous_values[name] = getattr(target, name)
            setattr(target, name, value)
    return previous_values
