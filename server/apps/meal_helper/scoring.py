"""Orders meals that already satisfy every hard rule. A score never admits or rejects a meal."""

from apps.meal_helper.meals import Craving, Meal, MealOption, MealRequest
from apps.menus.choices import Course

LEAD_COURSE_SCORES: dict[str, dict[str, float]] = {
    Craving.ANYTHING: {Course.MAIN: 6, Course.SNACK: 4, Course.DESSERT: 0, Course.DRINK: 0},
    Craving.FILLING: {Course.MAIN: 12, Course.SNACK: 4, Course.DESSERT: 0, Course.DRINK: 0},
    Craving.LIGHT: {Course.MAIN: 2, Course.SNACK: 12, Course.DESSERT: 2, Course.DRINK: 0},
    Craving.SWEET: {Course.MAIN: 0, Course.SNACK: 2, Course.DESSERT: 12, Course.DRINK: 0},
}
DRINK_SCORE = 2.5
DESSERT_SCORE = 1.0
INTEREST_SCORE = 1.5
DECLARED_ALLERGENS_SCORE = 0.25
SURPLUS_PENALTY = 4.0
BUDGET_USE_SCORE = 2.0
# Spending more than this share of the budget earns nothing further.
TARGET_BUDGET_SHARE = 0.85


def score_option(option: MealOption, request: MealRequest) -> float:
    score = INTEREST_SCORE * len(option.interests & request.interests)
    if option.allergens is not None:
        score += DECLARED_ALLERGENS_SCORE
    surplus_servings = max(option.serving_count - request.party_size, 0)
    return score - SURPLUS_PENALTY * surplus_servings / request.party_size


def score_meal(meal: Meal, request: MealRequest) -> float:
    course_scores = LEAD_COURSE_SCORES[request.craving]
    score = max(course_scores[course] for course in meal.lead_option.courses)
    score += sum(score_option(line.option, request) for line in meal.lines)
    courses = meal.courses
    if Course.DRINK in courses:
        score += DRINK_SCORE
    if Course.DESSERT in courses:
        score += DESSERT_SCORE
    budget_share = meal.total_kurus / request.budget_kurus
    return score + BUDGET_USE_SCORE * min(budget_share, TARGET_BUDGET_SHARE)
