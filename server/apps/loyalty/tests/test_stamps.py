from datetime import timedelta

import pytest

from apps.businesses.models import BusinessStatus
from apps.businesses.tests.factories import MembershipFactory
from apps.loyalty.models import CardStatus, ProgramStatus, StampCard, StampEvent
from apps.loyalty.services.cards import redeem_card
from apps.loyalty.tests.factories import (
    StampCardFactory,
    StampProgramFactory,
    build_member_code,
    build_stamp_body,
)


@pytest.fixture
def undo_stamp(cashier_client, program):
    def send_undo(stamp_response):
        stamp_id = stamp_response.json()["stamp_id"]
        return cashier_client.post(
            f"/api/v1/businesses/{program.business_id}/stamps/{stamp_id}/undo"
        )

    return send_undo


def test_first_scan_creates_the_card(scan_code, member):
    receipt = scan_code().json()

    assert (receipt["member_name"], receipt["stamp_count"]) == ("Deniz A.", 1)
    assert member.stamp_cards.get().status == CardStatus.ACTIVE


def test_last_stamp_fills_the_card(scan_code, member, program):
    StampCardFactory(user=member, program=program, stamp_count=4)

    scan_code()

    assert member.stamp_cards.get().status == CardStatus.FULL


def test_card_keeps_the_terms_that_it_started_with(scan_code, member, program):
    StampCardFactory(user=member, program=program, stamps_needed=8, reward="Bedava tost")

    receipt = scan_code().json()

    assert (receipt["stamps_needed"], receipt["reward"]) == (8, "Bedava tost")


def test_scan_within_ten_minutes_reports_the_remaining_time(scan_code, clock):
    scan_code()
    clock.shift(timedelta(minutes=9, seconds=59))

    response = scan_code()

    assert (response.status_code, response.json()["code"]) == (409, "stamp_cooldown")
    assert response.json()["params"]["remaining_seconds"] == 1


def test_scan_after_ten_minutes_is_accepted(scan_code, clock):
    scan_code()
    clock.shift(timedelta(minutes=10))

    assert scan_code().json()["stamp_count"] == 2


def test_cooldown_is_reported_before_a_full_card(scan_code, member, program):
    StampCardFactory(user=member, program=program, stamp_count=4)
    scan_code()

    assert scan_code().json()["code"] == "stamp_cooldown"


def test_full_card_is_refused(scan_code, member, program):
    StampCardFactory(user=member, program=program, stamp_count=5)

    assert scan_code().json()["code"] == "card_full"


def test_repeated_key_returns_the_original_success_after_the_code_expired(scan_code, member, clock):
    member_code = build_member_code(member)
    first_response = scan_code(member_code, idempotency_key="scan-1")
    clock.shift(timedelta(minutes=3))

    assert scan_code(member_code, idempotency_key="scan-1").json() == first_response.json()
    assert StampEvent.objects.count() == 1


def test_team_member_cannot_be_stamped(scan_code, cashier):
    assert scan_code(build_member_code(cashier)).json()["code"] == "team_member_stamp"


@pytest.mark.parametrize("status", [ProgramStatus.PAUSED, ProgramStatus.ARCHIVED])
def test_stopped_program_gives_no_stamp(scan_code, program, status):
    program.status = status
    program.save()

    assert scan_code().json()["code"] == "program_not_running"


def test_suspended_business_gives_no_stamp(scan_code, program):
    program.business.status = BusinessStatus.SUSPENDED
    program.business.save()

    assert scan_code().json()["code"] == "stamp_business_unlisted"


def test_cashier_cannot_stamp_for_another_business(cashier_client, member):
    body = build_stamp_body(StampProgramFactory(), build_member_code(member))

    assert cashier_client.post("/api/v1/stamps", body).status_code == 403


def test_cashier_cannot_use_another_business_program(cashier_client, member, program):
    body = build_stamp_body(program, build_member_code(member))
    body["program_id"] = StampProgramFactory().id

    assert cashier_client.post("/api/v1/stamps", body).json()["code"] == "program_not_running"


