import pytest
from django.utils import timezone

from apps.businesses.models import BusinessStatus
from apps.businesses.tests.factories import BusinessFactory
from apps.campaigns.tests.factories import CampaignFactory
from apps.events.tests.factories import EventFactory
from apps.guides.tests.factories import GuideFactory, build_guide_body
from apps.places.tests.factories import PlaceFactory
from tests.search import search_ids

ADMIN_URL = "/api/v1/admin/guides"


@pytest.fixture
def create_guide_id(editor_client):
    def post_guide(targets, **overrides):
        return editor_client.post(ADMIN_URL, build_guide_body(targets, **overrides)).json()["id"]

    return post_guide


def list_item_ids(client, guide_id):
    items = client.get(f"/api/v1/guides/{guide_id}").json()["items"]
    return [item["target"]["summary"]["id"] for item in items]


def test_items_of_every_type_keep_their_order(guest_client, create_guide_id):
    targets = [
        ("place", PlaceFactory()),
        ("guide", GuideFactory()),
        ("venue", BusinessFactory()),
        ("campaign", CampaignFactory()),
        ("event", EventFactory()),
    ]

    guide_id = create_guide_id(targets)

    assert list_item_ids(guest_client, guide_id) == [target.id for _, target in targets]


def test_unavailable_items_drop_out(guest_client, create_guide_id):
    deleted_place, remaining_place = PlaceFactory.create_batch(2)
    guide_id = create_guide_id(
        [
            ("place", deleted_place),
            ("place", remaining_place),
            ("venue", BusinessFactory(status=BusinessStatus.SUSPENDED)),
            ("event", EventFactory(is_cancelled=True)),
            ("campaign", CampaignFactory(ends_at=timezone.now())),
            ("guide", GuideFactory(published_at=None)),
        ]
    )

    deleted_place.delete()

    assert list_item_ids(guest_client, guide_id) == [remaining_place.id]


def test_editor_still_sees_an_unavailable_item(editor_client, create_guide_id):
    guide_id = create_guide_id([("venue", BusinessFactory(status=BusinessStatus.SUSPENDED))])

    items = editor_client.get(f"{ADMIN_URL}/{guide_id}").json()["items"]

    assert [item["target"] for item in items] == [None]


def test_detail_costs_one_query_per_item_type(
    guest_client, create_guide_id, django_assert_num_queries
):
    guide_id = create_guide_id([("place", place) for place in PlaceFactory.create_batch(6)])

    with django_assert_num_queries(3):
        list_item_ids(guest_client, guide_id)


def test_draft_is_private(guest_client, create_guide_id):
    guide_id = create_guide_id([], is_published=False)

    assert guest_client.get("/api/v1/guides").json()["results"] == []
    assert guest_client.get(f"/api/v1/guides/{guide_id}").status_code == 404


def test_unpublishing_removes_the_guide_from_search(editor_client, create_guide_id):
    guide_id = create_guide_id([("place", PlaceFactory())])
    assert search_ids("odunpazari", "guide") == [guide_id]

    body = build_guide_body(base_version=1, is_published=False)
    editor_client.put(f"{ADMIN_URL}/{guide_id}", body)

    assert search_ids("odunpazari", "guide") == []


def test_empty_guide_cannot_be_published(editor_client):
    assert editor_client.post(ADMIN_URL, build_guide_body()).json()["code"] == "guide_empty"


def test_repeated_item_is_refused(editor_client):
    response = editor_client.post(ADMIN_URL, build_guide_body([("place", PlaceFactory())] * 2))

    assert [error["code"] for error in response.json()["fields"]] == ["duplicate_item"]


def test_list_costs_one_query(guest_client, django_assert_num_queries):
    GuideFactory.create_batch(5)

    with django_assert_num_queries(1):
        guest_client.get("/api/v1/guides")


def test_list_filters_by_kind(guest_client):
    GuideFactory(kind="guide")
    collection = GuideFactory(kind="collection")

    page = guest_client.get("/api/v1/guides", {"kind": "collection"}).json()

    assert [guide["id"] for guide in page["results"]] == [collection.id]
