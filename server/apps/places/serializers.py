from rest_framework import serializers

from apps.common.fields import IdField, LatitudeField, LongitudeField, VersionField
from apps.common.opening_hours_serializers import OpeningHoursSerializer
from apps.places.models import PlaceKind

MAX_PHOTO_COUNT = 10


class PlaceQuerySerializer(serializers.Serializer):
    kind = serializers.ChoiceField(PlaceKind.choices, required=False)


class PlaceContentSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=80)
    kind = serializers.ChoiceField(PlaceKind.choices)
    description = serializers.CharField(max_length=2000, allow_blank=True)
    visit_info = serializers.CharField(max_length=1000, allow_blank=True)
    district = serializers.CharField(max_length=60, allow_blank=True)
    address = serializers.CharField(max_length=200, allow_blank=True)
    lat = LatitudeField()
    lng = LongitudeField()
    opening_hours = OpeningHoursSerializer()
    photo_ids = serializers.ListField(child=IdField(), max_length=MAX_PHOTO_COUNT)


class PlaceCreateSerializer(PlaceContentSerializer):
    id = IdField(required=False, source="place_id")


class PlaceUpdateSerializer(PlaceContentSerializer):
    base_version = VersionField()
