"""The daily limit that reports of reviews and of stories share."""

from datetime import timedelta

from apps.common.errors import ApiError
from apps.common.rate_limits import RateLimit

REPORT_LIMIT = RateLimit("content_reports", max_count=5, window=timedelta(days=1))


def consume_report_limit(user_id: str) -> None:
    """Raise a 409 at the limit. The app's write queue would hold a 429 and send it later."""
    if not REPORT_LIMIT.try_consume(user_id):
        raise ApiError(
            409,
            "report_limit_reached",
            f"The user has sent {REPORT_LIMIT.max_count} reports within {REPORT_LIMIT.window}.",
            limit=REPORT_LIMIT.max_count,
        )
