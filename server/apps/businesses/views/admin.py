from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView
from apps.accounts.serializers import EmailSerializer
from apps.businesses.directory_selectors import build_admin_detail, list_businesses
from apps.businesses.models import Business
from apps.businesses.schemas import AdminBusinessDetail, AdminBusinessSummary
from apps.businesses.serializers import (
    BusinessEditSerializer,
    BusinessListQuerySerializer,
    DecisionReasonSerializer,
    NewBusinessSerializer,
)
from apps.businesses.services.curation import (
    add_venue,
    assign_owner,
    edit_venue,
    revoke_owner_invitation,
)
from apps.businesses.services.listing import approve_business, reject_business, suspend_business
from apps.businesses.services.profile import BusinessProfile
from apps.common.pagination import Page, get_cursor
from apps.common.requests import validate_body, validate_query
from apps.common.responses import Created, NoContent, Ok


class AdminBusinessListView(AdminView):
    @extend_schema(parameters=[BusinessListQuerySerializer])
    def get(self, request: Request) -> Ok[Page[AdminBusinessSummary]]:
        query = validate_query(request, BusinessListQuerySerializer)
        return Ok(
            list_businesses(status=query["status"], query=query["q"], cursor=get_cursor(request))
        )

    @extend_schema(request=NewBusinessSerializer)
    def post(self, request: Request) -> Created[AdminBusinessDetail]:
        body = validate_body(request, NewBusinessSerializer)
        business_id = body.pop("id", None)
        business = add_venue(
            editor=self.user, profile=BusinessProfile(**body), business_id=business_id
        )
        return Created(build_admin_detail(business))


class AdminBusinessView(AdminView):
    def get(self, request: Request, business_id: str) -> Ok[AdminBusinessDetail]:
        return Ok(build_admin_detail(Business.objects.get(id=business_id)))

    @extend_schema(request=BusinessEditSerializer)
    def put(self, request: Request, business_id: str) -> Ok[AdminBusinessDetail]:
        body = validate_body(request, BusinessEditSerializer)
        base_version = body.pop("base_version")
        business = edit_venue(
            business_id=business_id,
            editor=self.user,
            profile=BusinessProfile(**body),
            base_version=base_version,
        )
        return Ok(build_admin_detail(business))


class ApproveBusinessView(AdminView):
    @extend_schema(request=None)
    def post(self, request: Request, business_id: str) -> Ok[AdminBusinessDetail]:
        return Ok(build_admin_detail(approve_business(business_id=business_id, editor=self.user)))


class RejectBusinessView(AdminView):
    @extend_schema(request=DecisionReasonSerializer)
    def post(self, request: Request, business_id: str) -> Ok[AdminBusinessDetail]:
        reason = validate_body(request, DecisionReasonSerializer)["reason"]
        business = reject_business(business_id=business_id, editor=self.user, reason=reason)
        return Ok(build_admin_detail(business))


class SuspendBusinessView(AdminView):
    @extend_schema(request=DecisionReasonSerializer)
    def post(self, request: Request, business_id: str) -> Ok[AdminBusinessDetail]:
        reason = validate_body(request, DecisionReasonSerializer)["reason"]
        business = suspend_business(business_id=business_id, editor=self.user, reason=reason)
        return Ok(build_admin_detail(business))


class AssignOwnerView(AdminView):
    @extend_schema(request=EmailSerializer)
    def post(self, request: Request, business_id: str) -> Ok[AdminBusinessDetail]:
        email = validate_body(request, EmailSerializer)["email"]
        business = assign_owner(business_id=business_id, editor=self.user, email=email)
        return Ok(build_admin_detail(business))


class OwnerInvitationView(AdminView):
    def delete(self, request: Request, business_id: str, invitation_id: str) -> NoContent:
        revoke_owner_invitation(
            business_id=business_id, editor=self.user, invitation_id=invitation_id
        )
        return NoContent()
