"""Reads that other apps build on: listed venues and team membership."""

from collections.abc import Iterable, Mapping
from typing import Any

from django.db.models import QuerySet

from apps.businesses.models import (
    Business,
    BusinessStatus,
    Membership,
    Role,
    get_roles_from,
)
from apps.businesses.schemas import BusinessDetail, VenueProfile, VenueReference, VenueSummary
from apps.common.rated_locations import RATED_LOCATION_COLUMNS, build_rated_location
from apps.uploads.selectors import build_image

REFERENCE_COLUMNS = ("id", "name", "category", "cover_id")
SUMMARY_COLUMNS = (*REFERENCE_COLUMNS, *RATED_LOCATION_COLUMNS)

_MEMBERSHIP_BUSINESS_IDS = Membership.objects.values_list("business_id", flat=True)


def get_listed_businesses() -> QuerySet[Business]:
    return Business.objects.filter(status=BusinessStatus.APPROVED)


def get_listed_business(business_id: str) -> Business:
    """Raise `DoesNotExist`, a 404 in the API, if the business is unknown or not listed."""
    return get_listed_businesses().get(id=business_id)


def get_venue_references(
    business_ids: Iterable[str], *, include_unlisted: bool = False
) -> dict[str, VenueReference]:
    businesses = Business.objects.all() if include_unlisted else get_listed_businesses()
    rows = businesses.filter(id__in=business_ids).values(*REFERENCE_COLUMNS)
    return {row["id"]: _build_reference_from_row(row) for row in rows}


def get_venue_summaries(business_ids: Iterable[str]) -> dict[str, VenueSummary]:
    """Map IDs to summaries in one query. Unlisted businesses are omitted."""
    rows = get_listed_businesses().filter(id__in=business_ids).values(*SUMMARY_COLUMNS)
    return {row["id"]: build_summary_from_row(row) for row in rows}


def build_venue_reference(business: Business) -> VenueReference:
    return _build_reference_from_row({name: getattr(business, name) for name in REFERENCE_COLUMNS})


def build_venue_summary(business: Business) -> VenueSummary:
    return build_summary_from_row({name: getattr(business, name) for name in SUMMARY_COLUMNS})


def build_venue_profile(business: Business) -> VenueProfile:
    """Costs one query, for the gallery."""
    photo_ids = business.photos.values_list("upload_id", flat=True)
    return {
        **build_venue_summary(business),
        "description": business.description,
        "address": business.address,
        "phone": business.phone,
        "messaging_number": business.messaging_number,
        "photos": [build_image(photo_id) for photo_id in photo_ids],
        "meal_helper_on": business.meal_helper_on,
    }


def build_business_detail(business: Business) -> BusinessDetail:
    return {
        **build_venue_profile(business),
        "version": business.version,
        "status": BusinessStatus(business.status),
        "status_reason": business.status_reason,
    }


def build_summary_from_row(row: Mapping[str, Any]) -> VenueSummary:
    """`row` comes from `values(*SUMMARY_COLUMNS)`."""
    return {**_build_reference_from_row(row), **build_rated_location(row)}


def find_membership(*, user_id: str, business_id: str) -> Membership | None:
    """Return the membership with its business loaded."""
    memberships = Membership.objects.filter(user_id=user_id, business_id=business_id)
    return next(iter(memberships.select_related("business")), None)


def has_membership(*, user_id: str, business_id: str) -> bool:
    return business_id in _MEMBERSHIP_BUSINESS_IDS.filter(user_id=user_id)


def get_team_user_ids(business_id: str, minimum_role: Role) -> list[str]:
    memberships = Membership.objects.filter(
        business_id=business_id, role__in=get_roles_from(minimum_role)
    )
    return list(memberships.values_list("user_id", flat=True))


def _build_reference_from_row(row: Mapping[str, Any]) -> VenueReference:
    return {
        "id": row["id"],
        "name": row["name"],
        "category": row["category"],
        "cover": build_image(row["cover_id"]),
    }
