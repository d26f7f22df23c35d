from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView, PublicView
from apps.accounts.schemas import Account, SignIn, Tokens
from apps.accounts.selectors import build_account
from apps.accounts.serializers import (
    AccountChangesSerializer,
    EmailSerializer,
    RefreshTokenSerializer,
    VerifyCodeSerializer,
)
from apps.accounts.services import sign_in_with_code, update_account
from apps.accounts.sessions import end_session, refresh_session, start_session
from apps.accounts.sign_in_codes import send_sign_in_code
from apps.common.requests import get_client_address, get_request_language, validate_body
from apps.common.responses import NoContent, Ok


class RequestCodeView(PublicView):
    @extend_schema(request=EmailSerializer)
    def post(self, request: Request) -> NoContent:
        send_sign_in_code(
            **validate_body(request, EmailSerializer),
            language=get_request_language(request),
            client_address=get_client_address(request),
        )
        return NoContent()


class VerifyCodeView(PublicView):
    @extend_schema(request=VerifyCodeSerializer)
    def post(self, request: Request) -> Ok[SignIn]:
        """Start a session. A new account has an empty `display_name`."""
        user = sign_in_with_code(
            **validate_body(request, VerifyCodeSerializer), language=get_request_language(request)
        )
        return Ok({"tokens": start_session(user=user), "account": build_account(user)})


class RefreshView(PublicView):
    @extend_schema(request=RefreshTokenSerializer)
    def post(self, request: Request) -> Ok[Tokens]:
        return Ok(refresh_session(**validate_body(request, RefreshTokenSerializer)))


class SignOutView(PublicView):
    @extend_schema(request=RefreshTokenSerializer)
    def post(self, request: Request) -> NoContent:
        end_session(**validate_body(request, RefreshTokenSerializer))
        return NoContent()


class AccountView(MemberView):
    def get(self, request: Request) -> Ok[Account]:
        return Ok(build_account(self.user))

    @extend_schema(request=AccountChangesSerializer)
    def patch(self, request: Request) -> Ok[Account]:
        update_account(user=self.user, changes=validate_body(request, AccountChangesSerializer))
        return Ok(build_account(self.user))
