"""Rules for allergen declarations. `None` means undeclared; `[]` means declared as none."""

from collections.abc import Collection, Iterable

from apps.menus.choices import Allergen


def sort_allergens(allergens: Collection[str] | None) -> list[Allergen] | None:
    """Return `allergens` without duplicates, in the order of `Allergen`."""
    if allergens is None:
        return None
    return [allergen for allergen in Allergen if allergen in allergens]


def merge_allergens(declarations: Iterable[Collection[str] | None]) -> list[Allergen] | None:
    """Return the union of `declarations`, or `None` if any of them is undeclared."""
    merged: set[str] = set()
    for allergens in declarations:
        if allergens is None:
            return None
        merged.update(allergens)
    return sort_allergens(merged)


def passes_exclusions(allergens: Collection[str] | None, excluded: frozenset[str]) -> bool:
    """An undeclared size fails every exclusion."""
    if not excluded:
        return True
    return allergens is not None and excluded.isdisjoint(allergens)
