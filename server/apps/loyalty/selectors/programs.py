from django.db.models import Count, Q

from apps.businesses.models import Business, Role
from apps.businesses.plans import get_plan_limits
from apps.businesses.selectors import build_venue_reference
from apps.loyalty.models import CardStatus, ProgramStatus, StampProgram
from apps.loyalty.schemas import CashierProgram, StampProgramDetail, StampProgramList

_ACTIVE_PROGRAMS = StampProgram.objects.filter(status=ProgramStatus.ACTIVE).order_by("created_at")


def get_running_programs(business: Business) -> list[StampProgram]:
    """Return the active programs that the business's plan covers now, oldest first."""
    return _apply_plan_limit(business, list(_ACTIVE_PROGRAMS.filter(business_id=business.id)))


def get_effective_status(
    program: StampProgram, running_programs: list[StampProgram]
) -> ProgramStatus:
    if program.status == ProgramStatus.ACTIVE and program not in running_programs:
        return ProgramStatus.PAUSED
    return ProgramStatus(program.status)


def get_program_list(*, business: Business, role: str) -> StampProgramList:
    return {
        "venue": build_venue_reference(business),
        "active_program_limit": get_plan_limits(business).active_stamp_programs,
        "is_owner": role == Role.OWNER,
        "programs": get_program_details(business),
    }


def get_program_details(business: Business) -> list[StampProgramDetail]:
    running_programs = get_running_programs(business)
    is_redeemed = Q(cards__status=CardStatus.REDEEMED)
    programs = business.stamp_programs.annotate(
        card_count=Count("cards"), redeemed_card_count=Count("cards", filter=is_redeemed)
    )
    return [
        {
            **build_cashier_program(program),
            "version": program.version,
            "status": get_effective_status(program, running_programs),
            "is_primary": program.is_primary,
            "open_card_count": program.card_count - program.redeemed_card_count,
            "redeemed_card_count": program.redeemed_card_count,
        }
        for program in programs.order_by("created_at")
    ]


def build_cashier_program(program: StampProgram) -> CashierProgram:
    return {
        "id": program.id,
        "name": program.name,
        "reward": program.reward,
        "stamps_needed": program.stamps_needed,
    }


def _apply_plan_limit(business: Business, programs: list[StampProgram]) -> list[StampProgram]:
    """Keep the primary program, then those with the most cards, up to the plan's limit.

    It queries only between the expiry of a plan and the job that pauses the excess programs.
    """
    limit = get_plan_limits(business).active_stamp_programs
    if limit is None or len(programs) <= limit:
        return programs
    ranked_programs = (
        StampProgram.objects.filter(id__in=[program.id for program in programs])
        .annotate(card_count=Count("cards"))
        .order_by("-is_primary", "-card_count", "created_at")
    )
    return list(ranked_programs[:limit])
