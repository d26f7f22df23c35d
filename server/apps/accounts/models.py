from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models

from apps.common.localization import Language
from apps.common.models import BaseModel


class Role(models.TextChoices):
    """The city-wide role. Roles in a business are memberships of that business."""

    MEMBER = "member"
    ADMIN = "admin"


class User(BaseModel, AbstractBaseUser):
    password = None  # type: ignore[assignment]
    last_login = None

    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=60, blank=True)
    role = models.CharField(max_length=10, choices=Role, default=Role.MEMBER)
    language = models.CharField(max_length=2, choices=Language, default=Language.TURKISH)
    interests = models.JSONField(default=list)
    # Each consent is the time at which it was given, or null without consent.
    notify_email_consent_at = models.DateTimeField(null=True)
    weekly_digest_consent_at = models.DateTimeField(null=True)
    contest_notify_consent_at = models.DateTimeField(null=True)

    USERNAME_FIELD = "email"

    class Meta:
        # A broadcast pages through its subscribers by ID while it holds SQLite's write lock.
        indexes = [
            models.Index(
                fields=["id"],
                condition=models.Q(weekly_digest_consent_at__isnull=False),
                name="weekly_digest_subscribers",
            ),
            models.Index(
                fields=["id"],
                condition=models.Q(contest_notify_consent_at__isnull=False),
                name="contest_subscribers",
            ),
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN


class SignInCode(models.Model):
    """The newest code sent to an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)


class Session(BaseModel):
    """One signed-in device. Its tokens stop working when the row is deleted."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    refresh_generation = models.PositiveIntegerField(default=0)
    refreshed_at = models.DateTimeField(auto_now_add=True)


class IdempotencyRecord(models.Model):
    """The successful response to a write, replayed when its Idempotency-Key comes again."""

    user = models.ForeignKey(User, models.CASCADE, related_name="+", db_index=False)
    key = models.CharField(max_length=64)
    request_line = models.TextField()
    status = models.PositiveSmallIntegerField()
    body = models.BinaryField()
    created_at = models.DateTimeField(auto_now_add=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "key"], name="unique_idempotency_key")
        ]
