from django.db.models import QuerySet

from apps.accounts.selectors import abbreviate_name
from apps.businesses.models import Business
from apps.businesses.selectors import build_venue_reference
from apps.common.codes import normalize_code
from apps.common.errors import ApiError
from apps.vouchers.models import Voucher, VoucherSource
from apps.vouchers.schemas import ScannedVoucher, VoucherDetail


def get_collectable_voucher(
    *, business: Business, code: str, vouchers: QuerySet[Voucher] | None = None
) -> Voucher:
    """Raise 404 unless `code` belongs to `business`, and 409 if it was already collected."""
    vouchers = Voucher.objects.all() if vouchers is None else vouchers
    voucher = vouchers.filter(business=business, code=normalize_code(code)).first()
    if voucher is None:
        raise ApiError(404, "voucher_not_found", "No voucher of this business has this code.")
    if voucher.collected_at:
        raise ApiError(
            409,
            "voucher_already_collected",
            "The voucher was collected at collected_at.",
            collected_at=voucher.collected_at.isoformat(),
        )
    return voucher


def build_voucher_detail(voucher: Voucher) -> VoucherDetail:
    return {
        "id": voucher.id,
        "code": voucher.code,
        "reward": voucher.reward,
        "source": VoucherSource(voucher.source),
        "venue": build_venue_reference(voucher.business),
        "created_at": voucher.created_at,
        "collected_at": voucher.collected_at,
    }


def build_scanned_voucher(voucher: Voucher) -> ScannedVoucher:
    return {
        "code": voucher.code,
        "reward": voucher.reward,
        "source": VoucherSource(voucher.source),
        "member_name": abbreviate_name(voucher.user.display_name) if voucher.user else "",
        "created_at": voucher.created_at,
        "collected_at": voucher.collected_at,
    }
