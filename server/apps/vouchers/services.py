from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.common.codes import generate_code, generate_id
from apps.common.sockets import send_socket_message
from apps.vouchers.models import VOUCHER_CODE_LENGTH, Voucher, VoucherSource
from apps.vouchers.selectors import get_collectable_voucher


def issue_voucher(
    *,
    user: User,
    business_id: str,
    reward: str,
    source: VoucherSource,
    voucher_id: str | None = None,
) -> Voucher:
    return Voucher.objects.create(
        id=voucher_id or generate_id(),
        user=user,
        business_id=business_id,
        reward=reward,
        source=source,
        code=generate_code(VOUCHER_CODE_LENGTH),
    )


@transaction.atomic
def collect_voucher(*, business: Business, staff: User, code: str) -> Voucher:
    """Mark the voucher as used. It works on every plan and in every business status."""
    voucher = get_collectable_voucher(
        business=business, code=code, vouchers=Voucher.objects.select_for_update()
    )
    voucher.collected_at = timezone.now()
    voucher.collected_by = staff
    voucher.save(update_fields=["collected_at", "collected_by"])
    if voucher.user_id:
        send_passport_change(voucher.user_id)
    return voucher


def send_passport_change(user_id: str) -> None:
    """Tell the member's open apps, after the commit, to refetch their cards and vouchers."""
    send_socket_message(user_id=user_id, message_type="passport_changed", payload={})
