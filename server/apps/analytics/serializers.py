from rest_framework import serializers

from apps.analytics.models import TapMetric
from apps.common.content_fields import InstantField
from apps.common.fields import IdField

MAX_BATCH_SIZE = 50


class TapSerializer(serializers.Serializer):
    venue_id = IdField()
    metric = serializers.ChoiceField(TapMetric.choices)
    occurred_at = InstantField()


class TapBatchSerializer(serializers.Serializer):
    taps = serializers.ListField(child=TapSerializer(), max_length=MAX_BATCH_SIZE)


class ReportCardQuerySerializer(serializers.Serializer):
    day_count = serializers.ChoiceField([7, 30, 90], default=7)
