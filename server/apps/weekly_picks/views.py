from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView, PublicView
from apps.common.requests import validate_body, validate_query
from apps.common.responses import NoContent, Ok
from apps.discovery.serializers import FeedQuerySerializer
from apps.weekly_picks.schemas import PinSchedule, WeeklyPicks
from apps.weekly_picks.selectors import build_weekly_picks, get_pin_schedule
from apps.weekly_picks.serializers import PinListSerializer
from apps.weekly_picks.services import replace_pins


class WeeklyPicksView(PublicView):
    @extend_schema(parameters=[FeedQuerySerializer])
    def get(self, request: Request) -> Ok[WeeklyPicks]:
        guest_interests = validate_query(request, FeedQuerySerializer).get("interests", ())
        return Ok(build_weekly_picks(self.viewer.interests if self.viewer else guest_interests))


class PinScheduleView(AdminView):
    def get(self, request: Request) -> Ok[PinSchedule]:
        return Ok(get_pin_schedule())

    @extend_schema(request=PinListSerializer)
    def put(self, request: Request) -> NoContent:
        replace_pins(editor=self.user, **validate_body(request, PinListSerializer))
        return NoContent()
