from typing import Any

from rest_framework import serializers

from apps.menu_import.export import WRITERS_BY_FILE_FORMAT
from apps.menu_import.parsing.columns import ImportField
from apps.menus.choices import Course, MenuKind
from apps.spreadsheets.tables import MAX_COLUMN_COUNT, MAX_DATA_ROW_COUNT


class ImportSourceSerializer(serializers.Serializer):
    file = serializers.FileField(required=False, allow_empty_file=True)
    text = serializers.CharField(required=False, trim_whitespace=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("Send exactly one of file and text.")
        return attrs


class ImportSheetSerializer(serializers.Serializer):
    sheet_index = serializers.IntegerField(min_value=0)
    has_header = serializers.BooleanField(required=False, allow_null=True)


class ImportColumnChoiceSerializer(serializers.Serializer):
    index = serializers.IntegerField(min_value=0, max_value=MAX_COLUMN_COUNT - 1)
    field = serializers.ChoiceField(ImportField.choices)


class ImportSectionChoiceSerializer(serializers.Serializer):
    name = serializers.CharField()
    kind = serializers.ChoiceField(MenuKind.choices)
    course = serializers.ChoiceField(Course.choices)
    is_alcoholic = serializers.BooleanField()


class ImportOptionsSerializer(ImportSheetSerializer):
    columns = serializers.ListField(
        child=ImportColumnChoiceSerializer(), max_length=MAX_COLUMN_COUNT
    )
    sections = serializers.ListField(
        child=ImportSectionChoiceSerializer(), max_length=MAX_DATA_ROW_COUNT
    )

    def validate_columns(self, columns: list[dict[str, Any]]) -> list[dict[str, Any]]:
        values_by_key = {
            "index": [column["index"] for column in columns],
            "field": [
                column["field"] for column in columns if column["field"] != ImportField.SIZE_PRICE
            ],
        }
        for key, values in values_by_key.items():
            if len(set(values)) < len(values):
                raise serializers.ValidationError(f"Each {key} may occur once.", code="duplicate")
        return columns


class MenuExportSerializer(serializers.Serializer):
    file_format = serializers.ChoiceField(list(WRITERS_BY_FILE_FORMAT))
