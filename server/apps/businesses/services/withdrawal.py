"""Deleting an application, which is a business that has never been listed."""

from django.db import transaction

from apps.accounts.models import User
from apps.businesses.models import BusinessStatus
from apps.businesses.plans import lock_business
from apps.businesses.team_selectors import get_solely_owned_businesses
from apps.common.errors import ApiError
from apps.search_index.services import remove_business_documents

APPLICATION_STATUSES = (BusinessStatus.PENDING, BusinessStatus.REJECTED)


@transaction.atomic
def withdraw_application(*, business_id: str) -> None:
    """Delete the business with everything that its team has prepared."""
    business = lock_business(business_id)
    if business.status not in APPLICATION_STATUSES:
        raise ApiError(
            409,
            "business_status_conflict",
            f"A business with status {business.status} cannot be withdrawn.",
        )
    # Table codes are protected from a cascade. These have never opened a menu.
    business.table_codes.all().delete()
    remove_business_documents(business.id)
    business.delete()


def withdraw_solely_owned_applications(*, user: User) -> None:
    """Call it before deleting `user`, so that no ownerless application waits for an editor."""
    applications = get_solely_owned_businesses(user).filter(status__in=APPLICATION_STATUSES)
    for business_id in applications.values_list("id", flat=True):
        withdraw_application(business_id=business_id)
