"""Status transitions, which decide whether a business is listed."""

from django.db import transaction

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.businesses.indexing import update_search_index
from apps.businesses.models import Business, BusinessStatus
from apps.businesses.notifications import notify_status_changed
from apps.businesses.plans import lock_business
from apps.common.errors import ApiError

# Maps each status to those that it can be reached from.
PREVIOUS_STATUSES = {
    BusinessStatus.PENDING: {BusinessStatus.REJECTED},
    BusinessStatus.APPROVED: {
        BusinessStatus.PENDING,
        BusinessStatus.REJECTED,
        BusinessStatus.SUSPENDED,
    },
    BusinessStatus.REJECTED: {BusinessStatus.PENDING},
    BusinessStatus.SUSPENDED: {BusinessStatus.APPROVED},
}


def approve_business(*, business_id: str, editor: User) -> Business:
    """List a pending or rejected business, or lift a suspension."""
    return _apply_decision(business_id, editor, BusinessStatus.APPROVED, reason="")


def reject_business(*, business_id: str, editor: User, reason: str) -> Business:
    return _apply_decision(business_id, editor, BusinessStatus.REJECTED, reason)


def suspend_business(*, business_id: str, editor: User, reason: str) -> Business:
    return _apply_decision(business_id, editor, BusinessStatus.SUSPENDED, reason)


@transaction.atomic
def resubmit_business(*, business_id: str) -> Business:
    return _change_status(business_id, BusinessStatus.PENDING, reason="")


@transaction.atomic
def _apply_decision(
    business_id: str, editor: User, status: BusinessStatus, reason: str
) -> Business:
    business = _change_status(business_id, status, reason)
    record_decision(
        editor=editor,
        action=f"business_{status}",
        subject_id=business.id,
        subject_label=business.name,
        note=reason,
    )
    notify_status_changed(business)
    return business


def _change_status(business_id: str, status: BusinessStatus, reason: str) -> Business:
    business = lock_business(business_id)
    if business.status not in PREVIOUS_STATUSES[status]:
        raise ApiError(
            409,
            "business_status_conflict",
            f"The status cannot change from {business.status} to {status}.",
        )
    business.status = status
    business.status_reason = reason
    business.save(update_fields=["status", "status_reason"])
    update_search_index(business)
    return business
