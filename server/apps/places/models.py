from django.db import models

from apps.common.models import BaseModel, VersionedModel
from apps.common.opening_hours import build_empty_opening_hours


class PlaceKind(models.TextChoices):
    MUSEUM = "museum"
    PARK = "park"
    HISTORIC = "historic"


class Place(VersionedModel):
    name = models.CharField(max_length=80)
    sort_key = models.TextField(db_index=True)
    kind = models.CharField(max_length=16, choices=PlaceKind)
    description = models.TextField(blank=True)
    visit_info = models.TextField(blank=True)
    district = models.CharField(max_length=60, blank=True)
    address = models.CharField(max_length=200, blank=True)
    lat = models.FloatField()
    lng = models.FloatField()
    opening_hours = models.JSONField(default=build_empty_opening_hours)
    # The first gallery photo, denormalised so that lists need no join.
    cover = models.ForeignKey(
        "uploads.Upload", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    rating_average = models.FloatField(null=True, blank=True)
    rating_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return self.name


class PlacePhoto(BaseModel):
    place = models.ForeignKey(Place, on_delete=models.CASCADE, related_name="photos")
    upload = models.ForeignKey("uploads.Upload", on_delete=models.CASCADE, related_name="+")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("position",)
        constraints = (
            models.UniqueConstraint(fields=("place", "upload"), name="place_photo_unique"),
        )
