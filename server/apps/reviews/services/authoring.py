"""A member's writes to their own reviews."""

from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.common.errors import ApiError
from apps.reviews.models import (
    PUBLIC_STATUSES,
    QUEUED_STATUSES,
    Review,
    ReviewPhoto,
    ReviewStatus,
)
from apps.reviews.notifications import notify_new_review
from apps.reviews.ratings import lock_target, update_rating
from apps.reviews.targets import ReviewTarget, is_team_member
from apps.uploads.models import Upload
from apps.uploads.services import check_attachable_uploads, delete_unattached_uploads

STATUS_AFTER_EDIT: dict[str, ReviewStatus] = {
    ReviewStatus.VISIBLE: ReviewStatus.VISIBLE,
    ReviewStatus.APPROVED: ReviewStatus.VISIBLE,
    ReviewStatus.HIDDEN: ReviewStatus.HIDDEN,
    ReviewStatus.REMOVED: ReviewStatus.RESUBMITTED,
    ReviewStatus.RESUBMITTED: ReviewStatus.RESUBMITTED,
    ReviewStatus.WITHDRAWN: ReviewStatus.RESUBMITTED,
}


@transaction.atomic
def save_review(
    *, user: User, target: ReviewTarget, stars: int, text: str, photo_ids: Sequence[str]
) -> Review:
    """Create the review of `target` by `user`, or replace its content."""
    if is_team_member(target, user.id):
        raise ApiError(403, "own_venue_review", f"The user is in the team of venue {target.id}.")
    lock_target(target)
    review = target.reviews.select_for_update().filter(user=user).first()
    attached_ids = _get_photo_ids(review) if review else []
    check_attachable_uploads(user=user, upload_ids=photo_ids, attached_ids=attached_ids)
    has_new_photos = attached_ids != list(photo_ids)
    if review is None:
        review = target.reviews.create(user=user, stars=stars, text=text)
        if isinstance(target, Business):
            notify_new_review(target, review)
    elif (
        has_new_photos
        or (review.stars, review.text) != (stars, text)
        or review.status == ReviewStatus.WITHDRAWN
    ):
        _apply_edit(review, stars=stars, text=text)
    if has_new_photos:
        _replace_photos(review, photo_ids)
    update_rating(target)
    return review


@transaction.atomic
def delete_review(*, user: User, target: ReviewTarget) -> None:
    lock_target(target)
    review = target.reviews.select_for_update().filter(user=user).first()
    if review is None:
        return
    _replace_photos(review, [])
    if review.status in PUBLIC_STATUSES:
        review.delete()
    else:
        review.status = ReviewStatus.WITHDRAWN
        review.text = review.reply_text = ""
        review.queued_at = review.replied_at = None
        review.save()
    update_rating(target)


def _apply_edit(review: Review, *, stars: int, text: str) -> None:
    review.stars = stars
    review.text = text
    review.edited_at = timezone.now()
    review.version += 1
    review.status = STATUS_AFTER_EDIT[review.status]
    if review.status in QUEUED_STATUSES and review.queued_at is None:
        review.queued_at = review.edited_at
    review.save()


def _get_photo_ids(review: Review) -> list[str]:
    return list(review.photos.values_list("upload_id", flat=True))


def _replace_photos(review: Review, photo_ids: Sequence[str]) -> None:
    detached_ids = set(_get_photo_ids(review)) - set(photo_ids)
    review.photos.all().delete()
    ReviewPhoto.objects.bulk_create(
        ReviewPhoto(review=review, upload_id=photo_id, position=position)
        for position, photo_id in enumerate(photo_ids)
    )
    if detached_ids:
        delete_unattached_uploads(Upload.objects.filter(id__in=detached_ids))
