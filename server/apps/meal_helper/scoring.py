"""Orders meals that already satisfy every hard rule. A score never admits or rejects a meal."""

from apps.common.interests import Interest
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
PAIRING_PENALTY = 0.5
# Favours a meal whose money goes to the lead dish over a cheap dish with expensive sides.
LEAD_SHARE_SCORE = 1.5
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


def score_lead_course(meal: Meal, request: MealRequest) -> float:
    return max(LEAD_COURSE_SCORES[request.craving][course] for course in meal.lead_option.courses)


def score_pairing(lead_option: MealOption, side_option: MealOption) -> float:
    """Penalise a cold drink with breakfast or a dessert, and a hot drink with any other main."""
    if side_option.is_food:
        return 0
    if Interest.BREAKFAST in lead_option.interests or Course.DESSERT in lead_option.courses:
        is_mismatch = not side_option.is_hot_drink
    else:
        is_mismatch = Course.MAIN in lead_option.courses and side_option.is_hot_drink
    return -PAIRING_PENALTY if is_mismatch else 0


def score_meal(meal: Meal, request: MealRequest) -> float:
    score = score_lead_course(meal, request)
    score += sum(score_option(line.option, request) for line in meal.lines)
    score += sum(score_pairing(meal.lead_option, line.option) for line in meal.lines[1:])
    courses = meal.courses
    if Course.DRINK in courses:
        score += DRINK_SCORE
    if Course.DESSERT in courses:
        score += DESSERT_SCORE
    lead_total_kurus = meal.lead_option.price_kurus * meal.lines[0].quantity
    score += LEAD_SHARE_SCORE * lead_total_kurus / meal.total_kurus
    budget_share = meal.total_kurus / request.budget_kurus
    return score + BUDGET_USE_SCORE * min(budget_share, TARGET_BUDGET_SHARE)
