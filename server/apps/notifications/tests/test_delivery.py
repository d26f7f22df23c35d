from dataclasses import replace

from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.tests.factories import UserFactory
from apps.common.localization import LocalizedText
from apps.notifications.content import NotificationContent
from apps.notifications.models import Notification, Topic
from apps.notifications.services import broadcast_notification, notify_users
from apps.notifications.tasks import deliver_broadcasts

SERVICE_CONTENT = NotificationContent(
    kind="business_approved",
    title=LocalizedText(tr="Onaylandı", en="Approved"),
    body=LocalizedText(tr="<b>Lale</b> yayında", en="<b>Lale</b> is listed"),
    link="/passport",
)
PROMOTIONAL_CONTENT = replace(SERVICE_CONTENT, topic=Topic.NOTIFY_EMAIL)


def list_all_users():
    return User.objects.all()


def broadcast_to_all_users():
    broadcast_notification(
        list_audience=list_all_users,
        audience_arguments={},
        content=PROMOTIONAL_CONTENT,
        deduplication_key="campaign",
    )


def test_inbox_is_in_the_request_language(member, member_client):
    notify_users(user_ids=[member.id], content=SERVICE_CONTENT)

    response = member_client.get("/api/v1/me/notifications", HTTP_ACCEPT_LANGUAGE="en-GB")

    assert [entry["title"] for entry in response.json()["results"]] == ["Approved"]


def test_inbox_pages_cover_every_entry_once(member, member_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for _ in range(35):
        notify_users(user_ids=[member.id], content=SERVICE_CONTENT)

    first_page = member_client.get("/api/v1/me/notifications").json()
    cursor = first_page["next_cursor"]
    last_page = member_client.get("/api/v1/me/notifications", {"cursor": cursor}).json()

    entry_ids = [entry["id"] for entry in first_page["results"] + last_page["results"]]
    assert sorted(entry_ids) == sorted(Notification.objects.values_list("id", flat=True))


def test_mark_all_read_skips_a_newer_notification(member, member_client):
    notify_users(user_ids=[member.id], content=SERVICE_CONTENT)
    seen_id = Notification.objects.get().id
    notify_users(user_ids=[member.id], content=SERVICE_CONTENT)

    member_client.post("/api/v1/me/notifications/read-all", {"newest_notification_id": seen_id})

    assert member_client.get("/api/v1/me/notifications/unread-count").json() == {"unread_count": 1}


def test_service_email_needs_no_consent(member, run_commit_hooks, mailoutbox):
    notify_users(user_ids=[member.id], content=SERVICE_CONTENT)
    run_commit_hooks()

    assert [message.subject for message in mailoutbox] == ["Onaylandı"]


def test_promotional_email_goes_only_to_members_with_consent(member, run_commit_hooks, mailoutbox):
    subscriber = UserFactory(notify_email_consent_at=timezone.now())

    broadcast_to_all_users()
    run_commit_hooks()

    assert [message.to for message in mailoutbox] == [[subscriber.email]]


def test_promotional_email_has_one_click_unsubscribe(db, client, run_commit_hooks, mailoutbox):
    subscriber = UserFactory(notify_email_consent_at=timezone.now())
    broadcast_to_all_users()
    run_commit_hooks()
    headers = mailoutbox[0].message()

    client.post(
        headers["List-Unsubscribe"].strip("<>"),
        headers["List-Unsubscribe-Post"],
        content_type="application/x-www-form-urlencoded",
    )

    subscriber.refresh_from_db()
    assert subscriber.notify_email_consent_at is None


def test_markup_stays_text_in_the_html_email(member, run_commit_hooks, mailoutbox):
    notify_users(user_ids=[member.id], content=SERVICE_CONTENT)
    run_commit_hooks()

    assert "&lt;b&gt;Lale&lt;/b&gt;" in mailoutbox[0].alternatives[0].content


def test_broadcast_reaches_every_batch(db, run_commit_hooks, monkeypatch):
    monkeypatch.setattr("apps.notifications.delivery.BATCH_SIZE", 2)
    UserFactory.create_batch(5)

    broadcast_to_all_users()
    run_commit_hooks()

    assert Notification.objects.count() == 5


def test_repeated_broadcast_notifies_once(member, run_commit_hooks):
    for _ in range(2):
        broadcast_to_all_users()
        run_commit_hooks()

    assert Notification.objects.count() == 1


def test_beat_delivers_a_broadcast_whose_task_was_never_published(member):
    broadcast_to_all_users()

    deliver_broadcasts()

    assert Notification.objects.count() == 1


def test_backlog_is_delivered_oldest_first(member, run_commit_hooks):
    links = [f"/events/{number}" for number in range(8)]
    for link in links:
        content = replace(SERVICE_CONTENT, link=link)
        broadcast_notification(list_audience=list_all_users, audience_arguments={}, content=content)

    run_commit_hooks()

    inbox = member.notifications.order_by("created_at")
    assert [notification.message.link for notification in inbox] == links


def test_queued_email_is_dropped_when_consent_is_withdrawn(
    create_client, run_commit_hooks, mailoutbox
):
    subscriber = UserFactory(notify_email_consent_at=timezone.now())
    notify_users(user_ids=[subscriber.id], content=PROMOTIONAL_CONTENT)

    create_client(subscriber).patch("/api/v1/me", {"notify_email": False})
    run_commit_hooks()

    assert mailoutbox == []


def test_queued_email_is_sent_when_another_consent_is_withdrawn(
    create_client, run_commit_hooks, mailoutbox
):
    subscriber = UserFactory(notify_email_consent_at=timezone.now())
    notify_users(user_ids=[subscriber.id], content=PROMOTIONAL_CONTENT)

    create_client(subscriber).patch("/api/v1/me", {"weekly_digest": False})
    run_commit_hooks()

    assert [email.to for email in mailoutbox] == [[subscriber.email]]
