from django.db import models
from django.utils import timezone

from apps.common.codes import ID_LENGTH, generate_id


class BaseModel(models.Model):
    id = models.CharField(primary_key=True, max_length=ID_LENGTH, default=generate_id)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class VersionedModel(BaseModel):
    """A row that the app edits through its write queue; see `advance_version`."""

    version = models.PositiveIntegerField(default=1)

    class Meta:
        abstract = True


class RateLimitCounter(models.Model):
    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
