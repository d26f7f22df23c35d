from django.db import transaction
from django.utils import timezone

from apps.businesses.models import Business
from apps.reviews.models import RATED_STATUSES
from apps.reviews.notifications import notify_reply


@transaction.atomic
def save_reply(*, business: Business, review_id: str, text: str) -> None:
    """Set the review's one reply. Its author is notified of the first reply only."""
    review = business.reviews.select_for_update().get(id=review_id, status__in=RATED_STATUSES)
    review.reply_text = text
    review.replied_at = review.replied_at or timezone.now()
    review.save(update_fields=["reply_text", "replied_at"])
    notify_reply(review)


def delete_reply(*, business: Business, review_id: str) -> None:
    review = business.reviews.get(id=review_id)
    review.reply_text = ""
    review.replied_at = None
    review.save(update_fields=["reply_text", "replied_at"])
