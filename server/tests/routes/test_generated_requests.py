"""Schemathesis generates valid and invalid requests for every operation of the OpenAPI file.

Set FUZZ_EXAMPLE_COUNT for a deeper run and FUZZ_SEED for other requests.
"""

import os
from functools import cache
from itertools import cycle

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from apps.accounts.sessions import start_session
from tests.routes.access import API_PREFIX, PERMITTED_ROLES_BY_ROUTE, ROLES
from tests.routes.sample_city import create_sample_city, roll_back_changes
from tests.routes.sample_requests import build_sample_inputs, get_path_values

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@cache
def load_schema():
    schema = schemathesis.openapi.from_path(settings.BASE_DIRECTORY / "openapi.yaml")
    schema.app = WSGIHandler()
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.fixture(scope="module")
def city(django_db_setup, django_db_blocker):
    """Built once, because every request's changes are rolled back."""
    with django_db_blocker.unblock(), roll_back_changes():
        yield create_sample_city()


@pytest.fixture(autouse=True)
def keep_test_transaction_open(db):
    """Django closes the connection around a request, unless its own test client sends it."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def build_headers(user):
    # Schemathesis's WSGI transport does not decompress responses.
    headers = {"Accept-Encoding": "identity"}
    if user:
        headers["Authorization"] = f"Bearer {start_session(user=user)['access_token']}"
    return headers


def generate_cases(operation):
    cases = []
    case_strategies = [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategies.one_of(case_strategies))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def list_variants(case, values, sample_body):
    """Yield `case` with real IDs in its path, then each of its fields inside a valid body.

    A whole generated body seldom gets past the serializer; one generated field often does.
    """
    case.path_parameters = {name: values[name] for name in case.path_parameters}
    yield case
    if sample_body and isinstance(case.body, dict):
        for name, value in case.body.items():
            yield case.operation.Case(
                path_parameters=case.path_parameters,
                body={**sample_body, name: value},
                media_type="application/json",
            )


@pytest.mark.parametrize("route", PERMITTED_ROLES_BY_ROUTE)
def test_responses_match_the_schema(route, city, django_capture_on_commit_callbacks):
    method, path = route.split()
    sample_body = build_sample_inputs(city.values).get(route)
    cases = [
        variant
        for case in generate_cases(load_schema()[API_PREFIX + path][method])
        for variant in list_variants(case, get_path_values(route, city.values), sample_body)
    ]
    headers_by_role = {role: build_headers(user) for role, user in city.users_by_role.items()}

    # Every role calls the route, and every case is sent by a role that may call it.
    for role, case in (
        *zip(ROLES, cycle(cases)),
        *zip(cycle(PERMITTED_ROLES_BY_ROUTE[route]), cases),
    ):
        with roll_back_changes(), django_capture_on_commit_callbacks(execute=True):
            case.call_and_validate(headers=headers_by_role[role], checks=CHECKS)