def test_visit_count_continues_on_the_next_card(scan_code, member, program):
    redeem_card(
        user=member, card_id=StampCardFactory(user=member, program=program, stamp_count=5).id
    )

    assert scan_code().json()["visit_count"] == 6


def test_stamp_query_count_is_fixed(scan_code, member, program, django_assert_max_num_queries):
    StampCardFactory(user=member, program=program)
    member_code = build_member_code(member)

    with django_assert_max_num_queries(10):
        assert scan_code(member_code).status_code == 201


def test_undo_reopens_a_full_card(scan_code, undo_stamp, member, program):
    StampCardFactory(user=member, program=program, stamp_count=4)

    undo_stamp(scan_code())

    card = StampCard.objects.get()
    assert (card.stamp_count, card.status) == (4, CardStatus.ACTIVE)


def test_undo_keeps_both_entries_in_the_history(scan_code, undo_stamp, clock, member_client):
    stamp_response = scan_code()
    clock.shift(timedelta(minutes=2))
    undo_stamp(stamp_response)

    entries = member_client.get("/api/v1/passport/history").json()["results"]

    assert [(entry["kind"], entry["is_undone"]) for entry in entries] == [
        ("undo", False),
        ("stamp", True),
    ]


def test_undo_lifts_the_cooldown(scan_code, undo_stamp):
    undo_stamp(scan_code())

    assert scan_code().json()["stamp_count"] == 1


def test_second_undo_removes_no_other_stamp(scan_code, undo_stamp, member, program):
    StampCardFactory(user=member, program=program, stamp_count=2)
    stamp_response = scan_code()
    undo_stamp(stamp_response)

    assert undo_stamp(stamp_response).json()["stamp_count"] == 2


def test_undo_is_refused_after_two_minutes(scan_code, undo_stamp, clock):
    stamp_response = scan_code()
    clock.shift(timedelta(seconds=121))

    assert undo_stamp(stamp_response).json()["code"] == "undo_window_expired"


def test_undo_is_refused_once_the_card_is_redeemed(scan_code, undo_stamp, member, program):
    card = StampCardFactory(user=member, program=program, stamp_count=4)
    stamp_response = scan_code()
    redeem_card(user=member, card_id=card.id)

    assert undo_stamp(stamp_response).json()["code"] == "undo_card_redeemed"


def test_another_business_cannot_undo_the_stamp(scan_code, create_client):
    stamp_id = scan_code().json()["stamp_id"]
    other = MembershipFactory()
    path = f"/api/v1/businesses/{other.business_id}/stamps/{stamp_id}/undo"

    assert create_client(other.user).post(path).status_code == 404


def test_today_count_restarts_at_the_citys_midnight(scan_code, cashier_client, program, clock):
    path = f"/api/v1/businesses/{program.business_id}/cashier"
    scan_code()
    clock.shift(timedelta(hours=8, minutes=59))
    count_before_midnight = cashier_client.get(path).json()["today_stamp_count"]
    clock.shift(timedelta(minutes=1))

    assert (count_before_midnight, cashier_client.get(path).json()["today_stamp_count"]) == (1, 0)


def test_totals_count_stamps_and_undos_by_cashier(scan_code, undo_stamp, owner_client, program):
    undo_stamp(scan_code())
    scan_code()

    response = owner_client.get(f"/api/v1/businesses/{program.business_id}/stamps/totals")

    [total] = response.json()["cashiers"]
    assert (total["staff_name"], total["stamp_count"], total["undo_count"]) == ("Efe Karaca", 1, 1)


def test_history_names_the_member_and_the_cashier(scan_code, owner_client, program):
    scan_code()

    [entry] = owner_client.get(f"/api/v1/businesses/{program.business_id}/stamps").json()["results"]

    assert (entry["member_name"], entry["staff_name"]) == ("Deniz A.", "Efe Karaca")


def test_history_filters_by_cashier(scan_code, owner_client, program, cashier, editor):
    scan_code()
    path = f"/api/v1/businesses/{program.business_id}/stamps"

    pages = [owner_client.get(path, {"staff_id": user.id}).json() for user in (cashier, editor)]

    assert [len(page["results"]) for page in pages] == [1, 0]
