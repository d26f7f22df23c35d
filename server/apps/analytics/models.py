from django.db import models


class TapMetric(models.TextChoices):
    PROFILE_VIEW = "profile_view"
    MENU_OPEN = "menu_open"
    DIRECTIONS = "directions"
    CALL = "call"
    ASK = "ask"


class TapStat(models.Model):
    """How many devices made a `metric` tap for `business` on the city date `date`."""

    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="tap_stats", db_index=False
    )
    date = models.DateField()
    metric = models.CharField(max_length=16, choices=TapMetric)
    count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("business", "date", "metric"), name="tap_stat_unique"),
        )


class CountedTap(models.Model):
    """Deduplicates taps. Each key is a keyed hash of a client and one `TapStat`'s identity."""

    device_key = models.CharField(primary_key=True, max_length=64)
    address_key = models.CharField(max_length=64, db_index=True)
    date = models.DateField(db_index=True)
