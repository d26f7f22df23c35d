from typing import Literal, TypedDict

from apps.businesses.schemas import VenueSummary
from apps.campaigns.schemas import CampaignSummary
from apps.common.targets import TargetType
from apps.events.schemas import EventSummary
from apps.guides.models import GuideKind
from apps.places.schemas import PlaceSummary
from apps.uploads.schemas import Image


class GuideSummary(TypedDict):
    id: str
    kind: GuideKind
    title: str
    subtitle: str
    cover: Image | None


class VenueTarget(TypedDict):
    type: Literal["venue"]
    summary: VenueSummary


class PlaceTarget(TypedDict):
    type: Literal["place"]
    summary: PlaceSummary


class EventTarget(TypedDict):
    type: Literal["event"]
    summary: EventSummary


class CampaignTarget(TypedDict):
    type: Literal["campaign"]
    summary: CampaignSummary


class GuideTarget(TypedDict):
    type: Literal["guide"]
    summary: GuideSummary


Target = VenueTarget | PlaceTarget | EventTarget | CampaignTarget | GuideTarget


class GuideEntry(TypedDict):
    note: str
    target: Target


class GuideDetail(GuideSummary):
    body: str
    items: list[GuideEntry]


class ManagedGuideSummary(GuideSummary):
    version: int
    is_published: bool


class ManagedGuideEntry(TypedDict):
    """`target` is null while the item is unavailable and therefore hidden from readers."""

    target_type: TargetType
    target_id: str
    note: str
    target: Target | None


class ManagedGuide(ManagedGuideSummary):
    body: str
    items: list[ManagedGuideEntry]
