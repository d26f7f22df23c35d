"""A small city with a row behind every path parameter of the API."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.tests.factories import AdminFactory, UserFactory
from apps.billing.models import UpgradeRequest
from apps.businesses.models import Invitation, Role
from apps.businesses.tests.factories import MembershipFactory
from apps.common.city_time import get_city_today
from apps.common.downloads import create_download_link
from apps.contests.tests.factories import ContestPledgeFactory, ContestSeasonFactory
from apps.discovery.tests.factories import (
    create_campaign,
    create_event,
    create_guide,
    create_place,
    create_venue,
)
from apps.loyalty.models import StampEvent, StampEventKind
from apps.loyalty.tests.factories import StampCardFactory, StampProgramFactory, build_member_code
from apps.menu_import.models import ImportDraft
from apps.menus.services.repricing import RepricingRule, apply_repricing, preview_repricing
from apps.menus.tests.factories import MenuSizeFactory, TableCodeFactory, create_combo_of
from apps.reviews.tests.factories import ReviewFactory
from apps.stories.tests.factories import StoryFactory
from apps.uploads.tests.factories import UploadFactory
from apps.vouchers.tests.factories import VoucherFactory

MENU_CSV = "Bölüm,Ürün,Fiyat\nKahveler,Latte,90\n"


@dataclass(frozen=True)
class SampleCity:
    """`values` and `other_values` map a parameter's name to its value in two businesses."""

    users_by_role: dict
    values: dict
    other_values: dict

    def load_user(self, role):
        """Return a new instance, since a request can change or delete its user."""
        user = self.users_by_role[role]
        return user and User.objects.get(id=user.id)


def create_sample_city():
    member, season = UserFactory(), ContestSeasonFactory()
    team, values = _create_business(member, season)
    other_team, other_values = _create_business(member, season)
    download_link = create_download_link(render_sample_file, file_name="menu.csv")
    city_values = {
        "season_id": season.id,
        "place_id": create_place().id,
        "city_event_id": create_event().id,
        "guide_id": create_guide().id,
        "member_id": UserFactory().id,
        "member_code": build_member_code(UserFactory()),
        "target_type": "venue",
        "token": download_link["url"].rpartition("/")[2],
    }
    return SampleCity(
        users_by_role={
            "guest": None,
            "member": member,
            **team,
            "other_owner": other_team["owner"],
            "editor": AdminFactory(),
        },
        values=city_values | values,
        other_values=city_values | other_values,
    )


def render_sample_file():
    return MENU_CSV.encode()


@contextmanager
def roll_back_changes():
    """Give the next request the same city."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def _create_business(member, season):
    business = create_venue(meal_helper_on=True, paid_until=get_city_today() + timedelta(days=1))
    memberships = {role.value: MembershipFactory(business=business, role=role) for role in Role}
    team = {role: membership.user for role, membership in memberships.items()}
    invitation = Invitation.objects.create(
        business=business,
        email=member.email,
        role=Role.STAFF,
        expires_at=timezone.now() + timedelta(days=1),
    )
    return team, {
        **dict.fromkeys(("business_id", "venue_id", "target_id", "pin_id"), business.id),
        "membership_id": memberships["cashier"].id,
        "invitation_id": invitation.id,
        "upgrade_id": UpgradeRequest.objects.create(business=business).id,
        "campaign_id": create_campaign(business=business).id,
        "event_id": create_event(business=business).id,
        "story_id": StoryFactory(business=business).id,
        "review_id": ReviewFactory(business=business).id,
        "pledge_id": _create_pledge(business, season).id,
        "photo_id": UploadFactory(owner=team["staff"]).id,
        **_create_menu(business, team["owner"]),
        **_create_stamp_cards(business, member, team["cashier"]),
    }


def _create_pledge(business, live_season):
    """Return a pledge to a draft season, which can still be withdrawn."""
    ContestPledgeFactory(business=business, season=live_season)
    return ContestPledgeFactory(
        business=business, season__is_published=False, season__starts_at=live_season.ends_at
    )


def _create_menu(business, author):
    size = MenuSizeFactory(item__business=business)
    combo = create_combo_of(size, MenuSizeFactory(item=size.item))
    table = TableCodeFactory(business=business)
    draft = ImportDraft.objects.create(business=business, author=author, content=MENU_CSV.encode())
    rule = RepricingRule(percent=Decimal(10), step_kurus=100, section_ids=[], include_combos=True)
    menu_revision = preview_repricing(business=business, rule=rule)["menu_revision"]
    repricing = apply_repricing(business=business, rule=rule, menu_revision=menu_revision)
    return {
        "section_id": size.item.section_id,
        "item_id": size.item_id,
        "size_id": size.id,
        "combo_id": combo.id,
        "table_id": table.id,
        "code": table.code,
        "import_id": draft.id,
        "repricing_id": repricing.id,
    }


def _create_stamp_cards(business, member, cashier):
    program = StampProgramFactory(business=business)
    full_card = StampCardFactory(user=member, program=program, stamp_count=program.stamps_needed)
    other_card = StampCardFactory(program=program)
    stamp = StampEvent.objects.create(
        card=other_card,
        business=business,
        user=other_card.user,
        staff=cashier,
        kind=StampEventKind.STAMP,
    )
    voucher = VoucherFactory(business=business, user=member)
    return {
        "program_id": program.id,
        "card_id": full_card.id,
        "stamp_id": stamp.id,
        "voucher_id": voucher.id,
        "voucher_code": voucher.code,
    }
