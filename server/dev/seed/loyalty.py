"""Stamp programs and their history, replayed through the services with the clock moved back."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta

import pyotp
import time_machine
from django.utils import timezone

from apps.accounts.models import User
from apps.common.city_time import get_city_today, get_day_start
from apps.loyalty.models import CardStatus, StampProgram
from apps.loyalty.services.cards import redeem_card
from apps.loyalty.services.credentials import get_or_create_credential
from apps.loyalty.services.programs import create_program
from apps.loyalty.services.scans import verify_scan
from apps.loyalty.services.stamps import add_stamp
from apps.vouchers.services import collect_voucher
from dev.seed.accounts import CASHIER_EMAIL, MEMBER_EMAIL, get_demo_user, list_residents
from dev.seed.businesses import DEMO_CAFE_KEY, get_demo_business, get_demo_owner
from dev.seed.catalog import HISTORY_DAY_COUNT

RESIDENT_VISIT_COUNTS = (1, 1, 1, 2, 2, 3, 5, 8, 14, 26)
# With this seed, the stamp count grows moderately in every report card period.
RANDOM_SEED = 16798


@dataclass(frozen=True)
class DemoProgram:
    name: str
    reward: str
    stamps_needed: int
    # How many days ago the demo member visited, oldest first.
    member_visit_ages: tuple[int, ...] = ()


PROGRAMS = {
    DEMO_CAFE_KEY: DemoProgram(
        "Kahve kartı", "Bir kahve bizden", 5, (52, 44, 37, 30, 23, 16, 9, 4, 1)
    ),
    "lale": DemoProgram("Tatlı kartı", "Bir dilim yaş pasta", 4, (41, 27, 12, 3)),
    "tatarevi": DemoProgram("Çibörek kartı", "Bir porsiyon çibörek", 8, (33, 19, 6)),
    "sahaf": DemoProgram("Okur kartı", "Sepetten bir kitap", 10, (21,)),
    "usta": DemoProgram("Müdavim kartı", "Bir sakal tıraşı", 6),
    "kirim": DemoProgram("Sofra kartı", "Günün çorbası", 6),
    "hamamyolu": DemoProgram("Büfe kartı", "Tost ve ayran", 7),
}


def seed_loyalty() -> None:
    generator = random.Random(RANDOM_SEED)
    member = get_demo_user(MEMBER_EMAIL)
    for key, terms in PROGRAMS.items():
        program = create_program(
            business=get_demo_business(key),
            program_id=f"{key}card".ljust(16, "0"),
            name=terms.name,
            reward=terms.reward,
            stamps_needed=terms.stamps_needed,
        )
        staff = get_demo_owner(key)
        for age in terms.member_visit_ages:
            _record_visit(program, member, staff, _pick_visit_time(generator, age))
        if key == DEMO_CAFE_KEY:
            _record_resident_visits(program, [staff, get_demo_user(CASHIER_EMAIL)], generator)


def _record_resident_visits(
    program: StampProgram, team: list[User], generator: random.Random
) -> None:
    for resident in list_residents():
        ages = generator.sample(range(HISTORY_DAY_COUNT), generator.choice(RESIDENT_VISIT_COUNTS))
        for age in sorted(ages, reverse=True):
            visit_time = _pick_visit_time(generator, age)
            # Drawn for skipped visits too, so that the history is the same at every hour.
            [staff] = generator.choices(team, weights=(1, 3))
            if visit_time < timezone.now():
                _record_visit(program, resident, staff, visit_time)


def _pick_visit_time(generator: random.Random, age_days: int) -> datetime:
    day_start = get_day_start(get_city_today() - timedelta(days=age_days))
    return day_start + timedelta(minutes=generator.randrange(9 * 60, 21 * 60))


def _record_visit(program: StampProgram, member: User, staff: User, visit_time: datetime) -> None:
    """Collect the reward of a card that an earlier visit filled, then stamp."""
    credential = get_or_create_credential(user=member)
    with time_machine.travel(visit_time.timestamp()):
        if full_card := program.cards.filter(user=member, status=CardStatus.FULL).first():
            voucher = redeem_card(user=member, card_id=full_card.id)
            collect_voucher(business=program.business, staff=staff, code=voucher.code)
        scan = verify_scan(
            business=program.business,
            program_id=program.id,
            member_code=credential.member_number + pyotp.TOTP(credential.secret).at(visit_time),
        )
        add_stamp(scan=scan, staff=staff)
