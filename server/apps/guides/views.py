from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView, PublicView
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.requests import validate_body, validate_query
from apps.common.responses import Created, NoContent, Ok
from apps.guides.models import Guide
from apps.guides.schemas import GuideDetail, GuideSummary, ManagedGuide, ManagedGuideSummary
from apps.guides.selectors import build_managed_guide, build_managed_guide_summary, get_guide_detail
from apps.guides.serializers import (
    GuideCreateSerializer,
    GuideQuerySerializer,
    GuideUpdateSerializer,
)
from apps.guides.services import create_guide, delete_guide, update_guide
from apps.guides.summaries import SUMMARY_COLUMNS, build_guide_summary, get_published_guides


class GuideListView(PublicView):
    @extend_schema(parameters=[GuideQuerySerializer])
    def get(self, request: Request) -> Ok[Page[GuideSummary]]:
        guides = get_published_guides().filter(**validate_query(request, GuideQuerySerializer))
        return Ok(
            paginate(
                guides.values(*SUMMARY_COLUMNS),
                ordering=("-published_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda rows: [build_guide_summary(row) for row in rows],
            )
        )


class GuideView(PublicView):
    def get(self, request: Request, guide_id: str) -> Ok[GuideDetail]:
        return Ok(get_guide_detail(guide_id))


class AdminGuideListView(AdminView):
    def get(self, request: Request) -> Ok[Page[ManagedGuideSummary]]:
        return Ok(
            paginate(
                Guide.objects.all(),
                ordering=("-created_at", "id"),
                cursor=get_cursor(request),
                build_results=lambda rows: [build_managed_guide_summary(row) for row in rows],
            )
        )

    @extend_schema(request=GuideCreateSerializer)
    def post(self, request: Request) -> Created[ManagedGuide]:
        guide = create_guide(editor=self.user, **validate_body(request, GuideCreateSerializer))
        return Created(build_managed_guide(guide))


class AdminGuideView(AdminView):
    def get(self, request: Request, guide_id: str) -> Ok[ManagedGuide]:
        return Ok(build_managed_guide(Guide.objects.get(id=guide_id)))

    @extend_schema(request=GuideUpdateSerializer)
    def put(self, request: Request, guide_id: str) -> Ok[ManagedGuide]:
        guide = Guide.objects.get(id=guide_id)
        body = validate_body(request, GuideUpdateSerializer)
        return Ok(build_managed_guide(update_guide(editor=self.user, guide=guide, **body)))

    def delete(self, request: Request, guide_id: str) -> NoContent:
        delete_guide(editor=self.user, guide=Guide.objects.get(id=guide_id))
        return NoContent()
