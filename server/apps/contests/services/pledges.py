from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.businesses.models import Business, Role
from apps.businesses.selectors import get_team_user_ids
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.localization import LocalizedText
from apps.contests.models import ContestPledge, ContestSeason
from apps.notifications.content import NotificationContent
from apps.notifications.services import notify_users

PLEDGE_ADDED_TITLE = LocalizedText(
    tr="İşletmen adına yarışma ödülü eklendi", en="A contest reward was added for your business"
)
PLEDGE_REMOVED_TITLE = LocalizedText(
    tr="Yarışma ödülün listeden çıkarıldı", en="Your contest reward was removed"
)


@transaction.atomic
def create_pledge(
    *, business: Business, pledge_id: str, season_id: str, reward: str
) -> ContestPledge:
    season = _lock_open_season(season_id)
    if not business.is_listed:
        raise ApiError(409, "pledge_business_unlisted", "Only a listed business can pledge.")
    if season.pledges.filter(business=business, is_withdrawn=False).exists():
        raise ApiError(409, "already_pledged", "The business has a pledge in this season.")
    return season.pledges.create(
        id=claim_id(ContestPledge, pledge_id), business=business, reward=reward
    )


@transaction.atomic
def withdraw_pledge(*, pledge: ContestPledge) -> None:
    """Take `pledge` out of the rotation. The vouchers that it has issued stay valid."""
    season = _lock_open_season(pledge.season_id)
    other_pledges = season.pledges.filter(is_withdrawn=False).exclude(id=pledge.id)
    if season.is_published and not other_pledges.exists():
        raise ApiError(409, "last_pledge", "A published season needs at least one pledge.")
    pledge.is_withdrawn = True
    pledge.save(update_fields=["is_withdrawn"])


@transaction.atomic
def create_pledge_as_editor(
    *, editor: User, business_id: str, pledge_id: str, season_id: str, reward: str
) -> None:
    business = get_object_or_404(Business, id=business_id)
    pledge = create_pledge(
        business=business, pledge_id=pledge_id, season_id=season_id, reward=reward
    )
    _report_decision(editor, pledge, action="pledge_added", title=PLEDGE_ADDED_TITLE)


@transaction.atomic
def withdraw_pledge_as_editor(*, editor: User, pledge: ContestPledge) -> None:
    withdraw_pledge(pledge=pledge)
    _report_decision(editor, pledge, action="pledge_removed", title=PLEDGE_REMOVED_TITLE)


def _lock_open_season(season_id: str) -> ContestSeason:
    season = get_object_or_404(ContestSeason.objects.select_for_update(), id=season_id)
    if season.is_published and timezone.now() > season.ends_at:
        raise ApiError(410, "season_ended", "The pledges of an ended season cannot change.")
    return season


def _report_decision(
    editor: User, pledge: ContestPledge, *, action: str, title: LocalizedText
) -> None:
    summary = f"{pledge.season.title}: {pledge.reward}"
    record_decision(
        editor=editor,
        action=action,
        subject_id=pledge.id,
        subject_label=pledge.business.name,
        note=summary,
    )
    notify_users(
        user_ids=get_team_user_ids(pledge.business_id, Role.OWNER),
        content=NotificationContent(
            kind="contest_pledge",
            title=title,
            body=LocalizedText(tr=summary, en=summary),
            link=f"/console/{pledge.business_id}/contest",
        ),
        deduplication_key=f"{action}:{pledge.id}",
    )
