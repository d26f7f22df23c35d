from datetime import datetime

import pytest

from apps.businesses.models import BusinessStatus, Role
from apps.businesses.tests.factories import MembershipFactory
from apps.vouchers.tests.factories import VoucherFactory


@pytest.fixture
def voucher(member):
    return VoucherFactory(user=member, code="A1B2C3D4E0")


@pytest.fixture
def send_code(create_client, voucher):
    cashier = MembershipFactory(business=voucher.business, role=Role.CASHIER).user

    def send(action, code):
        path = f"/api/v1/businesses/{voucher.business_id}/vouchers/{action}"
        return create_client(cashier).post(path, {"code": code})

    return send


def test_check_shows_the_reward_without_collecting_it(send_code, voucher):
    body = send_code("check", voucher.code).json()

    voucher.refresh_from_db()
    assert (body["reward"], body["member_name"]) == ("Bedava kahve", "Deniz A.")
    assert voucher.collected_at is None


def test_typed_code_is_accepted_in_any_case_and_spacing(send_code):
    assert send_code("collect", "alb2c 3d4eo").json()["collected_at"] is not None


@pytest.mark.parametrize("action", ["check", "collect"])
def test_second_use_is_refused_with_the_time_of_the_first(send_code, voucher, action):
    send_code("collect", voucher.code)

    response = send_code(action, voucher.code)

    voucher.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (409, "voucher_already_collected")
    assert datetime.fromisoformat(response.json()["params"]["collected_at"]) == voucher.collected_at


def test_voucher_of_another_business_is_not_found(send_code):
    assert send_code("collect", VoucherFactory().code).json()["code"] == "voucher_not_found"


def test_suspended_business_still_collects_earned_rewards(send_code, voucher):
    voucher.business.status = BusinessStatus.SUSPENDED
    voucher.business.save()

    assert send_code("collect", voucher.code).status_code == 200


def test_member_reads_their_voucher(member_client, voucher):
    assert member_client.get(f"/api/v1/me/vouchers/{voucher.id}").json()["code"] == voucher.code


def test_member_cannot_read_another_members_voucher(member_client):
    assert member_client.get(f"/api/v1/me/vouchers/{VoucherFactory().id}").status_code == 404
