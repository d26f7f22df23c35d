from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.audit.models import Decision
from apps.contests.models import ContestEntry, ContestSeason
from apps.contests.tasks import process_season_ends, process_season_starts
from apps.contests.tests.factories import (
    QUESTIONS,
    ContestPledgeFactory,
    ContestSeasonFactory,
    build_season_body,
)
from apps.notifications.models import Notification

PATH = "/api/v1/admin/contest-seasons"


@pytest.fixture
def subscriber(db):
    return UserFactory(contest_notify_consent_at=timezone.now())


def create_draft(**fields):
    return ContestPledgeFactory(season=ContestSeasonFactory(is_published=False, **fields)).season


def publish_season(client, season):
    return client.post(f"{PATH}/{season.id}/publish")


def edit_season(client, season, **changes):
    return client.put(f"{PATH}/{season.id}", build_season_body(season, **changes))


def test_draft_may_have_fewer_than_five_questions(editor_client):
    editor_client.post(
        PATH, build_season_body(ContestSeasonFactory.build(), questions=QUESTIONS[:2])
    )

    [season] = editor_client.get(PATH).json()["seasons"]
    assert (season["phase"], season["questions"]) == ("draft", QUESTIONS[:2])


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [({"correct_index": 3}, "correct_index"), ({"options": ["Işık", "ışık"]}, "options")],
)
def test_unanswerable_question_is_refused(editor_client, season, changes, expected_field):
    response = edit_season(editor_client, season, questions=[{**QUESTIONS[0], **changes}])

    assert response.json()["fields"][0]["field"] == f"questions.0.{expected_field}"


def test_publishing_needs_five_questions(editor_client):
    draft = create_draft(questions=QUESTIONS[:4])

    assert publish_season(editor_client, draft).json()["code"] == "season_needs_questions"


def test_publishing_needs_a_reward(editor_client):
    draft = ContestSeasonFactory(is_published=False)

    assert publish_season(editor_client, draft).json()["code"] == "season_needs_reward"


def test_publishing_needs_free_dates(editor_client, season):
    draft = create_draft(starts_at=season.ends_at - timedelta(hours=1))

    assert publish_season(editor_client, draft).json()["code"] == "season_overlaps"


def test_season_may_start_when_the_previous_one_ends(editor_client, season):
    assert publish_season(editor_client, create_draft(starts_at=season.ends_at)).status_code == 204


def test_published_season_cannot_be_extended_into_another(editor_client, season):
    next_season = ContestSeasonFactory(starts_at=season.ends_at)

    response = edit_season(editor_client, season, ends_at=next_season.ends_at)

    assert response.json()["code"] == "season_overlaps"


def test_questions_lock_at_the_first_entry(editor_client, season, submit_answers):
    submit_answers()

    response = edit_season(editor_client, season, questions=QUESTIONS[::-1])

    assert response.json()["code"] == "season_locked"


def test_title_stays_editable_after_the_first_entry(editor_client, season, submit_answers):
    submit_answers()

    assert edit_season(editor_client, season, title="Yeni ad").status_code == 204


def test_ended_season_cannot_reopen(editor_client, season):
    editor_client.post(f"{PATH}/{season.id}/end")

    assert edit_season(editor_client, season).status_code == 410


def test_season_with_entries_cannot_be_deleted(editor_client, season, submit_answers):
    submit_answers()

    assert editor_client.delete(f"{PATH}/{season.id}").json()["code"] == "season_has_entries"


def test_draft_can_be_deleted(editor_client):
    editor_client.delete(f"{PATH}/{create_draft().id}")

    assert not ContestSeason.objects.exists()


def test_results_count_each_option(editor_client, season, submit_answers):
    for answers in ([0, 1, 2, 1, 0], [0, 1, 2, 1, 0], [2, 1, 2, 1, 0]):
        submit_answers(answers=answers)

    answer_counts = editor_client.get(f"{PATH}/{season.id}/answers").json()["answer_counts"]

    assert answer_counts[:2] == [[2, 0, 1], [0, 3, 0]]


def test_publishing_a_started_season_notifies_subscribers_only(
    editor_client, subscriber, member, run_commit_hooks
):
    publish_season(editor_client, create_draft())
    run_commit_hooks()

    assert Notification.objects.get().user == subscriber
    assert [message.to for message in mail.outbox] == [[subscriber.email]]


def test_scheduled_season_is_announced_once_when_it_starts(
    editor_client, subscriber, run_commit_hooks, time_machine
):
    draft = create_draft(starts_at=timezone.now() + timedelta(days=1))
    publish_season(editor_client, draft)
    run_commit_hooks()
    early_count = Notification.objects.count()

    time_machine.move_to(draft.starts_at + timedelta(hours=3))
    process_season_starts()
    process_season_starts()
    run_commit_hooks()

    assert (early_count, Notification.objects.count()) == (0, 1)


def test_postponed_season_is_announced_again_at_its_new_start(
    editor_client, subscriber, run_commit_hooks, time_machine
):
    draft = create_draft()
    publish_season(editor_client, draft)
    run_commit_hooks()
    draft.starts_at = timezone.now() + timedelta(hours=1)
    edit_season(editor_client, draft)

    time_machine.move_to(draft.starts_at + timedelta(minutes=1))
    process_season_starts()
    run_commit_hooks()

    assert Notification.objects.count() == 2


def test_start_job_skips_a_season_that_has_ended(
    season, subscriber, run_commit_hooks, time_machine
):
    time_machine.move_to(season.ends_at + timedelta(hours=1))

    process_season_starts()
    run_commit_hooks()

    assert not Notification.objects.exists()


def test_end_job_erases_the_address_hashes(season, submit_answers, time_machine):
    submit_answers()
    submit_answers()
    time_machine.move_to(season.ends_at + timedelta(seconds=1))

    process_season_ends()

    assert set(ContestEntry.objects.values_list("email_hash", flat=True)) == {""}


def test_end_job_tells_each_entrant_once(
    season, submit_answers, member, run_commit_hooks, time_machine
):
    submit_answers(member)
    time_machine.move_to(season.ends_at + timedelta(seconds=1))

    process_season_ends()
    process_season_ends()
    run_commit_hooks()

    assert member.notifications.get().message.kind == "contest_ended"


def test_new_season_is_logged(editor_client):
    editor_client.post(PATH, build_season_body(ContestSeasonFactory.build()))

    assert Decision.objects.get().action == "season_created"


def test_season_edit_is_logged(editor_client, season):
    edit_season(editor_client, season, title="Kış sezonu")

    assert Decision.objects.get().action == "season_updated"
