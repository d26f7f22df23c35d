import pytest

from apps.audit.models import Decision
from apps.businesses.tests.factories import BusinessFactory
from apps.events.tests.factories import EventFactory, build_event_body
from apps.follows.services import follow_venue
from apps.member_favourites.services import add_favourite
from apps.uploads.tests.factories import UploadFactory
from tests.search import search_ids


@pytest.fixture
def events_url(business):
    return f"/api/v1/businesses/{business.id}/events"


@pytest.fixture
def event_url(owner_client, events_url, member):
    """The URL of an event that `member` has favourited."""
    event_id = owner_client.post(events_url, build_event_body()).json()["id"]
    add_favourite(user=member, target_type="event", target_id=event_id)
    return f"{events_url}/{event_id}"


def list_notification_kinds(user):
    return list(user.notifications.values_list("message__kind", flat=True))


def test_new_event_notifies_followers(owner_client, events_url, business, member, run_commit_hooks):
    follow_venue(user=member, venue_id=business.id)

    owner_client.post(events_url, build_event_body())
    run_commit_hooks()

    assert list_notification_kinds(member) == ["event"]


@pytest.mark.parametrize(
    ("changes", "expected_kinds"),
    [
        ({"start_time": "21:00"}, ["event_moved"]),
        ({"venue_name": "Haller"}, ["event_moved"]),
        ({"address": "Porsuk Bulvarı 12"}, ["event_moved"]),
        ({"description": "Kapılar 20.00'de."}, []),
    ],
)
def test_only_a_move_notifies_favourites(
    owner_client, event_url, member, run_commit_hooks, changes, expected_kinds
):
    response = owner_client.put(event_url, build_event_body(base_version=1, **changes))
    run_commit_hooks()

    assert (response.status_code, list_notification_kinds(member)) == (200, expected_kinds)


@pytest.mark.parametrize(
    ("changes", "expected_period"),
    [
        ({"end_date": "2027-05-17", "end_time": "22:00"}, "17 May 20:30 - 22:00"),
        ({"end_date": "2027-05-18", "end_time": "01:00"}, "17 May 20:30 - 01:00"),
        ({"end_date": "2027-05-19"}, "17 May 20:30 - 19 May 23:00"),
        ({"end_date": "2027-05-17", "start_time": None, "end_time": None}, "17 May"),
        (
            {"end_date": "2027-05-19", "start_time": None, "end_time": None},
            "17 May - 19 May",
        ),
    ],
)
@pytest.mark.time_machine("2027-05-10T12:00:00+03:00")
def test_move_notification_names_the_whole_period(
    owner_client, event_url, member, run_commit_hooks, changes, expected_period
):
    owner_client.put(
        event_url, build_event_body(base_version=1, start_date="2027-05-17", **changes)
    )
    run_commit_hooks()

    body = member.notifications.get().message.body["en"]
    assert body == f"Updated details: {expected_period}, Adalar Sahne"


def test_cancelling_twice_notifies_once(owner_client, event_url, member, run_commit_hooks):
    owner_client.post(f"{event_url}/cancel")
    owner_client.post(f"{event_url}/cancel")
    run_commit_hooks()

    assert list_notification_kinds(member) == ["event_cancelled"]


def test_cancelled_event_cannot_be_edited(owner_client, event_url):
    owner_client.post(f"{event_url}/cancel")

    response = owner_client.put(event_url, build_event_body(base_version=2))

    assert response.json()["code"] == "event_closed"


def test_cancelled_event_moves_to_the_past_list(owner_client, events_url, event_url):
    owner_client.post(f"{event_url}/cancel")

    pages = [owner_client.get(events_url, {"period": name}).json() for name in ("current", "past")]

    assert [len(page["results"]) for page in pages] == [0, 1]


def test_stale_edit_is_a_conflict(owner_client, event_url):
    owner_client.put(event_url, build_event_body(base_version=1, title="Yeni"))

    response = owner_client.put(event_url, build_event_body(base_version=1))

    assert response.json()["code"] == "version_conflict"


@pytest.mark.parametrize("times", [("20:30", "23:00"), (None, None)])
def test_schedule_fields_round_trip(owner_client, events_url, times):
    body = build_event_body(start_time=times[0], end_time=times[1])

    event = owner_client.post(events_url, body).json()

    names = ("start_date", "start_time", "end_date", "end_time")
    assert [event[name] for name in names] == [body[name] for name in names]


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"end_time": "20:30"}, "ends_before_start"),
        ({"end_time": None}, "required"),
        ({"end_date": "2099-01-01"}, "event_too_long"),
    ],
)
def test_invalid_schedule_is_refused(owner_client, events_url, changes, expected_code):
    response = owner_client.post(events_url, build_event_body(**changes))

    assert [error["code"] for error in response.json()["fields"]] == [expected_code]


def test_past_event_is_refused(owner_client, events_url):
    body = build_event_body(start_date="2020-01-01", end_date="2020-01-01")

    assert owner_client.post(events_url, body).json()["code"] == "event_in_past"


def test_event_of_another_business_is_not_found(owner_client, events_url):
    other_event = EventFactory(business=BusinessFactory())

    assert owner_client.post(f"{events_url}/{other_event.id}/cancel").status_code == 404


def test_id_of_an_existing_event_cannot_overwrite_it(owner_client, events_url):
    response = owner_client.post(events_url, build_event_body(id=EventFactory().id))

    assert response.json()["code"] == "id_conflict"


def test_duplicate_can_reuse_a_colleagues_photo(owner_client, events_url, business):
    original = EventFactory(business=business, photo=UploadFactory())

    response = owner_client.post(events_url, build_event_body(photo_id=original.photo_id))

    assert response.status_code == 201


def test_photo_of_another_business_is_refused(owner_client, events_url):
    other_event = EventFactory(business=BusinessFactory(), photo=UploadFactory())

    response = owner_client.post(events_url, build_event_body(photo_id=other_event.photo_id))

    assert response.json()["code"] == "upload_not_found"


def test_city_event_is_searchable(editor_client):
    event_id = editor_client.post("/api/v1/admin/events", build_event_body()).json()["id"]

    assert search_ids("konser", "event") == [event_id]


def test_cancelled_event_is_not_searchable(editor_client):
    event_id = editor_client.post("/api/v1/admin/events", build_event_body()).json()["id"]

    editor_client.post(f"/api/v1/admin/events/{event_id}/cancel")

    assert search_ids("konser", "event") == []


def test_city_event_edit_is_logged(editor_client, editor):
    event = EventFactory()

    editor_client.put(f"/api/v1/admin/events/{event.id}", build_event_body(base_version=1))

    assert list(Decision.objects.values_list("editor", "action")) == [(editor.id, "event_updated")]
