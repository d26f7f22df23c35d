from datetime import timedelta
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import JSONParser, MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.businesses.api import BusinessView
from apps.common.api import MULTIPART_OVERHEAD_BYTES
from apps.common.downloads import create_download_link
from apps.common.errors import ApiError
from apps.common.file_names import build_file_name
from apps.common.rate_limits import RateLimit
from apps.common.requests import get_request_language, validate_body, validate_query
from apps.common.responses import Created, Ok
from apps.common.schemas import DownloadLink
from apps.menu_import.drafts import create_draft, get_draft
from apps.menu_import.export import render_menu_export
from apps.menu_import.models import ImportDraft
from apps.menu_import.parsing.columns import ColumnCandidates, ImportField
from apps.menu_import.parsing.layout import detect_layout, get_sheet, list_menu_sheet_indexes
from apps.menu_import.previews import build_preview, build_table, count_rows
from apps.menu_import.schemas import ImportCounts, ImportPreview, ImportTable
from apps.menu_import.section_settings import SectionSettings
from apps.menu_import.serializers import (
    ImportOptionsSerializer,
    ImportSheetSerializer,
    ImportSourceSerializer,
    MenuExportSerializer,
)
from apps.menu_import.services import apply_import, preview_import
from apps.spreadsheets.reader import read_sheets
from apps.spreadsheets.tables import MAX_FILE_BYTES, TableError

UPLOAD_RATE_LIMIT = RateLimit("menu_imports", 60, timedelta(hours=1))


class ImportView(BusinessView):
    """Converts a TableError into a 400 response with its code."""

    def handle_exception(self, exc: Exception) -> Response:
        if isinstance(exc, TableError):
            exc = ApiError(400, exc.code, exc.message, **exc.params)
        return super().handle_exception(exc)


class ImportListView(ImportView):
    parser_classes = (MultiPartParser, JSONParser)
    max_body_bytes = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
    # Parsing is too slow for a transaction, and a repeated upload only replaces its draft.
    uses_idempotency_key = False

    @extend_schema(request=ImportSourceSerializer)
    def post(self, request: Request, business_id: str) -> Created[ImportTable]:
        UPLOAD_RATE_LIMIT.consume(self.user.id)
        source = validate_body(request, ImportSourceSerializer)
        content = source["file"].read() if "file" in source else source["text"].encode("utf-8-sig")
        sheets = read_sheets(content)
        sheet_index = next(iter(list_menu_sheet_indexes(sheets)), 0)
        layout = detect_layout(sheets[sheet_index])
        draft = create_draft(business=self.business, author=self.user, content=content)
        return Created(build_table(draft.id, sheets, sheet_index, layout))


class ImportDetailView(ImportView):
    @extend_schema(parameters=[ImportSheetSerializer])
    def get(self, request: Request, business_id: str, import_id: str) -> Ok[ImportTable]:
        query = validate_query(request, ImportSheetSerializer)
        sheets = read_sheets(bytes(get_draft(business=self.business, draft_id=import_id).content))
        sheet = get_sheet(sheets, query["sheet_index"])
        layout = detect_layout(sheet, has_header=query.get("has_header"))
        return Ok(build_table(import_id, sheets, query["sheet_index"], layout))


class ImportPreviewView(ImportView):
    uses_idempotency_key = False

    @extend_schema(request=ImportOptionsSerializer)
    def post(self, request: Request, business_id: str, import_id: str) -> Ok[ImportPreview]:
        draft = get_draft(business=self.business, draft_id=import_id)
        plan = preview_import(business=self.business, **_read_import_arguments(request, draft))
        return Ok(build_preview(plan))


class ImportApplyView(ImportView):
    @extend_schema(request=ImportOptionsSerializer)
    def post(self, request: Request, business_id: str, import_id: str) -> Ok[ImportCounts]:
        draft = get_draft(business=self.business, draft_id=import_id)
        plan = apply_import(business=self.business, **_read_import_arguments(request, draft))
        draft.delete()
        return Ok(count_rows(plan))


class MenuExportView(BusinessView):
    @extend_schema(parameters=[MenuExportSerializer])
    def get(self, request: Request, business_id: str) -> Ok[DownloadLink]:
        file_format = validate_query(request, MenuExportSerializer)["file_format"]
        link = create_download_link(
            render_menu_export,
            file_name=build_file_name(f"{self.business.name} menu", file_format),
            business_id=self.business.id,
            file_format=file_format,
            language=get_request_language(request),
        )
        return Ok(link)


def _read_import_arguments(request: Request, draft: ImportDraft) -> dict[str, Any]:
    options = validate_body(request, ImportOptionsSerializer)
    sheet = get_sheet(read_sheets(bytes(draft.content)), options["sheet_index"])
    chosen_columns: ColumnCandidates = {}
    for column in options["columns"]:
        chosen_columns.setdefault(ImportField(column["field"]), []).append(column["index"])
    return {
        "layout": detect_layout(sheet, chosen_columns, has_header=options.get("has_header")),
        "settings_by_section_name": {
            section["name"]: SectionSettings(
                section["kind"], section["course"], section["is_alcoholic"]
            )
            for section in options["sections"]
        },
    }
