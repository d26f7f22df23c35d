from django.db.models import QuerySet

from apps.businesses.models import Business
from apps.businesses.selectors import build_venue_reference
from apps.loyalty.models import CardStatus, ProgramStatus, StampCard, StampEvent, StampEventKind
from apps.loyalty.schemas import CardProgress, Passport, PassportCard, PassportHistoryEntry
from apps.loyalty.selectors.programs import get_effective_status, get_running_program_ids
from apps.vouchers.models import Voucher
from apps.vouchers.selectors import build_voucher_detail


def get_open_cards(user_id: str) -> QuerySet[StampCard]:
    return StampCard.objects.filter(user_id=user_id).exclude(status=CardStatus.REDEEMED)


def get_passport(user_id: str) -> Passport:
    """Return the open cards, most recently used first, and the uncollected vouchers."""
    cards = list(get_open_cards(user_id).select_related("program"))
    cards.sort(key=lambda card: card.last_stamped_at or card.created_at, reverse=True)
    vouchers = list(
        Voucher.objects.filter(user_id=user_id, collected_at=None).order_by("-created_at")
    )
    businesses = Business.objects.defer("description", "search_text", "opening_hours").in_bulk(
        {card.program.business_id for card in cards} | {item.business_id for item in vouchers}
    )
    running_ids = get_running_program_ids([item for item in businesses.values() if item.is_listed])
    for voucher in vouchers:
        voucher.business = businesses[voucher.business_id]
    return {
        "cards": [
            _build_passport_card(card, businesses[card.program.business_id], running_ids)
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


def _build_passport_card(
    card: StampCard, business: Business, running_ids: set[str]
) -> PassportCard:
    return {
        **build_card_progress(card),
        "id": card.id,
        "program_name": card.program.name,
        "program_status": get_effective_status(card.program, running_ids),
        "status": CardStatus(card.status),
        "last_stamped_at": card.last_stamped_at,
        "venue": build_venue_reference(business),
    }
