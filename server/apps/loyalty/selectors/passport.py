from django.db.models import QuerySet

from apps.businesses.plans import get_effective_plan
from apps.businesses.selectors import build_venue_reference
from apps.loyalty.models import (
    CardStatus,
    ProgramStatus,
    StampCard,
    StampEvent,
    StampEventKind,
    StampProgram,
)
from apps.loyalty.schemas import CardProgress, Passport, PassportCard, PassportHistoryEntry
from apps.loyalty.selectors.programs import get_effective_status, get_running_programs
from apps.vouchers.models import Voucher
from apps.vouchers.selectors import build_voucher_detail

_VENUE_FIELDS = ("name", "category", "cover")
_PLAN_FIELDS = ("status", "plan", "trial_ends_at", "paid_until")


_OPEN_CARDS = StampCard.objects.exclude(status=CardStatus.REDEEMED)
_PASSPORT_CARDS = _OPEN_CARDS.select_related("program__business").only(
    *("reward", "stamps_needed", "stamp_count", "status", "last_stamped_at", "created_at"),
    *("program__name", "program__status"),
    *(f"program__business__{name}" for name in (*_VENUE_FIELDS, *_PLAN_FIELDS)),
)
_PASSPORT_VOUCHERS = (
    Voucher.objects.filter(collected_at=None)
    .select_related("business")
    .only(
        *("code", "reward", "source", "created_at", "collected_at"),
        *(f"business__{name}" for name in _VENUE_FIELDS),
    )
    .order_by("-created_at")
)


def find_open_card(*, user_id: str, program_id: str) -> StampCard | None:
    return next(iter(_OPEN_CARDS.filter(user_id=user_id, program_id=program_id)), None)


def get_open_cards_by_program_id(*, user_id: str, business_id: str) -> dict[str, StampCard]:
    cards = _OPEN_CARDS.filter(user_id=user_id, program__business_id=business_id)
    return {card.program_id: card for card in cards}


def get_passport(user_id: str) -> Passport:
    """Return the open cards, most recently used first, and the uncollected vouchers."""
    cards = list(_PASSPORT_CARDS.filter(user_id=user_id))
    cards.sort(key=lambda card: card.last_stamped_at or card.created_at, reverse=True)
    vouchers = _PASSPORT_VOUCHERS.filter(user_id=user_id)
    return {
        "cards": [
            _build_passport_card(card)
            for card in cards
            if card.stamp_count or card.program.status != ProgramStatus.ARCHIVED
        ],
        "vouchers": [build_voucher_detail(voucher) for voucher in vouchers],
    }


def get_passport_history(user_id: str) -> QuerySet[StampEvent]:
    return StampEvent.objects.filter(user_id=user_id).select_related("card", "business")


def build_passport_history_entry(event: StampEvent) -> PassportHistoryEntry:
    return {
        "id": event.id,
        "kind": StampEventKind(event.kind),
        "is_undone": event.is_undone,
        "created_at": event.created_at,
        "reward": event.card.reward,
        "voucher_id": event.card.voucher_id if event.kind == StampEventKind.REDEMPTION else None,
        "venue": build_venue_reference(event.business),
    }


def build_card_progress(card: StampCard) -> CardProgress:
    return {
        "reward": card.reward,
        "stamps_needed": card.stamps_needed,
        "stamp_count": card.stamp_count,
    }


def _get_program_status(program: StampProgram) -> ProgramStatus:
    business = program.business
    if not business.is_listed:
        return get_effective_status(program, running_programs=[])
    if business.plan != get_effective_plan(business):
        # The plan has expired, and billing has not yet paused the programs past its limit.
        return get_effective_status(program, get_running_programs(business))
    return ProgramStatus(program.status)


def _build_passport_card(card: StampCard) -> PassportCard:
    return {
        **build_card_progress(card),
        "id": card.id,
        "program_name": card.program.name,
        "program_status": _get_program_status(card.program),
        "status": CardStatus(card.status),
        "last_stamped_at": card.last_stamped_at,
        "venue": build_venue_reference(card.program.business),
    }
