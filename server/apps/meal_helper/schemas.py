from typing import NotRequired, TypedDict

from django.db import models

from apps.common.interests import Interest
from apps.meal_helper.meals import Diet, SuggestionKind
from apps.menus.choices import Allergen
from apps.uploads.schemas import Image


class MealReasonCode(models.TextChoices):
    UNDER_BUDGET = "under_budget"
    ON_BUDGET = "on_budget"
    AVOIDS_ALLERGENS = "avoids_allergens"
    MATCHES_DIET = "matches_diet"
    MATCHES_INTEREST = "matches_interest"
    COMBO_SAVINGS = "combo_savings"
    SHAREABLE = "shareable"


class MealOutcome(models.TextChoices):
    SUGGESTED = "suggested"
    DRINKS_ONLY = "drinks_only"
    BUDGET_TOO_LOW = "budget_too_low"
    EVERYTHING_EXCLUDED = "everything_excluded"
    MENU_EMPTY = "menu_empty"


class MealReason(TypedDict):
    code: MealReasonCode
    amount_kurus: NotRequired[int]
    allergens: NotRequired[list[Allergen]]
    diet: NotRequired[Diet]
    interest: NotRequired[Interest]


class MealSuggestionLine(TypedDict):
    """`id` is a combo's ID if `is_combo`, and a size's otherwise."""

    id: str
    is_combo: bool
    name: str
    size_label: str
    photo: Image | None
    price_kurus: int
    quantity: int
    allergens: list[Allergen] | None
    contains_pork: bool


class MealSuggestion(TypedDict):
    kind: SuggestionKind
    total_kurus: int
    lines: list[MealSuggestionLine]
    reasons: list[MealReason]


class MealSuggestions(TypedDict):
    """Both budgets are the lowest that would fit under the request's exclusions and diets."""

    outcome: MealOutcome
    suggestions: list[MealSuggestion]
    lowest_budget_kurus: int | None
    lowest_food_budget_kurus: int | None
