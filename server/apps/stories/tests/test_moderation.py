import pytest

from apps.accounts.tests.factories import UserFactory
from apps.audit.models import Decision
from apps.stories.moderation import HIDING_REPORT_COUNT, report_story
from apps.stories.services import update_story_caption
from apps.stories.tests.factories import StoryFactory


@pytest.fixture
def story(business):
    return StoryFactory(business=business)


def is_story_visible(client):
    return bool(client.get("/api/v1/stories").json()["results"])


def send_report(client, story):
    return client.post(f"/api/v1/stories/{story.id}/reports", {"reason": "spam"})


def hide_story(story):
    for user in UserFactory.create_batch(HIDING_REPORT_COUNT):
        report_story(user=user, story_id=story.id, reason="spam")


def send_decision(client, story, decision):
    return client.post(f"/api/v1/admin/stories/{story.id}/decision", {"decision": decision})


def send_repost(client, story):
    body = {"photo_id": story.photo_id, "caption": ""}
    return client.post(f"/api/v1/businesses/{story.business_id}/stories", body)


def test_one_report_hides_the_story_from_its_reporter_only(story, member_client, guest_client):
    send_report(member_client, story)

    assert (is_story_visible(member_client), is_story_visible(guest_client)) == (False, True)


def test_repeated_report_is_queued_once(story, member_client, editor_client):
    send_report(member_client, story)
    send_report(member_client, story)

    queue = editor_client.get("/api/v1/admin/reported-stories").json()["results"]

    assert [entry["report_reasons"] for entry in queue] == [["spam"]]


def test_several_reports_hide_the_story_from_everyone(story, guest_client):
    hide_story(story)

    assert not is_story_visible(guest_client)


def test_sixth_report_of_a_day_is_refused(member_client):
    responses = [send_report(member_client, story) for story in StoryFactory.create_batch(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [409]


def test_kept_story_is_not_hidden_again(story, editor_client, guest_client):
    hide_story(story)
    send_decision(editor_client, story, "keep")

    hide_story(story)

    assert is_story_visible(guest_client)


def test_decided_reports_do_not_count_against_an_edited_story(
    story, editor_client, member_client, guest_client
):
    hide_story(story)
    send_decision(editor_client, story, "keep")
    update_story_caption(story=story, caption="Yeni", base_version=1)

    send_report(member_client, story)

    assert is_story_visible(guest_client)


def test_removal_is_logged(story, editor_client):
    hide_story(story)

    send_decision(editor_client, story, "remove")

    assert Decision.objects.get().action == "story_removed"


def test_removal_notifies_the_team(story, editor_client, owner):
    hide_story(story)

    send_decision(editor_client, story, "remove")

    assert owner.notifications.get().message.kind == "story_removed"


def test_second_decision_is_refused(story, editor_client):
    hide_story(story)
    send_decision(editor_client, story, "remove")

    assert send_decision(editor_client, story, "keep").json()["code"] == "story_already_decided"


def test_editing_the_caption_does_not_unhide_a_story(story, owner_client):
    hide_story(story)

    response = owner_client.put(
        f"/api/v1/businesses/{story.business_id}/stories/{story.id}",
        {"caption": "Yeni", "base_version": 1},
    )

    assert response.json()["code"] == "story_moderated"


def test_photo_of_a_removed_story_cannot_be_reposted(story, owner_client, editor_client):
    hide_story(story)
    send_decision(editor_client, story, "remove")

    assert send_repost(owner_client, story).json()["code"] == "story_moderated"


def test_photo_of_a_story_in_the_queue_cannot_be_reposted(story, owner_client, member_client):
    send_report(member_client, story)

    assert send_repost(owner_client, story).json()["code"] == "story_moderated"
