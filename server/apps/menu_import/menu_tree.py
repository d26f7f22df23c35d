"""A business's menu in memory, indexed by the names that a file uses to refer to it."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from apps.menus.models import MenuItem, MenuSection, MenuSize
from apps.spreadsheets.names import fold_name

ValueT = TypeVar("ValueT")


class NameIndex(Generic[ValueT]):
    """Finds a value by its exact name, or else by its name in any case and spelling of ç, ı, ş."""

    def __init__(self) -> None:
        self._values_by_name: dict[str, ValueT] = {}
        self._values_by_folded_name: dict[str, ValueT] = {}

    def __iter__(self) -> Iterator[ValueT]:
        return iter(self._values_by_name.values())

    def __len__(self) -> int:
        return len(self._values_by_name)

    def add_value(self, name: str, value: ValueT) -> None:
        self._values_by_name[name] = value
        self._values_by_folded_name.setdefault(fold_name(name), value)

    def find_value(self, name: str) -> ValueT | None:
        return self._values_by_name.get(name) or self._values_by_folded_name.get(fold_name(name))


@dataclass(eq=False)
class ItemNode:
    item: MenuItem
    sizes: NameIndex[MenuSize] = field(default_factory=NameIndex)


@dataclass(eq=False)
class SectionNode:
    section: MenuSection
    items: NameIndex[ItemNode] = field(default_factory=NameIndex)


def load_menu_tree(business_id: str) -> NameIndex[SectionNode]:
    """Return the sections of the business with their items and sizes, each in display order.

    A preview holds no lock, so a row whose parent was added between the queries is left out.
    """
    tree: NameIndex[SectionNode] = NameIndex()
    section_nodes_by_id: dict[str, SectionNode] = {}
    for section in MenuSection.objects.filter(business_id=business_id).order_by("position", "id"):
        section_nodes_by_id[section.id] = SectionNode(section)
        tree.add_value(section.name, section_nodes_by_id[section.id])

    item_nodes_by_id: dict[str, ItemNode] = {}
    for item in MenuItem.objects.filter(business_id=business_id).order_by("position", "id"):
        if section_node := section_nodes_by_id.get(item.section_id):
            item_nodes_by_id[item.id] = ItemNode(item)
            section_node.items.add_value(item.name, item_nodes_by_id[item.id])

    for size in MenuSize.objects.filter(item__business_id=business_id).order_by("position", "id"):
        if item_node := item_nodes_by_id.get(size.item_id):
            item_node.sizes.add_value(size.label, size)
    return tree
