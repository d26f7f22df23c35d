import pytest
from django.utils import timezone

from apps.businesses.models import BusinessStatus, Plan
from apps.loyalty.models import CardStatus, ProgramStatus, StampEvent
from apps.loyalty.selectors.venue import get_venue_stamp_offers
from apps.loyalty.tests.factories import StampCardFactory
from apps.vouchers.models import Voucher
from apps.vouchers.tests.factories import VoucherFactory


@pytest.fixture
def full_card(member, program):
    return StampCardFactory(user=member, program=program, stamp_count=5)


def redeem_card(client, card):
    return client.post(f"/api/v1/passport/cards/{card.id}/redeem")


def get_passport(client):
    return client.get("/api/v1/passport").json()


def test_redeeming_marks_the_card_as_redeemed(member_client, full_card):
    redeem_card(member_client, full_card)

    full_card.refresh_from_db()
    assert full_card.status == CardStatus.REDEEMED


def test_redeeming_issues_a_voucher(member_client, full_card):
    voucher = redeem_card(member_client, full_card).json()

    assert get_passport(member_client)["vouchers"] == [voucher]


def test_redeeming_starts_a_new_card(member_client, full_card):
    redeem_card(member_client, full_card)

    [card] = get_passport(member_client)["cards"]
    assert (card["status"], card["stamp_count"]) == ("active", 0)


def test_new_card_takes_the_programs_current_terms(member_client, full_card, program):
    program.stamps_needed, program.reward = 8, "Bedava tost"
    program.save()

    voucher = redeem_card(member_client, full_card).json()

    [card] = get_passport(member_client)["cards"]
    assert (voucher["reward"], card["reward"]) == ("Bedava kahve", "Bedava tost")


def test_two_redeems_give_one_voucher(member_client, full_card):
    first_voucher = redeem_card(member_client, full_card).json()

    assert redeem_card(member_client, full_card).json() == first_voucher
    assert Voucher.objects.count() == 1


def test_voucher_takes_the_cards_id(member_client, full_card):
    assert redeem_card(member_client, full_card).json()["id"] == full_card.id


def test_unfinished_card_cannot_be_redeemed(member_client, member):
    card = StampCardFactory(user=member, stamp_count=4)

    assert redeem_card(member_client, card).json()["code"] == "card_not_full"


def test_another_members_card_cannot_be_redeemed(member_client):
    assert redeem_card(member_client, StampCardFactory(stamp_count=5)).status_code == 404


def test_archived_program_pays_its_reward_and_starts_no_card(member_client, full_card, program):
    program.status = ProgramStatus.ARCHIVED
    program.save()

    redeem_card(member_client, full_card)

    passport = get_passport(member_client)
    assert (len(passport["vouchers"]), passport["cards"]) == (1, [])


def test_card_of_a_suspended_business_shows_as_paused(member_client, member):
    StampCardFactory(user=member, program__business__status=BusinessStatus.SUSPENDED)

    assert get_passport(member_client)["cards"][0]["program_status"] == "paused"


def test_card_past_an_expired_trials_limit_shows_as_paused(member_client, member):
    card = StampCardFactory(
        user=member,
        program__business__plan=Plan.TRIAL,
        program__business__trial_ends_at=timezone.now(),
    )
    StampCardFactory(program__business=card.program.business, program__is_primary=True)

    assert get_passport(member_client)["cards"][0]["program_status"] == "paused"


def test_collected_voucher_leaves_the_passport(member_client, member):
    VoucherFactory(user=member, collected_at=timezone.now())

    assert get_passport(member_client)["vouchers"] == []


def test_passport_query_count_is_fixed(member_client, member, django_assert_num_queries):
    StampCardFactory.create_batch(6, user=member)
    VoucherFactory.create_batch(3, user=member)

    with django_assert_num_queries(2):
        assert len(get_passport(member_client)["cards"]) == 6


def test_venue_offer_shows_the_members_own_card(member, program):
    StampCardFactory(user=member, program=program, stamps_needed=8, stamp_count=3)

    [offer] = get_venue_stamp_offers(program.business, member.id)

    assert (offer["stamp_count"], offer["stamps_needed"]) == (3, 8)


def test_venue_offer_is_empty_for_a_guest(program):
    StampCardFactory(program=program, stamp_count=3)

    [offer] = get_venue_stamp_offers(program.business, None)

    assert (offer["stamp_count"], offer["stamps_needed"]) == (0, 5)


def test_deleting_the_account_keeps_its_stamps_anonymously(scan_code, member):
    scan_code()

    member.delete()

    assert StampEvent.objects.get().user is None
