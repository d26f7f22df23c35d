from datetime import date, datetime
from typing import TypedDict

from apps.businesses.schemas import VenueReference
from apps.campaigns.models import CampaignStatus
from apps.uploads.schemas import Image


class CampaignContent(TypedDict):
    id: str
    title: str
    body: str
    photo: Image | None
    starts_at: datetime
    last_day: date


class CampaignSummary(CampaignContent):
    venue: VenueReference


class CampaignDetail(CampaignSummary):
    address: str
    lat: float
    lng: float


class ManagedCampaign(CampaignContent):
    version: int
    status: CampaignStatus
