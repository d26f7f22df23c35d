from datetime import date, datetime
from typing import TypedDict

from apps.billing.models import UpgradeStatus
from apps.businesses.models import Plan
from apps.businesses.schemas import BusinessOwner, VenueReference


class LimitUsage(TypedDict):
    """`limit` is that of the current plan; null means unlimited."""

    used_count: int
    limit: int | None
    free_limit: int | None


class UpgradeState(TypedDict):
    id: str
    status: UpgradeStatus
    note: str
    decline_reason: str
    paid_until: date | None
    created_at: datetime


class PlanStatus(TypedDict):
    plan: Plan
    trial_ends_at: datetime | None
    paid_until: date | None
    days_left: int | None
    trial_day_count: int
    can_start_trial: bool
    campaigns: LimitUsage
    stamp_programs: LimitUsage
    latest_upgrade: UpgradeState | None


class AdminUpgrade(UpgradeState):
    business: VenueReference
    business_plan: Plan
    business_paid_until: date | None
    owners: list[BusinessOwner]
