from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.common.pagination import Page, get_cursor
from apps.common.requests import validate_body
from apps.common.responses import NoContent, Ok
from apps.reviews.schemas import ReviewAuthor
from apps.reviews.selectors import paginate_blocked_members
from apps.reviews.serializers import ReviewInputSerializer, ReviewReportSerializer
from apps.reviews.services.authoring import delete_review, save_review
from apps.reviews.services.moderation import block_member, report_review, unblock_member
from apps.reviews.targets import get_public_target, get_target


class OwnReviewView(MemberView):
    @extend_schema(request=ReviewInputSerializer)
    def post(self, request: Request, target_type: str, target_id: str) -> NoContent:
        body = validate_body(request, ReviewInputSerializer)
        save_review(user=self.user, target=get_public_target(target_type, target_id), **body)
        return NoContent()

    def delete(self, request: Request, target_type: str, target_id: str) -> NoContent:
        delete_review(user=self.user, target=get_target(target_type, target_id))
        return NoContent()


class ReviewReportView(MemberView):
    @extend_schema(request=ReviewReportSerializer)
    def post(self, request: Request, review_id: str) -> NoContent:
        body = validate_body(request, ReviewReportSerializer)
        report_review(user=self.user, review_id=review_id, **body)
        return NoContent()


class BlockListView(MemberView):
    def get(self, request: Request) -> Ok[Page[ReviewAuthor]]:
        return Ok(paginate_blocked_members(self.user, get_cursor(request)))


class BlockView(MemberView):
    @extend_schema(request=None)
    def put(self, request: Request, member_id: str) -> NoContent:
        block_member(user=self.user, member_id=member_id)
        return NoContent()

    def delete(self, request: Request, member_id: str) -> NoContent:
        unblock_member(user=self.user, member_id=member_id)
        return NoContent()
