from apps.businesses.models import Business
from apps.loyalty.models import StampCard, StampProgram
from apps.loyalty.schemas import VenueStampOffer
from apps.loyalty.selectors.passport import get_open_cards_by_program_id
from apps.loyalty.selectors.programs import get_running_programs


def get_venue_stamp_offers(business: Business, user_id: str | None) -> list[VenueStampOffer]:
    """Return the running programs with the progress of `user_id`, which is None for a guest."""
    programs = get_running_programs(business)
    cards = {}
    if user_id and programs:
        cards = get_open_cards_by_program_id(user_id=user_id, business_id=business.id)
    return [_build_offer(program, cards.get(program.id)) for program in programs]


def _build_offer(program: StampProgram, card: StampCard | None) -> VenueStampOffer:
    terms = card or program
    return {
        "program_id": program.id,
        "program_name": program.name,
        "reward": terms.reward,
        "stamps_needed": terms.stamps_needed,
        "stamp_count": card.stamp_count if card else 0,
    }
