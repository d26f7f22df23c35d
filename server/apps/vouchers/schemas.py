from datetime import datetime
from typing import TypedDict

from apps.businesses.schemas import VenueReference
from apps.vouchers.models import VoucherSource


class VoucherDetail(TypedDict):
    id: str
    code: str
    reward: str
    source: VoucherSource
    venue: VenueReference
    created_at: datetime
    collected_at: datetime | None


class ScannedVoucher(TypedDict):
    """What a cashier sees of a voucher."""

    code: str
    reward: str
    source: VoucherSource
    member_name: str
    created_at: datetime
    collected_at: datetime | None
