from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.businesses.api import BusinessView
from apps.businesses.models import Role
from apps.businesses.schemas import BusinessDetail, MyBusinesses
from apps.businesses.selectors import build_business_detail
from apps.businesses.serializers import (
    BusinessEditSerializer,
    NewBusinessSerializer,
)
from apps.businesses.services.listing import resubmit_business
from apps.businesses.services.profile import (
    BusinessProfile,
    register_business,
    update_business_profile,
)
from apps.businesses.services.withdrawal import withdraw_application
from apps.businesses.team_selectors import list_my_businesses
from apps.common.requests import validate_body
from apps.common.responses import Created, NoContent, Ok


class MyBusinessesView(MemberView):
    def get(self, request: Request) -> Ok[MyBusinesses]:
        return Ok(list_my_businesses(self.user))

    @extend_schema(request=NewBusinessSerializer)
    def post(self, request: Request) -> Created[BusinessDetail]:
        body = validate_body(request, NewBusinessSerializer)
        business_id = body.pop("id", None)
        business = register_business(
            owner=self.user, profile=BusinessProfile(**body), business_id=business_id
        )
        return Created(build_business_detail(business))


class BusinessProfileView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[BusinessDetail]:
        return Ok(build_business_detail(self.business))

    @extend_schema(request=BusinessEditSerializer)
    def put(self, request: Request, business_id: str) -> Ok[BusinessDetail]:
        body = validate_body(request, BusinessEditSerializer)
        base_version = body.pop("base_version")
        business = update_business_profile(
            business_id=business_id,
            user=self.user,
            profile=BusinessProfile(**body),
            base_version=base_version,
        )
        return Ok(build_business_detail(business))


class ResubmitView(BusinessView):
    @extend_schema(request=None)
    def post(self, request: Request, business_id: str) -> Ok[BusinessDetail]:
        return Ok(build_business_detail(resubmit_business(business_id=business_id)))


class WithdrawView(BusinessView):
    required_role = Role.OWNER

    @extend_schema(request=None)
    def post(self, request: Request, business_id: str) -> NoContent:
        withdraw_application(business_id=business_id)
        return NoContent()
