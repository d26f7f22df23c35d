from typing import overload

from django.conf import settings

from apps.uploads.schemas import Image


def get_file_name(upload_id: str, size_name: str) -> str:
    return f"images/{upload_id}-{size_name}.webp"


@overload
def build_image(upload_id: str) -> Image: ...
@overload
def build_image(upload_id: None) -> None: ...
def build_image(upload_id: str | None) -> Image | None:
    if upload_id is None:
        return None
    media_url = settings.MEDIA_URL
    return {
        "id": upload_id,
        "small_url": media_url + get_file_name(upload_id, "small"),
        "medium_url": media_url + get_file_name(upload_id, "medium"),
        "large_url": media_url + get_file_name(upload_id, "large"),
    }
