"""The meal helper's deterministic algorithm.

A meal is a base that serves the whole party, optionally followed by drinks and a dessert. The base
is food whenever any food fits the budget, and drinks otherwise.
"""

import heapq
from collections.abc import Sequence
from statistics import median
from typing import NamedTuple

from apps.meal_helper.covers import find_cheapest_covers, find_lowest_total, get_cover_quantity
from apps.meal_helper.meals import Meal, MealOption, MealRequest, Suggestion, SuggestionKind
from apps.meal_helper.scoring import score_lead_course, score_meal, score_option, score_pairing
from apps.menus.allergens import passes_exclusions
from apps.menus.choices import Course

SUGGESTION_COUNT = 3
EXTENDED_BASE_COUNT = 12
# Among equally scored drinks or desserts, prefer a total near this share of the meal so far.
SIDE_PRICE_SHARE = 0.3
# The top bases tend to use the whole budget, so those under this share of it are extended too.
MODERATE_BASE_SHARE = 0.65
# A dish under this share of its course's median price is a side, not a meal.
MIN_LOW_PRICE_SHARE = 0.35


class Side(NamedTuple):
    """A drink or dessert for the whole party."""

    option: MealOption
    quantity: int
    total_kurus: int
    score: float


def filter_options(options: Sequence[MealOption], request: MealRequest) -> list[MealOption]:
    return [
        option
        for option in options
        if passes_exclusions(option.allergens, request.excluded_allergens)
        and request.diets <= option.diets
    ]


def find_lowest_food_budget(options: Sequence[MealOption], party_size: int) -> int | None:
    return find_lowest_total((option for option in options if option.is_food), party_size)


def find_lowest_budget(options: Sequence[MealOption], party_size: int) -> int | None:
    """Return the lowest budget at which `suggest_meals` finds a meal among `options`."""
    totals = (
        find_lowest_food_budget(options, party_size),
        find_lowest_total((option for option in options if not option.is_food), party_size),
    )
    return min((total for total in totals if total is not None), default=None)


def suggest_meals(options: Sequence[MealOption], request: MealRequest) -> list[Suggestion]:
    """Return up to `SUGGESTION_COUNT` distinct meals. Call `filter_options` first."""
    food_options = [option for option in options if option.is_food]
    bases = _build_bases(food_options, request) or _build_bases(
        [option for option in options if not option.is_food], request
    )
    if not bases:
        return []
    ranked_meals = _rank_meals([*bases, *_extend_bases(bases, options, request)], request)

    suggestions = [Suggestion(SuggestionKind.BEST_MATCH, ranked_meals[0])]
    combo_meals = [meal for meal in ranked_meals if meal.lead_option.is_combo]
    if cheaper_bases := _list_cheaper_bases(bases, ranked_meals[0]):
        low_price_base = _get_low_price_base(cheaper_bases, request)
        _append_suggestion(suggestions, SuggestionKind.LOW_PRICE, [low_price_base])
    _append_suggestion(suggestions, SuggestionKind.HOUSE_COMBO, combo_meals)
    for _ in range(SUGGESTION_COUNT - len(suggestions)):
        _append_suggestion(suggestions, SuggestionKind.ALTERNATIVE, ranked_meals)
    return suggestions


def _build_bases(options: Sequence[MealOption], request: MealRequest) -> list[Meal]:
    party_size = request.party_size
    covers = [
        *(Meal().add_option(option, get_cover_quantity(option, party_size)) for option in options),
        *find_cheapest_covers(options, party_size, SUGGESTION_COUNT),
    ]
    covers_by_identity = {cover.quantities: cover for cover in covers}
    return [
        cover for cover in covers_by_identity.values() if cover.total_kurus <= request.budget_kurus
    ]


def _rank_meals(meals: Sequence[Meal], request: MealRequest) -> list[Meal]:
    return sorted(meals, key=lambda meal: (-score_meal(meal, request), meal.total_kurus))


