from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.businesses.selectors import get_listed_business
from apps.common.requests import validate_body
from apps.common.responses import Ok
from apps.meal_helper.meals import MealRequest
from apps.meal_helper.schemas import MealSuggestions
from apps.meal_helper.selectors import get_meal_suggestions
from apps.meal_helper.serializers import MealRequestSerializer


class MealSuggestionsView(MemberView):
    """A read that uses POST, so that allergen exclusions stay out of URLs and access logs."""

    # A stored response would persist the exclusions, which are health data.
    uses_idempotency_key = False

    @extend_schema(request=MealRequestSerializer)
    def post(self, request: Request, venue_id: str) -> Ok[MealSuggestions]:
        body = validate_body(request, MealRequestSerializer)
        meal_request = MealRequest(
            budget_kurus=body["budget_kurus"],
            party_size=body["party_size"],
            excluded_allergens=frozenset(body["excluded_allergens"]),
            diets=frozenset(body["diets"]),
            craving=body["craving"],
            interests=frozenset(self.user.interests),
        )
        return Ok(get_meal_suggestions(get_listed_business(venue_id), meal_request))
