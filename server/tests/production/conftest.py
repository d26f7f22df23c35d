"""One production stack for the whole run: on PostgreSQL if DATABASE_URL is set, else on SQLite."""

import os
from contextlib import nullcontext

import pytest

from dev.stack.databases import create_postgresql_database
from dev.stack.production_stack import ProductionStack
from tests.production.city import WEB_A, WEB_B, Cafe, sign_in

EDITOR_EMAIL = "editor@example.com"


def start_missing_processes(stack):
    stack.start_background_services()
    stack.start_web_server(WEB_A)
    stack.start_web_server(WEB_B)


@pytest.fixture(scope="session")
def create_database():
    server_url = os.environ.get("DATABASE_URL")
    return lambda: create_postgresql_database(server_url) if server_url else nullcontext()


@pytest.fixture(scope="session")
def shared_stack(tmp_path_factory, create_database):
    with (
        create_database() as database_url,
        ProductionStack(tmp_path_factory.mktemp("stack"), database_url) as stack,
    ):
        stack.run_command("migrate")
        stack.run_command("create_admin", EDITOR_EMAIL)
        start_missing_processes(stack)
        yield stack


@pytest.fixture
def stack(shared_stack):
    """The stack with every process running, whatever the previous test killed."""
    start_missing_processes(shared_stack)
    return shared_stack


@pytest.fixture(scope="session")
def city_editor(shared_stack):
    return sign_in(shared_stack, EDITOR_EMAIL)


@pytest.fixture
def cafe(stack, city_editor):
    return Cafe(stack, city_editor)


@pytest.fixture
def customer(stack):
    return sign_in(stack)
