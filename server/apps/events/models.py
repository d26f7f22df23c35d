from django.db import models

from apps.common.models import VersionedModel


class EventType(models.TextChoices):
    CONCERT = "concert"
    FESTIVAL = "festival"
    EXHIBITION = "exhibition"
    WORKSHOP = "workshop"


class Event(VersionedModel):
    """An event of a business, or a city event if `business` is null."""

    business = models.ForeignKey(
        "businesses.Business",
        null=True,
        blank=True,
        on_delete=models.CASCADE,
        related_name="events",
    )
    title = models.CharField(max_length=100)
    description = models.TextField(blank=True)
    type = models.CharField(max_length=16, choices=EventType)
    starts_at = models.DateTimeField()
    # Exclusive: an all-day event ends at the city midnight after its last day.
    ends_at = models.DateTimeField()
    is_all_day = models.BooleanField(default=False)
    venue_name = models.CharField(max_length=80)
    address = models.CharField(max_length=200, blank=True)
    lat = models.FloatField()
    lng = models.FloatField()
    photo = models.ForeignKey(
        "uploads.Upload", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    is_cancelled = models.BooleanField(default=False)

    class Meta:
        indexes = (
            models.Index(fields=("starts_at", "ends_at"), name="event_starts_at"),
            models.Index(fields=("ends_at",), name="event_ends_at"),
        )
        constraints = (
            models.CheckConstraint(
                condition=models.Q(ends_at__gt=models.F("starts_at")), name="event_period_positive"
            ),
        )

    def __str__(self) -> str:
        return self.title
