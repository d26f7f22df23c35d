"""The plan that applies to a business now, and the limits that come with it."""

from dataclasses import dataclass
from typing import Literal

from django.utils import timezone

from apps.businesses.models import Business, Plan
from apps.common.city_time import get_city_today
from apps.common.errors import ApiError

LimitName = Literal["active_campaigns", "active_stamp_programs"]


@dataclass(frozen=True)
class PlanLimits:
    """None means unlimited."""

    active_campaigns: int | None
    active_stamp_programs: int | None


FREE_PLAN_LIMITS = PlanLimits(active_campaigns=3, active_stamp_programs=1)
NO_LIMITS = PlanLimits(active_campaigns=None, active_stamp_programs=None)


def get_effective_plan(business: Business) -> Plan:
    """Evaluate expiry on read, so that the result does not depend on a scheduled job."""
    if business.paid_until and get_city_today() <= business.paid_until:
        return Plan.PAID
    if business.trial_ends_at and timezone.now() < business.trial_ends_at:
        return Plan.TRIAL
    return Plan.FREE


def get_plan_limits(business: Business) -> PlanLimits:
    return FREE_PLAN_LIMITS if get_effective_plan(business) == Plan.FREE else NO_LIMITS


def lock_business(business_id: str) -> Business:
    """Reload the business and hold its row lock until the enclosing transaction ends.

    Call it before counting rows for a limit, so that concurrent requests count in turn.
    """
    return Business.objects.select_for_update(no_key=True).get(id=business_id)


def check_plan_limit(business: Business, limit_name: LimitName, used_count: int) -> None:
    """Raise 409 `plan_limit_reached` if the plan has no room beyond `used_count`."""
    limit = getattr(get_plan_limits(business), limit_name)
    if limit is not None and used_count >= limit:
        raise ApiError(
            409,
            "plan_limit_reached",
            f"The free plan allows {limit} {limit_name}. End one, start the trial or upgrade.",
            limit_name=limit_name,
            limit=limit,
        )
