from datetime import datetime
from typing import TypedDict

from apps.reviews.models import ReviewReportReason, ReviewStatus
from apps.reviews.targets import ReviewTargetType
from apps.uploads.schemas import Image


class ReviewAuthor(TypedDict):
    """`name` is abbreviated, and empty if the member has none."""

    id: str
    name: str


class ReviewReply(TypedDict):
    text: str
    created_at: datetime


class ReviewDetail(TypedDict):
    id: str
    author: ReviewAuthor
    stars: int
    text: str
    photos: list[Image]
    status: ReviewStatus
    created_at: datetime
    is_edited: bool
    reply: ReviewReply | None


class RatingBreakdown(TypedDict):
    """`star_counts` has five elements, from one star to five."""

    star_counts: list[int]


class ReviewOverview(RatingBreakdown):
    """`latest_reviews` omits the viewer's own review and the authors whom they blocked."""

    target_name: str
    can_review: bool
    own_review: ReviewDetail | None
    latest_reviews: list[ReviewDetail]


class BusinessReviewSummary(RatingBreakdown):
    venue_name: str
    unanswered_count: int
    hidden_count: int


class ReportedReview(ReviewDetail):
    """`reasons` has one element per report."""

    version: int
    target_type: ReviewTargetType
    target_id: str
    target_name: str
    reasons: list[ReviewReportReason]
