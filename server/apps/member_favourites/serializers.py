from rest_framework import serializers

from apps.common.targets import TargetType


class FavouriteQuerySerializer(serializers.Serializer):
    target_type = serializers.ChoiceField(TargetType.choices, required=False)
