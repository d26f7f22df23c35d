import math
from datetime import datetime, timedelta

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.selectors import abbreviate_name
from apps.businesses.models import Business
from apps.businesses.selectors import has_membership
from apps.common.errors import ApiError
from apps.loyalty.models import CardStatus, StampCard, StampEvent, StampEventKind, StampProgram
from apps.loyalty.schemas import StampReceipt
from apps.loyalty.selectors.passport import build_card_progress, get_open_cards_by_program_id
from apps.loyalty.selectors.programs import get_running_programs
from apps.loyalty.services.cards import start_card
from apps.loyalty.services.credentials import claim_member_code, lock_member_cards
from apps.vouchers.services import send_passport_change

STAMP_COOLDOWN = timedelta(minutes=10)
UNDO_WINDOW = timedelta(minutes=2)


@transaction.atomic
def add_stamp(
    *, business: Business, staff: User, program_id: str, member_code: str
) -> StampReceipt:
    """Stamp the card of the member who shows `member_code`. The first stamp creates the card."""
    program = _get_running_program(business, program_id)
    member = claim_member_code(text=member_code, business_id=business.id, now=timezone.now())
    if has_membership(user_id=member.id, business_id=business.id):
        raise ApiError(409, "team_member_stamp", "The member is on this business's team.")

    # Read the clock under the member's lock, so that it never precedes a concurrent stamp.
    now = timezone.now()
    card = get_open_cards_by_program_id(user_id=member.id, business_id=business.id).get(program.id)
    if card is None:
        card = start_card(user=member, program=program)
    _check_card_accepts_stamp(card, member, now)

    card.stamp_count += 1
    card.last_stamped_at = now
    if card.stamp_count == card.stamps_needed:
        card.status = CardStatus.FULL
    card.save(update_fields=["stamp_count", "status", "last_stamped_at"])
    stamp = StampEvent.objects.create(
        card=card, business=business, user=member, staff=staff, kind=StampEventKind.STAMP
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


def _get_running_program(business: Business, program_id: str) -> StampProgram:
    if not business.is_listed:
        raise ApiError(409, "stamp_business_unlisted", "Only a listed business can give stamps.")
    for program in get_running_programs(business):
        if program.id == program_id:
            return program
    raise ApiError(409, "program_not_running", "program_id is not a running program here.")


def _check_card_accepts_stamp(card: StampCard, member: User, now: datetime) -> None:
    if card.last_stamped_at and now < card.last_stamped_at + STAMP_COOLDOWN:
        remaining_time = card.last_stamped_at + STAMP_COOLDOWN - now
        raise ApiError(
            409,
            "stamp_cooldown",
            "The card accepts its next stamp in remaining_seconds.",
            remaining_seconds=math.ceil(remaining_time.total_seconds()),
            member_name=abbreviate_name(member.display_name),
        )
    if card.status == CardStatus.FULL:
        raise ApiError(
            409,
            "card_full",
            "The card is full. The member must redeem it first.",
            reward=card.reward,
            member_name=abbreviate_name(member.display_name),
        )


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
