from rest_framework import serializers

from apps.common.fields import IdField, VersionField
from apps.stories.models import StoryReportReason
from apps.stories.selectors import MAX_GROUP_COUNT


class StoryQuerySerializer(serializers.Serializer):
    venue_id = serializers.ListField(
        child=IdField(), max_length=MAX_GROUP_COUNT, required=False, source="venue_ids"
    )


class StoryCaptionSerializer(serializers.Serializer):
    caption = serializers.CharField(max_length=160, allow_blank=True)


class StoryCreateSerializer(StoryCaptionSerializer):
    id = IdField(required=False, source="story_id")
    photo_id = IdField()


class StoryUpdateSerializer(StoryCaptionSerializer):
    base_version = VersionField()


class StoryReportSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(StoryReportReason.choices)


class StoryDecisionSerializer(serializers.Serializer):
    decision = serializers.ChoiceField(["keep", "remove"])
    note = serializers.CharField(max_length=500, allow_blank=True, default="")
