from django.db import models

from apps.common.models import VersionedModel


class PinList(VersionedModel):
    """The editors' pins for the week that starts on the Monday `week_start`."""

    week_start = models.DateField(unique=True)
    # Ordered objects with `target_type` and `target_id`.
    pins = models.JSONField(default=list)
    is_announced = models.BooleanField(default=False)
