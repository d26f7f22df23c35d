"""Reading the demo's data files and uploading its images."""

import hashlib
import tomllib
from pathlib import Path
from typing import Any

from apps.accounts.models import User
from apps.common.codes import ID_LENGTH
from apps.uploads.services import create_upload

DATA_DIRECTORY = Path(__file__).parent / "data"
IMAGERY_DIRECTORY = Path(__file__).parent.parent / "imagery"
# Today and twice the longest report card period, so that it has a previous period.
HISTORY_DAY_COUNT = 181


def load_records(file_stem: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{file_stem}.toml").read_text())


def get_demo_id(key: str) -> str:
    """Return the fixed ID of a demo record: `lale` gives `lale000000000000`."""
    return key.ljust(ID_LENGTH, "0")


def upload_demo_image(image_name: str, owner: User) -> str:
    """Return the ID of `owner`'s upload of `image_name`, which is stored on first use."""
    upload_id = hashlib.sha256(f"{owner.email}:{image_name}".encode()).hexdigest()[:ID_LENGTH]
    with (IMAGERY_DIRECTORY / f"{image_name}.webp").open("rb") as file:
        return create_upload(owner=owner, file=file, upload_id=upload_id).id


def build_opening_hours(schedule_name: str) -> Any:
    return {
        "weekly": [
            {"day": int(day), "open": opening_time, "close": closing_time}
            for days, opening_time, closing_time in load_records("opening_hours")[schedule_name]
            for day in days
        ],
        "overrides": [],
    }
