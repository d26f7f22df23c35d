from rest_framework import serializers

from apps.common.fields import IdField, VersionField
from apps.reviews.models import (
    MAX_PHOTO_COUNT,
    MAX_STARS,
    MAX_TEXT_LENGTH,
    MIN_STARS,
    ReviewReportReason,
)


class ReviewInputSerializer(serializers.Serializer):
    stars = serializers.IntegerField(min_value=MIN_STARS, max_value=MAX_STARS)
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, default="")
    photo_ids = serializers.ListField(child=IdField(), max_length=MAX_PHOTO_COUNT, default=list)

    def validate_photo_ids(self, photo_ids: list[str]) -> list[str]:
        return list(dict.fromkeys(photo_ids))


class ReviewQuerySerializer(serializers.Serializer):
    stars = serializers.IntegerField(min_value=MIN_STARS, max_value=MAX_STARS, required=False)


class BusinessReviewQuerySerializer(serializers.Serializer):
    is_unanswered = serializers.BooleanField(default=False)


class ReviewReportSerializer(serializers.Serializer):
    reason = serializers.ChoiceField(ReviewReportReason.choices)


class ReviewReplyInputSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class ReviewDecisionSerializer(serializers.Serializer):
    base_version = VersionField()
    decision = serializers.ChoiceField(["keep", "remove"])
    note = serializers.CharField(max_length=500, allow_blank=True, default="")
