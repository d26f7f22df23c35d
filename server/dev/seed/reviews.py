"""Reviews, replies and one report, written through the services with the clock moved back."""

import random
from datetime import timedelta
from typing import Any

import time_machine
from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.businesses.selectors import get_listed_businesses
from apps.places.models import Place
from apps.reviews.models import Review, ReviewReportReason
from apps.reviews.services.authoring import save_review
from apps.reviews.services.moderation import report_review
from apps.reviews.services.replies import save_reply
from apps.reviews.targets import ReviewTarget
from dev.seed.accounts import MEMBER_EMAIL, get_demo_user, list_residents
from dev.seed.businesses import DEMO_CAFE_KEY, get_demo_business
from dev.seed.catalog import get_demo_id, load_records, upload_demo_image

UNREVIEWED_KEYS = ("terzi", "nefes")
# The photos of a target's newest review.
PHOTOS = {
    DEMO_CAFE_KEY: ("thumbnail_brown_hot-beverage", "thumbnail_amber_croissant"),
    "tatarevi": ("thumbnail_amber_stuffed-flatbread", "thumbnail_blue_glass-of-milk"),
    "lale": ("thumbnail_pink_shortcake",),
    "sazova": ("cover_teal_balloon_drum_castle",),
}
SPAM_TEXT = "Evden çalışarak günde 5.000 TL kazanmak ister misin? Hemen bana mesaj at!"


def seed_reviews() -> None:
    generator = random.Random(10)
    records = load_records("reviews")
    keys_by_id = {get_demo_id(key): key for key in (*records, *UNREVIEWED_KEYS)}
    spammer, *residents = list_residents()
    targets: list[ReviewTarget] = [
        *get_listed_businesses().order_by("id"),
        *Place.objects.order_by("id"),
    ]
    for target in targets:
        key = keys_by_id.get(target.id, "")
        if key in UNREVIEWED_KEYS:
            continue
        pool = records[target.category if isinstance(target, Business) else target.kind]
        entries = records.get(key, []) + generator.sample(pool, generator.randint(3, len(pool)))
        age = timedelta()
        for index, author in enumerate(generator.sample(residents, len(entries))):
            age += timedelta(hours=generator.randint(30, 240))
            image_names = PHOTOS.get(key, ()) if index == 0 else ()
            with time_machine.travel(timezone.now() - age):
                _write_review(target, author, entries[index], image_names)

    member_entry = [5, "Hafta sonu kahvaltıdan sonra uğradık. Göbete sıcacık geldi, çok beğendik."]
    _write_review(get_demo_business("tatarevi"), get_demo_user(MEMBER_EMAIL), member_entry)
    spam = _write_review(get_demo_business(DEMO_CAFE_KEY), spammer, [1, SPAM_TEXT])
    report_review(user=residents[0], review_id=spam.id, reason=ReviewReportReason.SPAM)


def _write_review(
    target: ReviewTarget, author: User, entry: list[Any], image_names: tuple[str, ...] = ()
) -> Review:
    stars, text, *replies = entry
    photo_ids = [upload_demo_image(image_name, author) for image_name in image_names]
    review = save_review(user=author, target=target, stars=stars, text=text, photo_ids=photo_ids)
    if replies and isinstance(target, Business):
        save_reply(business=target, review_id=review.id, text=replies[0])
    return review
