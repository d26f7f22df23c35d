from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.businesses.api import BusinessView
from apps.businesses.models import Role
from apps.common.requests import validate_body
from apps.common.responses import Ok
from apps.vouchers.schemas import ScannedVoucher, VoucherDetail
from apps.vouchers.selectors import (
    build_scanned_voucher,
    build_voucher_detail,
    get_collectable_voucher,
)
from apps.vouchers.serializers import VoucherCodeSerializer
from apps.vouchers.services import collect_voucher


class MyVoucherView(MemberView):
    def get(self, request: Request, voucher_id: str) -> Ok[VoucherDetail]:
        voucher = get_object_or_404(self.user.vouchers.select_related("business"), id=voucher_id)
        return Ok(build_voucher_detail(voucher))


class VoucherCheckView(BusinessView):
    """A read, sent as POST to keep the code out of access logs."""

    required_role = Role.CASHIER

    @extend_schema(request=VoucherCodeSerializer)
    def post(self, request: Request, business_id: str) -> Ok[ScannedVoucher]:
        body = validate_body(request, VoucherCodeSerializer)
        return Ok(build_scanned_voucher(get_collectable_voucher(business=self.business, **body)))


class VoucherCollectionView(BusinessView):
    required_role = Role.CASHIER

    @extend_schema(request=VoucherCodeSerializer)
    def post(self, request: Request, business_id: str) -> Ok[ScannedVoucher]:
        body = validate_body(request, VoucherCodeSerializer)
        voucher = collect_voucher(business=self.business, staff=self.user, **body)
        return Ok(build_scanned_voucher(voucher))
