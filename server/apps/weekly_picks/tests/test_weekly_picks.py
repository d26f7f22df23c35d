from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.audit.models import Decision
from apps.discovery.tests.factories import create_campaign, create_event, create_venue
from apps.notifications.models import Notification
from apps.weekly_picks.tasks import send_weekly_picks

MONDAY = "2027-05-10"


@pytest.fixture(autouse=True)
def monday_morning(db, time_machine):
    time_machine.move_to(f"{MONDAY}T10:00:00+03:00", tick=False)


@pytest.fixture
def subscriber():
    return UserFactory(weekly_digest_consent_at=timezone.now())


def list_pick_ids(client, **query):
    picks = client.get("/api/v1/weekly-picks", query).json()["picks"]
    return [pick["target"]["summary"]["id"] for pick in picks]


def pin_venue(client, venue, week_start=MONDAY):
    pins = [{"target_type": "venue", "target_id": venue.id}]
    body = {"week_start": week_start, "base_version": 1, "pins": pins}
    return client.put("/api/v1/admin/weekly-picks", body)


def test_picks_are_events_campaigns_and_top_rated_venues(guest_client):
    top_venue = create_venue(rating_average=4.8, rating_count=20)
    campaign = create_campaign(business=create_venue(rating_average=3.0, rating_count=20))
    event = create_event()

    assert list_pick_ids(guest_client) == [event.id, campaign.id, top_venue.id]


def test_event_that_matches_an_interest_comes_first(create_client):
    create_event(type="concert")
    workshop = create_event(
        type="workshop", title="Torna", starts_at=timezone.now() + timedelta(days=5)
    )

    assert list_pick_ids(create_client(UserFactory(interests=["workshops"])))[0] == workshop.id


def test_pin_comes_first_and_once(editor_client):
    event = create_event()
    venue = create_venue(rating_average=4.8, rating_count=20)

    pin_venue(editor_client, venue)

    assert list_pick_ids(editor_client) == [venue.id, event.id]


def test_pin_decision_stores_the_week_start(editor_client):
    pin_venue(editor_client, create_venue())

    assert Decision.objects.get().note == MONDAY


def test_next_weeks_pin_is_not_shown_yet(editor_client):
    pin_venue(editor_client, create_venue(), week_start="2027-05-17")

    assert list_pick_ids(editor_client) == []


def test_suspended_pin_drops_out(editor_client):
    venue = create_venue()
    pin_venue(editor_client, venue)

    editor_client.post(f"/api/v1/admin/businesses/{venue.id}/suspend", {"reason": "Kapandı"})

    assert list_pick_ids(editor_client) == []


def test_editor_sees_a_cancelled_events_pin_as_unavailable(editor_client):
    event = create_event()
    pins = [{"target_type": "event", "target_id": event.id}]
    body = {"week_start": MONDAY, "base_version": 1, "pins": pins}
    editor_client.put("/api/v1/admin/weekly-picks", body)

    editor_client.post(f"/api/v1/admin/events/{event.id}/cancel")

    [pin] = editor_client.get("/api/v1/admin/weekly-picks").json()["weeks"][0]["pins"]
    assert pin["target"] is None


def test_stale_pin_edit_conflicts(editor_client):
    pin_venue(editor_client, create_venue())

    assert pin_venue(editor_client, create_venue()).json()["code"] == "version_conflict"


def test_past_week_cannot_be_pinned(editor_client):
    response = pin_venue(editor_client, create_venue(), week_start="2027-05-03")

    assert response.json()["code"] == "week_not_editable"


def test_subscriber_gets_one_notification_and_one_email_a_week(
    subscriber, member, run_commit_hooks, mailoutbox, time_machine
):
    create_event(starts_at=timezone.now() + timedelta(days=3))

    for _ in range(2):
        send_weekly_picks()
        run_commit_hooks()
        time_machine.shift(timedelta(days=1))

    assert [notification.user for notification in Notification.objects.all()] == [subscriber]
    assert [message.to for message in mailoutbox] == [[subscriber.email]]


def test_notification_names_the_subscribers_own_picks(subscriber, run_commit_hooks):
    for _ in range(3):
        create_event(type="concert")
    create_event(type="workshop", title="Torna", starts_at=timezone.now() + timedelta(days=5))
    workshop_subscriber = UserFactory(
        interests=["workshops"], weekly_digest_consent_at=timezone.now()
    )

    send_weekly_picks()
    run_commit_hooks()

    assert workshop_subscriber.notifications.get().message.body["en"].startswith("Torna")
    assert "Torna" not in subscriber.notifications.get().message.body["en"]


def test_week_without_picks_sends_nothing(subscriber, run_commit_hooks):
    send_weekly_picks()
    run_commit_hooks()

    assert not Notification.objects.exists()


def test_nothing_is_sent_at_night(subscriber, run_commit_hooks, time_machine):
    create_event()
    time_machine.move_to(f"{MONDAY}T23:00:00+03:00")

    send_weekly_picks()
    run_commit_hooks()

    assert not Notification.objects.exists()
