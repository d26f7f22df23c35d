from typing import TypedDict


class Image(TypedDict):
    id: str
    small_url: str
    medium_url: str
    large_url: str
