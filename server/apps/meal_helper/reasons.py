from apps.common.interests import Interest
from apps.meal_helper.meals import Diet, Meal, MealRequest
from apps.meal_helper.schemas import MealReason, MealReasonCode
from apps.menus.allergens import sort_allergens


def build_reasons(meal: Meal, request: MealRequest) -> list[MealReason]:
    """Return why `meal` suits `request`. The budget reason is always present."""
    remaining_kurus = request.budget_kurus - meal.total_kurus
    reasons: list[MealReason] = [
        {"code": MealReasonCode.UNDER_BUDGET, "amount_kurus": remaining_kurus}
        if remaining_kurus
        else {"code": MealReasonCode.ON_BUDGET}
    ]
    if savings_kurus := sum(line.option.savings_kurus * line.quantity for line in meal.lines):
        reasons.append({"code": MealReasonCode.COMBO_SAVINGS, "amount_kurus": savings_kurus})
    if allergens := sort_allergens(request.excluded_allergens):
        reasons.append({"code": MealReasonCode.AVOIDS_ALLERGENS, "allergens": allergens})
    reasons.extend(
        {"code": MealReasonCode.MATCHES_DIET, "diet": diet}
        for diet in Diet
        if diet in request.diets
    )
    meal_interests = {interest for line in meal.lines for interest in line.option.interests}
    reasons.extend(
        {"code": MealReasonCode.MATCHES_INTEREST, "interest": Interest(interest)}
        for interest in sorted(meal_interests & request.interests)
    )
    if request.party_size > 1 and meal.lead_option.serving_count > 1:
        reasons.append({"code": MealReasonCode.SHAREABLE})
    return reasons
