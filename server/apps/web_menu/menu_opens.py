from django.http import HttpRequest
from django.utils import timezone

from apps.analytics.models import TapMetric
from apps.analytics.services import record_taps
from apps.common.requests import get_client_address


def record_menu_open(request: HttpRequest, business_id: str) -> None:
    """Count a browser's visit on the report card, once per address, browser and day.

    The page sets no cookie. Crawlers and link previews do not send `Sec-Fetch-Mode: navigate`.
    """
    if request.headers.get("Sec-Fetch-Mode") != "navigate":
        return
    client_address = get_client_address(request)
    record_taps(
        taps=[
            {"venue_id": business_id, "metric": TapMetric.MENU_OPEN, "occurred_at": timezone.now()}
        ],
        installation_id=f"{client_address} {request.headers.get('User-Agent', '')}",
        client_address=client_address,
        viewer=None,
    )
