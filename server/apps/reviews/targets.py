"""The venue or place that a review is about."""

from typing import Literal, cast

from django.http import Http404

from apps.businesses.models import Business
from apps.businesses.selectors import has_membership
from apps.places.models import Place
from apps.reviews.models import Review

ReviewTarget = Business | Place
ReviewTargetType = Literal["venue", "place"]


def get_target(target_type: str, target_id: str) -> ReviewTarget:
    """Raise a 404 if the target is unknown."""
    if target_type == "venue":
        return Business.objects.get(id=target_id)
    if target_type == "place":
        return Place.objects.get(id=target_id)
    raise Http404("target_type must be venue or place.")


def get_public_target(target_type: str, target_id: str) -> ReviewTarget:
    """Raise a 404 if the target is unknown or not listed."""
    target = get_target(target_type, target_id)
    if isinstance(target, Business) and not target.is_listed:
        raise Http404(f"Venue {target_id} is not listed.")
    return target


def get_review_target(review: Review) -> ReviewTarget:
    return review.business or cast(Place, review.place)


def get_target_type(target: ReviewTarget) -> ReviewTargetType:
    return "venue" if isinstance(target, Business) else "place"


def is_team_member(target: ReviewTarget, user_id: str) -> bool:
    return isinstance(target, Business) and has_membership(user_id=user_id, business_id=target.id)
