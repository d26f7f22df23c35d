"""Each field of a valid request in turn takes a value that random generation seldom reaches."""

import re

import pytest

from tests.routes.access import ROUTES_BY_ACCESS_LEVEL
from tests.routes.sample_city import roll_back_changes
from tests.routes.sample_requests import build_sample_inputs, send_request

NUMBERS = (0, -1, 2**31, 2**63, 1e308, "NaN")
TEXTS = ("", "a\x00b", "a\r\nb {0} %s", "²٣İ\u0301", "…")
DATES = ("0001-01-01", "9999-12-31")
INSTANTS = ("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00")


def list_variants(value):
    """Yield copies of the JSON `value` with one leaf replaced."""
    match value:
        case dict():
            for name, child in value.items():
                yield from ({**value, name: variant} for variant in list_variants(child))
        case [first, *others]:
            yield from ([variant, *others] for variant in list_variants(first))
        case bool() | []:
            return
        case int() | float():
            yield from NUMBERS
        case None:
            yield from (*NUMBERS, *DATES)
        case str() if re.match(r"\d{4}-\d\d-\d\d", value):
            yield from (*DATES, *INSTANTS)
        case str():
            yield from TEXTS


@pytest.mark.parametrize("access_level", ROUTES_BY_ACCESS_LEVEL)
def test_extreme_value_causes_no_server_error(
    access_level, city, create_client, django_capture_on_commit_callbacks
):
    role = "guest" if access_level == "public" else access_level
    inputs = build_sample_inputs(city.values)
    server_errors = []

    for route in ROUTES_BY_ACCESS_LEVEL[access_level]:
        for variant in list_variants(inputs.get(route, {})):
            client = create_client(city.load_user(role))
            client.raise_request_exception = False
            with roll_back_changes(), django_capture_on_commit_callbacks(execute=True):
                response = send_request(client, route, city.values, variant)
            if response.status_code >= 500:
                server_errors.append(f"{route} {variant!r}: {response.exc_info[1]!r}")

    assert not server_errors, "\n".join(server_errors)
