"""Reports, blocks and the editor's decisions."""

from typing import Literal

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.common.errors import ApiError
from apps.common.report_limit import consume_report_limit
from apps.reviews.models import QUEUED_STATUSES, Block, Review, ReviewStatus
from apps.reviews.notifications import notify_decision
from apps.reviews.ratings import lock_target, update_rating
from apps.reviews.targets import get_review_target


@transaction.atomic
def report_review(*, user: User, review_id: str, reason: str) -> None:
    """Hide the review until an editor decides. A repeat, or a decided review, changes nothing."""
    review = Review.objects.select_for_update().get(id=review_id)
    if review.user_id == user.id:
        raise ApiError(400, "own_review_report", f"Review {review_id} is the user's own.")
    is_reportable = review.status in (ReviewStatus.VISIBLE, ReviewStatus.HIDDEN)
    if not is_reportable or review.reports.filter(user=user).exists():
        return
    consume_report_limit(user.id)
    review.reports.create(user=user, reason=reason)
    review.status = ReviewStatus.HIDDEN
    review.queued_at = review.queued_at or timezone.now()
    review.save(update_fields=["status", "queued_at"])


@transaction.atomic
def decide_review(
    *,
    editor: User,
    review_id: str,
    base_version: int,
    decision: Literal["keep", "remove"],
    note: str = "",
) -> None:
    """`base_version` is the version that `editor` read, so a later edit is not decided unseen."""
    target = get_review_target(Review.objects.get(id=review_id))
    lock_target(target)
    review = target.reviews.select_for_update().get(id=review_id)
    if review.status not in QUEUED_STATUSES:
        raise ApiError(409, "review_already_decided", f"Review {review_id} is not in the queue.")
    if review.version != base_version:
        raise ApiError(
            409, "review_changed", f"base_version is {base_version}, not {review.version}."
        )
    review.status = ReviewStatus.APPROVED if decision == "keep" else ReviewStatus.REMOVED
    review.queued_at = None
    review.save(update_fields=["status", "queued_at"])
    review.reports.all().delete()
    update_rating(target)

    action = "review_kept" if decision == "keep" else "review_removed"
    record_decision(
        editor=editor, action=action, subject_id=review.id, subject_label=target.name, note=note
    )
    notify_decision(review, action=action, note=note)


def block_member(*, user: User, member_id: str) -> None:
    if member_id == user.id:
        raise ApiError(400, "own_account_block", "member_id is the user's own ID.")
    Block.objects.get_or_create(user=user, blocked_user=User.objects.get(id=member_id))


def unblock_member(*, user: User, member_id: str) -> None:
    user.blocks.filter(blocked_user_id=member_id).delete()
