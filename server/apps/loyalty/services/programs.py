from django.db import transaction

from apps.businesses.models import Business
from apps.businesses.plans import check_plan_limit, get_plan_limits, lock_business
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.loyalty.models import ProgramStatus, StampProgram
from apps.loyalty.selectors.programs import get_running_programs

MAX_PROGRAMS_PER_BUSINESS = 100


@transaction.atomic
def create_program(
    *, business: Business, program_id: str, name: str, reward: str, stamps_needed: int
) -> StampProgram:
    business = lock_business(business.id)
    program_id = claim_id(StampProgram, program_id)
    if business.stamp_programs.count() >= MAX_PROGRAMS_PER_BUSINESS:
        raise ApiError(
            409,
            "too_many_programs",
            f"A business has at most {MAX_PROGRAMS_PER_BUSINESS} stamp programs.",
            limit=MAX_PROGRAMS_PER_BUSINESS,
        )
    check_plan_limit(business, "active_stamp_programs", len(get_running_programs(business)))
    return business.stamp_programs.create(
        id=program_id, name=name, reward=reward, stamps_needed=stamps_needed
    )


@transaction.atomic
def update_program(
    *, program: StampProgram, base_version: int, name: str, reward: str, stamps_needed: int
) -> None:
    """Change the terms of future cards. Existing cards keep the terms that they started with."""
    advance_version(program, base_version)
    program.name = name
    program.reward = reward
    program.stamps_needed = stamps_needed
    program.save(update_fields=["name", "reward", "stamps_needed"])


@transaction.atomic
def set_program_status(*, program: StampProgram, status: str) -> None:
    business = lock_business(program.business_id)
    # Store what the plan already enforces on read, so that no other program resumes as a result.
    pause_programs_over_limit(business=business)
    if status == ProgramStatus.ACTIVE:
        other_programs = [other for other in get_running_programs(business) if other != program]
        check_plan_limit(business, "active_stamp_programs", len(other_programs))
    program.status = status
    program.save(update_fields=["status"])


@transaction.atomic
def choose_primary_program(*, program: StampProgram) -> None:
    """Make `program` the one that runs on the free plan. On that plan it takes over at once."""
    business = lock_business(program.business_id)
    business.stamp_programs.filter(is_primary=True).update(is_primary=False)
    program.is_primary = True
    program.save(update_fields=["is_primary"])
    if get_plan_limits(business).active_stamp_programs is not None:
        program.status = ProgramStatus.ACTIVE
        program.save(update_fields=["status"])
        pause_programs_over_limit(business=business)


def pause_programs_over_limit(*, business: Business) -> int:
    """Pause the active programs that the effective plan does not cover; return their count."""
    running_ids = [program.id for program in get_running_programs(business)]
    active_programs = business.stamp_programs.filter(status=ProgramStatus.ACTIVE)
    return active_programs.exclude(id__in=running_ids).update(status=ProgramStatus.PAUSED)
