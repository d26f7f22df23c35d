"""The values that the meal helper's algorithm works on. Nothing here touches the database."""

from dataclasses import dataclass

from django.db import models

from apps.menus.choices import Course
from apps.uploads.schemas import Image


class Diet(models.TextChoices):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    PORK_FREE = "pork_free"


class Craving(models.TextChoices):
    ANYTHING = "anything"
    FILLING = "filling"
    LIGHT = "light"
    SWEET = "sweet"


class SuggestionKind(models.TextChoices):
    BEST_MATCH = "best_match"
    LOW_PRICE = "low_price"
    HOUSE_COMBO = "house_combo"
    ALTERNATIVE = "alternative"


@dataclass(frozen=True, slots=True)
class MealRequest:
    budget_kurus: int
    party_size: int
    excluded_allergens: frozenset[str] = frozenset()
    diets: frozenset[str] = frozenset()
    craving: str = Craving.ANYTHING
    interests: frozenset[str] = frozenset()


@dataclass(frozen=True, slots=True)
class MealOption:
    """An available, alcohol-free size or combo."""

    id: str
    item_id: str
    name: str
    size_label: str
    photo: Image | None
    price_kurus: int
    serving_count: int
    courses: frozenset[str]
    allergens: frozenset[str] | None
    diets: frozenset[str]
    interests: frozenset[str]
    is_hot_drink: bool = False
    is_combo: bool = False
    savings_kurus: int = 0

    @property
    def is_food(self) -> bool:
        return self.courses != {Course.DRINK}


@dataclass(frozen=True, slots=True)
class MealLine:
    option: MealOption
    quantity: int


@dataclass(frozen=True, slots=True)
class Meal:
    lines: tuple[MealLine, ...] = ()
    total_kurus: int = 0

    def add_option(self, option: MealOption, quantity: int) -> "Meal":
        """Return this meal plus `quantity` of `option`, merged into the last line if it repeats."""
        total_kurus = self.total_kurus + option.price_kurus * quantity
        if self.lines and self.lines[-1].option is option:
            merged_line = MealLine(option, self.lines[-1].quantity + quantity)
            return Meal((*self.lines[:-1], merged_line), total_kurus)
        return Meal((*self.lines, MealLine(option, quantity)), total_kurus)

    @property
    def courses(self) -> frozenset[str]:
        return frozenset(course for line in self.lines for course in line.option.courses)

    @property
    def quantities(self) -> frozenset[tuple[str, int]]:
        """The meal's identity: two meals with equal `quantities` are the same order."""
        return frozenset((line.option.id, line.quantity) for line in self.lines)

    @property
    def lead_option(self) -> MealOption:
        return self.lines[0].option


@dataclass(frozen=True, slots=True)
class Suggestion:
    kind: SuggestionKind
    meal: Meal
