import re

import pytest
from django.urls import URLResolver

from config import api_urls
from tests.routes.access import PERMITTED_ROLES_BY_ROUTE, ROLES
from tests.routes.sample_city import roll_back_changes
from tests.routes.sample_requests import build_sample_inputs, send_request

HTTP_METHODS = ("get", "post", "put", "patch", "delete")
ROLE_REFUSAL_CODES = ("permission_denied", "not_team_member")


def list_routes(url_patterns, prefix=""):
    for url_pattern in url_patterns:
        path = prefix + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", str(url_pattern.pattern))
        if isinstance(url_pattern, URLResolver):
            yield from list_routes(url_pattern.url_patterns, path)
        else:
            view_class = url_pattern.callback.view_class
            yield from (
                f"{method.upper()} {path}" for method in HTTP_METHODS if hasattr(view_class, method)
            )


def classify_response(response):
    if response.status_code == 401:
        return "unauthenticated"
    if response.status_code == 403 and response.json()["code"] in ROLE_REFUSAL_CODES:
        return "forbidden"
    return "permitted"


def test_access_table_lists_every_route():
    assert set(PERMITTED_ROLES_BY_ROUTE) == set(list_routes(api_urls.urlpatterns))


@pytest.mark.parametrize("role", ROLES)
def test_role_reaches_only_its_routes(role, city, create_client):
    bodies = build_sample_inputs(city.values)
    refusal = "unauthenticated" if role == "guest" else "forbidden"
    outcomes = {}

    for route in PERMITTED_ROLES_BY_ROUTE:
        with roll_back_changes():
            client = create_client(city.load_user(role))
            response = send_request(client, route, city.values, bodies.get(route))
        outcomes[route] = classify_response(response)

    assert outcomes == {
        route: "permitted" if role in permitted_roles else refusal
        for route, permitted_roles in PERMITTED_ROLES_BY_ROUTE.items()
    }
