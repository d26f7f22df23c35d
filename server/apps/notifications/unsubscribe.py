"""Signed links that withdraw one consent without a session."""

from django.conf import settings
from django.core import signing

from apps.accounts.models import User
from apps.accounts.services import update_account

SIGNING_SALT = "unsubscribe"


def build_unsubscribe_url(user: User, topic: str) -> str:
    token = signing.Signer(salt=SIGNING_SALT).sign(f"{user.id}.{topic}")
    return f"{settings.PUBLIC_BASE_URL}/unsubscribe/{token}"


def find_subscription(token: str) -> tuple[User, str] | None:
    """Return the member and the topic of a valid `token`."""
    try:
        user_id, topic = signing.Signer(salt=SIGNING_SALT).unsign(token).split(".")
    except signing.BadSignature:
        return None
    user = User.objects.filter(id=user_id).first()
    return (user, topic) if user else None


def unsubscribe_user(*, user: User, topic: str) -> None:
    update_account(user=user, changes={topic: False})
