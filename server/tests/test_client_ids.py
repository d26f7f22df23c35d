import pytest

from apps.accounts.tests.factories import UserFactory
from apps.businesses.tests.factories import build_profile_body
from apps.campaigns.tests.factories import build_campaign_body
from apps.common.client_ids import IdConflictError, check_unused_ids
from apps.events.tests.factories import build_event_body
from apps.guides.tests.factories import build_guide_body
from apps.menus.models import MenuSize
from apps.places.tests.factories import build_place_body
from tests.concurrency import ConcurrentPost, send_concurrent_posts

CLIENT_ID = "clientid00000000"

BODY_BUILDERS_BY_PATH = {
    "/api/v1/me/businesses": build_profile_body,
    "/api/v1/admin/places": build_place_body,
    "/api/v1/admin/guides": lambda: build_guide_body(is_published=False),
    "{console_url}/campaigns": build_campaign_body,
    "{console_url}/events": build_event_body,
    "{console_url}/menu/sections": lambda: {"name": "Çay", "kind": "product", "course": "drink"},
    "{console_url}/stamp-programs": lambda: {"name": "Çay", "reward": "Çay", "stamps_needed": 5},
}


@pytest.mark.parametrize(("path", "build_body"), BODY_BUILDERS_BY_PATH.items())
def test_create_with_a_used_id_is_a_conflict(
    owner_client, editor_client, console_url, path, build_body
):
    client = editor_client if "/admin/" in path else owner_client
    url, body = path.format(console_url=console_url), {**build_body(), "id": CLIENT_ID}
    client.post(url, body)

    response = client.post(url, body)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


@pytest.mark.django_db
def test_id_repeated_in_one_request_is_a_conflict():
    with pytest.raises(IdConflictError):
        check_unused_ids(MenuSize, [CLIENT_ID, CLIENT_ID])


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_with_one_id_give_one_row_and_conflicts():
    body = build_profile_body(id=CLIENT_ID)
    users = UserFactory.create_batch(9)

    responses = send_concurrent_posts(
        [ConcurrentPost(user.id, "/api/v1/me/businesses", body) for user in users]
    )

    assert sorted(status for status, _ in responses) == [201, *[409] * 8]
