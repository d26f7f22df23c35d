from rest_framework import serializers

from apps.accounts.serializers import EmailSerializer
from apps.businesses.models import BusinessCategory, BusinessStatus, Role
from apps.businesses.phone_numbers import PhoneNumberField
from apps.common.fields import IdField, LatitudeField, LongitudeField, VersionField
from apps.common.opening_hours_serializers import OpeningHoursSerializer

MAX_PHOTO_COUNT = 10


class BusinessProfileSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=80)
    category = serializers.ChoiceField(BusinessCategory.values)
    description = serializers.CharField(max_length=1000, allow_blank=True)
    district = serializers.CharField(max_length=60, allow_blank=True)
    address = serializers.CharField(max_length=200)
    lat = LatitudeField()
    lng = LongitudeField()
    phone = PhoneNumberField(allow_blank=True)
    messaging_number = PhoneNumberField(allow_blank=True)
    opening_hours = OpeningHoursSerializer()
    photo_ids = serializers.ListField(child=IdField(), max_length=MAX_PHOTO_COUNT)

    def validate_name(self, name: str) -> str:
        return " ".join(name.split())


class NewBusinessSerializer(BusinessProfileSerializer):
    id = IdField(required=False)


class BusinessEditSerializer(BusinessProfileSerializer):
    base_version = VersionField()


class TeamRoleSerializer(serializers.Serializer):
    role = serializers.ChoiceField(Role.values)


class InvitationSerializer(EmailSerializer, TeamRoleSerializer):
    pass


class DecisionReasonSerializer(serializers.Serializer):
    reason = serializers.CharField(max_length=500)


class AddressQuerySerializer(serializers.Serializer):
    q = serializers.CharField(max_length=100, allow_blank=True, default="")


class BusinessListQuerySerializer(AddressQuerySerializer):
    status = serializers.ChoiceField(BusinessStatus.values, default=BusinessStatus.PENDING.value)
