"""One-time codes that prove control of an email address."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from apps.accounts.models import SignInCode
from apps.common.errors import ApiError
from apps.common.localization import LocalizedText
from apps.common.rate_limits import RateLimit
from apps.mail.content import EmailContent
from apps.mail.services import queue_email

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

EMAIL_RATE_LIMIT = RateLimit("codes per address", 5, timedelta(hours=1), "too_many_codes")
# A full café shares one IP address.
CLIENT_RATE_LIMIT = RateLimit("codes per client", 300, timedelta(hours=1), "too_many_codes")

SUBJECT = LocalizedText(tr="Damga kodun: {code}", en="Your Damga code: {code}")
HEADING = LocalizedText(tr="Doğrulama kodun", en="Your verification code")
BODY = LocalizedText(
    tr="Bu kod 10 dakika geçerli. Kodu sen istemediysen bu e-postayı yok sayabilirsin.",
    en="This code is valid for 10 minutes. If you didn't ask for it, you can ignore this email.",
)


@transaction.atomic
def send_sign_in_code(*, email: str, language: str, client_address: str) -> None:
    """Email a new code, which replaces the address's previous one."""
    CLIENT_RATE_LIMIT.consume(client_address)
    EMAIL_RATE_LIMIT.consume(email)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    expires_at = timezone.now() + CODE_LIFETIME
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": _hash_code(email, code),
            "attempt_count": 0,
            "expires_at": expires_at,
        },
    )
    content = EmailContent(
        language=language,
        subject=SUBJECT.format(code=code).get_text(language),
        heading=HEADING.get_text(language),
        body=BODY.get_text(language),
        code=code,
    )
    queue_email(recipient=email, content=content, expires_at=expires_at)


def consume_sign_in_code(*, email: str, code: str) -> None:
    """Use up the code of `email`, or raise. Call it outside a transaction: failures count."""
    live_code = SignInCode.objects.filter(email=email, expires_at__gt=timezone.now())
    is_attempt_allowed = live_code.filter(attempt_count__lt=MAX_ATTEMPT_COUNT).update(
        attempt_count=F("attempt_count") + 1
    )
    if is_attempt_allowed:
        deleted_count, _ = live_code.filter(code_hash=_hash_code(email, code)).delete()
        if deleted_count:
            return
    attempt_count = live_code.values_list("attempt_count", flat=True).first()
    if attempt_count is None:
        raise ApiError(400, "code_expired", "The address has no unexpired, unused code.")
    if attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(400, "too_many_attempts", f"A code allows {MAX_ATTEMPT_COUNT} attempts.")
    raise ApiError(
        400,
        "code_incorrect",
        "code does not match.",
        remaining_attempt_count=MAX_ATTEMPT_COUNT - attempt_count,
    )


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in code", f"{email}:{code}", algorithm="sha256").hexdigest()