def _extend_bases(
    bases: Sequence[Meal], options: Sequence[MealOption], request: MealRequest
) -> list[Meal]:
    """Add drinks and a dessert to the highest-ranked bases."""
    drinks = _build_sides(options, Course.DRINK, request)
    desserts = _build_sides(options, Course.DESSERT, request)

    ranked_bases = _rank_meals(bases, request)
    moderate_total_kurus = request.budget_kurus * MODERATE_BASE_SHARE
    moderate_bases = [base for base in ranked_bases if base.total_kurus <= moderate_total_kurus]
    top_bases = {
        base.quantities: base
        for base in ranked_bases[:EXTENDED_BASE_COUNT] + moderate_bases[:EXTENDED_BASE_COUNT]
    }

    meals: list[Meal] = []
    for base in top_bases.values():
        if not base.lead_option.is_food:
            continue
        with_drink = [] if Course.DRINK in base.courses else _add_side(base, drinks, request)
        meals += with_drink
        if Course.DESSERT not in base.courses:
            for meal in with_drink or [base]:
                meals += _add_side(meal, desserts, request)
    return meals


def _build_sides(options: Sequence[MealOption], course: Course, request: MealRequest) -> list[Side]:
    sides = []
    for option in options:
        if option.courses == {course}:
            quantity = get_cover_quantity(option, request.party_size)
            total_kurus = option.price_kurus * quantity
            sides.append(Side(option, quantity, total_kurus, score_option(option, request)))
    return sides


def _add_side(meal: Meal, sides: Sequence[Side], request: MealRequest) -> list[Meal]:
    """Return `meal` with each of the best `sides` that fits the remaining budget, best first."""
    remaining_kurus = request.budget_kurus - meal.total_kurus
    target_kurus = meal.total_kurus * SIDE_PRICE_SHARE
    best_sides = heapq.nsmallest(
        SUGGESTION_COUNT,
        (side for side in sides if side.total_kurus <= remaining_kurus),
        key=lambda side: (
            -side.score - score_pairing(meal.lead_option, side.option),
            abs(side.total_kurus - target_kurus),
        ),
    )
    return [meal.add_option(side.option, side.quantity) for side in best_sides]


def _list_cheaper_bases(bases: Sequence[Meal], meal: Meal) -> list[Meal]:
    """Return the bases that cost less than `meal` and lead with another item."""
    return [
        base
        for base in bases
        if base.total_kurus < meal.total_kurus
        and base.lead_option.item_id != meal.lead_option.item_id
    ]


def _get_low_price_base(bases: Sequence[Meal], request: MealRequest) -> Meal:
    """Return the cheapest full dish of the course that suits the craving best."""
    best_score = max(score_lead_course(base, request) for base in bases)
    course_bases = [base for base in bases if score_lead_course(base, request) == best_score]
    min_total_kurus = median(base.total_kurus for base in course_bases) * MIN_LOW_PRICE_SHARE
    return min(
        (base for base in course_bases if base.total_kurus >= min_total_kurus),
        key=lambda base: base.total_kurus,
    )


def _append_suggestion(
    suggestions: list[Suggestion], kind: SuggestionKind, ranked_meals: Sequence[Meal]
) -> None:
    """Append the first unused meal, preferring a new lead item and then new sides."""
    used_meals = {suggestion.meal.quantities for suggestion in suggestions}
    used_item_ids = {
        line.option.item_id for suggestion in suggestions for line in suggestion.meal.lines
    }

    def get_repetition_key(meal: Meal) -> tuple[bool, int]:
        repetitions = [line.option.item_id in used_item_ids for line in meal.lines]
        return repetitions[0], sum(repetitions)

    unused_meals = [meal for meal in ranked_meals if meal.quantities not in used_meals]
    if unused_meals:
        suggestions.append(Suggestion(kind, min(unused_meals, key=get_repetition_key)))
