from apps.businesses.models import Business
from apps.loyalty.models import StampCard, StampProgram
from apps.loyalty.schemas import VenueStampOffer
from apps.loyalty.selectors.passport import get_open_cards
from apps.loyalty.selectors.programs import get_running_programs


def get_venue_stamp_offers(business: Business, user_id: str | None) -> list[VenueStampOffer]:
    """Return the running programs with the progress of `user_id`, which is None for a guest."""
    programs = get_running_programs(business)
    cards = get_open_cards(user_id).filter(program__in=programs) if user_id else []
    cards_by_program_id = {card.program_id: card for card in cards}
    return [_build_offer(program, cards_by_program_id.get(program.id)) for program in programs]


def _build_offer(program: StampProgram, card: StampCard | None) -> VenueStampOffer:
    terms = card or program
    return {
        "program_id": program.id,
        "program_name": program.name,
        "reward": terms.reward,
        "stamps_needed": terms.stamps_needed,
        "stamp_count": card.stamp_count if card else 0,
    }
