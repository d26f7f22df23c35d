from typing import TypedDict

from apps.common.targets import TargetType
from apps.guides.schemas import Target


class FavouriteKey(TypedDict):
    target_type: TargetType
    target_id: str


class FavouriteKeys(TypedDict):
    keys: list[FavouriteKey]


class FavouriteEntry(FavouriteKey):
    """`target` is null once it is unavailable; `title` is its title when it was favourited."""

    title: str
    target: Target | None
