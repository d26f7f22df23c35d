"""Looking businesses up by name or address: the address search and the editors' list."""

from django.db.models import QuerySet

from apps.businesses.models import Business, BusinessStatus, Membership, Role
from apps.businesses.plans import get_effective_plan
from apps.businesses.schemas import (
    AddressMatch,
    AdminBusinessDetail,
    AdminBusinessSummary,
    BusinessOwner,
)
from apps.businesses.selectors import (
    build_business_detail,
    build_venue_reference,
    get_listed_businesses,
)
from apps.businesses.team_selectors import build_sent_invitation, get_open_invitations
from apps.common.pagination import Page, paginate
from apps.common.text import split_folded_words


def search_venue_addresses(query: str, *, limit: int) -> list[AddressMatch]:
    rows = (
        _filter_by_words(get_listed_businesses(), query)
        .order_by("sort_key")
        .values("id", "name", "address", "district", "lat", "lng")
    )
    return list(rows[:limit])


def list_businesses(*, status: str, query: str, cursor: str | None) -> Page[AdminBusinessSummary]:
    """Pending businesses are a queue, oldest first. The others are in alphabetical order."""
    is_queue = status == BusinessStatus.PENDING
    return paginate(
        _filter_by_words(Business.objects.filter(status=status), query).defer("opening_hours"),
        ordering=("created_at", "id") if is_queue else ("sort_key", "id"),
        cursor=cursor,
        build_results=lambda businesses: [_build_admin_summary(item) for item in businesses],
    )


def build_admin_detail(business: Business) -> AdminBusinessDetail:
    owners = business.memberships.filter(role=Role.OWNER).select_related("user")
    invitations = get_open_invitations().filter(business=business, role=Role.OWNER)
    return {
        **build_business_detail(business),
        "plan": get_effective_plan(business),
        "paid_until": business.paid_until,
        "owners": [build_business_owner(owner) for owner in owners],
        "owner_invitations": [build_sent_invitation(invitation) for invitation in invitations],
    }


def build_business_owner(membership: Membership) -> BusinessOwner:
    return {"display_name": membership.user.display_name, "email": membership.user.email}


def _filter_by_words(businesses: QuerySet[Business], query: str) -> QuerySet[Business]:
    for word in split_folded_words(query):
        businesses = businesses.filter(search_text__contains=f" {word}")
    return businesses


def _build_admin_summary(business: Business) -> AdminBusinessSummary:
    return {
        **build_venue_reference(business),
        "district": business.district,
        "status": BusinessStatus(business.status),
        "plan": get_effective_plan(business),
        "created_at": business.created_at,
    }
