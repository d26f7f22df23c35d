from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.analytics.export import render_report_card_csv
from apps.analytics.schemas import ReportCard
from apps.analytics.selectors import get_report_card
from apps.analytics.serializers import ReportCardQuerySerializer, TapBatchSerializer
from apps.analytics.services import record_taps
from apps.businesses.api import BusinessView
from apps.common.city_time import get_city_today
from apps.common.downloads import create_download_link
from apps.common.file_names import build_file_name
from apps.common.requests import (
    get_client_address,
    get_installation_id,
    get_request_language,
    validate_body,
    validate_query,
)
from apps.common.responses import NoContent, Ok
from apps.common.schemas import DownloadLink


class TapBatchView(PublicView):
    @extend_schema(request=TapBatchSerializer)
    def post(self, request: Request) -> NoContent:
        client_address = get_client_address(request)
        record_taps(
            **validate_body(request, TapBatchSerializer),
            installation_id=get_installation_id(request) or client_address,
            client_address=client_address,
            viewer=self.viewer,
        )
        return NoContent()


class ReportCardView(BusinessView):
    @extend_schema(parameters=[ReportCardQuerySerializer])
    def get(self, request: Request, business_id: str) -> Ok[ReportCard]:
        query = validate_query(request, ReportCardQuerySerializer)
        return Ok(get_report_card(self.business, query["day_count"]))


class ReportCardExportView(BusinessView):
    @extend_schema(parameters=[ReportCardQuerySerializer])
    def get(self, request: Request, business_id: str) -> Ok[DownloadLink]:
        query = validate_query(request, ReportCardQuerySerializer)
        return Ok(
            create_download_link(
                render_report_card_csv,
                file_name=build_file_name(f"{self.business.name} {get_city_today()}", "csv"),
                business_id=business_id,
                day_count=query["day_count"],
                language=get_request_language(request),
            )
        )
