"""Events, campaigns and stories, dated relative to the moment of seeding."""

from datetime import datetime, time, timedelta
from typing import Any

from django.db.models import F
from django.utils import timezone

from apps.campaigns.services import create_campaign
from apps.common.city_time import get_city_today, get_day_start
from apps.events.periods import EventPeriod, build_period
from apps.events.services import create_event
from apps.places.models import Place
from apps.stories.models import Story
from apps.stories.services import create_story
from dev.seed.accounts import EDITOR_EMAIL, get_demo_user
from dev.seed.businesses import get_demo_business, get_demo_owner
from dev.seed.catalog import get_demo_id, load_records, upload_demo_image


def seed_events() -> None:
    for key, record in load_records("events").items():
        business_key = record.get("business")
        business = get_demo_business(business_key) if business_key else None
        location = business or Place.objects.get(id=get_demo_id(record["place"]))
        author = get_demo_owner(business_key) if business_key else get_demo_user(EDITOR_EMAIL)
        create_event(
            user=author,
            business=business,
            event_id=get_demo_id(key),
            period=_build_event_period(record),
            title=record["title"],
            description=record["description"],
            type=record["type"],
            venue_name=location.name,
            address=location.address or location.district,
            lat=location.lat,
            lng=location.lng,
            photo_id=upload_demo_image(record["photo"], author),
        )


def seed_campaigns() -> None:
    today = get_city_today()
    for key, record in load_records("campaigns").items():
        owner = get_demo_owner(record["business"])
        create_campaign(
            user=owner,
            business=get_demo_business(record["business"]),
            campaign_id=get_demo_id(key),
            title=record["title"],
            body=record["body"],
            photo_id=upload_demo_image(record["photo"], owner),
            starts_at=get_day_start(today + timedelta(days=record["first_day"])),
            last_day=today + timedelta(days=record["last_day"]),
        )


def seed_stories() -> None:
    for key, record in load_records("stories").items():
        owner = get_demo_owner(record["business"])
        story = create_story(
            user=owner,
            business=get_demo_business(record["business"]),
            story_id=get_demo_id(key),
            photo_id=upload_demo_image(record["photo"], owner),
            caption=record["caption"],
        )
        age = timedelta(hours=record["hours_ago"])
        Story.objects.filter(id=story.id).update(
            created_at=F("created_at") - age, expires_at=F("expires_at") - age
        )


def _build_event_period(record: dict[str, Any]) -> EventPeriod:
    first_day = get_city_today() + timedelta(days=record["day"])
    if "time" not in record:
        return build_period(first_day, first_day + timedelta(days=record["day_count"] - 1))
    starts_at = datetime.combine(
        first_day, time.fromisoformat(record["time"]), timezone.get_default_timezone()
    )
    if starts_at < timezone.now():
        starts_at += timedelta(days=1)
    return EventPeriod(starts_at, starts_at + timedelta(hours=record["hour_count"]))
