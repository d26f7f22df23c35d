"""The warning before a plan ends and the fallback after it. Both are safe to repeat."""

from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.billing.notifications import notify_plan_ended, notify_plan_ending
from apps.businesses.models import Business, Plan
from apps.businesses.plans import get_effective_plan, lock_business
from apps.common.city_time import convert_to_city_time, get_day_start
from apps.loyalty.services.programs import pause_programs_over_limit

WARNING_PERIOD = timedelta(days=3)


def get_plan_end(business: Business) -> datetime | None:
    """Return when the business falls back to the free plan, or None if it is on that plan."""
    end_times = [business.trial_ends_at] if business.trial_ends_at else []
    if business.paid_until:
        end_times.append(get_day_start(business.paid_until + timedelta(days=1)))
    return max((time for time in end_times if time > timezone.now()), default=None)


def send_expiry_warnings() -> None:
    for business in _list_subscribers().filter(expiry_warning_sent=False):
        if _get_imminent_plan_end(business):
            _send_warning(business.id)


def apply_plan_fallbacks() -> None:
    for business in _list_subscribers():
        if get_effective_plan(business) == Plan.FREE:
            _apply_fallback(business.id)


def _list_subscribers() -> QuerySet[Business]:
    return Business.objects.exclude(plan=Plan.FREE).only("trial_ends_at", "paid_until")


def _get_imminent_plan_end(business: Business) -> datetime | None:
    plan_end = get_plan_end(business)
    return plan_end if plan_end and plan_end - timezone.now() <= WARNING_PERIOD else None


@transaction.atomic
def _send_warning(business_id: str) -> None:
    business = lock_business(business_id)
    plan_end = _get_imminent_plan_end(business)
    if business.expiry_warning_sent or plan_end is None:
        return
    business.expiry_warning_sent = True
    business.save(update_fields=["expiry_warning_sent"])
    last_day = convert_to_city_time(plan_end - timedelta(seconds=1)).date()
    notify_plan_ending(business, plan=get_effective_plan(business), last_day=last_day)


@transaction.atomic
def _apply_fallback(business_id: str) -> None:
    business = lock_business(business_id)
    if business.plan == Plan.FREE or get_effective_plan(business) != Plan.FREE:
        return
    business.plan = Plan.FREE
    business.save(update_fields=["plan"])
    notify_plan_ended(business, paused_program_count=pause_programs_over_limit(business=business))
