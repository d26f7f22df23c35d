from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.businesses.api import BusinessView
from apps.common.pagination import Page, get_cursor
from apps.common.requests import validate_body, validate_query
from apps.common.responses import NoContent, Ok
from apps.reviews.schemas import BusinessReviewSummary, ReviewDetail
from apps.reviews.selectors import (
    get_business_review_summary,
    get_public_reviews,
    get_unanswered_reviews,
    paginate_reviews,
)
from apps.reviews.serializers import BusinessReviewQuerySerializer, ReviewReplyInputSerializer
from apps.reviews.services.replies import delete_reply, save_reply


class BusinessReviewSummaryView(BusinessView):
    def get(self, request: Request, business_id: str) -> Ok[BusinessReviewSummary]:
        return Ok(get_business_review_summary(self.business))


class BusinessReviewListView(BusinessView):
    @extend_schema(parameters=[BusinessReviewQuerySerializer])
    def get(self, request: Request, business_id: str) -> Ok[Page[ReviewDetail]]:
        is_unanswered = validate_query(request, BusinessReviewQuerySerializer)["is_unanswered"]
        get_reviews = get_unanswered_reviews if is_unanswered else get_public_reviews
        return Ok(paginate_reviews(get_reviews(self.business), get_cursor(request)))


class ReviewReplyView(BusinessView):
    @extend_schema(request=ReviewReplyInputSerializer)
    def put(self, request: Request, business_id: str, review_id: str) -> NoContent:
        body = validate_body(request, ReviewReplyInputSerializer)
        save_reply(business=self.business, review_id=review_id, **body)
        return NoContent()

    def delete(self, request: Request, business_id: str, review_id: str) -> NoContent:
        delete_reply(business=self.business, review_id=review_id)
        return NoContent()
