from datetime import timedelta

import pytest
from django.utils import timezone

from apps.audit.models import Decision
from apps.reviews.tests.factories import ReviewFactory
from apps.stories.moderation import report_story
from apps.stories.tests.factories import StoryFactory

QUEUE_URL = "/api/v1/admin/reported-reviews"


def send_report(client, review):
    return client.post(f"/api/v1/reviews/{review.id}/reports", {"reason": "spam"})


def send_decision(client, review, decision, note=""):
    body = {"base_version": review.version, "decision": decision, "note": note}
    return client.post(f"/api/v1/admin/reviews/{review.id}/decision", body)


def list_queued_texts(editor_client):
    return [entry["text"] for entry in editor_client.get(QUEUE_URL).json()["results"]]


@pytest.fixture
def reported_review(review, reader_client):
    send_report(reader_client, review)
    return review


def test_report_hides_the_review_at_once(reported_review, list_public_texts):
    assert list_public_texts() == []


def test_hidden_review_counts_in_the_rating(
    reported_review, reader_client, own_review_url, get_rating
):
    reader_client.post(own_review_url, {"stars": 4})

    assert get_rating() == (3, 2)


def test_author_still_sees_a_hidden_review(reported_review, member_client, overview_url):
    assert member_client.get(overview_url).json()["own_review"]["status"] == "hidden"


def test_queue_names_the_target_and_the_reasons(reported_review, editor_client, business):
    [entry] = editor_client.get(QUEUE_URL).json()["results"]

    assert (entry["target_name"], entry["reasons"]) == (business.name, ["spam"])


def test_removal_takes_the_review_out_of_the_rating(reported_review, editor_client, get_rating):
    send_decision(editor_client, reported_review, "remove")

    assert (get_rating(), list_queued_texts(editor_client)) == ((None, 0), [])


for_each_decision = pytest.mark.parametrize(
    ("decision", "action"), [("keep", "review_kept"), ("remove", "review_removed")]
)


@for_each_decision
def test_decision_is_logged(reported_review, editor, editor_client, decision, action):
    send_decision(editor_client, reported_review, decision, note="Kural 3")

    assert Decision.objects.filter(editor=editor, action=action, note="Kural 3").exists()


@for_each_decision
def test_author_is_notified_of_the_decision(
    reported_review, editor_client, member_client, decision, action
):
    send_decision(editor_client, reported_review, decision, note="Kural 3")

    [notification] = member_client.get("/api/v1/me/notifications").json()["results"]
    assert (notification["kind"], notification["body"].endswith("Kural 3")) == (action, True)


def test_second_decision_is_refused(reported_review, editor_client):
    send_decision(editor_client, reported_review, "keep")

    response = send_decision(editor_client, reported_review, "remove")

    assert response.json()["code"] == "review_already_decided"


def test_decision_on_an_unseen_edit_is_refused(
    reported_review, editor_client, member_client, own_review_url
):
    member_client.post(own_review_url, {"stars": 2, "text": "Yeni metin"})

    assert send_decision(editor_client, reported_review, "keep").json()["code"] == "review_changed"


def test_approved_review_is_not_hidden_again(
    reported_review, editor_client, reader_client, list_public_texts
):
    send_decision(editor_client, reported_review, "keep")

    send_report(reader_client, reported_review)

    assert list_public_texts() == ["Servis yavaş."]


def test_approved_review_can_be_hidden_after_an_edit(
    reported_review, editor_client, member_client, reader_client, own_review_url, list_public_texts
):
    send_decision(editor_client, reported_review, "keep")
    member_client.post(own_review_url, {"stars": 2, "text": "Yeni metin"})

    send_report(reader_client, reported_review)

    assert list_public_texts() == []


def test_edit_does_not_publish_a_hidden_review(
    reported_review, member_client, editor_client, own_review_url, list_public_texts
):
    member_client.post(own_review_url, {"stars": 2, "text": "Yeni metin"})

    assert (list_public_texts(), list_queued_texts(editor_client)) == ([], ["Yeni metin"])


def test_edit_of_a_removed_review_is_queued_and_unrated(
    reported_review, member_client, editor_client, own_review_url, get_rating
):
    send_decision(editor_client, reported_review, "remove")

    member_client.post(own_review_url, {"stars": 1, "text": "Yeni metin"})

    assert (get_rating(), list_queued_texts(editor_client)) == ((None, 0), ["Yeni metin"])


@pytest.mark.parametrize("text", ["Servis yavaş.", ""])
def test_repost_of_a_hidden_review_is_queued(
    reported_review, member_client, editor_client, own_review_url, list_public_texts, text
):
    member_client.delete(own_review_url)

    member_client.post(own_review_url, {"stars": 2, "text": text})

    assert (list_public_texts(), list_queued_texts(editor_client)) == ([], [text])


def test_withdrawn_review_leaves_the_queue(
    reported_review, member_client, editor_client, own_review_url
):
    member_client.delete(own_review_url)

    assert list_queued_texts(editor_client) == []


def test_sixth_report_of_a_day_is_refused(member_client):
    statuses = [send_report(member_client, ReviewFactory()).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [409]


def test_story_reports_count_toward_the_same_limit(member, member_client):
    for story in StoryFactory.create_batch(5):
        report_story(user=member, story_id=story.id, reason="spam")

    assert send_report(member_client, ReviewFactory()).json()["code"] == "report_limit_reached"


def test_report_limit_resets_after_a_day(member_client, time_machine):
    for review in ReviewFactory.create_batch(5):
        send_report(member_client, review)
    time_machine.move_to(timezone.now() + timedelta(days=1, seconds=1))

    assert send_report(member_client, ReviewFactory()).status_code == 204


def test_own_review_cannot_be_reported(review, member_client):
    assert send_report(member_client, review).json()["code"] == "own_review_report"
