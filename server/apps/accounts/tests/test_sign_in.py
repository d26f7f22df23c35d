import re
from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.models import SignInCode

EMAIL = "deniz@example.com"


@pytest.fixture
def request_code(guest_client, run_commit_hooks, mailoutbox):
    def request_and_read_code(email=EMAIL):
        guest_client.post("/api/v1/auth/request-code", {"email": email})
        run_commit_hooks()
        return re.search(r"\d{6}", mailoutbox[-1].subject).group()

    return request_and_read_code


def verify_code(client, code, email=EMAIL):
    return client.post("/api/v1/auth/verify-code", {"email": email, "code": code})


def test_emailed_code_starts_a_session(guest_client, request_code):
    tokens = verify_code(guest_client, request_code()).json()["tokens"]

    response = guest_client.get("/api/v1/me", HTTP_AUTHORIZATION=f"Bearer {tokens['access_token']}")

    assert response.json()["email"] == EMAIL


def test_new_account_has_no_email_consent(guest_client, request_code):
    account = verify_code(guest_client, request_code()).json()["account"]

    assert account["notify_email"] is False


def test_pasted_code_with_a_leading_space_and_zero_is_accepted(
    guest_client, request_code, monkeypatch
):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 12345)
    request_code()

    assert verify_code(guest_client, " 012345").status_code == 200


def test_address_is_matched_in_any_case(guest_client, request_code):
    code = request_code("İrem@Example.com")

    assert verify_code(guest_client, code, "irem@example.com").status_code == 200


def test_code_is_stored_hashed(request_code):
    code = request_code()

    assert code not in SignInCode.objects.get().code_hash


def test_code_works_once(guest_client, request_code):
    code = request_code()
    verify_code(guest_client, code)

    assert verify_code(guest_client, code).json()["code"] == "code_expired"


def test_new_code_invalidates_the_previous_one(guest_client, request_code, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda limit: next(numbers))
    first_code = request_code()
    request_code()

    assert verify_code(guest_client, first_code).json()["code"] == "code_incorrect"


def test_code_expires_after_ten_minutes(guest_client, request_code, time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert verify_code(guest_client, code).json()["code"] == "code_expired"


def test_wrong_code_reports_the_remaining_attempts(guest_client, request_code):
    request_code()

    assert verify_code(guest_client, "wrong").json()["params"] == {"remaining_attempt_count": 4}


def test_correct_code_is_refused_after_five_wrong_attempts(guest_client, request_code):
    code = request_code()
    for _ in range(5):
        verify_code(guest_client, "wrong")

    assert verify_code(guest_client, code).json()["code"] == "too_many_attempts"


def test_response_does_not_reveal_whether_the_account_exists(guest_client, member):
    known = guest_client.post("/api/v1/auth/request-code", {"email": member.email})
    unknown = guest_client.post("/api/v1/auth/request-code", {"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_sixth_code_in_an_hour_is_refused(guest_client, request_code):
    for _ in range(5):
        request_code()

    response = guest_client.post("/api/v1/auth/request-code", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "too_many_codes")


def test_forty_customers_behind_one_ip_address_get_codes(request_code, mailoutbox):
    for index in range(40):
        request_code(f"customer{index}@example.com")

    assert len(mailoutbox) == 40


def test_invalid_address_names_the_field(guest_client):
    response = guest_client.post("/api/v1/auth/request-code", {"email": "deniz"})

    assert [(error["field"], error["code"]) for error in response.json()["fields"]] == [
        ("email", "invalid")
    ]


@pytest.mark.parametrize("email", ['"deniz"@example.com', "ısmail@example.com"])
def test_address_with_a_quoted_or_non_ascii_local_part_is_refused(guest_client, email):
    response = guest_client.post("/api/v1/auth/request-code", {"email": email})

    assert [error["code"] for error in response.json()["fields"]] == ["invalid"]
