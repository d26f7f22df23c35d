from django.db import models

from apps.accounts.models import User
from apps.common.models import BaseModel


class Topic(models.TextChoices):
    """Decides which consent the email needs. Service email needs none."""

    SERVICE = "service"
    NOTIFY_EMAIL = "notify_email"
    WEEKLY_DIGEST = "weekly_digest"
    CONTEST_NOTIFY = "contest_notify"


class Message(BaseModel):
    """The content that one or many members' notifications share."""

    kind = models.CharField(max_length=40)
    topic = models.CharField(max_length=20, choices=Topic)
    title = models.JSONField()
    body = models.JSONField()
    link = models.CharField(max_length=200)
    # Not a foreign key: a message must not keep a replaced or removed photo stored.
    image_id = models.CharField(max_length=16, blank=True)
    deduplication_key = models.CharField(max_length=200, unique=True)


class Notification(BaseModel):
    """An entry in a member's inbox."""

    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    message = models.ForeignKey(Message, models.CASCADE, db_index=False)
    read_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["message", "user"], name="unique_notification")
        ]
        indexes = [models.Index(fields=["user", "-created_at"])]


class PendingBroadcast(models.Model):
    """A message that has reached its audience up to `last_user_id`."""

    message = models.OneToOneField(Message, models.CASCADE, primary_key=True)
    audience_function = models.CharField(max_length=200)
    audience_arguments = models.JSONField()
    last_user_id = models.CharField(max_length=16, blank=True)
