from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from apps.businesses.api import BusinessView
from apps.businesses.models import Role
from apps.common.errors import ApiError
from apps.common.rate_limits import RateLimit
from apps.common.requests import validate_body
from apps.common.responses import Created, Ok
from apps.loyalty.schemas import CashierSession, StampReceipt
from apps.loyalty.selectors.cashier import get_cashier_session
from apps.loyalty.serializers import StampSerializer
from apps.loyalty.services.credentials import INVALID_CODE_ERROR
from apps.loyalty.services.scans import verify_scan
from apps.loyalty.services.stamps import add_stamp, undo_stamp

INVALID_CODE_LIMIT = RateLimit(
    name="invalid member code",
    max_count=10,
    window=timedelta(minutes=5),
    error_code="member_code_throttled",
)


class CashierSessionView(BusinessView):
    required_role = Role.CASHIER

    def get(self, request: Request, business_id: str) -> Ok[CashierSession]:
        return Ok(get_cashier_session(business=self.business, role=self.membership.role))


class StampView(BusinessView):
    required_role = Role.CASHIER

    def get_business_id(self) -> str:
        self.body = validate_body(self.request, StampSerializer)
        return str(self.body["business_id"])

    def prepare_write(self) -> None:
        INVALID_CODE_LIMIT.check(self.user.id)
        self.scan = verify_scan(
            business=self.business,
            program_id=self.body["program_id"],
            member_code=self.body["member_code"],
        )

    @extend_schema(request=StampSerializer)
    def post(self, request: Request) -> Created[StampReceipt]:
        return Created(add_stamp(scan=self.scan, staff=self.user))

    def handle_exception(self, exc: Exception) -> Response:
        # The write's transaction has rolled back by now, so this count is kept.
        if isinstance(exc, ApiError) and exc.code == INVALID_CODE_ERROR:
            INVALID_CODE_LIMIT.try_consume(self.user.id)
        return super().handle_exception(exc)


class StampUndoView(BusinessView):
    required_role = Role.CASHIER

    @extend_schema(request=None)
    def post(self, request: Request, business_id: str, stamp_id: str) -> Ok[StampReceipt]:
        return Ok(undo_stamp(business=self.business, staff=self.user, stamp_id=stamp_id))
