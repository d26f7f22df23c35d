from django.db import transaction
from django.db.models import Max, Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.common.errors import ApiError
from apps.contests.email_hashes import hash_email
from apps.contests.models import ContestEntry, ContestPledge, ContestSeason
from apps.contests.selectors import get_awardable_pledges, get_published_seasons
from apps.vouchers.models import VoucherSource
from apps.vouchers.services import issue_voucher, send_passport_change


@transaction.atomic
def submit_entry(
    *, user: User, season_id: str, questions_version: int, answers: list[int]
) -> ContestEntry:
    """Grade and store the member's only entry. Five correct answers earn a voucher."""
    started_seasons = get_published_seasons().filter(starts_at__lte=timezone.now())
    season = get_object_or_404(started_seasons.select_for_update(), id=season_id)
    email_hash = hash_email(email=user.email, season_id=season.id)
    _check_eligibility(season, user, email_hash)
    _check_answers(season, questions_version, answers)

    entry = ContestEntry(
        season=season,
        user=user,
        email_hash=email_hash,
        answers=answers,
        is_all_correct=answers == [question["correct_index"] for question in season.questions],
    )
    if entry.is_all_correct:
        entry.pledge = _advance_pledge_rotation(season)
        entry.voucher = issue_voucher(
            user=user,
            business_id=entry.pledge.business_id,
            reward=entry.pledge.reward,
            source=VoucherSource.CONTEST,
        )
        send_passport_change(user.id)
    entry.save()
    return entry


def _check_eligibility(season: ContestSeason, user: User, email_hash: str) -> None:
    if timezone.now() > season.ends_at:
        raise ApiError(410, "season_ended", "The season accepts no entry after ends_at.")
    if user.is_admin:
        raise ApiError(403, "editor_cannot_enter", "An editor cannot enter the contest.")
    if season.entries.filter(Q(user=user) | Q(email_hash=email_hash)).exists():
        raise ApiError(409, "already_entered", "This account or address has an entry.")


def _check_answers(season: ContestSeason, questions_version: int, answers: list[int]) -> None:
    if questions_version != season.questions_version:
        raise ApiError(409, "questions_changed", "questions_version is not the current version.")
    for question, option_index in zip(season.questions, answers, strict=True):
        if option_index >= len(question["options"]):
            raise ApiError(400, "invalid_answer", f"Option index {option_index} is out of range.")


def _advance_pledge_rotation(season: ContestSeason) -> ContestPledge:
    """Return the pledge that has waited longest for a winner, and move it to the back."""
    pledge = min(get_awardable_pledges(season), key=lambda pledge: pledge.last_winner_number)
    winner_count = season.pledges.aggregate(count=Max("last_winner_number"))["count"]
    pledge.last_winner_number = winner_count + 1
    pledge.save(update_fields=["last_winner_number"])
    return pledge
