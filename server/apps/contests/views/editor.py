from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView
from apps.common.requests import validate_body
from apps.common.responses import NoContent, Ok
from apps.contests.console_selectors import get_admin_seasons, get_answer_counts
from apps.contests.models import ContestPledge, ContestSeason
from apps.contests.schemas import AdminSeasonList, SeasonAnswerCounts
from apps.contests.serializers import (
    NewEditorPledgeSerializer,
    NewSeasonSerializer,
    SeasonChangesSerializer,
)
from apps.contests.services.pledges import create_pledge_as_editor, withdraw_pledge_as_editor
from apps.contests.services.seasons import (
    create_season,
    delete_season,
    end_season,
    publish_season,
    update_season,
)


class SeasonListView(AdminView):
    def get(self, request: Request) -> Ok[AdminSeasonList]:
        return Ok({"seasons": get_admin_seasons()})

    @extend_schema(request=NewSeasonSerializer)
    def post(self, request: Request) -> NoContent:
        create_season(editor=self.user, **validate_body(request, NewSeasonSerializer))
        return NoContent()


class SeasonView(AdminView):
    @extend_schema(request=SeasonChangesSerializer)
    def put(self, request: Request, season_id: str) -> NoContent:
        changes = validate_body(request, SeasonChangesSerializer)
        update_season(editor=self.user, season_id=season_id, **changes)
        return NoContent()

    def delete(self, request: Request, season_id: str) -> NoContent:
        delete_season(editor=self.user, season_id=season_id)
        return NoContent()


class SeasonAnswersView(AdminView):
    def get(self, request: Request, season_id: str) -> Ok[SeasonAnswerCounts]:
        season = get_object_or_404(ContestSeason, id=season_id)
        return Ok({"answer_counts": get_answer_counts(season)})


class SeasonPublicationView(AdminView):
    @extend_schema(request=None)
    def post(self, request: Request, season_id: str) -> NoContent:
        publish_season(editor=self.user, season_id=season_id)
        return NoContent()


class SeasonEndView(AdminView):
    @extend_schema(request=None)
    def post(self, request: Request, season_id: str) -> NoContent:
        end_season(editor=self.user, season_id=season_id)
        return NoContent()


class EditorPledgeListView(AdminView):
    @extend_schema(request=NewEditorPledgeSerializer)
    def post(self, request: Request) -> NoContent:
        body = validate_body(request, NewEditorPledgeSerializer)
        create_pledge_as_editor(editor=self.user, **body)
        return NoContent()


class EditorPledgeView(AdminView):
    def delete(self, request: Request, pledge_id: str) -> NoContent:
        pledge = get_object_or_404(ContestPledge, id=pledge_id)
        withdraw_pledge_as_editor(editor=self.user, pledge=pledge)
        return NoContent()
