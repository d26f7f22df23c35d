"""This week's pins, and a few days of history in the demo member's inbox."""

from datetime import timedelta

from django.utils import timezone

from apps.common.targets import TargetType
from apps.notifications.delivery import deliver_broadcast_batch
from apps.notifications.services import notify_users
from apps.weekly_picks.announcements import build_weekly_content
from apps.weekly_picks.selectors import get_week_start
from apps.weekly_picks.services import replace_pins
from dev.seed.accounts import EDITOR_EMAIL, MEMBER_EMAIL, get_demo_user
from dev.seed.catalog import get_demo_id, load_records

PINNED_EVENT_KEY = "caz"
PINNED_GUIDE_KEY = "birgun"
NEWEST_AGE = timedelta(minutes=25)
AGE_STEP = timedelta(hours=9, minutes=17)
UNREAD_COUNT = 3


def seed_weekly_pins() -> None:
    replace_pins(
        editor=get_demo_user(EDITOR_EMAIL),
        week_start=get_week_start(),
        base_version=1,
        pins=[
            {"target_type": TargetType.EVENT, "target_id": get_demo_id(PINNED_EVENT_KEY)},
            {"target_type": TargetType.GUIDE, "target_id": get_demo_id(PINNED_GUIDE_KEY)},
        ],
    )


def seed_inbox() -> None:
    """Backdate what the earlier steps sent to the member, who has read all but the newest."""
    while deliver_broadcast_batch():
        pass
    member = get_demo_user(MEMBER_EMAIL)
    titles = [
        load_records("events")[PINNED_EVENT_KEY]["title"],
        load_records("guides")[PINNED_GUIDE_KEY]["title"],
    ]
    notify_users(user_ids=[member.id], content=build_weekly_content(titles))

    now = timezone.now()
    for index, notification in enumerate(member.notifications.order_by("-created_at")):
        notification.created_at = now - NEWEST_AGE - index * AGE_STEP
        notification.read_at = None if index < UNREAD_COUNT else now
        notification.save(update_fields=["created_at", "read_at"])
