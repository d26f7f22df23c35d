import pytest

from apps.events.tests.factories import EventFactory
from apps.guides.tests.factories import GuideFactory
from apps.places.tests.factories import PlaceFactory

URL = "/api/v1/me/favourites"


def list_entries(client, **query):
    return client.get(URL, query).json()["results"]


def test_adding_twice_stores_one_favourite(member_client, business):
    member_client.put(f"{URL}/venue/{business.id}")
    member_client.put(f"{URL}/venue/{business.id}")

    keys = member_client.get("/api/v1/me/favourite-keys").json()["keys"]

    assert keys == [{"target_type": "venue", "target_id": business.id}]


def test_deleted_target_keeps_its_title(member_client):
    place = PlaceFactory(name="Kentpark")
    member_client.put(f"{URL}/place/{place.id}")

    place.delete()

    [entry] = list_entries(member_client)
    assert (entry["title"], entry["target"]) == ("Kentpark", None)


def test_favourite_of_a_deleted_target_can_be_removed(member_client):
    place = PlaceFactory()
    favourite_url = f"{URL}/place/{place.id}"
    member_client.put(favourite_url)
    place.delete()

    member_client.delete(favourite_url)

    assert list_entries(member_client) == []


@pytest.mark.parametrize("target_type", ["guide", "place", "planet"])
def test_unavailable_target_cannot_be_added(member_client, target_type):
    draft = GuideFactory(published_at=None)

    assert member_client.put(f"{URL}/{target_type}/{draft.id}").status_code == 404


def test_list_filters_by_type(member_client, business):
    event = EventFactory()
    member_client.put(f"{URL}/venue/{business.id}")
    member_client.put(f"{URL}/event/{event.id}")

    entries = list_entries(member_client, target_type="event")

    assert [entry["target_id"] for entry in entries] == [event.id]


def test_list_costs_one_query_per_type(member_client, django_assert_num_queries):
    for place in PlaceFactory.create_batch(5):
        member_client.put(f"{URL}/place/{place.id}")

    with django_assert_num_queries(2):
        list_entries(member_client)
