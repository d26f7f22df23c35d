from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any

from django.db.models import Count, QuerySet

from apps.accounts.models import User
from apps.accounts.selectors import abbreviate_name
from apps.businesses.models import Business
from apps.common.pagination import Page, paginate
from apps.reviews.models import (
    MAX_STARS,
    MIN_STARS,
    PUBLIC_STATUSES,
    RATED_STATUSES,
    Review,
    ReviewPhoto,
    ReviewReport,
    ReviewReportReason,
    ReviewStatus,
)
from apps.reviews.schemas import (
    BusinessReviewSummary,
    ReportedReview,
    ReviewAuthor,
    ReviewDetail,
    ReviewOverview,
)
from apps.reviews.targets import ReviewTarget, is_team_member
from apps.uploads.schemas import Image
from apps.uploads.selectors import build_image

LATEST_REVIEW_COUNT = 3
NEWEST_FIRST = ("-created_at", "id")
DETAIL_COLUMNS = (
    "id",
    "user_id",
    "user__display_name",
    "stars",
    "text",
    "status",
    "created_at",
    "edited_at",
    "reply_text",
    "replied_at",
)
QUEUE_COLUMNS = ("version", "queued_at", "business_id", "business__name", "place_id", "place__name")


def get_public_reviews(target: ReviewTarget) -> QuerySet[Review]:
    return target.reviews.filter(status__in=PUBLIC_STATUSES)


def get_unanswered_reviews(business: Business) -> QuerySet[Review]:
    return get_public_reviews(business).filter(replied_at=None)


def get_reviews_for_viewer(target: ReviewTarget, viewer: User | None) -> QuerySet[Review]:
    """Public reviews, except those by `viewer` and by the members whom `viewer` blocked."""
    reviews = get_public_reviews(target)
    if viewer is None:
        return reviews
    return reviews.exclude(user=viewer).exclude(user__in=viewer.blocks.values("blocked_user"))


def paginate_reviews(reviews: QuerySet[Review], cursor: str | None) -> Page[ReviewDetail]:
    return paginate(
        reviews.values(*DETAIL_COLUMNS),
        ordering=NEWEST_FIRST,
        cursor=cursor,
        build_results=_build_details,
    )


def get_review_overview(target: ReviewTarget, viewer: User | None) -> ReviewOverview:
    reviews = get_reviews_for_viewer(target, viewer).order_by(*NEWEST_FIRST)
    return {
        "target_name": target.name,
        "star_counts": _count_stars(target),
        "can_review": viewer is None or not is_team_member(target, viewer.id),
        "own_review": _find_own_review(target, viewer) if viewer else None,
        "latest_reviews": _build_details(
            list(reviews.values(*DETAIL_COLUMNS)[:LATEST_REVIEW_COUNT])
        ),
    }


def get_business_review_summary(business: Business) -> BusinessReviewSummary:
    return {
        "venue_name": business.name,
        "star_counts": _count_stars(business),
        "unanswered_count": get_unanswered_reviews(business).count(),
        "hidden_count": business.reviews.filter(status=ReviewStatus.HIDDEN).count(),
    }


def get_queued_reviews() -> QuerySet[Review]:
    return Review.objects.filter(queued_at__isnull=False)


def paginate_queued_reviews(cursor: str | None) -> Page[ReportedReview]:
    """The editor's queue, longest wait first."""
    return paginate(
        get_queued_reviews().values(*DETAIL_COLUMNS, *QUEUE_COLUMNS),
        ordering=("queued_at", "id"),
        cursor=cursor,
        build_results=_build_reported_reviews,
    )


def paginate_blocked_members(user: User, cursor: str | None) -> Page[ReviewAuthor]:
    return paginate(
        user.blocks.values("id", "created_at", "blocked_user_id", "blocked_user__display_name"),
        ordering=NEWEST_FIRST,
        cursor=cursor,
        build_results=lambda rows: [
            _build_author(row["blocked_user_id"], row["blocked_user__display_name"]) for row in rows
        ],
    )


def _count_stars(target: ReviewTarget) -> list[int]:
    reviews = target.reviews.filter(status__in=RATED_STATUSES)
    counts = dict(reviews.values_list("stars").annotate(Count("id")))
    return [counts.get(stars, 0) for stars in range(MIN_STARS, MAX_STARS + 1)]


def _find_own_review(target: ReviewTarget, viewer: User) -> ReviewDetail | None:
    reviews = target.reviews.filter(user=viewer).exclude(status=ReviewStatus.WITHDRAWN)
    return next(iter(_build_details(list(reviews.values(*DETAIL_COLUMNS)))), None)


def _build_author(user_id: str, display_name: str) -> ReviewAuthor:
    return {"id": user_id, "name": abbreviate_name(display_name)}


def _build_details(rows: Sequence[Mapping[str, Any]]) -> list[ReviewDetail]:
    """`rows` have the keys of `DETAIL_COLUMNS`. Costs one query, for the photos."""
    photos_by_review_id: dict[str, list[Image]] = defaultdict(list)
    photos = ReviewPhoto.objects.filter(review_id__in=[row["id"] for row in rows])
    for review_id, upload_id in photos.values_list("review_id", "upload_id"):
        photos_by_review_id[review_id].append(build_image(upload_id))
    return [
        {
            "id": row["id"],
            "author": _build_author(row["user_id"], row["user__display_name"]),
            "stars": row["stars"],
            "text": row["text"],
            "photos": photos_by_review_id[row["id"]],
            "status": row["status"],
            "created_at": row["created_at"],
            "is_edited": row["edited_at"] is not None,
            "reply": (
                {"text": row["reply_text"], "created_at": row["replied_at"]}
                if row["replied_at"]
                else None
            ),
        }
        for row in rows
    ]


def _build_reported_reviews(rows: Sequence[Mapping[str, Any]]) -> list[ReportedReview]:
    reasons_by_review_id = defaultdict(list)
    reports = ReviewReport.objects.filter(review_id__in=[row["id"] for row in rows])
    for review_id, reason in reports.order_by("created_at").values_list("review_id", "reason"):
        reasons_by_review_id[review_id].append(ReviewReportReason(reason))
    return [
        {
            **detail,
            "version": row["version"],
            "target_type": "venue" if row["business_id"] else "place",
            "target_id": row["business_id"] or row["place_id"],
            "target_name": row["business__name"] or row["place__name"],
            "reasons": reasons_by_review_id[row["id"]],
        }
        for row, detail in zip(rows, _build_details(rows), strict=True)
    ]
