from datetime import datetime
from typing import TypedDict

from apps.accounts.models import Role
from apps.common.interests import Interest
from apps.common.localization import Language


class Tokens(TypedDict):
    access_token: str
    refresh_token: str
    expires_in_seconds: int


class Account(TypedDict):
    id: str
    email: str
    display_name: str
    role: Role
    language: Language
    interests: list[Interest]
    notify_email: bool
    weekly_digest: bool
    contest_notify: bool
    created_at: datetime


class SignIn(TypedDict):
    tokens: Tokens
    account: Account
