"""Plan changes that an owner or an editor makes."""

from datetime import date, timedelta

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.billing.models import UpgradeRequest, UpgradeStatus
from apps.billing.notifications import notify_payment_recorded, notify_upgrade_declined
from apps.businesses.models import Business, Plan
from apps.businesses.plans import get_effective_plan, lock_business
from apps.common.errors import ApiError

TRIAL_DURATION = timedelta(days=14)


@transaction.atomic
def start_trial(*, business_id: str) -> Business:
    business = lock_business(business_id)
    if not can_start_trial(business):
        raise ApiError(
            409, "trial_unavailable", "The business has used its trial or is on the paid plan."
        )
    business.plan = Plan.TRIAL
    business.trial_ends_at = timezone.now() + TRIAL_DURATION
    business.expiry_warning_sent = False
    business.save(update_fields=["plan", "trial_ends_at", "expiry_warning_sent"])
    return business


def can_start_trial(business: Business) -> bool:
    return business.trial_ends_at is None and get_effective_plan(business) == Plan.FREE


@transaction.atomic
def request_upgrade(*, business_id: str, note: str) -> None:
    """File a request, or replace the note of the one that is already pending."""
    UpgradeRequest.objects.update_or_create(
        business=lock_business(business_id), status=UpgradeStatus.PENDING, defaults={"note": note}
    )


@transaction.atomic
def record_payment(*, business_id: str, editor: User, paid_until: date) -> Business:
    """Put the business on the paid plan through `paid_until` and confirm its pending request."""
    business = lock_business(business_id)
    business.plan = Plan.PAID
    business.paid_until = paid_until
    business.expiry_warning_sent = False
    business.save(update_fields=["plan", "paid_until", "expiry_warning_sent"])
    business.upgrade_requests.filter(status=UpgradeStatus.PENDING).update(
        status=UpgradeStatus.CONFIRMED, paid_until=paid_until
    )
    record_decision(
        editor=editor,
        action="payment_recorded",
        subject_id=business.id,
        subject_label=business.name,
        note=paid_until.isoformat(),
    )
    notify_payment_recorded(business, paid_until=paid_until)
    return business


@transaction.atomic
def decline_upgrade(*, upgrade_id: str, editor: User, reason: str) -> None:
    business = lock_business(UpgradeRequest.objects.get(id=upgrade_id).business_id)
    pending_request = UpgradeRequest.objects.filter(id=upgrade_id, status=UpgradeStatus.PENDING)
    if not pending_request.update(status=UpgradeStatus.DECLINED, decline_reason=reason):
        raise ApiError(409, "upgrade_already_decided", f"Upgrade {upgrade_id} is not pending.")
    record_decision(
        editor=editor,
        action="upgrade_declined",
        subject_id=business.id,
        subject_label=business.name,
        note=reason,
    )
    notify_upgrade_declined(business, reason=reason)
