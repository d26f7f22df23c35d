"""Creating a business and editing its profile."""

from collections.abc import Sequence
from dataclasses import dataclass, field, fields

from django.db import transaction

from apps.accounts.models import User
from apps.businesses.indexing import update_search_index
from apps.businesses.models import Business, BusinessPhoto, BusinessStatus, Membership, Role
from apps.businesses.plans import lock_business
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.opening_hours import OpeningHours, build_empty_opening_hours
from apps.common.text import get_sort_key, split_folded_words
from apps.common.versions import advance_version
from apps.uploads.services import check_attachable_uploads

MAX_PENDING_REGISTRATIONS = 5


@dataclass(frozen=True, kw_only=True)
class BusinessProfile:
    """Everything that a profile form sets. The first of `photo_ids` is the cover."""

    name: str
    category: str
    address: str
    lat: float
    lng: float
    description: str = ""
    district: str = ""
    phone: str = ""
    messaging_number: str = ""
    opening_hours: OpeningHours = field(default_factory=build_empty_opening_hours)
    photo_ids: Sequence[str] = ()


PROFILE_COLUMNS = [item.name for item in fields(BusinessProfile) if item.name != "photo_ids"]


@transaction.atomic
def register_business(
    *, owner: User, profile: BusinessProfile, business_id: str | None = None
) -> Business:
    """Create a business that waits for an editor's approval."""
    pending_memberships = owner.memberships.filter(
        role=Role.OWNER, business__status=BusinessStatus.PENDING
    )
    if pending_memberships.count() >= MAX_PENDING_REGISTRATIONS:
        raise ApiError(
            409,
            "too_many_pending_businesses",
            f"The user already owns {MAX_PENDING_REGISTRATIONS} pending businesses.",
            limit=MAX_PENDING_REGISTRATIONS,
        )
    business = create_business(
        user=owner, profile=profile, status=BusinessStatus.PENDING, business_id=business_id
    )
    Membership.objects.create(business=business, user=owner, role=Role.OWNER)
    return business


@transaction.atomic
def create_business(
    *, user: User, profile: BusinessProfile, status: BusinessStatus, business_id: str | None
) -> Business:
    """Create a business without a team. `user` uploaded its photos."""
    business = Business(id=claim_id(Business, business_id), status=status)
    check_attachable_uploads(user=user, upload_ids=profile.photo_ids)
    _assign_profile(business, profile)
    business.save(force_insert=True)
    _create_gallery(business, profile.photo_ids)
    update_search_index(business)
    return business


@transaction.atomic
def update_business_profile(
    *, business_id: str, user: User, profile: BusinessProfile, base_version: int
) -> Business:
    business = lock_business(business_id)
    advance_version(business, base_version)
    check_attachable_uploads(
        user=user,
        upload_ids=profile.photo_ids,
        attached_ids=business.photos.values_list("upload_id", flat=True),
    )
    _assign_profile(business, profile)
    business.save(update_fields=[*PROFILE_COLUMNS, "sort_key", "search_text", "cover"])
    business.photos.all().delete()
    _create_gallery(business, profile.photo_ids)
    update_search_index(business)
    return business


def _assign_profile(business: Business, profile: BusinessProfile) -> None:
    for column in PROFILE_COLUMNS:
        setattr(business, column, getattr(profile, column))
    words = split_folded_words(f"{profile.name} {profile.district} {profile.address}")
    business.search_text = "".join(f" {word}" for word in words)
    business.sort_key = get_sort_key(profile.name)
    business.cover_id = profile.photo_ids[0] if profile.photo_ids else None


def _create_gallery(business: Business, photo_ids: Sequence[str]) -> None:
    BusinessPhoto.objects.bulk_create(
        BusinessPhoto(business=business, upload_id=photo_id, position=position)
        for position, photo_id in enumerate(dict.fromkeys(photo_ids))
    )
