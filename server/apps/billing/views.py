from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView
from apps.billing.schemas import AdminUpgrade, PlanStatus
from apps.billing.selectors import get_plan_status, list_upgrades
from apps.billing.serializers import (
    PaymentSerializer,
    UpgradeListQuerySerializer,
    UpgradeNoteSerializer,
)
from apps.billing.services import decline_upgrade, record_payment, request_upgrade, start_trial
from apps.businesses.api import BusinessView
from apps.businesses.models import Role
from apps.businesses.serializers import DecisionReasonSerializer
from apps.common.pagination import Page, get_cursor
from apps.common.requests import validate_body, validate_query
from apps.common.responses import NoContent, Ok


class PlanView(BusinessView):
    required_role = Role.OWNER

    def get(self, request: Request, business_id: str) -> Ok[PlanStatus]:
        return Ok(get_plan_status(self.business))


class TrialView(BusinessView):
    required_role = Role.OWNER

    @extend_schema(request=None)
    def post(self, request: Request, business_id: str) -> Ok[PlanStatus]:
        return Ok(get_plan_status(start_trial(business_id=business_id)))


class UpgradeRequestView(BusinessView):
    required_role = Role.OWNER

    @extend_schema(request=UpgradeNoteSerializer)
    def post(self, request: Request, business_id: str) -> NoContent:
        request_upgrade(business_id=business_id, **validate_body(request, UpgradeNoteSerializer))
        return NoContent()


class AdminUpgradeListView(AdminView):
    @extend_schema(parameters=[UpgradeListQuerySerializer])
    def get(self, request: Request) -> Ok[Page[AdminUpgrade]]:
        status = validate_query(request, UpgradeListQuerySerializer)["status"]
        return Ok(list_upgrades(status=status, cursor=get_cursor(request)))


class DeclineUpgradeView(AdminView):
    @extend_schema(request=DecisionReasonSerializer)
    def post(self, request: Request, upgrade_id: str) -> NoContent:
        reason = validate_body(request, DecisionReasonSerializer)["reason"]
        decline_upgrade(upgrade_id=upgrade_id, editor=self.user, reason=reason)
        return NoContent()


class RecordPaymentView(AdminView):
    @extend_schema(request=PaymentSerializer)
    def post(self, request: Request, business_id: str) -> NoContent:
        paid_until = validate_body(request, PaymentSerializer)["paid_until"]
        record_payment(business_id=business_id, editor=self.user, paid_until=paid_until)
        return NoContent()
