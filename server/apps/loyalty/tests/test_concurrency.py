from collections import Counter

import pytest
from django.utils import timezone

from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory
from apps.loyalty.models import StampCard, StampEvent, StampProgram
from apps.loyalty.tests.factories import StampCardFactory, build_member_code, build_stamp_body
from apps.vouchers.models import Voucher
from apps.vouchers.tests.factories import VoucherFactory
from tests.concurrency import ConcurrentPost, send_concurrent_posts

pytestmark = pytest.mark.django_db(transaction=True)


def count_outcomes(responses):
    return Counter(body["code"] if status >= 400 else status for status, body in responses)


@pytest.mark.parametrize("has_card", [False, True])
def test_50_concurrent_scans_give_one_stamp(program, member, has_card):
    if has_card:
        StampCardFactory(user=member, program=program, stamp_count=0)
    cashiers = MembershipFactory.create_batch(2, business=program.business, role=Role.CASHIER)
    now = timezone.now()
    body = build_stamp_body(program, build_member_code(member, now))
    posts = [
        ConcurrentPost(cashiers[index % 2].user_id, "/api/v1/stamps", body) for index in range(50)
    ]

    responses = send_concurrent_posts(posts, frozen_time=now)

    assert count_outcomes(responses) == {201: 1, "stamp_cooldown": 49}
    assert (StampCard.objects.get().stamp_count, StampEvent.objects.count()) == (1, 1)


def test_concurrent_retries_of_one_scan_get_the_same_stamp(program, member, cashier):
    now = timezone.now()
    body = build_stamp_body(program, build_member_code(member, now))
    post = ConcurrentPost(cashier.id, "/api/v1/stamps", body, idempotency_key="scan-1")

    responses = send_concurrent_posts([post] * 12, frozen_time=now)

    assert [body.get("stamp_id") for _, body in responses] == [StampEvent.objects.get().id] * 12


def test_concurrent_redeems_give_one_voucher(member):
    card = StampCardFactory(user=member, stamp_count=5)
    build_member_code(member)
    post = ConcurrentPost(member.id, f"/api/v1/passport/cards/{card.id}/redeem")

    responses = send_concurrent_posts([post] * 9)

    assert {body["id"] for _, body in responses} == {Voucher.objects.get().id}


def test_concurrent_collections_succeed_once(program, cashier):
    voucher = VoucherFactory(business=program.business)
    path = f"/api/v1/businesses/{program.business_id}/vouchers/collect"

    responses = send_concurrent_posts(
        [ConcurrentPost(cashier.id, path, {"code": voucher.code})] * 9
    )

    assert count_outcomes(responses) == {200: 1, "voucher_already_collected": 8}


def test_concurrent_creates_stay_within_the_free_limit():
    owner = MembershipFactory()
    path = f"/api/v1/businesses/{owner.business_id}/stamp-programs"
    body = {"name": "Kahve kartı", "reward": "Bedava kahve", "stamps_needed": 5}

    responses = send_concurrent_posts([ConcurrentPost(owner.user_id, path, body)] * 9)

    assert count_outcomes(responses) == {204: 1, "plan_limit_reached": 8}
    assert StampProgram.objects.count() == 1
