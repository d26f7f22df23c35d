from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.businesses.api import BusinessView
from apps.common.requests import validate_body
from apps.common.responses import NoContent, Ok
from apps.contests.console_selectors import get_pledge_season_list
from apps.contests.schemas import PledgeSeasonList
from apps.contests.serializers import NewPledgeSerializer
from apps.contests.services.pledges import create_pledge, withdraw_pledge


class PledgeListView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[PledgeSeasonList]:
        return Ok(get_pledge_season_list(self.business))

    @extend_schema(request=NewPledgeSerializer)
    def post(self, request: Request, business_id: str) -> NoContent:
        create_pledge(business=self.business, **validate_body(request, NewPledgeSerializer))
        return NoContent()


class PledgeView(BusinessView):
    def delete(self, request: Request, business_id: str, pledge_id: str) -> NoContent:
        withdraw_pledge(pledge=get_object_or_404(self.business.contest_pledges, id=pledge_id))
        return NoContent()
