from datetime import date, datetime
from typing import Literal, TypedDict

from apps.businesses.models import BusinessCategory, BusinessStatus, Plan, Role
from apps.common.rated_locations import RatedLocation
from apps.uploads.schemas import Image

# Inlined in the OpenAPI file, where the name `Role` belongs to the account's role.
RoleValue = Literal[Role.CASHIER, Role.STAFF, Role.OWNER]


class VenueReference(TypedDict):
    """Names a venue inside another resource."""

    id: str
    name: str
    category: BusinessCategory
    cover: Image | None


class VenueSummary(VenueReference, RatedLocation):
    """What a list or a map card shows. The app derives the open status from `opening_hours`."""


class VenueProfile(VenueSummary):
    description: str
    address: str
    phone: str
    messaging_number: str
    photos: list[Image]
    meal_helper_on: bool


class BusinessDetail(VenueProfile):
    """The profile as its team and the editors see it."""

    version: int
    status: BusinessStatus
    status_reason: str


class MyBusiness(VenueReference):
    role: RoleValue
    status: BusinessStatus
    status_reason: str
    plan: Plan


class ReceivedInvitation(TypedDict):
    id: str
    business: VenueReference
    role: RoleValue


class MyBusinesses(TypedDict):
    businesses: list[MyBusiness]
    # The businesses that the member cannot leave, since they have no other owner.
    solely_owned_ids: list[str]
    invitations: list[ReceivedInvitation]


class TeamMember(TypedDict):
    id: str
    display_name: str
    role: RoleValue
    is_current_user: bool


class SentInvitation(TypedDict):
    id: str
    email: str
    role: RoleValue
    expires_at: datetime


class Team(TypedDict):
    members: list[TeamMember]
    invitations: list[SentInvitation]


class AddressMatch(TypedDict):
    id: str
    name: str
    address: str
    district: str
    lat: float
    lng: float


class AddressMatches(TypedDict):
    results: list[AddressMatch]


class AdminBusinessSummary(VenueReference):
    district: str
    status: BusinessStatus
    plan: Plan
    created_at: datetime


class BusinessOwner(TypedDict):
    display_name: str
    email: str


class AdminBusinessDetail(BusinessDetail):
    plan: Plan
    paid_until: date | None
    owners: list[BusinessOwner]
    owner_invitations: list[SentInvitation]
