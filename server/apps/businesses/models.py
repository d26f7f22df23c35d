from django.conf import settings
from django.db import models

from apps.common.models import BaseModel, VersionedModel
from apps.common.opening_hours import build_empty_opening_hours


class BusinessCategory(models.TextChoices):
    CAFE = "cafe"
    RESTAURANT = "restaurant"
    BAKERY = "bakery"
    FAST_FOOD = "fast_food"
    BAR = "bar"
    SHOP = "shop"
    BEAUTY = "beauty"
    CULTURE = "culture"
    SPORT = "sport"
    SERVICES = "services"


class BusinessStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class Plan(models.TextChoices):
    FREE = "free"
    TRIAL = "trial"
    PAID = "paid"


class Role(models.TextChoices):
    """Team roles, declared from the lowest privilege to the highest."""

    CASHIER = "cashier"
    STAFF = "staff"
    OWNER = "owner"


def get_roles_from(minimum_role: Role) -> list[str]:
    """Return `minimum_role` and every role with a higher privilege."""
    return Role.values[Role.values.index(minimum_role) :]


class Business(VersionedModel):
    """A business and its public venue profile. `version` counts profile edits only."""

    name = models.CharField(max_length=80)
    sort_key = models.TextField()
    category = models.CharField(max_length=16, choices=BusinessCategory)
    description = models.TextField(blank=True)
    district = models.CharField(max_length=60, blank=True)
    address = models.CharField(max_length=200)
    # Folded name, district and address, with a space before every word for prefix matching.
    search_text = models.TextField()
    lat = models.FloatField()
    lng = models.FloatField()
    phone = models.CharField(max_length=16, blank=True)
    messaging_number = models.CharField(max_length=16, blank=True)
    opening_hours = models.JSONField(default=build_empty_opening_hours)
    # The first gallery photo, denormalised so that venue lists need no join.
    cover = models.ForeignKey(
        "uploads.Upload", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    meal_helper_on = models.BooleanField(default=False)
    rating_average = models.FloatField(null=True, blank=True)
    rating_count = models.PositiveIntegerField(default=0)

    status = models.CharField(max_length=16, choices=BusinessStatus, default=BusinessStatus.PENDING)
    status_reason = models.TextField(blank=True)

    # The last plan that billing applied. It lags behind an expiry: read `get_effective_plan`.
    plan = models.CharField(max_length=8, choices=Plan, default=Plan.FREE)
    trial_ends_at = models.DateTimeField(null=True, blank=True)
    paid_until = models.DateField(null=True, blank=True)
    expiry_warning_sent = models.BooleanField(default=False)

    class Meta:
        verbose_name_plural = "businesses"
        indexes = (
            models.Index(fields=("status", "lat", "lng"), name="business_status_position"),
            models.Index(fields=("status", "sort_key"), name="business_status_sort_key"),
        )

    def __str__(self) -> str:
        return self.name

    @property
    def is_listed(self) -> bool:
        return self.status == BusinessStatus.APPROVED


class BusinessPhoto(BaseModel):
    business = models.ForeignKey(Business, on_delete=models.CASCADE, related_name="photos")
    upload = models.ForeignKey("uploads.Upload", on_delete=models.CASCADE, related_name="+")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("position",)
        constraints = (
            models.UniqueConstraint(fields=("business", "upload"), name="business_photo_unique"),
        )


class Membership(BaseModel):
    business = models.ForeignKey(Business, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="memberships"
    )
    role = models.CharField(max_length=8, choices=Role)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("business", "user"), name="membership_unique"),
        )


class Invitation(BaseModel):
    """An offer of `role` to whoever signs in with `email`. Deleted when it is answered."""

    business = models.ForeignKey(Business, on_delete=models.CASCADE, related_name="invitations")
    email = models.EmailField(db_index=True)
    role = models.CharField(max_length=8, choices=Role)
    expires_at = models.DateTimeField()
    # The team did not type this address, so it may not read it.
    is_sent_by_editor = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("business", "email"), name="invitation_unique"),
        )
