import base64
from datetime import timedelta

import pytest
from django.utils import timezone

from apps.businesses.tests.factories import MembershipFactory
from apps.loyalty.member_codes import generate_password
from apps.loyalty.services import credentials
from apps.loyalty.tests.factories import StampProgramFactory, build_member_code, build_stamp_body

UNKNOWN_CODE = "ZZZZZZ000000"


def test_password_matches_the_rfc_6238_vector():
    secret = base64.b32encode(b"12345678901234567890").decode()

    assert generate_password(secret, 1111111109 // 30) == "081804"


def test_credential_is_stable(member_client):
    first_credential = member_client.get("/api/v1/passport/credential").json()

    assert member_client.get("/api/v1/passport/credential").json() == first_credential


def test_credential_is_not_cacheable(member_client):
    assert member_client.get("/api/v1/passport/credential")["Cache-Control"] == "no-store"


def test_taken_member_number_is_generated_again(member, editor, monkeypatch):
    numbers = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(credentials, "generate_code", lambda length: next(numbers))
    credentials.get_or_create_credential(user=editor)

    assert credentials.get_or_create_credential(user=member).member_number == "BBBBBB"


@pytest.mark.parametrize(
    ("age_seconds", "expected_error"),
    [
        (-3, "member_code_invalid"),
        (-2, None),
        (0, None),
        (60, None),
        (61, "member_code_expired"),
        (3600, "member_code_invalid"),
    ],
)
def test_code_is_valid_for_60_seconds_with_2_of_skew(
    scan_code, member, clock, age_seconds, expected_error
):
    member_code = build_member_code(member)
    clock.move_to(timezone.now() + timedelta(seconds=age_seconds))

    assert scan_code(member_code).json().get("code") == expected_error


def test_typed_code_is_accepted_in_any_case_and_spacing(scan_code, member):
    code = build_member_code(member).lower()

    assert scan_code(f" {code[:4]} {code[4:6]}-{code[6:9]} {code[9:]} ").status_code == 201


@pytest.mark.parametrize("text", ["member@example.com", "05321234567", "DEM0CAFE"])
def test_other_text_is_not_a_member_code(scan_code, text):
    assert scan_code(text).json()["code"] == "member_code_malformed"


def test_used_code_is_refused_at_another_business(scan_code, member, create_client):
    other_program = StampProgramFactory()
    other_client = create_client(MembershipFactory(business=other_program.business).user)
    scan_code()

    response = other_client.post(
        "/api/v1/stamps", build_stamp_body(other_program, build_member_code(member))
    )

    assert response.json()["code"] == "member_code_used"


def test_ten_invalid_codes_throttle_the_cashier(scan_code):
    for index in range(10):
        scan_code(UNKNOWN_CODE, idempotency_key=f"scan-{index}")

    response = scan_code()

    assert (response.status_code, response.json()["code"]) == (429, "member_code_throttled")


def test_throttle_ends_after_five_minutes(scan_code, clock):
    for _ in range(10):
        scan_code(UNKNOWN_CODE)
    clock.shift(timedelta(minutes=5))

    assert scan_code().status_code == 201
