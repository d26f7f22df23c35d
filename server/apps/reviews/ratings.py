"""Keeps the stored rating of a venue or a place equal to that of its reviews."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager

from django.db.models import Avg, Count

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.places.models import Place
from apps.reviews.models import RATED_STATUSES, Review
from apps.reviews.targets import ReviewTarget, ReviewTargetType, get_target_type
from apps.search_index.documents import DocumentType
from apps.search_index.services import mark_documents_changed

TARGET_MODELS: dict[ReviewTargetType, type[ReviewTarget]] = {"venue": Business, "place": Place}
TARGET_COLUMNS: dict[ReviewTargetType, str] = {"venue": "business_id", "place": "place_id"}


def lock_target(target: ReviewTarget) -> None:
    """Serialise the writes that change the rating of `target`. Lock it before its reviews."""
    type(target).objects.select_for_update(no_key=True).values("id").get(id=target.id)


@contextmanager
def recompute_member_ratings(user: User) -> Iterator[None]:
    """Lock what `user` has reviewed, run the block, then recompute those ratings."""
    rows = list(user.reviews.values(*TARGET_COLUMNS.values()))
    ids_by_type = {
        target_type: target_ids
        for target_type, column in TARGET_COLUMNS.items()
        if (target_ids := [row[column] for row in rows if row[column]])
    }
    for target_type, target_ids in ids_by_type.items():
        _lock_targets(target_type, target_ids)
    yield
    for target_type, target_ids in ids_by_type.items():
        _update_ratings(target_type, target_ids)


def update_rating(target: ReviewTarget) -> None:
    """Recompute the stored rating. The caller holds `lock_target`."""
    _update_ratings(get_target_type(target), [target.id])


def _lock_targets(target_type: ReviewTargetType, target_ids: Collection[str]) -> None:
    """The fixed order prevents deadlocks."""
    targets = TARGET_MODELS[target_type].objects.filter(id__in=target_ids).order_by("id")
    list(targets.select_for_update(no_key=True).values("id"))


def _update_ratings(target_type: ReviewTargetType, target_ids: Collection[str]) -> None:
    column = TARGET_COLUMNS[target_type]
    reviews = Review.objects.filter(**{f"{column}__in": target_ids}, status__in=RATED_STATUSES)
    rows = reviews.values_list(column).annotate(Avg("stars"), review_count=Count("*"))
    ratings = {target_id: (average, count) for target_id, average, count in rows}
    for target_id in target_ids:
        average, count = ratings.get(target_id, (None, 0))
        target = TARGET_MODELS[target_type].objects.filter(id=target_id)
        target.update(rating_average=average, rating_count=count)
    mark_documents_changed(DocumentType(target_type), target_ids)
