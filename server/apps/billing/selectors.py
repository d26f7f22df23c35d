import math
from datetime import timedelta

from django.db.models import Prefetch
from django.utils import timezone

from apps.billing.expiry import get_plan_end
from apps.billing.models import UpgradeRequest, UpgradeStatus
from apps.billing.schemas import AdminUpgrade, PlanStatus, UpgradeState
from apps.billing.services import TRIAL_DURATION, can_start_trial
from apps.businesses.directory_selectors import build_business_owner
from apps.businesses.models import Business, Membership, Role
from apps.businesses.plans import FREE_PLAN_LIMITS, get_effective_plan, get_plan_limits
from apps.businesses.selectors import build_venue_reference
from apps.campaigns.selectors import count_current_campaigns
from apps.common.pagination import Page, paginate
from apps.loyalty.selectors.programs import get_running_programs


def count_plan_days_left(business: Business) -> int | None:
    """Count a started day as a whole one. None on the free plan."""
    plan_end = get_plan_end(business)
    return math.ceil((plan_end - timezone.now()) / timedelta(days=1)) if plan_end else None


def get_plan_status(business: Business) -> PlanStatus:
    limits = get_plan_limits(business)
    latest_upgrade = business.upgrade_requests.order_by("-created_at").first()
    return {
        "plan": get_effective_plan(business),
        "trial_ends_at": business.trial_ends_at,
        "paid_until": business.paid_until,
        "days_left": count_plan_days_left(business),
        "trial_day_count": TRIAL_DURATION.days,
        "can_start_trial": can_start_trial(business),
        "campaigns": {
            "used_count": count_current_campaigns(business.id),
            "limit": limits.active_campaigns,
            "free_limit": FREE_PLAN_LIMITS.active_campaigns,
        },
        "stamp_programs": {
            "used_count": len(get_running_programs(business)),
            "limit": limits.active_stamp_programs,
            "free_limit": FREE_PLAN_LIMITS.active_stamp_programs,
        },
        "latest_upgrade": _build_upgrade_state(latest_upgrade) if latest_upgrade else None,
    }


def list_upgrades(*, status: str, cursor: str | None) -> Page[AdminUpgrade]:
    """Pending requests are a queue, oldest first. Decided ones are newest first."""
    owners = Membership.objects.filter(role=Role.OWNER).select_related("user")
    upgrades = (
        UpgradeRequest.objects.filter(status=status)
        .select_related("business")
        .prefetch_related(Prefetch("business__memberships", owners))
    )
    return paginate(
        upgrades,
        ordering=("created_at" if status == UpgradeStatus.PENDING else "-created_at", "id"),
        cursor=cursor,
        build_results=lambda rows: [_build_admin_upgrade(row) for row in rows],
    )


def _build_upgrade_state(upgrade: UpgradeRequest) -> UpgradeState:
    return {
        "id": upgrade.id,
        "status": UpgradeStatus(upgrade.status),
        "note": upgrade.note,
        "decline_reason": upgrade.decline_reason,
        "paid_until": upgrade.paid_until,
        "created_at": upgrade.created_at,
    }


def _build_admin_upgrade(upgrade: UpgradeRequest) -> AdminUpgrade:
    """`upgrade.business.memberships` is prefetched with the owners only."""
    business = upgrade.business
    return {
        **_build_upgrade_state(upgrade),
        "business": build_venue_reference(business),
        "business_plan": get_effective_plan(business),
        "business_paid_until": business.paid_until,
        "owners": [build_business_owner(owner) for owner in business.memberships.all()],
    }
