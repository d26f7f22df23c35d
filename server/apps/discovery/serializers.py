from typing import Any

from rest_framework import serializers

from apps.businesses.models import BusinessCategory
from apps.common.fields import LatitudeField, LongitudeField
from apps.common.interests import Interest
from apps.discovery.schemas import SearchTab
from apps.menus.choices import Allergen
from apps.places.models import PlaceKind

DEFAULT_RADIUS_KM = 3
MAX_RADIUS_KM = 100
MAX_QUERY_LENGTH = 100


class OffsetCursorField(serializers.RegexField):
    """The `next_cursor` of a list that is ordered in memory: a decimal offset."""

    def __init__(self) -> None:
        super().__init__(r"^[0-9]{1,5}$", required=False)


class FeedQuerySerializer(serializers.Serializer):
    interests = serializers.ListField(
        child=serializers.ChoiceField(Interest.values),
        max_length=len(Interest),
        required=False,
        help_text="A guest's interests. A member's come from the account.",
    )


class OptionalPositionSerializer(serializers.Serializer):
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            missing_name = "lng" if "lat" in attrs else "lat"
            raise serializers.ValidationError(
                {missing_name: "lat and lng must be sent together."}, code="required"
            )
        return attrs


class MapPinsQuerySerializer(OptionalPositionSerializer):
    radius_km = serializers.FloatField(
        min_value=0, max_value=MAX_RADIUS_KM, default=DEFAULT_RADIUS_KM
    )
    category = serializers.ChoiceField(
        [*BusinessCategory.values, *PlaceKind.values], required=False
    )
    open_now = serializers.BooleanField(default=False)


class NearbyQuerySerializer(MapPinsQuerySerializer):
    cursor = OffsetCursorField()


class SearchQuerySerializer(OptionalPositionSerializer):
    """`order` and `open_now` apply to the products tab."""

    q = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True)
    tab = serializers.ChoiceField([tab.value for tab in SearchTab], required=False)
    cursor = OffsetCursorField()
    order = serializers.ChoiceField(["relevance", "price", "distance"], default="relevance")
    open_now = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["order"] == "distance" and "lat" not in attrs:
            raise serializers.ValidationError(
                {"lat": "order=distance requires lat and lng."}, code="required"
            )
        return super().validate(attrs)


class SearchSerializer(SearchQuerySerializer):
    excluded_allergens = serializers.ListField(
        child=serializers.ChoiceField(Allergen.values), max_length=len(Allergen), required=False
    )
