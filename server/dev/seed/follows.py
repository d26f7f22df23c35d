from datetime import timedelta

import time_machine
from django.utils import timezone

from apps.common.targets import TargetType
from apps.follows.services import follow_venue
from apps.member_favourites.services import add_favourite
from dev.seed.accounts import MEMBER_EMAIL, get_demo_user, list_residents
from dev.seed.catalog import get_demo_id

MEMBER_FOLLOW_KEYS = ("lale", "tatarevi", "adalarsahne")
RESIDENT_FOLLOWER_COUNTS = {"koprubasi": 46, "lale": 31, "tatarevi": 38, "sahaf": 12}
MEMBER_FAVOURITES = (
    (TargetType.VENUE, "cekirdek"),
    (TargetType.VENUE, "cumba"),
    (TargetType.PLACE, "kursunlu"),
    (TargetType.EVENT, "anadolurock"),
    (TargetType.GUIDE, "ciborek"),
)


def seed_follows() -> None:
    member, residents = get_demo_user(MEMBER_EMAIL), list_residents()
    for key in MEMBER_FOLLOW_KEYS:
        follow_venue(user=member, venue_id=get_demo_id(key))
    for key, follower_count in RESIDENT_FOLLOWER_COUNTS.items():
        for index, resident in enumerate(residents[:follower_count]):
            # Growing intervals give the report card more followers in recent weeks.
            with time_machine.travel(timezone.now() - timedelta(hours=index * (index + 80))):
                follow_venue(user=resident, venue_id=get_demo_id(key))


def seed_favourites() -> None:
    member = get_demo_user(MEMBER_EMAIL)
    for target_type, key in MEMBER_FAVOURITES:
        add_favourite(user=member, target_type=target_type, target_id=get_demo_id(key))
