from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.common.pagination import Page, get_cursor
from apps.common.requests import validate_query
from apps.common.responses import Ok
from apps.reviews.schemas import ReviewDetail, ReviewOverview
from apps.reviews.selectors import get_review_overview, get_reviews_for_viewer, paginate_reviews
from apps.reviews.serializers import ReviewQuerySerializer
from apps.reviews.targets import get_public_target


class ReviewOverviewView(PublicView):
    def get(self, request: Request, target_type: str, target_id: str) -> Ok[ReviewOverview]:
        return Ok(get_review_overview(get_public_target(target_type, target_id), self.viewer))


class ReviewListView(PublicView):
    @extend_schema(parameters=[ReviewQuerySerializer])
    def get(self, request: Request, target_type: str, target_id: str) -> Ok[Page[ReviewDetail]]:
        filters = validate_query(request, ReviewQuerySerializer)
        reviews = get_reviews_for_viewer(get_public_target(target_type, target_id), self.viewer)
        return Ok(paginate_reviews(reviews.filter(**filters), get_cursor(request)))
