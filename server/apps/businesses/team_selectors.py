"""Reads of a team, and of the businesses that a member works at."""

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business, BusinessStatus, Invitation, Membership, Role
from apps.businesses.plans import get_effective_plan
from apps.businesses.schemas import MyBusiness, MyBusinesses, SentInvitation, Team
from apps.businesses.selectors import build_venue_reference


def get_open_invitations() -> QuerySet[Invitation]:
    return Invitation.objects.filter(expires_at__gt=timezone.now()).order_by("created_at")


def get_solely_owned_businesses(user: User) -> QuerySet[Business]:
    other_owners = Membership.objects.filter(role=Role.OWNER).exclude(user=user)
    businesses = Business.objects.filter(memberships__user=user, memberships__role=Role.OWNER)
    return businesses.exclude(memberships__in=other_owners)


def list_my_businesses(user: User) -> MyBusinesses:
    is_sole_owner = Exists(get_solely_owned_businesses(user).filter(id=OuterRef("business_id")))
    memberships = (
        user.memberships.select_related("business")
        .annotate(is_sole_owner=is_sole_owner)
        .order_by("business__sort_key", "id")
    )
    invitations = get_open_invitations().filter(email=user.email).select_related("business")
    return {
        "businesses": [build_my_business(membership) for membership in memberships],
        "solely_owned_ids": [
            membership.business_id for membership in memberships if membership.is_sole_owner
        ],
        "invitations": [
            {
                "id": invitation.id,
                "business": build_venue_reference(invitation.business),
                "role": Role(invitation.role),
            }
            for invitation in invitations
        ],
    }


def build_my_business(membership: Membership) -> MyBusiness:
    business = membership.business
    return {
        **build_venue_reference(business),
        "role": Role(membership.role),
        "status": BusinessStatus(business.status),
        "status_reason": business.status_reason,
        "plan": get_effective_plan(business),
    }


def get_team(business: Business, viewer: User) -> Team:
    """Members appear by name only. Only the team's own invitations are listed, by address."""
    memberships = business.memberships.select_related("user").order_by("created_at")
    invitations = get_open_invitations().filter(business=business, is_sent_by_editor=False)
    return {
        "members": [
            {
                "id": membership.id,
                "display_name": membership.user.display_name,
                "role": Role(membership.role),
                "is_current_user": membership.user_id == viewer.id,
            }
            for membership in memberships
        ],
        "invitations": [build_sent_invitation(invitation) for invitation in invitations],
    }


def build_sent_invitation(invitation: Invitation) -> SentInvitation:
    return {
        "id": invitation.id,
        "email": invitation.email,
        "role": Role(invitation.role),
        "expires_at": invitation.expires_at,
    }
