from rest_framework import serializers

from apps.common.fields import IdField, VersionField
from apps.common.targets import TargetType

MAX_PIN_COUNT = 5


class PinSerializer(serializers.Serializer):
    target_type = serializers.ChoiceField(TargetType.values)
    target_id = IdField()


class PinListSerializer(serializers.Serializer):
    week_start = serializers.DateField()
    base_version = VersionField()
    pins = serializers.ListField(child=PinSerializer(), max_length=MAX_PIN_COUNT)
