import pytest

from apps.discovery.tests.factories import (
    ALWAYS_OPEN,
    CITY_CENTER,
    build_position,
    create_place,
    create_venue,
)

pytestmark = pytest.mark.django_db


def get_names(client, **query):
    results = client.get("/api/v1/venues", query).json()["results"]
    return [target["summary"]["name"] for target in results]


def test_default_radius_is_three_kilometres(guest_client):
    create_venue(name="Inside", **build_position(north_km=2.99))
    create_venue(name="Outside", **build_position(north_km=3.01))

    assert get_names(guest_client, **CITY_CENTER) == ["Inside"]


def test_radius_is_a_circle_not_a_bounding_box(guest_client):
    create_venue(name="Corner", lat=build_position(north_km=0.8)["lat"], lng=30.53)

    assert get_names(guest_client, **CITY_CENTER, radius_km=1) == []


def test_venues_and_places_are_ordered_by_distance(guest_client):
    create_venue(name="A", **build_position(north_km=2))
    create_place(name="B", **build_position(north_km=-1))
    create_venue(name="C", **build_position(north_km=0.5))

    assert get_names(guest_client, **CITY_CENTER) == ["C", "B", "A"]


def test_without_a_position_names_are_in_turkish_order(guest_client):
    for index, name in enumerate(["İnci", "Dere", "Çay", "Irmak", "Cam"]):
        create_venue(name=name, **build_position(north_km=index / 10))

    assert get_names(guest_client) == ["Cam", "Çay", "Dere", "Irmak", "İnci"]


def test_position_400_kilometres_away_has_no_results(guest_client):
    create_venue()

    assert get_names(guest_client, **build_position(north_km=400), radius_km=10) == []


@pytest.mark.parametrize(("category", "expected_name"), [("bar", "Depo"), ("park", "Kentpark")])
def test_filters_by_category_or_place_kind(guest_client, category, expected_name):
    create_venue(name="Kahve", category="cafe")
    create_venue(name="Depo", category="bar")
    create_place(name="Kentpark", **CITY_CENTER)

    assert get_names(guest_client, category=category) == [expected_name]


def test_open_now_omits_unknown_hours(guest_client):
    create_venue(name="Open", opening_hours=ALWAYS_OPEN)
    create_venue(name="Unknown")

    assert get_names(guest_client, open_now=True) == ["Open"]


def test_open_now_follows_the_city_clock(guest_client, time_machine):
    hours = {"weekly": [{"day": 1, "open": "09:00", "close": "17:00"}], "overrides": []}
    create_venue(name="Terzi", opening_hours=hours)
    time_machine.move_to("2027-05-10 13:59:30+00:00", tick=False)
    assert get_names(guest_client, open_now=True) == ["Terzi"]

    time_machine.shift(30)

    assert get_names(guest_client, open_now=True) == []


def test_second_page_continues_after_fifty_results(guest_client):
    for index in range(51):
        create_venue(name=f"Venue {index}", **build_position(north_km=index / 100))

    cursor = guest_client.get("/api/v1/venues", CITY_CENTER).json()["next_cursor"]

    assert get_names(guest_client, **CITY_CENTER, cursor=cursor) == ["Venue 50"]


def test_pins_are_limited_to_the_radius(guest_client):
    venue = create_venue(name="Inside")
    create_venue(name="Outside", **build_position(north_km=4))

    pins = guest_client.get("/api/v1/map-pins", CITY_CENTER).json()["results"]

    assert pins == [{"id": venue.id, "name": "Inside", "category": "cafe", **CITY_CENTER}]


def test_pin_resolves_to_its_summary(guest_client):
    place = create_place()

    target = guest_client.get(f"/api/v1/map-pins/{place.id}").json()

    assert (target["type"], target["summary"]["name"]) == ("place", place.name)


def test_pin_of_an_unlisted_venue_is_not_found(guest_client):
    venue = create_venue(status="pending")

    assert guest_client.get(f"/api/v1/map-pins/{venue.id}").status_code == 404


@pytest.mark.parametrize(
    ("query", "field_name"),
    [
        ({"lat": 39.7}, "lng"),
        ({"lat": 91, "lng": 30}, "lat"),
        ({"lat": "nan", "lng": 30}, "lat"),
        ({"radius_km": -1}, "radius_km"),
        ({"radius_km": "nan"}, "radius_km"),
        ({"category": "zoo"}, "category"),
        ({"cursor": "-50"}, "cursor"),
    ],
)
def test_invalid_query_names_the_field(guest_client, query, field_name):
    response = guest_client.get("/api/v1/venues", query)

    assert response.status_code == 400
    assert [error["field"] for error in response.json()["fields"]] == [field_name]


@pytest.mark.parametrize("path", ["venues", "map-pins"])
def test_repeated_list_costs_one_query(guest_client, django_assert_num_queries, path):
    for _ in range(5):
        create_venue(**CITY_CENTER)
        create_place(**CITY_CENTER)
    guest_client.get(f"/api/v1/{path}")

    with django_assert_num_queries(1):
        guest_client.get(f"/api/v1/{path}")
