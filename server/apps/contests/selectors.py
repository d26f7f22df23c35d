"""The member's view of the contest. No correct answer leaves this module before `ends_at`."""

from django.db.models import QuerySet
from django.utils import timezone

from apps.businesses.selectors import build_venue_reference
from apps.contests.models import ContestEntry, ContestPledge, ContestSeason
from apps.contests.schemas import (
    Contest,
    ContestResult,
    ContestReward,
    ContestSummary,
    EndedSeason,
    LiveSeason,
    SeasonPhase,
    SeasonReference,
)
from apps.vouchers.selectors import build_voucher_detail


def get_season_phase(season: ContestSeason) -> SeasonPhase:
    now = timezone.now()
    if not season.is_published:
        return "draft"
    if now < season.starts_at:
        return "scheduled"
    return "live" if now <= season.ends_at else "ended"


def get_published_seasons() -> QuerySet[ContestSeason]:
    return ContestSeason.objects.filter(is_published=True).order_by("starts_at")


def get_live_seasons() -> QuerySet[ContestSeason]:
    now = timezone.now()
    return get_published_seasons().filter(starts_at__lte=now, ends_at__gte=now)


def get_awardable_pledges(season: ContestSeason) -> list[ContestPledge]:
    """Return the open pledges of listed sponsors, or all open pledges if none is listed."""
    open_pledges = season.pledges.filter(is_withdrawn=False).select_related("business")
    pledges = list(open_pledges.order_by("created_at", "id"))
    return [pledge for pledge in pledges if pledge.business.is_listed] or pledges


def get_contest(user_id: str | None) -> Contest:
    now = timezone.now()
    live_season = get_live_seasons().first()
    next_season = get_published_seasons().filter(starts_at__gt=now).first()
    previous_season = get_published_seasons().filter(ends_at__lt=now).last()
    return {
        "live_season": _build_live_season(live_season, user_id) if live_season else None,
        "next_season": build_season_reference(next_season) if next_season else None,
        "previous_season": (
            _build_ended_season(previous_season, user_id) if previous_season else None
        ),
    }


def get_contest_summary(user_id: str | None) -> ContestSummary | None:
    """Return None between seasons. `user_id` is None for a guest."""
    season = get_live_seasons().only("title", "starts_at", "ends_at").first()
    if season is None:
        return None
    entries = ContestEntry.objects.filter(season=season, user_id=user_id)
    return {**build_season_reference(season), "has_entered": bool(user_id) and entries.exists()}


def build_season_reference(season: ContestSeason) -> SeasonReference:
    return {
        "id": season.id,
        "title": season.title,
        "starts_at": season.starts_at,
        "ends_at": season.ends_at,
    }


def build_contest_reward(pledge: ContestPledge) -> ContestReward:
    return {
        "id": pledge.id,
        "reward": pledge.reward,
        "venue": build_venue_reference(pledge.business),
    }


def build_contest_result(entry: ContestEntry) -> ContestResult:
    return {
        "answers": entry.answers,
        "is_all_correct": entry.is_all_correct,
        "voucher": build_voucher_detail(entry.voucher) if entry.voucher else None,
    }


def _get_result(season: ContestSeason, user_id: str | None) -> ContestResult | None:
    if user_id is None:
        return None
    entry = season.entries.filter(user_id=user_id).select_related("voucher__business").first()
    return build_contest_result(entry) if entry else None


def _build_live_season(season: ContestSeason, user_id: str | None) -> LiveSeason:
    return {
        **build_season_reference(season),
        "questions_version": season.questions_version,
        "description": season.description,
        "rules": season.rules,
        "questions": [
            {"text": question["text"], "options": question["options"]}
            for question in season.questions
        ],
        "rewards": [build_contest_reward(pledge) for pledge in get_awardable_pledges(season)],
        "result": _get_result(season, user_id),
    }


def _build_ended_season(season: ContestSeason, user_id: str | None) -> EndedSeason:
    return {
        **build_season_reference(season),
        "questions": season.questions,
        "result": _get_result(season, user_id),
    }
