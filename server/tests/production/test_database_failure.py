import os
from contextlib import contextmanager

import psycopg
import pytest

from tests.production.city import WEB_B, read_json, sign_in

pytestmark = pytest.mark.skipif(
    "DATABASE_URL" not in os.environ, reason="SQLite has no server that can fail."
)

REQUEST_COUNT = 12


@contextmanager
def interrupt_database(stack):
    """Drop and refuse the stack's connections, as a restart does. Other databases keep running."""
    database_name = stack.environment["DATABASE_URL"].rpartition("/")[2]
    with psycopg.connect(os.environ["DATABASE_URL"], autocommit=True) as connection:
        connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = %s",
                [database_name],
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")


def test_server_is_alive_but_not_ready_without_the_database(stack):
    with stack.create_client(WEB_B) as client, interrupt_database(stack):
        statuses = [client.get(path).status_code for path in ("/health", "/readiness")]

    assert statuses == [200, 503]


def test_no_request_fails_after_the_database_returns(stack, customer):
    for _ in range(REQUEST_COUNT):
        read_json(customer.client.get("/me"))

    with interrupt_database(stack):
        pass

    statuses = {customer.client.get("/me").status_code for _ in range(REQUEST_COUNT)}
    assert statuses == {200}


def test_worker_sends_email_after_the_database_returns(stack, customer):
    with interrupt_database(stack):
        pass

    assert sign_in(stack).client.get("/me").status_code == 200
