from collections.abc import Sequence
from typing import TypeVar

from django.db.models import Max, QuerySet

from apps.menus.models import MenuItem, MenuSection

Positioned = TypeVar("Positioned", MenuSection, MenuItem)


def get_next_position(siblings: QuerySet[Positioned]) -> int:
    last_position: int | None = siblings.aggregate(last=Max("position"))["last"]
    return 0 if last_position is None else last_position + 1


def apply_order(siblings: QuerySet[Positioned], ordered_ids: Sequence[str]) -> None:
    """Order `siblings` by `ordered_ids`.

    A queued reorder may predate other edits, so unknown IDs are ignored and unlisted siblings
    keep their relative order at the end.
    """
    indexes = {sibling_id: index for index, sibling_id in enumerate(ordered_ids)}
    rows = sorted(siblings, key=lambda row: (indexes.get(row.id, len(ordered_ids)), row.position))
    for position, row in enumerate(rows):
        row.position = position
    siblings.bulk_update(rows, ["position"])
