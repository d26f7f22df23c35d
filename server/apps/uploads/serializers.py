from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from apps.common.errors import ApiError
from apps.common.fields import IdField

MAX_FILE_BYTES = 20 * 1024 * 1024


class UploadSerializer(serializers.Serializer):
    id = IdField(source="upload_id", required=False)
    file = serializers.FileField()

    def validate_file(self, file: UploadedFile) -> UploadedFile:
        if (file.size or 0) > MAX_FILE_BYTES:
            raise ApiError(
                413,
                "body_too_large",
                f"file has {file.size} bytes; the limit is {MAX_FILE_BYTES}.",
                max_bytes=MAX_FILE_BYTES,
            )
        return file
