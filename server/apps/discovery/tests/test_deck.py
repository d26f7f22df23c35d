from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.discovery.interests import get_interests
from apps.discovery.tests.factories import create_event, create_place, create_venue

pytestmark = pytest.mark.django_db


@pytest.fixture
def venues():
    return [
        create_venue(category=category, id=f"{category}{index:02}".ljust(16, "0"))
        for category in ("cafe", "bar", "shop")
        for index in range(12)
    ]


def get_deck(client, installation_id="installation-a", **query):
    response = client.get("/api/v1/feed", query, headers={"X-Installation-Id": installation_id})
    return response.json()["deck"]


def get_ids(deck):
    return [card["target"]["summary"]["id"] for card in deck]


@pytest.mark.usefixtures("venues")
class TestSeeding:
    def test_holds_ten_distinct_cards(self, guest_client):
        assert len(set(get_ids(get_deck(guest_client, interests="coffee")))) == 10

    def test_is_stable_within_a_day(self, guest_client):
        assert get_deck(guest_client) == get_deck(guest_client)

    def test_changes_on_the_next_day(self, guest_client, time_machine):
        todays_deck = get_deck(guest_client)

        time_machine.move_to(timezone.now() + timedelta(days=1))

        assert get_deck(guest_client) != todays_deck

    def test_guest_is_seeded_by_installation(self, guest_client):
        assert get_deck(guest_client, "installation-a") != get_deck(guest_client, "installation-b")

    def test_member_has_the_same_deck_on_every_phone(self, member_client):
        assert get_deck(member_client, "phone") == get_deck(member_client, "tablet")

    def test_members_have_different_decks(self, member_client, create_client):
        assert get_deck(member_client) != get_deck(create_client(UserFactory()))


@pytest.mark.usefixtures("venues")
def test_interest_outweighs_its_share_of_the_city(guest_client):
    cards = [
        card
        for index in range(20)
        for card in get_deck(guest_client, f"installation-{index}", interests="coffee")
    ]

    cafe_count = sum(card["target"]["summary"]["category"] == "cafe" for card in cards)

    assert cafe_count > len(cards) * 0.6


@pytest.mark.usefixtures("venues")
def test_favouriting_one_card_changes_no_other(member_client):
    expected_ids = get_ids(get_deck(member_client))
    favourite_id = expected_ids.pop(3)

    member_client.put(f"/api/v1/me/favourites/venue/{favourite_id}")

    ids = get_ids(get_deck(member_client))
    assert ids[:9] == expected_ids
    assert favourite_id not in ids


def test_small_city_gives_each_candidate_once(guest_client):
    candidates = [create_venue(), create_place(), create_event()]

    deck = get_deck(guest_client, interests=["coffee", "nature", "family", "music"])

    assert sorted(get_ids(deck)) == sorted(candidate.id for candidate in candidates)


def test_ended_event_is_not_a_candidate(guest_client, time_machine):
    event = create_event(starts_at=timezone.now())
    assert get_ids(get_deck(guest_client)) == [event.id]

    time_machine.move_to(event.ends_at)

    assert get_deck(guest_client) == []


def test_member_card_names_the_interest_from_the_account(create_client):
    create_venue(category="cafe")

    [card] = get_deck(create_client(UserFactory(interests=["coffee"])))

    assert (card["reason"], card["interest"]) == ("interest", "coffee")


@pytest.mark.parametrize(
    ("create_candidate", "fields", "expected_reason"),
    [
        (create_venue, {"rating_average": 4.8, "rating_count": 12}, "top_rated"),
        (create_venue, {"rating_average": 5, "rating_count": 1}, "explore"),
        (create_place, {}, "landmark"),
        (create_event, {}, "this_week"),
    ],
)
def test_card_outside_the_interests_has_a_general_reason(
    guest_client, create_candidate, fields, expected_reason
):
    create_candidate(**fields)

    [card] = get_deck(guest_client, interests="books")

    assert (card["reason"], card["interest"]) == (expected_reason, None)


@pytest.mark.parametrize(
    ("category", "text", "expected_interests"),
    [
        ("restaurant", "Tatar Evi", ("local_food",)),
        ("restaurant", "Odun fırınında pizza", ("world_food",)),
        ("cafe", "Köy KAHVALTISI", ("breakfast", "coffee")),
        ("services", "Terzi", ()),
    ],
)
def test_interests_come_from_category_and_text(category, text, expected_interests):
    assert get_interests(category, text) == expected_interests
