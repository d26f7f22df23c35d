from collections.abc import Iterable, Mapping
from typing import Any

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.businesses.models import BusinessStatus
from apps.businesses.selectors import build_venue_reference
from apps.campaigns.models import Campaign
from apps.campaigns.schemas import (
    CampaignContent,
    CampaignDetail,
    CampaignSummary,
    ManagedCampaign,
)
from apps.uploads.selectors import build_image

SUMMARY_COLUMNS = (
    "id",
    "title",
    "body",
    "photo_id",
    "starts_at",
    "last_day",
    "ends_at",
    "business_id",
    "business__name",
    "business__category",
    "business__cover_id",
)


def get_public_campaigns() -> QuerySet[Campaign]:
    """Active and scheduled campaigns of listed businesses."""
    return Campaign.objects.filter(
        ends_at__gt=timezone.now(), business__status=BusinessStatus.APPROVED
    )


def get_active_campaigns() -> QuerySet[Campaign]:
    return get_public_campaigns().filter(starts_at__lte=timezone.now())


def count_current_campaigns(business_id: str) -> int:
    """Count what the plan limit applies to: active and scheduled campaigns."""
    return Campaign.objects.filter(business_id=business_id, ends_at__gt=timezone.now()).count()


def get_campaign_summaries(campaign_ids: Iterable[str]) -> dict[str, CampaignSummary]:
    """Map IDs to summaries of public campaigns in one query."""
    rows = get_public_campaigns().filter(id__in=campaign_ids).values(*SUMMARY_COLUMNS)
    return {row["id"]: build_campaign_summary(row) for row in rows}


def get_campaign_detail(campaign_id: str) -> CampaignDetail:
    campaign = get_object_or_404(get_public_campaigns().select_related("business"), id=campaign_id)
    return {
        **_build_content(vars(campaign)),
        "venue": build_venue_reference(campaign.business),
        "address": campaign.business.address,
        "lat": campaign.business.lat,
        "lng": campaign.business.lng,
    }


def build_campaign_summary(row: Mapping[str, Any]) -> CampaignSummary:
    """`row` has the keys of `SUMMARY_COLUMNS`."""
    return {
        **_build_content(row),
        "venue": {
            "id": row["business_id"],
            "name": row["business__name"],
            "category": row["business__category"],
            "cover": build_image(row["business__cover_id"]),
        },
    }


def build_managed_campaign(campaign: Campaign) -> ManagedCampaign:
    return {
        **_build_content(vars(campaign)),
        "version": campaign.version,
        "status": campaign.status,
    }


def _build_content(row: Mapping[str, Any]) -> CampaignContent:
    return {
        "id": row["id"],
        "title": row["title"],
        "body": row["body"],
        "photo": build_image(row["photo_id"]),
        "starts_at": row["starts_at"],
        "last_day": row["last_day"],
    }
