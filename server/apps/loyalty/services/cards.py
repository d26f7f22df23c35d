from django.db import transaction
from django.shortcuts import get_object_or_404

from apps.accounts.models import User
from apps.common.errors import ApiError
from apps.loyalty.models import (
    CardStatus,
    ProgramStatus,
    StampCard,
    StampEvent,
    StampEventKind,
    StampProgram,
)
from apps.loyalty.services.credentials import lock_member_cards
from apps.vouchers.models import Voucher, VoucherSource
from apps.vouchers.services import issue_voucher, send_passport_change


def start_card(*, user: User, program: StampProgram, previous_stamp_count: int = 0) -> StampCard:
    """Create an empty card with the current terms of `program`."""
    return StampCard.objects.create(
        user=user,
        program=program,
        reward=program.reward,
        stamps_needed=program.stamps_needed,
        previous_stamp_count=previous_stamp_count,
    )


@transaction.atomic
def redeem_card(*, user: User, card_id: str) -> Voucher:
    """Exchange a full card for a voucher and a new card. A repeat returns the same voucher.

    The voucher takes the card's ID, so an offline phone can refer to it before it exists.
    """
    lock_member_cards(user.id)
    card = get_object_or_404(StampCard.objects.select_related("program"), id=card_id, user=user)
    if card.voucher:
        return card.voucher
    if card.status != CardStatus.FULL:
        raise ApiError(409, "card_not_full", "Only a full card can be redeemed.")

    program = card.program
    voucher = issue_voucher(
        user=user,
        business_id=program.business_id,
        reward=card.reward,
        source=VoucherSource.STAMP_CARD,
        voucher_id=card.id,
    )
    card.voucher = voucher
    card.status = CardStatus.REDEEMED
    card.save(update_fields=["voucher", "status"])
    StampEvent.objects.create(
        card=card, business_id=program.business_id, user=user, kind=StampEventKind.REDEMPTION
    )
    if program.status != ProgramStatus.ARCHIVED:
        total_stamp_count = card.previous_stamp_count + card.stamp_count
        start_card(user=user, program=program, previous_stamp_count=total_stamp_count)
    send_passport_change(user.id)
    return voucher
