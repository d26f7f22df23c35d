from datetime import date

from django.conf import settings
from django.db import transaction

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.common.city_time import get_city_now
from apps.common.errors import ApiError
from apps.common.localization import LocalizedText
from apps.common.versions import advance_version
from apps.discovery.catalog import get_catalog
from apps.guides.targets import get_target_title, resolve_targets
from apps.notifications.content import NotificationContent
from apps.notifications.models import Topic
from apps.notifications.services import broadcast_notification
from apps.weekly_picks.models import PinList
from apps.weekly_picks.selectors import (
    choose_listings,
    get_week_start,
    list_editable_week_starts,
    list_subscribers,
)

SENDING_HOURS = range(10, 21)
HEADLINE_COUNT = 3

TITLE = LocalizedText(tr="{city} için haftanın seçkisi", en="This week's picks in {city}")
BODY = LocalizedText(
    tr="{headlines}. İlgi alanlarına göre seçtiklerimiz Damga'da.",
    en="{headlines}. The picks for your interests are in Damga.",
)


@transaction.atomic
def replace_pins(
    *, editor: User, week_start: date, base_version: int, pins: list[dict[str, str]]
) -> None:
    if week_start not in list_editable_week_starts():
        raise ApiError(
            409, "week_not_editable", f"week_start {week_start} is not this or next Monday."
        )
    pin_list, _ = PinList.objects.get_or_create(week_start=week_start)
    advance_version(pin_list, base_version)
    pin_list.pins = list({pin["target_id"]: pin for pin in pins}.values())
    pin_list.save(update_fields=["pins"])
    record_decision(
        editor=editor,
        action="weekly_picks_pinned",
        subject_id=pin_list.id,
        subject_label=f"{week_start:%d.%m.%Y}",
    )


def announce_weekly_picks() -> None:
    """Notify subscribers once a week, at the first daytime run that has picks."""
    if get_city_now().hour not in SENDING_HOURS:
        return
    pinned, chosen = choose_listings(get_catalog(), interests=())
    keys = [(listing.type.value, listing.id) for listing in (*pinned, *chosen)[:HEADLINE_COUNT]]
    targets = resolve_targets(keys)
    if not targets:
        return
    headlines = " · ".join(get_target_title(targets[key]) for key in keys if key in targets)
    broadcast_notification(
        list_audience=list_subscribers,
        audience_arguments={},
        content=NotificationContent(
            kind="weekly_picks",
            title=TITLE.format(city=settings.CITY_NAME),
            body=BODY.format(headlines=headlines),
            link="/weekly-picks",
            topic=Topic.WEEKLY_DIGEST,
        ),
        deduplication_key=f"weekly_picks:{get_week_start()}",
    )
