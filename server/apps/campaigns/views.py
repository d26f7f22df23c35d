from django.db.models import Q
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.businesses.api import BusinessView
from apps.campaigns import selectors
from apps.campaigns.schemas import CampaignDetail, CampaignSummary, ManagedCampaign
from apps.campaigns.selectors import build_campaign_summary, build_managed_campaign
from apps.campaigns.serializers import CampaignCreateSerializer, CampaignUpdateSerializer
from apps.campaigns.services import create_campaign, end_campaign, update_campaign
from apps.common.content_fields import PeriodQuerySerializer
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.requests import validate_body, validate_query
from apps.common.responses import Created, Ok


class CampaignListView(PublicView):
    def get(self, request: Request) -> Ok[Page[CampaignSummary]]:
        """Active campaigns, those that end soonest first."""
        return Ok(
            paginate(
                selectors.get_active_campaigns().values(*selectors.SUMMARY_COLUMNS),
                ordering=("ends_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda rows: [build_campaign_summary(row) for row in rows],
            )
        )


class CampaignView(PublicView):
    def get(self, request: Request, campaign_id: str) -> Ok[CampaignDetail]:
        return Ok(selectors.get_campaign_detail(campaign_id))


class BusinessCampaignListView(BusinessView):
    @extend_schema(parameters=[PeriodQuerySerializer])
    def get(self, request: Request, business_id: str) -> Ok[Page[ManagedCampaign]]:
        is_current = validate_query(request, PeriodQuerySerializer)["period"] == "current"
        current_filter = Q(ends_at__gt=timezone.now())
        return Ok(
            paginate(
                self.business.campaigns.filter(current_filter if is_current else ~current_filter),
                ordering=("ends_at" if is_current else "-ends_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda rows: [build_managed_campaign(row) for row in rows],
            )
        )

    @extend_schema(request=CampaignCreateSerializer)
    def post(self, request: Request, business_id: str) -> Created[ManagedCampaign]:
        body = validate_body(request, CampaignCreateSerializer)
        campaign = create_campaign(user=self.user, business=self.business, **body)
        return Created(build_managed_campaign(campaign))


class BusinessCampaignView(BusinessView):
    @extend_schema(request=CampaignUpdateSerializer)
    def put(self, request: Request, business_id: str, campaign_id: str) -> Ok[ManagedCampaign]:
        campaign = self.business.campaigns.get(id=campaign_id)
        body = validate_body(request, CampaignUpdateSerializer)
        campaign = update_campaign(user=self.user, campaign=campaign, **body)
        return Ok(build_managed_campaign(campaign))


class BusinessCampaignEndView(BusinessView):
    @extend_schema(request=None)
    def post(self, request: Request, business_id: str, campaign_id: str) -> Ok[ManagedCampaign]:
        campaign = self.business.campaigns.get(id=campaign_id)
        return Ok(build_managed_campaign(end_campaign(campaign=campaign)))
