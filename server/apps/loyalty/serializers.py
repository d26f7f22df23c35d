from rest_framework import serializers

from apps.common.codes import generate_id
from apps.common.fields import IdField, VersionField
from apps.loyalty.models import (
    MAX_STAMPS_NEEDED,
    MIN_STAMPS_NEEDED,
    PROGRAM_NAME_MAX_LENGTH,
    ProgramStatus,
)
from apps.vouchers.models import REWARD_MAX_LENGTH


class StampSerializer(serializers.Serializer):
    business_id = IdField()
    program_id = IdField()
    member_code = serializers.CharField(max_length=40)


class ProgramTermsSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=PROGRAM_NAME_MAX_LENGTH)
    reward = serializers.CharField(max_length=REWARD_MAX_LENGTH)
    stamps_needed = serializers.IntegerField(
        min_value=MIN_STAMPS_NEEDED, max_value=MAX_STAMPS_NEEDED
    )


class NewProgramSerializer(ProgramTermsSerializer):
    id = IdField(source="program_id", default=generate_id)


class ProgramChangesSerializer(ProgramTermsSerializer):
    base_version = VersionField()


class ProgramStatusChangeSerializer(serializers.Serializer):
    status = serializers.ChoiceField(ProgramStatus.values)


class StampHistoryQuerySerializer(serializers.Serializer):
    staff_id = IdField(required=False)
