from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.businesses.models import Business, Membership, Role, get_roles_from
from apps.businesses.selectors import find_membership
from apps.common.errors import ApiError


class BusinessView(MemberView):
    """For routes under `businesses/{business_id}`. Needs `required_role` or a higher one."""

    required_role = Role.STAFF
    membership: Membership
    business: Business

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        business_id = self.get_business_id()
        membership = find_membership(user_id=self.user.id, business_id=business_id)
        if membership is None:
            raise ApiError(
                403, "not_team_member", f"The user is not in the team of business {business_id}."
            )
        self.membership, self.business = membership, membership.business
        self.check_role(self.required_role)

    def get_business_id(self) -> str:
        return str(self.kwargs["business_id"])

    def check_role(self, minimum_role: Role) -> None:
        """Call this in a handler that needs more than the view's `required_role`."""
        if self.membership.role not in get_roles_from(minimum_role):
            raise ApiError(
                403,
                "permission_denied",
                f"The route requires the {minimum_role} role; the user is {self.membership.role}.",
            )
