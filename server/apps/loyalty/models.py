from django.conf import settings
from django.db import models
from django.db.models import F, Q

from apps.common.models import BaseModel, VersionedModel
from apps.loyalty.member_codes import MEMBER_NUMBER_LENGTH
from apps.vouchers.models import REWARD_MAX_LENGTH

MIN_STAMPS_NEEDED = 3
MAX_STAMPS_NEEDED = 20
PROGRAM_NAME_MAX_LENGTH = 40


class MemberCredential(models.Model):
    """The inputs of a member's rotating code. Its row lock serialises writes to their cards."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL,
        primary_key=True,
        on_delete=models.CASCADE,
        related_name="member_credential",
    )
    member_number = models.CharField(max_length=MEMBER_NUMBER_LENGTH, unique=True)
    secret = models.CharField(max_length=32)
    # Maps each recently used time step to the ID of the business that used it first.
    business_id_by_step = models.JSONField(default=dict)
    # Advances each time the lock is taken, so an equal value means that no card has changed.
    revision = models.PositiveIntegerField(default=0)


class ProgramStatus(models.TextChoices):
    ACTIVE = "active"
    PAUSED = "paused"
    ARCHIVED = "archived"


class StampProgram(VersionedModel):
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="stamp_programs"
    )
    name = models.CharField(max_length=PROGRAM_NAME_MAX_LENGTH)
    reward = models.CharField(max_length=REWARD_MAX_LENGTH)
    stamps_needed = models.PositiveSmallIntegerField()
    status = models.CharField(
        max_length=8, choices=ProgramStatus.choices, default=ProgramStatus.ACTIVE
    )
    # The owner's choice of the program that stays active when the plan falls back to free.
    is_primary = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(stamps_needed__range=(MIN_STAMPS_NEEDED, MAX_STAMPS_NEEDED)),
                name="stamp_program_stamps_needed_in_range",
            ),
            models.UniqueConstraint(
                fields=["business"],
                condition=Q(is_primary=True),
                name="one_primary_stamp_program_per_business",
            ),
        ]


class CardStatus(models.TextChoices):
    ACTIVE = "active"
    FULL = "full"
    REDEEMED = "redeemed"


class StampCard(BaseModel):
    """A member's progress in a program, with the terms that applied when the card started."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="stamp_cards"
    )
    program = models.ForeignKey(StampProgram, on_delete=models.CASCADE, related_name="cards")
    reward = models.CharField(max_length=REWARD_MAX_LENGTH)
    stamps_needed = models.PositiveSmallIntegerField()
    stamp_count = models.PositiveSmallIntegerField(default=0)
    # Stamps on the member's redeemed cards of this program, so a scan needs no aggregate query.
    previous_stamp_count = models.PositiveIntegerField(default=0)
    status = models.CharField(max_length=8, choices=CardStatus.choices, default=CardStatus.ACTIVE)
    last_stamped_at = models.DateTimeField(null=True)
    voucher = models.OneToOneField(
        "vouchers.Voucher", null=True, on_delete=models.RESTRICT, related_name="+"
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "program"],
                condition=~Q(status=CardStatus.REDEEMED),
                name="one_open_stamp_card_per_member_and_program",
            ),
            models.CheckConstraint(
                condition=Q(stamp_count__lte=F("stamps_needed")),
                name="stamp_card_count_within_stamps_needed",
            ),
        ]


class StampEventKind(models.TextChoices):
    STAMP = "stamp"
    UNDO = "undo"
    REDEMPTION = "redemption"


class StampEvent(BaseModel):
    """One entry in a card's history. `business` and `user` are denormalised for indexed reads."""

    card = models.ForeignKey(StampCard, on_delete=models.CASCADE, related_name="events")
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="stamp_events", db_index=False
    )
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        null=True,
        on_delete=models.SET_NULL,
        related_name="stamp_events",
        db_index=False,
    )
    staff = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    kind = models.CharField(max_length=10, choices=StampEventKind.choices)
    is_undone = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["business", "created_at"]),
            models.Index(fields=["user", "created_at"]),
        ]
