"""No route or file that a business can open holds a member's email address."""

import pytest

from apps.accounts.models import User
from apps.businesses.models import Invitation
from apps.follows.services import follow_venue
from tests.routes.access import ROUTES_BY_ACCESS_LEVEL
from tests.routes.sample_city import roll_back_changes
from tests.routes.sample_requests import build_sample_inputs, send_request

ROUTES = [
    route
    for access_level in ("public", "cashier", "staff", "owner")
    for route in ROUTES_BY_ACCESS_LEVEL[access_level]
]


def read_content(client, response):
    """Return the response's bytes, or those of the file that it links to."""
    is_link = response.get("Content-Type") == "application/json" and "file_name" in response.json()
    return client.get(response.json()["url"]).content if is_link else response.content


@pytest.mark.parametrize("display_name", ["Deniz Aksoy", ""])
def test_business_routes_reveal_no_member_address(city, create_client, display_name):
    # A team typed the addresses of its own invitations, so it may read those.
    Invitation.objects.update(email="invited@example.org")
    User.objects.update(display_name=display_name)
    follow_venue(user=city.load_user("member"), venue_id=city.values["venue_id"])
    local_parts = [user.email.partition("@")[0].encode() for user in User.objects.all()]
    bodies = build_sample_inputs(city.values)
    leaking_routes = []

    for route in ROUTES:
        with roll_back_changes():
            client = create_client(city.load_user("owner"))
            response = send_request(client, route, city.values, bodies.get(route))
            content = read_content(client, response)
        if any(local_part in content for local_part in local_parts):
            leaking_routes.append(route)

    assert leaking_routes == []
