from datetime import date, timedelta

from django.db import transaction

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.weekly_picks.models import PinList
from apps.weekly_picks.selectors import list_editable_week_starts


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
    pin_list.pins = list({(pin["target_type"], pin["target_id"]): pin for pin in pins}.values())
    pin_list.save(update_fields=["pins"])
    record_decision(
        editor=editor,
        action="weekly_picks_pinned",
        subject_id=pin_list.id,
        subject_label=f"{week_start:%d.%m.%Y} - {week_start + timedelta(days=6):%d.%m.%Y}",
        note=week_start.isoformat(),
    )
