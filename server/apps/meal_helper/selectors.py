from apps.businesses.models import Business
from apps.common.errors import ApiError
from apps.meal_helper.meals import Diet, MealRequest, Suggestion
from apps.meal_helper.options import build_meal_options
from apps.meal_helper.reasons import build_reasons
from apps.meal_helper.schemas import MealOutcome, MealSuggestion, MealSuggestions
from apps.meal_helper.suggestions import (
    filter_options,
    find_lowest_budget,
    find_lowest_food_budget,
    suggest_meals,
)
from apps.menus.allergens import sort_allergens
from apps.menus.schemas import MenuContent
from apps.menus.selectors.content import build_menu_content


def get_meal_suggestions(business: Business, request: MealRequest) -> MealSuggestions:
    if not business.meal_helper_on:
        raise ApiError(
            403, "meal_helper_off", f"meal_helper_on is false for venue_id={business.id!r}."
        )
    return build_meal_suggestions(build_menu_content(business.id), request)


def build_meal_suggestions(content: MenuContent, request: MealRequest) -> MealSuggestions:
    menu_options = build_meal_options(content)
    options = filter_options(menu_options, request)
    suggestions = suggest_meals(options, request)

    if not menu_options:
        outcome = MealOutcome.MENU_EMPTY
    elif not options:
        outcome = MealOutcome.EVERYTHING_EXCLUDED
    elif not suggestions:
        outcome = MealOutcome.BUDGET_TOO_LOW
    elif not suggestions[0].meal.lead_option.is_food:
        outcome = MealOutcome.DRINKS_ONLY
    else:
        outcome = MealOutcome.SUGGESTED

    return {
        "outcome": outcome,
        "suggestions": [_build_suggestion(suggestion, request) for suggestion in suggestions],
        "lowest_budget_kurus": find_lowest_budget(options, request.party_size),
        "lowest_food_budget_kurus": find_lowest_food_budget(options, request.party_size),
    }


def _build_suggestion(suggestion: Suggestion, request: MealRequest) -> MealSuggestion:
    meal = suggestion.meal
    return {
        "kind": suggestion.kind,
        "total_kurus": meal.total_kurus,
        "lines": [
            {
                "id": line.option.id,
                "is_combo": line.option.is_combo,
                "name": line.option.name,
                "size_label": line.option.size_label,
                "photo": line.option.photo,
                "price_kurus": line.option.price_kurus,
                "quantity": line.quantity,
                "allergens": sort_allergens(line.option.allergens),
                "contains_pork": Diet.PORK_FREE not in line.option.diets,
            }
            for line in meal.lines
        ],
        "reasons": build_reasons(meal, request),
    }
