from datetime import datetime

import pyotp
from django.db import IntegrityError
from django.db.models import F

from apps.accounts.models import User
from apps.common.codes import generate_code
from apps.common.errors import ApiError
from apps.loyalty.member_codes import (
    MEMBER_NUMBER_LENGTH,
    find_password_step,
    is_step_expired,
    parse_member_code,
)
from apps.loyalty.models import MemberCredential

INVALID_CODE_ERROR = "member_code_invalid"

_CREDENTIALS = MemberCredential.objects.select_related("user").only(
    "secret", "business_id_by_step", "revision", "user__display_name"
)


def get_or_create_credential(*, user: User) -> MemberCredential:
    while True:
        defaults = {
            "member_number": generate_code(MEMBER_NUMBER_LENGTH),
            "secret": pyotp.random_base32(),
        }
        try:
            return MemberCredential.objects.get_or_create(user=user, defaults=defaults)[0]
        except IntegrityError:
            # Retry only when another member holds the generated number.
            if not MemberCredential.objects.filter(
                member_number=defaults["member_number"]
            ).exists():
                raise


def lock_member_cards(user_id: str | None) -> None:
    """Serialise writes to the member's cards until the enclosing transaction ends."""
    MemberCredential.objects.filter(user_id=user_id).update(revision=F("revision") + 1)


def verify_member_code(*, text: str, business_id: str, now: datetime) -> MemberCredential:
    """Return the credential of the member code `text`, bound to `business_id` but not saved."""
    code = parse_member_code(text)
    if code is None:
        raise ApiError(400, "member_code_malformed", "member_code has another format.")

    credential = next(iter(_CREDENTIALS.filter(member_number=code.member_number)), None)
    step = find_password_step(credential.secret, code.password, now) if credential else None
    if credential is None or step is None:
        raise ApiError(400, INVALID_CODE_ERROR, "member_code does not match a member.")
    if is_step_expired(step, now):
        raise ApiError(400, "member_code_expired", "member_code has expired.")

    _bind_step(credential, step=step, business_id=business_id, now=now)
    return credential


def try_save_credential(credential: MemberCredential) -> bool:
    """Save the bindings and take the lock of `lock_member_cards`.

    Return False if another transaction has held that lock since `credential` was read.
    """
    unchanged_rows = MemberCredential.objects.filter(pk=credential.pk, revision=credential.revision)
    row_count = unchanged_rows.update(
        business_id_by_step=credential.business_id_by_step, revision=credential.revision + 1
    )
    return row_count == 1


def _bind_step(credential: MemberCredential, *, step: int, business_id: str, now: datetime) -> None:
    bindings = {
        bound_step: bound_business_id
        for bound_step, bound_business_id in credential.business_id_by_step.items()
        if not is_step_expired(int(bound_step), now)
    }
    if bindings.setdefault(str(step), business_id) != business_id:
        raise ApiError(409, "member_code_used", "member_code was used at another business.")
    credential.business_id_by_step = bindings
