from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection, transaction
from rest_framework.response import Response

from apps.accounts.idempotency import run_write_once
from apps.accounts.tests.factories import UserFactory
from tests.concurrency import ConcurrentPost, send_concurrent_posts


def rename_account(client, display_name, key):
    return client.patch("/api/v1/me", {"display_name": display_name}, HTTP_IDEMPOTENCY_KEY=key)


def test_repeated_key_returns_the_original_response(member_client):
    first_response = rename_account(member_client, "Ada", "key-1")
    rename_account(member_client, "Ece", "key-2")

    assert rename_account(member_client, "Ada", "key-1").json() == first_response.json()


def test_repeated_key_does_not_write_again(member_client, member):
    rename_account(member_client, "Ada", "key-1")
    rename_account(member_client, "Ece", "key-2")

    rename_account(member_client, "Ada", "key-1")

    member.refresh_from_db()
    assert member.display_name == "Ece"


def test_refused_write_leaves_its_key_free(member_client):
    rename_account(member_client, "", "key-1")

    assert rename_account(member_client, "Ada", "key-1").status_code == 200


def test_keys_are_separate_per_member(member_client, create_client):
    rename_account(member_client, "Ada", "key-1")

    response = rename_account(create_client(UserFactory()), "Ece", "key-1")

    assert response.json()["display_name"] == "Ece"


def test_key_of_another_route_is_refused(member_client):
    rename_account(member_client, "Ada", "key-1")

    response = member_client.post(
        "/api/v1/me/notifications/read", {"notification_ids": []}, HTTP_IDEMPOTENCY_KEY="key-1"
    )

    assert response.json()["code"] == "idempotency_key_reused"


def test_overlong_key_is_refused(member_client):
    assert rename_account(member_client, "Ada", "k" * 65).status_code == 400


def test_repeated_key_returns_the_original_response_although_the_repeat_is_refused(member_client):
    rename_account(member_client, "Ada", "key-1")

    assert rename_account(member_client, "", "key-1").json()["display_name"] == "Ada"


@pytest.mark.django_db(transaction=True)
def test_callback_after_the_commit_does_not_block_other_writes(member):
    statuses = []

    def write_once(key, run_write):
        return run_write_once(
            user=member, key=key, request_line="", prepare_write=lambda: None, run_write=run_write
        )

    def run_other_write():
        response = write_once("key-2", Response)
        connection.close()
        return response.status_code

    def wait_for_other_write():
        statuses.append(executor.submit(run_other_write).result(timeout=10))

    def run_write():
        transaction.on_commit(wait_for_other_write, robust=True)
        return Response()

    with ThreadPoolExecutor() as executor:
        write_once("key-1", run_write)

    assert statuses == [200]


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_that_pass_their_checks_get_the_first_response(member):
    path = "/api/v1/me/notifications/read"
    post = ConcurrentPost(member.id, path, {"notification_ids": []}, idempotency_key="key-1")

    responses = send_concurrent_posts([post] * 12)

    assert responses == [(204, None)] * 12
