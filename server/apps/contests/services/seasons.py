"""The editor's writes to seasons."""

from datetime import datetime
from typing import TypedDict, Unpack

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.contests.models import QUESTION_COUNT, ContestSeason
from apps.contests.schemas import Question
from apps.contests.selectors import get_published_seasons, get_season_phase
from apps.contests.services.schedule import announce_started_seasons


class SeasonFields(TypedDict):
    title: str
    description: str
    rules: str
    starts_at: datetime
    ends_at: datetime
    questions: list[Question]


@transaction.atomic
def create_season(*, editor: User, season_id: str, **fields: Unpack[SeasonFields]) -> ContestSeason:
    season = ContestSeason.objects.create(id=claim_id(ContestSeason, season_id), **fields)
    _record_season_decision(editor, season, "season_created")
    return season


@transaction.atomic
def update_season(
    *, editor: User, season_id: str, base_version: int, **fields: Unpack[SeasonFields]
) -> None:
    season = _lock_schedule(season_id)
    advance_version(season, base_version)
    if get_season_phase(season) == "ended":
        raise ApiError(410, "season_ended", "An ended season cannot change.")
    are_questions_changed = fields["questions"] != season.questions
    if season.entries.exists() and (are_questions_changed or fields["starts_at"] > timezone.now()):
        raise ApiError(409, "season_locked", "questions and starts_at lock at the first entry.")

    if are_questions_changed:
        season.questions_version += 1
    if fields["starts_at"] > timezone.now():
        # A live season that is postponed is announced again at its new start.
        season.is_start_announced = False
    for name, value in fields.items():
        setattr(season, name, value)
    if season.is_published:
        _check_publishable(season)
    season.save()
    _record_season_decision(editor, season, "season_updated")
    announce_started_seasons()


@transaction.atomic
def publish_season(*, editor: User, season_id: str) -> None:
    """Make the season public from `starts_at`. If that has passed, subscribers are told now."""
    season = _lock_schedule(season_id)
    if season.is_published:
        return
    _check_publishable(season)
    season.is_published = True
    season.save(update_fields=["is_published"])
    _record_season_decision(editor, season, "season_published")
    announce_started_seasons()


@transaction.atomic
def end_season(*, editor: User, season_id: str) -> None:
    season = _lock_schedule(season_id)
    if get_season_phase(season) != "live":
        raise ApiError(409, "season_not_live", "Only a live season can be ended early.")
    season.ends_at = timezone.now()
    season.save(update_fields=["ends_at"])
    _record_season_decision(editor, season, "season_ended")


@transaction.atomic
def delete_season(*, editor: User, season_id: str) -> None:
    season = _lock_schedule(season_id)
    if season.entries.exists():
        raise ApiError(409, "season_has_entries", "A season with entries cannot be deleted.")
    _record_season_decision(editor, season, "season_deleted")
    season.delete()


def _lock_schedule(season_id: str) -> ContestSeason:
    """Lock every season, so that concurrent overlap checks run in turn, and return one."""
    list(ContestSeason.objects.select_for_update().order_by("id").values_list("id"))
    return get_object_or_404(ContestSeason, id=season_id)


def _check_publishable(season: ContestSeason) -> None:
    if len(season.questions) != QUESTION_COUNT:
        raise ApiError(409, "season_needs_questions", f"{QUESTION_COUNT} questions are required.")
    if not season.pledges.filter(is_withdrawn=False).exists():
        raise ApiError(409, "season_needs_reward", "At least one pledge is required.")
    if season.ends_at <= timezone.now():
        raise ApiError(409, "season_end_in_past", "ends_at must be in the future.")
    overlapping_season = (
        get_published_seasons()
        .filter(starts_at__lt=season.ends_at, ends_at__gt=season.starts_at)
        .exclude(id=season.id)
        .first()
    )
    if overlapping_season:
        raise ApiError(
            409,
            "season_overlaps",
            f"The dates overlap those of season {overlapping_season.id}.",
            title=overlapping_season.title,
        )


def _record_season_decision(editor: User, season: ContestSeason, action: str) -> None:
    record_decision(editor=editor, action=action, subject_id=season.id, subject_label=season.title)
