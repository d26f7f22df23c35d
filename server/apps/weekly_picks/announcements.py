"""The weekly notification, which names the picks of each subscriber."""

from collections import defaultdict
from functools import cache

from django.conf import settings
from django.db import transaction

from apps.common.city_time import get_city_now
from apps.common.localization import LocalizedText
from apps.discovery.catalog import get_catalog
from apps.guides.targets import get_target_title, resolve_targets
from apps.notifications.content import NotificationContent
from apps.notifications.delivery import BATCH_SIZE
from apps.notifications.models import Topic
from apps.notifications.services import broadcast_notification
from apps.weekly_picks.models import PinList
from apps.weekly_picks.selectors import (
    choose_headline_listings,
    get_week_start,
    list_subscribers,
    list_subscribers_by_id,
)

SENDING_HOURS = range(10, 21)

TITLE = LocalizedText(tr="{city} için haftanın seçkisi", en="This week's picks in {city}")
BODY = LocalizedText(
    tr="{headlines}. Senin için seçtiklerimize göz at.",
    en="{headlines}. See what else we picked for you.",
)

TargetKeys = tuple[tuple[str, str], ...]


def announce_weekly_picks() -> None:
    """Notify subscribers once a week, at the first daytime run that has picks."""
    pin_list, _ = PinList.objects.get_or_create(week_start=get_week_start())
    if pin_list.is_announced or get_city_now().hour not in SENDING_HOURS:
        return
    if user_ids_by_keys := _group_subscribers_by_headlines():
        _broadcast_headlines(pin_list, user_ids_by_keys)


def build_weekly_content(titles: list[str]) -> NotificationContent:
    return NotificationContent(
        kind="weekly_picks",
        title=TITLE.format(city=settings.CITY_NAME),
        body=BODY.format(headlines=" · ".join(titles)),
        link="/weekly-picks",
        topic=Topic.WEEKLY_DIGEST,
    )


def _group_subscribers_by_headlines() -> dict[TargetKeys, list[str]]:
    catalog = get_catalog()

    @cache
    def choose_keys(interests: frozenset[str]) -> TargetKeys:
        listings = choose_headline_listings(catalog, interests)
        return tuple((listing.type.value, listing.id) for listing in listings)

    user_ids_by_keys = defaultdict(list)
    for user_id, interests in list_subscribers().values_list("id", "interests"):
        if keys := choose_keys(frozenset(interests)):
            user_ids_by_keys[keys].append(user_id)
    return user_ids_by_keys


@transaction.atomic
def _broadcast_headlines(pin_list: PinList, user_ids_by_keys: dict[TargetKeys, list[str]]) -> None:
    if not PinList.objects.filter(id=pin_list.id, is_announced=False).update(is_announced=True):
        return
    targets = resolve_targets(list({key for keys in user_ids_by_keys for key in keys}))
    for keys, user_ids in user_ids_by_keys.items():
        titles = [get_target_title(targets[key]) for key in keys if key in targets]
        for offset in range(0, len(user_ids), BATCH_SIZE):
            broadcast_notification(
                list_audience=list_subscribers_by_id,
                audience_arguments={"user_ids": user_ids[offset : offset + BATCH_SIZE]},
                content=build_weekly_content(titles),
            )
