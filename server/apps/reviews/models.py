from django.conf import settings
from django.db import models
from django.db.models import F, Q

from apps.common.models import BaseModel, VersionedModel

MIN_STARS = 1
MAX_STARS = 5
MAX_TEXT_LENGTH = 1000
MAX_PHOTO_COUNT = 4


class ReviewStatus(models.TextChoices):
    VISIBLE = "visible"
    # Hidden by a report until an editor decides. It still counts in the rating.
    HIDDEN = "hidden"
    # Kept by an editor: reports have no effect until the author edits it.
    APPROVED = "approved"
    REMOVED = "removed"
    # Written again after a removal or a withdrawal. Hidden and unrated until an editor decides.
    RESUBMITTED = "resubmitted"
    # Deleted by its author while not public. The empty row sends a repost to the editor's queue.
    WITHDRAWN = "withdrawn"


PUBLIC_STATUSES = (ReviewStatus.VISIBLE, ReviewStatus.APPROVED)
RATED_STATUSES = (*PUBLIC_STATUSES, ReviewStatus.HIDDEN)
QUEUED_STATUSES = (ReviewStatus.HIDDEN, ReviewStatus.RESUBMITTED)


class ReviewReportReason(models.TextChoices):
    OFFENSIVE = "offensive"
    SPAM = "spam"
    FAKE = "fake"
    PERSONAL_DATA = "personal_data"
    OTHER = "other"


class Review(VersionedModel):
    """A member's review of `business` or of `place`. `version` counts the author's edits."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="reviews", db_index=False
    )
    business = models.ForeignKey(
        "businesses.Business",
        null=True,
        on_delete=models.CASCADE,
        related_name="reviews",
        db_index=False,
    )
    place = models.ForeignKey(
        "places.Place", null=True, on_delete=models.CASCADE, related_name="reviews", db_index=False
    )
    stars = models.PositiveSmallIntegerField()
    text = models.TextField(blank=True)
    status = models.CharField(max_length=16, choices=ReviewStatus, default=ReviewStatus.VISIBLE)
    edited_at = models.DateTimeField(null=True)
    # When the review entered the editor's queue. Null unless `status` is in `QUEUED_STATUSES`.
    queued_at = models.DateTimeField(null=True)
    reply_text = models.TextField(blank=True)
    replied_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("user", "business"), name="review_unique_per_venue"),
            models.UniqueConstraint(fields=("user", "place"), name="review_unique_per_place"),
            models.CheckConstraint(
                condition=Q(business=None, place__isnull=False)
                | Q(business__isnull=False, place=None),
                name="review_has_one_target",
            ),
            models.CheckConstraint(
                condition=Q(stars__range=(MIN_STARS, MAX_STARS)), name="review_stars_in_range"
            ),
        )
        indexes = (
            # With `status` and `stars`, a rating is computed from the index alone.
            models.Index(
                fields=("business", "-created_at", "id", "status", "stars"),
                name="review_venue_order",
            ),
            models.Index(
                fields=("place", "-created_at", "id", "status", "stars"), name="review_place_order"
            ),
            models.Index(
                fields=("queued_at", "id"),
                condition=Q(queued_at__isnull=False),
                name="review_queue_order",
            ),
        )


class ReviewPhoto(BaseModel):
    review = models.ForeignKey(Review, on_delete=models.CASCADE, related_name="photos")
    upload = models.ForeignKey("uploads.Upload", on_delete=models.CASCADE, related_name="+")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("position",)
        constraints = (
            models.UniqueConstraint(fields=("review", "upload"), name="review_photo_unique"),
        )


class ReviewReport(BaseModel):
    """A report that awaits a decision. The decision deletes it."""

    review = models.ForeignKey(Review, on_delete=models.CASCADE, related_name="reports")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        null=True,
        on_delete=models.SET_NULL,
        related_name="review_reports",
    )
    reason = models.CharField(max_length=16, choices=ReviewReportReason)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("review", "user"), name="review_report_unique"),
        )


class Block(BaseModel):
    """Hides the reviews of `blocked_user` from `user`."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="blocks"
    )
    blocked_user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("user", "blocked_user"), name="block_unique"),
            models.CheckConstraint(condition=~Q(user=F("blocked_user")), name="block_not_self"),
        )
