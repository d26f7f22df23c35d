from rest_framework import serializers

from apps.common.fields import IdField, VersionField
from apps.menus.models import TABLE_LABEL_MAX_LENGTH

MAX_BATCH_SIZE = 200


class TableCodeBatchSerializer(serializers.Serializer):
    table_labels = serializers.ListField(
        child=serializers.CharField(max_length=TABLE_LABEL_MAX_LENGTH),
        min_length=1,
        max_length=MAX_BATCH_SIZE,
    )


class TableCodeUpdateSerializer(serializers.Serializer):
    base_version = VersionField()
    table_label = serializers.CharField(max_length=TABLE_LABEL_MAX_LENGTH)
    is_archived = serializers.BooleanField()


class TableCardsSerializer(serializers.Serializer):
    table_id = IdField(required=False, help_text="Print this table only. Default: all tables.")
