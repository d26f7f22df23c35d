from typing import Any

from rest_framework import serializers

from apps.common.codes import generate_id
from apps.common.content_fields import InstantField
from apps.common.fields import IdField, VersionField
from apps.common.text import lowercase_turkish
from apps.contests.models import (
    DESCRIPTION_MAX_LENGTH,
    QUESTION_COUNT,
    RULES_MAX_LENGTH,
    TITLE_MAX_LENGTH,
)
from apps.vouchers.models import REWARD_MAX_LENGTH

MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 4


class ContestEntrySerializer(serializers.Serializer):
    season_id = IdField()
    questions_version = VersionField()
    answers = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=MAX_OPTION_COUNT - 1),
        min_length=QUESTION_COUNT,
        max_length=QUESTION_COUNT,
    )


class NewPledgeSerializer(serializers.Serializer):
    id = IdField(source="pledge_id", default=generate_id)
    season_id = IdField()
    reward = serializers.CharField(max_length=REWARD_MAX_LENGTH)


class NewEditorPledgeSerializer(NewPledgeSerializer):
    business_id = IdField()


class QuestionInputSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=200)
    options = serializers.ListField(
        child=serializers.CharField(max_length=80),
        min_length=MIN_OPTION_COUNT,
        max_length=MAX_OPTION_COUNT,
    )
    correct_index = serializers.IntegerField(min_value=0)

    def validate(self, question: dict[str, Any]) -> dict[str, Any]:
        options = question["options"]
        if question["correct_index"] >= len(options):
            raise serializers.ValidationError({"correct_index": "It must be an index of options."})
        if len({lowercase_turkish(option) for option in options}) < len(options):
            raise serializers.ValidationError({"options": "options must be distinct."})
        return question


class SeasonFieldsSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=TITLE_MAX_LENGTH)
    description = serializers.CharField(max_length=DESCRIPTION_MAX_LENGTH, allow_blank=True)
    rules = serializers.CharField(max_length=RULES_MAX_LENGTH, allow_blank=True)
    starts_at = InstantField()
    ends_at = InstantField()
    questions = serializers.ListField(child=QuestionInputSerializer(), max_length=QUESTION_COUNT)

    def validate(self, season: dict[str, Any]) -> dict[str, Any]:
        if season["ends_at"] <= season["starts_at"]:
            raise serializers.ValidationError({"ends_at": "ends_at must be after starts_at."})
        return season


class NewSeasonSerializer(SeasonFieldsSerializer):
    id = IdField(source="season_id", default=generate_id)


class SeasonChangesSerializer(SeasonFieldsSerializer):
    base_version = VersionField()
