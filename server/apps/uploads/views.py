from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.common.api import MULTIPART_OVERHEAD_BYTES
from apps.common.rate_limits import RateLimit
from apps.common.requests import validate_body
from apps.common.responses import Created
from apps.uploads.schemas import Image
from apps.uploads.selectors import build_image
from apps.uploads.serializers import MAX_FILE_BYTES, UploadSerializer
from apps.uploads.services import create_upload

UPLOAD_RATE_LIMIT = RateLimit("uploads", 300, timedelta(hours=1))


class UploadListView(MemberView):
    parser_classes = (MultiPartParser,)
    max_body_bytes = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    # Encoding is too slow for a transaction. The client's `id` makes a retry harmless.
    uses_idempotency_key = False

    @extend_schema(request=UploadSerializer)
    def post(self, request: Request) -> Created[Image]:
        UPLOAD_RATE_LIMIT.consume(self.user.id)
        upload = create_upload(owner=self.user, **validate_body(request, UploadSerializer))
        return Created(build_image(upload.id))
