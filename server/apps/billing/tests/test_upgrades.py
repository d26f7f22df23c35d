from datetime import UTC, datetime, timedelta

import pytest

from apps.billing.models import UpgradeRequest
from apps.billing.services import request_upgrade
from apps.billing.tasks import end_expired_plans
from apps.businesses.tests.factories import MembershipFactory
from apps.common.city_time import get_city_today
from apps.loyalty.tests.factories import StampProgramFactory


@pytest.fixture(autouse=True)
def clock_at_noon(time_machine):
    """Keep the city's date from changing during a test."""
    time_machine.move_to(datetime(2027, 5, 13, 9, tzinfo=UTC))


@pytest.fixture
def upgrade(owner_client, console_url):
    owner_client.post(f"{console_url}/plan/upgrade", {"note": "VKN 1234567890"})
    return UpgradeRequest.objects.get()


@pytest.fixture
def post_payment(editor_client, business):
    def post(day_count):
        paid_until = get_city_today() + timedelta(days=day_count)
        url = f"/api/v1/admin/businesses/{business.id}/payment"
        return editor_client.post(url, {"paid_until": paid_until})

    return post


def test_request_does_not_change_the_plan(owner_client, console_url, upgrade):
    status = owner_client.get(f"{console_url}/plan").json()

    assert (status["plan"], status["latest_upgrade"]["status"]) == ("free", "pending")


def test_second_request_replaces_the_note(owner_client, console_url, upgrade):
    owner_client.post(f"{console_url}/plan/upgrade", {"note": "Yeni unvan"})

    assert UpgradeRequest.objects.get().note == "Yeni unvan"


def test_editor_sees_whom_to_invoice(editor_client, owner, upgrade):
    [entry] = editor_client.get("/api/v1/admin/upgrades").json()["results"]

    assert (entry["note"], entry["owners"][0]["email"]) == ("VKN 1234567890", owner.email)


def test_payment_confirms_the_request(owner_client, console_url, upgrade, post_payment):
    post_payment(30)

    status = owner_client.get(f"{console_url}/plan").json()
    assert (status["plan"], status["latest_upgrade"]["status"]) == ("paid", "confirmed")


@pytest.mark.parametrize("day_count", [-1, 3000])
def test_paid_until_outside_the_range_is_refused(post_payment, day_count):
    assert post_payment(day_count).json()["fields"][0]["code"] == "paid_until_out_of_range"


@pytest.mark.parametrize(("day_count", "expected_active_count"), [(30, 2), (31, 1)])
def test_second_program_pauses_after_the_last_paid_day(
    business, post_payment, time_machine, day_count, expected_active_count
):
    post_payment(30)
    StampProgramFactory.create_batch(2, business=business)
    time_machine.shift(timedelta(days=day_count))

    end_expired_plans()

    assert business.stamp_programs.filter(status="active").count() == expected_active_count


def test_declining_tells_the_owner_the_reason(editor_client, owner, upgrade):
    editor_client.post(
        f"/api/v1/admin/upgrades/{upgrade.id}/decline", {"reason": "Fatura ödenmedi"}
    )

    assert "Fatura ödenmedi" in owner.notifications.get().message.body["tr"]


def test_confirmed_request_cannot_be_declined(editor_client, upgrade, post_payment):
    post_payment(30)

    response = editor_client.post(f"/api/v1/admin/upgrades/{upgrade.id}/decline", {"reason": "Geç"})

    assert response.json()["code"] == "upgrade_already_decided"


def test_list_query_count_is_constant(editor_client, django_assert_num_queries):
    for membership in MembershipFactory.create_batch(3):
        request_upgrade(business_id=membership.business_id, note="")

    with django_assert_num_queries(2):
        editor_client.get("/api/v1/admin/upgrades")
