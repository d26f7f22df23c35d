from django.db import transaction

from apps.accounts.models import SignInCode, User
from apps.accounts.sessions import close_all_session_sockets
from apps.businesses.models import Business, BusinessStatus, Invitation
from apps.businesses.plans import lock_business
from apps.businesses.services.withdrawal import withdraw_solely_owned_applications
from apps.businesses.team_selectors import get_solely_owned_businesses
from apps.common.errors import ApiError
from apps.mail.models import OutgoingEmail
from apps.reviews.ratings import recompute_member_ratings
from apps.uploads.models import Upload
from apps.uploads.services import delete_unattached_uploads


def list_solely_owned_businesses(user: User) -> list[Business]:
    """Return the listed businesses that would have no owner without `user`."""
    businesses = get_solely_owned_businesses(user).filter(status=BusinessStatus.APPROVED)
    return list(businesses.order_by("sort_key"))


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete `user`. Stamps, vouchers and contest entries stay as statistics without a member."""
    _leave_businesses(user)
    close_all_session_sockets(user=user)
    Invitation.objects.filter(email=user.email).delete()
    SignInCode.objects.filter(email=user.email).delete()
    OutgoingEmail.objects.filter(recipient=user.email).delete()
    upload_ids = list(Upload.objects.filter(owner=user).values_list("id", flat=True))
    with recompute_member_ratings(user):
        # The cascade deletes the sessions and the reviews, which detaches their photos.
        user.delete()
    delete_unattached_uploads(Upload.objects.filter(id__in=upload_ids))


def _leave_businesses(user: User) -> None:
    """Raise if a listed business would have no owner, and withdraw the ownerless applications."""
    business_ids = user.memberships.order_by("business").values_list("business", flat=True)
    if not business_ids:
        return
    # The locks keep two owners of one business from both leaving at once.
    for business_id in business_ids:
        lock_business(business_id)
    if businesses := list_solely_owned_businesses(user):
        raise ApiError(
            409,
            "sole_owner",
            "The member is the only owner of a listed business.",
            business_names=", ".join(business.name for business in businesses),
        )
    withdraw_solely_owned_applications(user=user)
