from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple, TypedDict

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from apps.accounts.models import User
from apps.analytics.models import CountedTap, TapStat
from apps.businesses.selectors import get_listed_businesses
from apps.common.city_time import convert_to_city_time, get_city_today

# How long an offline phone may hold a tap, and so how long a duplicate must be recognised.
MAX_TAP_AGE = timedelta(days=7)
# Bounds a client that invents installation IDs, with room for a café's shared connection.
MAX_DEVICES_PER_ADDRESS = 100


class Tap(TypedDict):
    venue_id: str
    metric: str
    occurred_at: datetime


class StatKey(NamedTuple):
    business_id: str
    date: date
    metric: str


@transaction.atomic
def record_taps(
    *, taps: Sequence[Tap], installation_id: str, client_address: str, viewer: User | None
) -> None:
    """Count a device once per venue, metric and day, so a replayed batch changes nothing.

    Taps that are too old, at an unlisted venue or at a venue of `viewer`'s team are dropped.
    """
    businesses = get_listed_businesses().filter(id__in={tap["venue_id"] for tap in taps})
    if viewer:
        businesses = businesses.exclude(memberships__user=viewer)
    business_ids = set(businesses.values_list("id", flat=True))
    now = timezone.now()
    stat_keys = {
        StatKey(
            tap["venue_id"],
            convert_to_city_time(min(tap["occurred_at"], now)).date(),
            tap["metric"],
        )
        for tap in taps
        if tap["venue_id"] in business_ids and tap["occurred_at"] >= now - MAX_TAP_AGE
    }
    # A fixed lock order keeps concurrent batches from deadlocking.
    for stat_key in sorted(stat_keys):
        if _claim_tap(stat_key, installation_id, client_address):
            stat, _ = TapStat.objects.get_or_create(**stat_key._asdict())
            TapStat.objects.filter(id=stat.id).update(count=F("count") + 1)


def delete_expired_counted_taps() -> None:
    CountedTap.objects.filter(date__lt=get_city_today() - MAX_TAP_AGE).delete()


def _claim_tap(stat_key: StatKey, installation_id: str, client_address: str) -> bool:
    """Return whether the tap is the device's first for `stat_key` and within its address's cap."""
    address_key = _hash_client(stat_key, client_address)
    if CountedTap.objects.filter(address_key=address_key).count() >= MAX_DEVICES_PER_ADDRESS:
        return False
    _, is_new = CountedTap.objects.get_or_create(
        device_key=_hash_client(stat_key, installation_id),
        defaults={"address_key": address_key, "date": stat_key.date},
    )
    return is_new


def _hash_client(stat_key: StatKey, client: str) -> str:
    value = f"{stat_key.business_id}:{stat_key.date}:{stat_key.metric}:{client}"
    return salted_hmac("counted_tap", value, algorithm="sha256").hexdigest()
