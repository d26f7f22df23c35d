from typing import Any

from rest_framework import serializers

from apps.common.fields import IdField, VersionField
from apps.common.targets import TargetType
from apps.guides.models import GuideKind

MAX_ITEM_COUNT = 50


class GuideQuerySerializer(serializers.Serializer):
    kind = serializers.ChoiceField(GuideKind.choices, required=False)


class GuideItemSerializer(serializers.Serializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = IdField()
    note = serializers.CharField(max_length=300, allow_blank=True)


class GuideContentSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(GuideKind.choices)
    title = serializers.CharField(max_length=100)
    subtitle = serializers.CharField(max_length=140, allow_blank=True)
    body = serializers.CharField(max_length=5000, allow_blank=True)
    cover_id = IdField(allow_null=True)
    is_published = serializers.BooleanField()
    items = serializers.ListField(child=GuideItemSerializer(), max_length=MAX_ITEM_COUNT)

    def validate_items(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({(item["target_type"], item["target_id"]) for item in items}) < len(items):
            raise serializers.ValidationError("items repeats a target.", code="duplicate_item")
        return items


class GuideCreateSerializer(GuideContentSerializer):
    id = IdField(required=False, source="guide_id")


class GuideUpdateSerializer(GuideContentSerializer):
    base_version = VersionField()
