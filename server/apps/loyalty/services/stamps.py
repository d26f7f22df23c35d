from datetime import timedelta

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.selectors import abbreviate_name
from apps.businesses.models import Business
from apps.common.errors import ApiError
from apps.loyalty.models import CardStatus, StampCard, StampEvent, StampEventKind
from apps.loyalty.schemas import StampReceipt
from apps.loyalty.selectors.passport import build_card_progress
from apps.loyalty.services.cards import start_card
from apps.loyalty.services.credentials import lock_member_cards, try_save_credential
from apps.loyalty.services.scans import VerifiedScan, verify_scan
from apps.vouchers.services import send_passport_change

UNDO_WINDOW = timedelta(minutes=2)


@transaction.atomic(savepoint=False)
def add_stamp(*, scan: VerifiedScan, staff: User) -> StampReceipt:
    """Stamp the card of `scan`. The first stamp creates the card.

    If the member's cards have changed since `scan` was verified, it is verified again.
    """
    while not try_save_credential(scan.credential):
        scan = verify_scan(
            business=scan.business, program_id=scan.program.id, member_code=scan.member_code
        )

    member = scan.credential.user
    card = scan.card or start_card(user=member, program=scan.program)
    card.stamp_count += 1
    card.last_stamped_at = timezone.now()
    if card.stamp_count == card.stamps_needed:
        card.status = CardStatus.FULL
    card.save(update_fields=["stamp_count", "status", "last_stamped_at"])
    stamp = StampEvent.objects.create(
        card=card, business=scan.business, user=member, staff=staff, kind=StampEventKind.STAMP
    )
    send_passport_change(member.id)
    return _build_receipt(stamp, card, undo_window=UNDO_WINDOW)


@transaction.atomic
def undo_stamp(*, business: Business, staff: User, stamp_id: str) -> StampReceipt:
    """Remove a stamp given within `UNDO_WINDOW`. Undoing it again changes nothing."""
    stamp = get_object_or_404(StampEvent, id=stamp_id, business=business, kind=StampEventKind.STAMP)
    lock_member_cards(stamp.user_id)
    stamp.refresh_from_db()
    card = stamp.card
    if stamp.is_undone:
        return _build_receipt(stamp, card)
    if card.status == CardStatus.REDEEMED:
        raise ApiError(409, "undo_card_redeemed", "The card of this stamp was redeemed.")
    if timezone.now() - stamp.created_at > UNDO_WINDOW:
        raise ApiError(409, "undo_window_expired", f"The stamp is older than {UNDO_WINDOW}.")

    stamp.is_undone = True
    stamp.save(update_fields=["is_undone"])
    remaining_stamps = card.events.filter(kind=StampEventKind.STAMP, is_undone=False)
    previous_stamp = remaining_stamps.order_by("created_at").last()
    card.stamp_count -= 1
    card.status = CardStatus.ACTIVE
    card.last_stamped_at = previous_stamp.created_at if previous_stamp else None
    card.save(update_fields=["stamp_count", "status", "last_stamped_at"])
    StampEvent.objects.create(
        card=card, business=business, user_id=stamp.user_id, staff=staff, kind=StampEventKind.UNDO
    )
    if stamp.user_id:
        send_passport_change(stamp.user_id)
    return _build_receipt(stamp, card)


def _build_receipt(
    stamp: StampEvent, card: StampCard, undo_window: timedelta = timedelta()
) -> StampReceipt:
    return {
        **build_card_progress(card),
        "stamp_id": stamp.id,
        "member_name": abbreviate_name(stamp.user.display_name) if stamp.user else "",
        "visit_count": card.previous_stamp_count + card.stamp_count,
        "undo_seconds": int(undo_window.total_seconds()),
    }
