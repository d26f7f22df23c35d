"""A member's data as one JSON file."""

from typing import Any

import orjson

from apps.accounts.models import User
from apps.contests.models import ContestEntry
from apps.favourites.models import Favourite
from apps.follows.models import Follow
from apps.loyalty.models import MemberCredential, StampCard, StampEvent
from apps.notifications.models import Notification
from apps.reviews.models import Block, Review, ReviewReport
from apps.stories.models import StoryReport
from apps.uploads.selectors import build_image
from apps.vouchers.models import Voucher

ACCOUNT_FIELDS = (
    *("id", "email", "display_name", "role", "language", "interests", "created_at"),
    *("notify_email_consent_at", "weekly_digest_consent_at", "contest_notify_consent_at"),
)

# Each section is a model with a `user` field, and the fields to export beside `created_at`.
SECTIONS: dict[str, tuple[Any, tuple[str, ...]]] = {
    "follows": (Follow, ("business__name",)),
    "favourites": (Favourite, ("target_type", "title")),
    "reviews": (Review, ("business__name", "place__name", "stars", "text", "status", "reply_text")),
    "review_reports": (ReviewReport, ("review_id", "reason")),
    "story_reports": (StoryReport, ("story_id", "reason")),
    "blocked_members": (Block, ("blocked_user_id",)),
    "stamp_cards": (
        StampCard,
        ("program__business__name", "reward", "stamp_count", "stamps_needed", "status"),
    ),
    "stamp_history": (StampEvent, ("business__name", "kind", "is_undone")),
    "vouchers": (Voucher, ("business__name", "reward", "source", "collected_at")),
    "contest_entries": (ContestEntry, ("season__title", "answers", "is_all_correct")),
    "notifications": (Notification, ("message__title", "message__body", "read_at")),
}


def render_account_export(user_id: str) -> bytes:
    """Leave out what grants access or a reward: tokens, the passport secret and voucher codes."""
    user = User.objects.get(id=user_id)
    credentials = MemberCredential.objects.filter(user=user)
    export = {
        "account": {name: getattr(user, name) for name in ACCOUNT_FIELDS},
        "member_number": credentials.values_list("member_number", flat=True).first(),
        "sessions": list(user.sessions.values("created_at", "refreshed_at")),
        "businesses": list(user.memberships.values("created_at", "business__name", "role")),
        "photos": [build_image(upload.id)["large_url"] for upload in user.uploads.all()],
        **{
            name: list(
                model.objects.filter(user=user).order_by("created_at").values("created_at", *fields)
            )
            for name, (model, fields) in SECTIONS.items()
        },
    }
    return orjson.dumps(export, option=orjson.OPT_INDENT_2 | orjson.OPT_UTC_Z)
