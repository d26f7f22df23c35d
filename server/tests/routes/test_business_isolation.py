"""A team sends another business's IDs under its own business's path."""

import pytest
from django.apps import apps

from apps.common.models import RateLimitCounter
from tests.routes.access import PERMITTED_ROLES_BY_ROUTE
from tests.routes.sample_city import roll_back_changes
from tests.routes.sample_requests import CONSOLE, build_sample_inputs, send_request

ROUTES_WITH_PATH_ID = [
    route
    for route in PERMITTED_ROLES_BY_ROUTE
    if route.split()[1].startswith(CONSOLE) and route.count("{") > 1
]
ROUTES_WITH_BODY_ID = [
    f"POST {CONSOLE}/stories",
    f"POST {CONSOLE}/menu/items",
    f"PUT {CONSOLE}/menu/items/{{item_id}}",
    f"POST {CONSOLE}/menu/combos",
    f"PUT {CONSOLE}/menu/combos/{{combo_id}}",
    f"POST {CONSOLE}/vouchers/check",
    f"POST {CONSOLE}/vouchers/collect",
    "POST stamps",
]
ID_NAMES_BY_CREATE_ROUTE = {
    f"POST {CONSOLE}/campaigns": "campaign_id",
    f"POST {CONSOLE}/events": "event_id",
    f"POST {CONSOLE}/stories": "story_id",
    f"POST {CONSOLE}/stamp-programs": "program_id",
    f"POST {CONSOLE}/menu/sections": "section_id",
    f"POST {CONSOLE}/menu/items": "item_id",
    f"POST {CONSOLE}/menu/combos": "combo_id",
}


def dump_database():
    return {
        model: list(model.objects.order_by("pk").values_list())
        for model in apps.get_models()
        if model.__module__.startswith("apps.") and model is not RateLimitCounter
    }


@pytest.fixture
def foreign_values(city):
    return {**city.other_values, "business_id": city.values["business_id"]}


@pytest.mark.parametrize("route", ROUTES_WITH_PATH_ID)
def test_foreign_id_in_the_path_is_refused(route, city, foreign_values, create_client):
    role = "staff" if "staff" in PERMITTED_ROLES_BY_ROUTE[route] else "owner"
    client = create_client(city.users_by_role[role])
    body = build_sample_inputs(city.values).get(route)
    with roll_back_changes():
        assert send_request(client, route, city.values, body).status_code < 300
    expected_rows = dump_database()

    response = send_request(client, route, foreign_values, body)

    # A deletion succeeds when there is nothing to delete, so that it can be replayed.
    assert response.status_code in ((204, 404) if route.startswith("DELETE") else (404, 409, 410))
    assert dump_database() == expected_rows


@pytest.mark.parametrize("route", ROUTES_WITH_BODY_ID)
def test_foreign_id_in_the_body_is_refused(route, city, foreign_values, create_client):
    client = create_client(city.users_by_role["staff"])
    own_body = build_sample_inputs(city.values)[route]
    with roll_back_changes():
        assert send_request(client, route, city.values, own_body).status_code < 300
    expected_rows = dump_database()

    response = send_request(client, route, city.values, build_sample_inputs(foreign_values)[route])

    assert response.status_code >= 400
    assert dump_database() == expected_rows


@pytest.mark.parametrize(("route", "id_name"), ID_NAMES_BY_CREATE_ROUTE.items())
def test_foreign_id_cannot_name_a_new_row(route, id_name, city, create_client):
    client = create_client(city.users_by_role["staff"])
    body = {**build_sample_inputs(city.values)[route], "id": city.other_values[id_name]}
    expected_rows = dump_database()

    response = send_request(client, route, city.values, body)

    assert response.status_code == 409
    assert dump_database() == expected_rows
