"""The checks of a scan. They only read, so they need no transaction."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.selectors import abbreviate_name
from apps.businesses.models import Business
from apps.businesses.selectors import has_membership
from apps.common.errors import ApiError
from apps.loyalty.models import CardStatus, MemberCredential, StampCard, StampProgram
from apps.loyalty.selectors.passport import find_open_card
from apps.loyalty.selectors.programs import get_running_programs
from apps.loyalty.services.credentials import verify_member_code

STAMP_COOLDOWN = timedelta(minutes=10)


@dataclass(frozen=True)
class VerifiedScan:
    """Earns a stamp while `credential.revision` is current. `card` is None on a first visit."""

    business: Business
    program: StampProgram
    member_code: str
    credential: MemberCredential
    card: StampCard | None


def verify_scan(*, business: Business, program_id: str, member_code: str) -> VerifiedScan:
    """Raise the first reason why the member who shows `member_code` earns no stamp."""
    program = _get_running_program(business, program_id)
    credential = verify_member_code(text=member_code, business_id=business.id, now=timezone.now())
    if has_membership(user_id=credential.user_id, business_id=business.id):
        raise ApiError(409, "team_member_stamp", "The member is on this business's team.")

    # The card is read after the revision that guards it, and the clock after the card's last stamp.
    card = find_open_card(user_id=credential.user_id, program_id=program.id)
    if card:
        _check_card_accepts_stamp(card, credential.user, timezone.now())
    return VerifiedScan(business, program, member_code, credential, card)


def _get_running_program(business: Business, program_id: str) -> StampProgram:
    if not business.is_listed:
        raise ApiError(409, "stamp_business_unlisted", "Only a listed business can give stamps.")
    for program in get_running_programs(business):
        if program.id == program_id:
            return program
    raise ApiError(409, "program_not_running", "program_id is not a running program here.")


def _check_card_accepts_stamp(card: StampCard, member: User, now: datetime) -> None:
    if card.last_stamped_at and now < card.last_stamped_at + STAMP_COOLDOWN:
        remaining_time = card.last_stamped_at + STAMP_COOLDOWN - now
        raise ApiError(
            409,
            "stamp_cooldown",
            "The card accepts its next stamp in remaining_seconds.",
            remaining_seconds=math.ceil(remaining_time.total_seconds()),
            member_name=abbreviate_name(member.display_name),
        )
    if card.status == CardStatus.FULL:
        raise ApiError(
            409,
            "card_full",
            "The card is full. The member must redeem it first.",
            reward=card.reward,
            member_name=abbreviate_name(member.display_name),
        )
