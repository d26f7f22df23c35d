from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.sessions import start_session


@pytest.fixture
def tokens(member):
    return start_session(user=member)


def refresh_tokens(client, tokens):
    return client.post("/api/v1/auth/refresh", {"refresh_token": tokens["refresh_token"]})


def get_with_token(client, path, tokens):
    return client.get(path, HTTP_AUTHORIZATION=f"Bearer {tokens['access_token']}")


def test_refresh_replaces_an_expired_access_token(guest_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=1))

    new_tokens = refresh_tokens(guest_client, tokens).json()

    assert get_with_token(guest_client, "/api/v1/me", new_tokens).status_code == 200


def test_refresh_token_works_again_after_a_lost_response(guest_client, tokens, time_machine):
    refresh_tokens(guest_client, tokens)
    time_machine.move_to(timezone.now() + timedelta(days=3))

    assert refresh_tokens(guest_client, tokens).status_code == 200


def test_either_response_to_concurrent_refreshes_continues_the_session(guest_client, tokens):
    first_tokens = refresh_tokens(guest_client, tokens).json()
    refresh_tokens(guest_client, tokens)

    assert refresh_tokens(guest_client, first_tokens).status_code == 200


def test_refresh_token_stops_working_once_its_successor_is_used(guest_client, tokens):
    successor = refresh_tokens(guest_client, tokens).json()
    refresh_tokens(guest_client, successor)

    assert refresh_tokens(guest_client, tokens).json()["code"] == "session_expired"


def test_access_token_cannot_refresh(guest_client, tokens):
    response = refresh_tokens(guest_client, {"refresh_token": tokens["access_token"]})

    assert response.status_code == 401


def test_sign_out_revokes_the_access_token(guest_client, tokens):
    guest_client.post("/api/v1/auth/sign-out", {"refresh_token": tokens["refresh_token"]})

    assert get_with_token(guest_client, "/api/v1/me", tokens).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(guest_client, member, tokens):
    other_device_tokens = start_session(user=member)

    guest_client.post("/api/v1/auth/sign-out", {"refresh_token": tokens["refresh_token"]})

    assert get_with_token(guest_client, "/api/v1/me", other_device_tokens).status_code == 200


def test_expired_token_is_refused_on_a_member_route(guest_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_with_token(guest_client, "/api/v1/me", tokens).status_code == 401


def test_expired_token_reads_a_public_route(guest_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_with_token(guest_client, "/api/v1/places", tokens).status_code == 200


def test_refresh_of_a_deleted_member_is_refused(guest_client, member, tokens):
    member.delete()

    assert refresh_tokens(guest_client, tokens).status_code == 401
