"""The sponsors' and the editors' view of seasons."""

from collections import defaultdict

from django.db.models import Count, Q, QuerySet
from django.utils import timezone

from apps.businesses.models import Business
from apps.businesses.selectors import build_venue_reference
from apps.contests.models import ContestPledge, ContestSeason
from apps.contests.schemas import AdminSeason, PledgeDetail, PledgeSeason, PledgeSeasonList
from apps.contests.selectors import build_contest_reward, build_season_reference, get_season_phase

PledgesBySeasonId = defaultdict[str, list[PledgeDetail]]

LISTED_SEASON_COUNT = 50


def get_pledge_season_list(business: Business) -> PledgeSeasonList:
    """List the seasons that accept pledges and those that `business` sponsored, newest first."""
    pledges = _group_pledges(business.contest_pledges.all())
    seasons = ContestSeason.objects.filter(
        Q(ends_at__gte=timezone.now()) | Q(is_published=True, id__in=list(pledges))
    ).order_by("-starts_at")[:LISTED_SEASON_COUNT]
    return {
        "venue": build_venue_reference(business),
        "is_listed": business.is_listed,
        "seasons": [_build_pledge_season(season, pledges) for season in seasons],
    }


def get_admin_seasons() -> list[AdminSeason]:
    seasons = ContestSeason.objects.annotate(
        entry_count=Count("entries"),
        winner_count=Count("entries", filter=Q(entries__is_all_correct=True)),
    ).order_by("-starts_at")[:LISTED_SEASON_COUNT]
    pledges = _group_pledges(ContestPledge.objects.filter(season__in=list(seasons)))
    return [
        {
            **_build_pledge_season(season, pledges),
            "version": season.version,
            "description": season.description,
            "rules": season.rules,
            "questions": season.questions,
            "entry_count": season.entry_count,
            "winner_count": season.winner_count,
        }
        for season in seasons
    ]


def get_answer_counts(season: ContestSeason) -> list[list[int]]:
    answer_counts = [[0] * len(question["options"]) for question in season.questions]
    for answers, entry_count in season.entries.values_list("answers").annotate(Count("id")):
        for question_index, option_index in enumerate(answers):
            answer_counts[question_index][option_index] += entry_count
    return answer_counts


def _build_pledge_season(season: ContestSeason, pledges: PledgesBySeasonId) -> PledgeSeason:
    return {
        **build_season_reference(season),
        "phase": get_season_phase(season),
        "pledges": pledges[season.id],
    }


def _group_pledges(pledges: QuerySet[ContestPledge]) -> PledgesBySeasonId:
    """A pledge that was withdrawn before any winner got it is omitted."""
    counted_pledges = pledges.select_related("business").annotate(
        issued_count=Count("entries"), collected_count=Count("entries__voucher__collected_at")
    )
    pledges_by_season_id: PledgesBySeasonId = defaultdict(list)
    for pledge in counted_pledges.order_by("created_at"):
        if pledge.issued_count or not pledge.is_withdrawn:
            pledges_by_season_id[pledge.season_id].append(
                {
                    **build_contest_reward(pledge),
                    "is_withdrawn": pledge.is_withdrawn,
                    "issued_count": pledge.issued_count,
                    "collected_count": pledge.collected_count,
                }
            )
    return pledges_by_season_id
