from rest_framework import serializers

from apps.common.content_fields import CalendarDateField, InstantField
from apps.common.fields import IdField, VersionField


class CampaignContentSerializer(serializers.Serializer):
    """A `starts_at` that is null or in the past starts the campaign now."""

    title = serializers.CharField(max_length=100)
    body = serializers.CharField(max_length=1000, allow_blank=True)
    photo_id = IdField(allow_null=True)
    starts_at = InstantField(allow_null=True)
    last_day = CalendarDateField()


class CampaignCreateSerializer(CampaignContentSerializer):
    id = IdField(required=False, source="campaign_id")


class CampaignUpdateSerializer(CampaignContentSerializer):
    base_version = VersionField()
