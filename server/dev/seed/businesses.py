from typing import Any

from apps.accounts.models import User
from apps.businesses.models import Business, Role
from apps.businesses.services.listing import approve_business
from apps.businesses.services.profile import BusinessProfile, register_business
from apps.businesses.services.team import accept_invitation, invite_member
from dev.seed.accounts import CASHIER_EMAIL, EDITOR_EMAIL, OWNER_EMAIL, get_demo_user
from dev.seed.catalog import build_opening_hours, get_demo_id, load_records, upload_demo_image

DEMO_CAFE_KEY = "koprubasi"


def seed_businesses() -> None:
    editor = get_demo_user(EDITOR_EMAIL)
    for index, (key, record) in enumerate(load_records("businesses").items()):
        owner = _create_owner(key, record)
        business = register_business(
            owner=owner, profile=_build_profile(index, record, owner), business_id=get_demo_id(key)
        )
        if not record.get("is_pending"):
            approve_business(business_id=business.id, editor=editor)
    invitation = invite_member(
        business_id=get_demo_id(DEMO_CAFE_KEY),
        inviter=get_demo_user(OWNER_EMAIL),
        email=CASHIER_EMAIL,
        role=Role.CASHIER,
    )
    accept_invitation(user=get_demo_user(CASHIER_EMAIL), invitation_id=invitation.id)


def get_demo_business(key: str) -> Business:
    return Business.objects.get(id=get_demo_id(key))


def get_demo_owner(key: str) -> User:
    return User.objects.get(memberships__business=get_demo_id(key), memberships__role=Role.OWNER)


def _create_owner(key: str, record: dict[str, Any]) -> User:
    if key == DEMO_CAFE_KEY:
        return get_demo_user(OWNER_EMAIL)
    return User.objects.create(email=f"{key}@owners.damga.test", display_name=record["owner_name"])


def _build_profile(index: int, record: dict[str, Any], owner: User) -> BusinessProfile:
    line_number = 1427 + index * 131
    return BusinessProfile(
        name=record["name"],
        category=record["category"],
        description=record["description"],
        district=record["district"],
        address=record["address"],
        lat=record["lat"],
        lng=record["lng"],
        phone=f"+90222000{line_number}",
        messaging_number=f"+90555000{line_number}",
        opening_hours=build_opening_hours(record["hours"]),
        photo_ids=[upload_demo_image(image_name, owner) for image_name in record["photos"]],
    )
