from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView, PublicView
from apps.common.requests import validate_body
from apps.common.responses import Created, Ok
from apps.contests.schemas import Contest, ContestResult
from apps.contests.selectors import build_contest_result, get_contest
from apps.contests.serializers import ContestEntrySerializer
from apps.contests.services.entries import submit_entry


class ContestView(PublicView):
    def get(self, request: Request) -> Ok[Contest]:
        return Ok(get_contest(self.viewer.id if self.viewer else None))


class ContestEntryView(MemberView):
    @extend_schema(request=ContestEntrySerializer)
    def post(self, request: Request) -> Created[ContestResult]:
        entry = submit_entry(user=self.user, **validate_body(request, ContestEntrySerializer))
        return Created(build_contest_result(entry))
