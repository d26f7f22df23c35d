from typing import Any

from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.sign_in_codes import consume_sign_in_code
from apps.mail.services import discard_bulk_emails

CONSENT_FIELDS = {
    "notify_email": "notify_email_consent_at",
    "weekly_digest": "weekly_digest_consent_at",
    "contest_notify": "contest_notify_consent_at",
}


def sign_in_with_code(*, email: str, code: str, language: str) -> User:
    """Return the member of `email`, creating the account at its first sign-in."""
    consume_sign_in_code(email=email, code=code)
    user, _ = User.objects.get_or_create(email=email, defaults={"language": language})
    return user


def update_account(*, user: User, changes: dict[str, Any]) -> None:
    """Apply `changes`. A consent that is already given keeps its original time.

    Withdrawing one also drops its promotional email that is still queued.
    """
    field_names = []
    for name, value in changes.items():
        field_name = CONSENT_FIELDS.get(name, name)
        if name in CONSENT_FIELDS:
            value = (getattr(user, field_name) or timezone.now()) if value else None
        setattr(user, field_name, value)
        field_names.append(field_name)
    user.save(update_fields=field_names)
    if withdrawn_consents := [name for name in CONSENT_FIELDS if changes.get(name) is False]:
        discard_bulk_emails(recipient=user.email, consents=withdrawn_consents)
