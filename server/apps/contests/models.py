from django.conf import settings
from django.db import models
from django.db.models import F, Q

from apps.common.models import BaseModel, VersionedModel
from apps.vouchers.models import REWARD_MAX_LENGTH

QUESTION_COUNT = 5
TITLE_MAX_LENGTH = 80
DESCRIPTION_MAX_LENGTH = 500
RULES_MAX_LENGTH = 4000


class ContestSeason(VersionedModel):
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    description = models.CharField(max_length=DESCRIPTION_MAX_LENGTH, blank=True)
    # Terms that the editor adds to the fixed rules shown by the app.
    rules = models.TextField(blank=True)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    # A list of `schemas.Question`.
    questions = models.JSONField(default=list)
    # Advances when `questions` changes, so that an entry is never graded against other questions.
    questions_version = models.PositiveIntegerField(default=1)
    is_published = models.BooleanField(default=False)
    is_start_announced = models.BooleanField(default=False)
    is_finalized = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(ends_at__gt=F("starts_at")), name="contest_season_ends_after_start"
            )
        ]


class ContestPledge(BaseModel):
    """A reward that a business gives to its share of a season's winners."""

    season = models.ForeignKey(ContestSeason, on_delete=models.CASCADE, related_name="pledges")
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="contest_pledges"
    )
    reward = models.CharField(max_length=REWARD_MAX_LENGTH)
    is_withdrawn = models.BooleanField(default=False)
    # The season-wide number of the last winner who got this reward; 0 before the first.
    last_winner_number = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["season", "business"],
                condition=Q(is_withdrawn=False),
                name="one_open_pledge_per_season_and_business",
            )
        ]


class ContestEntry(BaseModel):
    season = models.ForeignKey(ContestSeason, on_delete=models.CASCADE, related_name="entries")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        null=True,
        on_delete=models.SET_NULL,
        related_name="contest_entries",
    )
    # A keyed hash of the normalised address. It outlives the account until the season ends.
    email_hash = models.CharField(max_length=64, blank=True)
    answers = models.JSONField()
    is_all_correct = models.BooleanField()
    pledge = models.ForeignKey(
        ContestPledge, null=True, on_delete=models.SET_NULL, related_name="entries"
    )
    voucher = models.OneToOneField(
        "vouchers.Voucher", null=True, on_delete=models.SET_NULL, related_name="+"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["season", "user"], name="one_contest_entry_per_member"),
            models.UniqueConstraint(
                fields=["season", "email_hash"],
                condition=~Q(email_hash=""),
                name="one_contest_entry_per_address",
            ),
        ]
