from django.db.models import Q
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView, MemberView
from apps.businesses.api import BusinessView
from apps.common.content_fields import PeriodQuerySerializer
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.requests import validate_body, validate_query
from apps.common.responses import Created, NoContent, Ok
from apps.stories import serializers
from apps.stories.moderation import decide_story, report_story
from apps.stories.schemas import ManagedStory, ReportedStory
from apps.stories.selectors import (
    build_managed_story,
    build_reported_story,
    get_reported_stories,
)
from apps.stories.services import create_story, end_story, update_story_caption


class StoryReportView(MemberView):
    @extend_schema(request=serializers.StoryReportSerializer)
    def post(self, request: Request, story_id: str) -> NoContent:
        body = validate_body(request, serializers.StoryReportSerializer)
        report_story(user=self.user, story_id=story_id, **body)
        return NoContent()


class BusinessStoryListView(BusinessView):
    @extend_schema(parameters=[PeriodQuerySerializer])
    def get(self, request: Request, business_id: str) -> Ok[Page[ManagedStory]]:
        is_current = validate_query(request, PeriodQuerySerializer)["period"] == "current"
        current_filter = Q(expires_at__gt=timezone.now())
        return Ok(
            paginate(
                self.business.stories.filter(current_filter if is_current else ~current_filter),
                ordering=("-created_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda rows: [build_managed_story(row) for row in rows],
            )
        )

    @extend_schema(request=serializers.StoryCreateSerializer)
    def post(self, request: Request, business_id: str) -> Created[ManagedStory]:
        body = validate_body(request, serializers.StoryCreateSerializer)
        story = create_story(user=self.user, business=self.business, **body)
        return Created(build_managed_story(story))


class BusinessStoryView(BusinessView):
    @extend_schema(request=serializers.StoryUpdateSerializer)
    def put(self, request: Request, business_id: str, story_id: str) -> Ok[ManagedStory]:
        story = self.business.stories.get(id=story_id)
        body = validate_body(request, serializers.StoryUpdateSerializer)
        return Ok(build_managed_story(update_story_caption(story=story, **body)))


class BusinessStoryEndView(BusinessView):
    @extend_schema(request=None)
    def post(self, request: Request, business_id: str, story_id: str) -> Ok[ManagedStory]:
        return Ok(build_managed_story(end_story(story=self.business.stories.get(id=story_id))))


class ReportedStoryListView(AdminView):
    def get(self, request: Request) -> Ok[Page[ReportedStory]]:
        return Ok(
            paginate(
                get_reported_stories(),
                ordering=("created_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda rows: [build_reported_story(row) for row in rows],
            )
        )


class StoryDecisionView(AdminView):
    @extend_schema(request=serializers.StoryDecisionSerializer)
    def post(self, request: Request, story_id: str) -> NoContent:
        body = validate_body(request, serializers.StoryDecisionSerializer)
        decide_story(editor=self.user, story_id=story_id, **body)
        return NoContent()
