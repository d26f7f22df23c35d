from datetime import datetime
from typing import Any, Literal, TypedDict


class FieldError(TypedDict):
    field: str
    code: str
    message: str


class ErrorBody(TypedDict):
    code: str
    message: str
    params: dict[str, Any]
    fields: list[FieldError]


class Health(TypedDict):
    status: Literal["ok"]


class City(TypedDict):
    name: str
    lat: float
    lng: float
    time_zone: str
    public_base_url: str
    terms_url: str | None
    privacy_url: str | None
    contact_email: str | None
    server_time: datetime


class DownloadLink(TypedDict):
    url: str
    file_name: str
    expires_at: datetime
