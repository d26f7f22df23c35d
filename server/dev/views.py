from typing import Any

from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.accounts.models import User
from apps.accounts.schemas import SignIn
from apps.accounts.selectors import build_account
from apps.accounts.serializers import EmailSerializer
from apps.accounts.sessions import start_session
from apps.common.requests import validate_body
from apps.common.responses import Ok
from dev.mailbox import list_messages


class MailboxView(PublicView):
    def get(self, request: Request) -> Ok[list[dict[str, Any]]]:
        return Ok(list_messages(recipient=request.query_params.get("to")))


class SessionView(PublicView):
    """Starts a session for a test, creating the member if the address is new."""

    def post(self, request: Request) -> Ok[SignIn]:
        email = validate_body(request, EmailSerializer)["email"]
        user, _ = User.objects.get_or_create(email=email, defaults={"display_name": "Ada Yılmaz"})
        return Ok({"tokens": start_session(user=user), "account": build_account(user)})
