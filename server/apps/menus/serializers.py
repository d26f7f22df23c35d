from decimal import Decimal
from typing import Any

from rest_framework import serializers

from apps.common.fields import IdField, VersionField
from apps.menus.choices import Allergen, Course, DietTag, MenuKind
from apps.menus.models import (
    DESCRIPTION_MAX_LENGTH,
    ITEM_NAME_MAX_LENGTH,
    MAX_PRICE_KURUS,
    MAX_SERVING_COUNT,
    SECTION_NAME_MAX_LENGTH,
    SIZE_LABEL_MAX_LENGTH,
)

MAX_SIZE_COUNT = 50
MAX_COMBO_LINE_COUNT = 20
MAX_COMBO_QUANTITY = 99
MAX_ID_COUNT = 5000
MAX_CALORIES = 20_000
MAX_DURATION_MINUTES = 1440


def check_unique_values(rows: list[dict[str, Any]], field_name: str) -> None:
    values = [row[field_name] for row in rows]
    if len(set(values)) != len(values):
        raise serializers.ValidationError(f"Each {field_name} must be unique.", code="duplicate")


class SectionFieldsSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=SECTION_NAME_MAX_LENGTH)
    kind = serializers.ChoiceField(MenuKind.choices)
    course = serializers.ChoiceField(Course.choices)


class CreateMenuSectionSerializer(SectionFieldsSerializer):
    id = IdField(required=False)


class UpdateMenuSectionSerializer(SectionFieldsSerializer):
    base_version = VersionField()


class MenuSizeSerializer(serializers.Serializer):
    id = IdField()
    # DRF's metaclass collects declared fields, so this does not shadow `Field.label`.
    label = serializers.CharField(max_length=SIZE_LABEL_MAX_LENGTH, allow_blank=True)  # type: ignore[assignment]
    price_kurus = serializers.IntegerField(min_value=0, max_value=MAX_PRICE_KURUS)
    allergens = serializers.ListField(
        child=serializers.ChoiceField(Allergen.choices), max_length=len(Allergen), allow_null=True
    )
    serving_count = serializers.IntegerField(min_value=1, max_value=MAX_SERVING_COUNT)


class ItemFieldsSerializer(serializers.Serializer):
    section_id = IdField()
    name = serializers.CharField(max_length=ITEM_NAME_MAX_LENGTH)
    description = serializers.CharField(max_length=DESCRIPTION_MAX_LENGTH, allow_blank=True)
    ingredients = serializers.CharField(max_length=DESCRIPTION_MAX_LENGTH, allow_blank=True)
    photo_id = IdField(allow_null=True)
    calories = serializers.IntegerField(min_value=0, max_value=MAX_CALORIES, allow_null=True)
    duration_minutes = serializers.IntegerField(
        min_value=1, max_value=MAX_DURATION_MINUTES, allow_null=True
    )
    tags = serializers.ListField(
        child=serializers.ChoiceField(DietTag.choices), max_length=len(DietTag)
    )
    contains_alcohol = serializers.BooleanField()
    contains_pork = serializers.BooleanField()
    is_active = serializers.BooleanField()
    sizes = serializers.ListField(
        child=MenuSizeSerializer(), min_length=1, max_length=MAX_SIZE_COUNT
    )

    def validate_sizes(self, sizes: list[dict[str, Any]]) -> list[dict[str, Any]]:
        check_unique_values(sizes, "id")
        check_unique_values(sizes, "label")
        return sizes


class CreateMenuItemSerializer(ItemFieldsSerializer):
    id = IdField(required=False)


class UpdateMenuItemSerializer(ItemFieldsSerializer):
    base_version = VersionField()


class ComboLineSerializer(serializers.Serializer):
    size_id = IdField()
    quantity = serializers.IntegerField(min_value=1, max_value=MAX_COMBO_QUANTITY)


class ComboFieldsSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=ITEM_NAME_MAX_LENGTH)
    price_kurus = serializers.IntegerField(min_value=0, max_value=MAX_PRICE_KURUS)
    serving_count = serializers.IntegerField(min_value=1, max_value=MAX_SERVING_COUNT)
    lines = serializers.ListField(
        child=ComboLineSerializer(), min_length=1, max_length=MAX_COMBO_LINE_COUNT
    )

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[dict[str, Any]]:
        check_unique_values(lines, "size_id")
        return lines


class CreateComboSerializer(ComboFieldsSerializer):
    id = IdField(required=False)


class UpdateComboSerializer(ComboFieldsSerializer):
    base_version = VersionField()


class MenuOrderSerializer(serializers.Serializer):
    ids = serializers.ListField(child=IdField(), max_length=MAX_ID_COUNT)


class SoldOutSerializer(serializers.Serializer):
    sold_out = serializers.BooleanField()


class MealHelperSwitchSerializer(serializers.Serializer):
    is_on = serializers.BooleanField()


class RepricingRuleSerializer(serializers.Serializer):
    percent = serializers.DecimalField(
        max_digits=5,
        decimal_places=2,
        min_value=Decimal(-90),
        max_value=Decimal(500),
        coerce_to_string=False,
    )
    step_kurus = serializers.IntegerField(min_value=1, max_value=10_000)
    section_ids = serializers.ListField(child=IdField(), max_length=MAX_ID_COUNT)
    include_combos = serializers.BooleanField()


class ApplyRepricingSerializer(RepricingRuleSerializer):
    id = IdField(required=False)
    menu_revision = serializers.CharField(max_length=32, allow_blank=True)
