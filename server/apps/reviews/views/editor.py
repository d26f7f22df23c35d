from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView
from apps.common.pagination import Page, get_cursor
from apps.common.requests import validate_body
from apps.common.responses import NoContent, Ok
from apps.reviews.schemas import ReportedReview
from apps.reviews.selectors import paginate_queued_reviews
from apps.reviews.serializers import ReviewDecisionSerializer
from apps.reviews.services.moderation import decide_review


class ReportedReviewListView(AdminView):
    def get(self, request: Request) -> Ok[Page[ReportedReview]]:
        return Ok(paginate_queued_reviews(get_cursor(request)))


class ReviewDecisionView(AdminView):
    @extend_schema(request=ReviewDecisionSerializer)
    def post(self, request: Request, review_id: str) -> NoContent:
        body = validate_body(request, ReviewDecisionSerializer)
        decide_review(editor=self.user, review_id=review_id, **body)
        return NoContent()
