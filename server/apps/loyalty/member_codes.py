"""The member code: a member number followed by an RFC 6238 one-time password."""

import hmac
import math
import re
from dataclasses import dataclass
from datetime import datetime

import pyotp

from apps.common.codes import normalize_code

MEMBER_NUMBER_LENGTH = 6
STEP_SECONDS = 30
VALIDITY_SECONDS = 60
FORWARD_SKEW_SECONDS = 2
# A password up to this old is reported as expired instead of invalid.
EXPIRY_DETECTION_SECONDS = 600

MEMBER_CODE_PATTERN = re.compile(rf"([0-9A-Z]{{{MEMBER_NUMBER_LENGTH}}})([0-9]{{6}})")


@dataclass(frozen=True)
class MemberCode:
    member_number: str
    password: str


def parse_member_code(text: str) -> MemberCode | None:
    """Parse `text` in any letter case and spacing; return None if it has another format."""
    match = MEMBER_CODE_PATTERN.fullmatch(normalize_code(text))
    return MemberCode(member_number=match[1], password=match[2]) if match else None


def generate_password(secret: str, step: int) -> str:
    return pyotp.HOTP(secret).at(step)


def find_password_step(secret: str, password: str, now: datetime) -> int | None:
    """Return the newest recent time step whose password is `password`, expired or not."""
    newest_step = math.floor((now.timestamp() + FORWARD_SKEW_SECONDS) / STEP_SECONDS)
    oldest_step = newest_step - EXPIRY_DETECTION_SECONDS // STEP_SECONDS
    for step in range(newest_step, oldest_step - 1, -1):
        if hmac.compare_digest(generate_password(secret, step), password):
            return step
    return None


def is_step_expired(step: int, now: datetime) -> bool:
    return now.timestamp() - step * STEP_SECONDS > VALIDITY_SECONDS
