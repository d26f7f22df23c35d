from datetime import date
from typing import TypedDict

from apps.common.interests import Interest
from apps.common.targets import TargetType
from apps.guides.schemas import Target


class WeeklyPick(TypedDict):
    """`interest` is the reader's interest that the pick matches, if any."""

    is_pinned: bool
    interest: Interest | None
    target: Target


class WeeklyPicks(TypedDict):
    week_start: date
    picks: list[WeeklyPick]


class ManagedPin(TypedDict):
    """`target` is null while the item is unavailable and therefore hidden from readers."""

    target_type: TargetType
    target_id: str
    target: Target | None


class ManagedPinList(TypedDict):
    week_start: date
    version: int
    pins: list[ManagedPin]


class PinSchedule(TypedDict):
    """This week and the next."""

    weeks: list[ManagedPinList]
    subscriber_count: int
