"""The venue or place that a review is about."""

from typing import Literal, cast

from django.db.models import Avg, Count
from django.http import Http404

from apps.businesses.models import Business
from apps.businesses.selectors import get_listed_business, has_membership
from apps.places.models import Place
from apps.reviews.models import RATED_STATUSES, Review
from apps.search_index.documents import DocumentType
from apps.search_index.services import mark_document_changed

ReviewTarget = Business | Place
ReviewTargetType = Literal["venue", "place"]


def get_public_target(target_type: str, target_id: str) -> ReviewTarget:
    """Raise a 404 if the target is unknown or not listed."""
    if target_type == "venue":
        return get_listed_business(target_id)
    if target_type == "place":
        return Place.objects.get(id=target_id)
    raise Http404("target_type must be venue or place.")


def get_review_target(review: Review) -> ReviewTarget:
    return review.business or cast(Place, review.place)


def get_target_type(target: ReviewTarget) -> ReviewTargetType:
    return "venue" if isinstance(target, Business) else "place"


def is_team_member(target: ReviewTarget, user_id: str) -> bool:
    return isinstance(target, Business) and has_membership(user_id=user_id, business_id=target.id)


def lock_target(target: ReviewTarget) -> None:
    """Serialise the writes that change the rating of `target`. Lock it before its reviews."""
    type(target).objects.select_for_update(no_key=True).values("id").get(id=target.id)


def update_rating(target: ReviewTarget) -> None:
    """Recompute the stored rating. The caller holds `lock_target`."""
    rating = target.reviews.filter(status__in=RATED_STATUSES).aggregate(
        rating_average=Avg("stars"), rating_count=Count("*")
    )
    type(target).objects.filter(id=target.id).update(**rating)
    mark_document_changed(DocumentType(get_target_type(target)), target.id)
