from datetime import date, datetime, timedelta
from typing import TypedDict, Unpack

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.businesses.plans import check_plan_limit, lock_business
from apps.campaigns.models import Campaign, CampaignStatus
from apps.campaigns.selectors import count_current_campaigns, get_active_campaigns
from apps.common.city_time import get_day_start
from apps.common.client_ids import claim_id
from apps.common.date_formats import format_date
from apps.common.errors import ApiError
from apps.common.localization import LocalizedText
from apps.common.versions import advance_version
from apps.follows.services import announce_to_followers
from apps.search_index.documents import DocumentType, SearchDocument
from apps.search_index.services import index_documents, remove_documents
from apps.uploads.services import check_attachable_uploads

ANNOUNCEMENT_TITLE = LocalizedText(tr="{business}: {title}", en="{business}: {title}")
ANNOUNCEMENT_BODY = LocalizedText(
    tr="{introduction}Son gün: {last_day}",
    en="{introduction}Last day: {last_day}",
)


class CampaignInput(TypedDict):
    title: str
    body: str
    photo_id: str | None
    starts_at: datetime | None
    last_day: date


@transaction.atomic
def create_campaign(
    *,
    user: User,
    business: Business,
    campaign_id: str | None = None,
    **content: Unpack[CampaignInput],
) -> Campaign:
    business = lock_business(business.id)
    check_plan_limit(business, "active_campaigns", count_current_campaigns(business.id))
    campaign = Campaign(id=claim_id(Campaign, campaign_id), business=business)
    campaign.starts_at = _clamp_to_now(content["starts_at"])
    _save_campaign(campaign, user, content)
    return campaign


@transaction.atomic
def update_campaign(
    *, user: User, campaign: Campaign, base_version: int, **content: Unpack[CampaignInput]
) -> Campaign:
    """`starts_at` is ignored once the campaign has started."""
    business = lock_business(campaign.business_id)
    advance_version(campaign, base_version)
    if campaign.status == CampaignStatus.ENDED:
        raise ApiError(409, "campaign_ended", f"Campaign {campaign.id} has ended.")
    if campaign.status == CampaignStatus.SCHEDULED:
        campaign.starts_at = _clamp_to_now(content["starts_at"])
    if content["last_day"] > campaign.last_day:
        check_plan_limit(business, "active_campaigns", count_current_campaigns(business.id) - 1)
    _save_campaign(campaign, user, content)
    return campaign


@transaction.atomic
def end_campaign(*, campaign: Campaign) -> Campaign:
    now = timezone.now()
    Campaign.objects.filter(id=campaign.id, ends_at__gt=now).update(
        ends_at=now, version=F("version") + 1
    )
    remove_documents(DocumentType.CAMPAIGN, [campaign.id])
    campaign.refresh_from_db()
    return campaign


def announce_started_campaigns() -> None:
    campaigns = get_active_campaigns().filter(is_announced=False).select_related("business")
    for campaign in campaigns:
        _announce_campaign(campaign)


def build_search_document(campaign: Campaign) -> SearchDocument:
    return SearchDocument(
        type=DocumentType.CAMPAIGN,
        id=campaign.id,
        title=campaign.title,
        keywords=campaign.body,
        business_id=campaign.business_id,
        sort_key=campaign.last_day.isoformat(),
        visible_from=campaign.starts_at,
        visible_until=campaign.ends_at,
    )


def _clamp_to_now(instant: datetime | None) -> datetime:
    now = timezone.now()
    return max(instant, now) if instant else now


def _save_campaign(campaign: Campaign, user: User, content: CampaignInput) -> None:
    # A duplicate reuses the photo of another campaign, which a colleague may have uploaded.
    sibling_campaigns = campaign.business.campaigns.filter(photo_id=content["photo_id"])
    check_attachable_uploads(
        user=user,
        upload_ids=[content["photo_id"]],
        attached_ids=sibling_campaigns.values_list("photo_id", flat=True)[:1],
    )
    campaign.title = content["title"]
    campaign.body = content["body"]
    campaign.photo_id = content["photo_id"]
    campaign.last_day = content["last_day"]
    campaign.ends_at = get_day_start(campaign.last_day + timedelta(days=1))
    if campaign.ends_at <= _clamp_to_now(campaign.starts_at):
        message = f"last_day {campaign.last_day} is before today or before starts_at."
        raise ApiError(400, "campaign_period_invalid", message)
    campaign.save()
    index_documents([build_search_document(campaign)])
    if campaign.status == CampaignStatus.ACTIVE and campaign.business.is_listed:
        _announce_campaign(campaign)


@transaction.atomic
def _announce_campaign(campaign: Campaign) -> None:
    if not Campaign.objects.filter(id=campaign.id, is_announced=False).update(is_announced=True):
        return
    campaign.is_announced = True
    announce_to_followers(
        business=campaign.business,
        kind="campaign",
        title=ANNOUNCEMENT_TITLE.format(business=campaign.business.name, title=campaign.title),
        body=_build_announcement_body(campaign),
        link=f"/campaigns/{campaign.id}",
        photo_id=campaign.photo_id,
    )


def _build_announcement_body(campaign: Campaign) -> LocalizedText:
    introduction = f"{campaign.body}\n" if campaign.body else ""
    return ANNOUNCEMENT_BODY.format(
        introduction=introduction, last_day=format_date(campaign.last_day)
    )
