from apps.businesses.models import Business


def set_meal_helper(*, business: Business, is_on: bool) -> None:
    business.meal_helper_on = is_on
    business.save(update_fields=["meal_helper_on"])
