from datetime import timedelta

from django.utils import timezone


def test_consent_is_stored_with_its_time(member_client, member, time_machine):
    time_machine.move_to("2027-05-10T12:00:00Z", tick=False)

    member_client.patch("/api/v1/me", {"notify_email": True})

    member.refresh_from_db()
    assert member.notify_email_consent_at == timezone.now()


def test_repeated_consent_keeps_its_first_time(member_client, member, time_machine):
    time_machine.move_to("2027-05-10T12:00:00Z", tick=False)
    first_time = timezone.now()
    member_client.patch("/api/v1/me", {"notify_email": True})
    time_machine.shift(timedelta(days=1))

    member_client.patch("/api/v1/me", {"notify_email": True})

    member.refresh_from_db()
    assert member.notify_email_consent_at == first_time


def test_role_is_not_client_writable(member_client):
    response = member_client.patch("/api/v1/me", {"role": "admin"})

    assert response.json()["role"] == "member"


def test_unknown_interest_names_its_index(member_client):
    response = member_client.patch("/api/v1/me", {"interests": ["coffee", "skydiving"]})

    assert response.json()["fields"][0]["field"] == "interests.1"
