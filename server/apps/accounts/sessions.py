"""Session tokens. A token is valid only while its Session row exists."""

from typing import Any

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from apps.accounts.models import Session, User
from apps.accounts.schemas import Tokens
from apps.common.errors import ApiError
from apps.common.sockets import close_session_sockets


def start_session(*, user: User) -> Tokens:
    return issue_tokens(Session.objects.create(user=user))


def refresh_session(*, refresh_token: str) -> Tokens:
    """Issue the successor of `refresh_token`.

    A token keeps working until its successor is used, so a lost response signs nobody out.
    """
    token = _decode_token(RefreshToken, refresh_token)
    if token:
        successor_generation = token["generation"] + 1
        sessions = Session.objects.filter(id=token["session_id"])
        sessions.filter(refresh_generation=token["generation"]).update(
            refresh_generation=successor_generation, refreshed_at=timezone.now()
        )
        if session := sessions.filter(refresh_generation=successor_generation).first():
            return issue_tokens(session)
    raise ApiError(401, "session_expired", "refresh_token is expired, replaced or signed out.")


def end_session(*, refresh_token: str) -> None:
    token = _decode_token(RefreshToken, refresh_token)
    if token and (session := Session.objects.filter(id=token["session_id"]).first()):
        _delete_session(session)


def close_all_session_sockets(*, user: User) -> None:
    """Call it in the transaction that deletes `user`, while the sessions exist."""
    for session_id in user.sessions.values_list("id", flat=True):
        close_session_sockets(user_id=user.id, session_id=session_id)


def find_session_user(access_token: str) -> tuple[User, str] | None:
    """Return the user and the session ID of a valid `access_token`."""
    token = _decode_token(AccessToken, access_token)
    if token is None:
        return None
    try:
        return User.objects.get(sessions__id=token["session_id"]), token["session_id"]
    except User.DoesNotExist:
        return None


def issue_tokens(session: Session) -> Tokens:
    refresh_token = RefreshToken()
    refresh_token["session_id"] = session.id
    access_token = refresh_token.access_token
    refresh_token["generation"] = session.refresh_generation
    return {
        "access_token": str(access_token),
        "refresh_token": str(refresh_token),
        "expires_in_seconds": int(access_token.lifetime.total_seconds()),
    }


def _delete_session(session: Session) -> None:
    session_id = session.id
    session.delete()
    close_session_sockets(user_id=session.user_id, session_id=session_id)


def _decode_token(token_class: type[Token], encoded_token: Any) -> Token | None:
    try:
        return token_class(encoded_token)
    except TokenError:
        return None
