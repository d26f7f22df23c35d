from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.businesses.api import BusinessView
from apps.businesses.models import Role
from apps.businesses.schemas import MyBusiness, Team
from apps.businesses.serializers import InvitationSerializer, TeamRoleSerializer
from apps.businesses.services import team
from apps.businesses.team_selectors import build_my_business, get_team
from apps.common.requests import validate_body
from apps.common.responses import NoContent, Ok


class TeamView(BusinessView):
    required_role = Role.OWNER

    def get(self, request: Request, business_id: str) -> Ok[Team]:
        return Ok(get_team(self.business, viewer=self.user))


class TeamMemberView(BusinessView):
    required_role = Role.OWNER

    @extend_schema(request=TeamRoleSerializer)
    def put(self, request: Request, business_id: str, membership_id: str) -> NoContent:
        role = validate_body(request, TeamRoleSerializer)["role"]
        team.change_member_role(
            business_id=business_id, membership_id=membership_id, role=role, actor=self.user
        )
        return NoContent()

    def delete(self, request: Request, business_id: str, membership_id: str) -> NoContent:
        team.remove_member(business_id=business_id, membership_id=membership_id, actor=self.user)
        return NoContent()


class LeaveTeamView(BusinessView):
    required_role = Role.CASHIER

    @extend_schema(request=None)
    def post(self, request: Request, business_id: str) -> NoContent:
        team.remove_member(
            business_id=business_id, membership_id=self.membership.id, actor=self.user
        )
        return NoContent()


class InvitationsView(BusinessView):
    required_role = Role.OWNER

    @extend_schema(request=InvitationSerializer)
    def post(self, request: Request, business_id: str) -> NoContent:
        body = validate_body(request, InvitationSerializer)
        team.invite_member(business_id=business_id, inviter=self.user, **body)
        return NoContent()


class SentInvitationView(BusinessView):
    required_role = Role.OWNER

    def delete(self, request: Request, business_id: str, invitation_id: str) -> NoContent:
        team.revoke_invitation(business_id=business_id, invitation_id=invitation_id)
        return NoContent()


class ReceivedInvitationView(MemberView):
    def delete(self, request: Request, invitation_id: str) -> NoContent:
        team.decline_invitation(user=self.user, invitation_id=invitation_id)
        return NoContent()


class AcceptInvitationView(MemberView):
    @extend_schema(request=None)
    def post(self, request: Request, invitation_id: str) -> Ok[MyBusiness]:
        membership = team.accept_invitation(user=self.user, invitation_id=invitation_id)
        return Ok(build_my_business(membership))
