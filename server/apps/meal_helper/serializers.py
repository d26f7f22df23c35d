from rest_framework import serializers

from apps.meal_helper.meals import Craving, Diet
from apps.menus.choices import Allergen
from apps.menus.models import MAX_PRICE_KURUS

MAX_PARTY_SIZE = 20


class MealRequestSerializer(serializers.Serializer):
    budget_kurus = serializers.IntegerField(min_value=1, max_value=MAX_PRICE_KURUS)
    party_size = serializers.IntegerField(min_value=1, max_value=MAX_PARTY_SIZE)
    excluded_allergens = serializers.ListField(
        child=serializers.ChoiceField(Allergen.choices), max_length=len(Allergen), default=list
    )
    diets = serializers.ListField(
        child=serializers.ChoiceField(Diet.choices), max_length=len(Diet), default=list
    )
    craving = serializers.ChoiceField(Craving.choices, default=Craving.ANYTHING)
