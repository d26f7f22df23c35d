from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.businesses.models import BusinessStatus
from apps.contests.models import ContestEntry
from apps.contests.selectors import get_contest_summary
from apps.contests.tests.factories import (
    CORRECT_ANSWERS,
    QUESTIONS,
    ContestPledgeFactory,
    ContestSeasonFactory,
    build_entry_body,
    build_season_body,
)
from apps.vouchers.models import Voucher
from tests.concurrency import ConcurrentPost, send_concurrent_posts

ONE_WRONG_ANSWER = [0, 1, 2, 1, 1]


def get_reward(response):
    return response.json()["voucher"]["reward"]


def test_five_correct_answers_earn_a_voucher_at_the_sponsor(submit_answers, pledge):
    voucher = submit_answers().json()["voucher"]

    assert (voucher["source"], voucher["venue"]["id"]) == ("contest", pledge.business_id)


def test_one_wrong_answer_earns_nothing_and_reveals_no_score(submit_answers):
    result = submit_answers(answers=ONE_WRONG_ANSWER).json()

    assert result == {"answers": ONE_WRONG_ANSWER, "is_all_correct": False, "voucher": None}


def test_live_season_hides_the_correct_answers(guest_client, season):
    response = guest_client.get("/api/v1/contest")

    assert len(response.json()["live_season"]["questions"]) == 5
    assert b"correct_index" not in response.content


def test_ended_season_reveals_the_correct_answers(guest_client, season, time_machine):
    time_machine.move_to(season.ends_at + timedelta(seconds=1))

    contest = guest_client.get("/api/v1/contest").json()

    assert (contest["live_season"], contest["previous_season"]["questions"]) == (None, QUESTIONS)


def test_draft_is_invisible_even_after_its_dates(guest_client):
    ContestSeasonFactory(is_published=False, starts_at=timezone.now() - timedelta(days=30))

    assert not any(guest_client.get("/api/v1/contest").json().values())


def test_reopening_shows_the_stored_result(submit_answers, member, member_client):
    result = submit_answers(member).json()

    assert member_client.get("/api/v1/contest").json()["live_season"]["result"] == result


def test_summary_says_whether_the_member_entered(submit_answers, member):
    submit_answers(member)

    assert get_contest_summary(member.id)["has_entered"]
    assert not get_contest_summary(None)["has_entered"]


def test_second_submit_is_refused(submit_answers, member):
    submit_answers(member, ONE_WRONG_ANSWER)

    assert submit_answers(member).json()["code"] == "already_entered"


@pytest.mark.parametrize("alias", ["denizaksoy+1@gmail.com", "deniz.aksoy@googlemail.com"])
def test_alias_of_the_address_gets_no_second_entry(submit_answers, alias):
    submit_answers(UserFactory(email="denizaksoy@gmail.com"))

    assert submit_answers(UserFactory(email=alias)).json()["code"] == "already_entered"


def test_recreated_account_gets_no_second_entry(submit_answers, member):
    submit_answers(member, ONE_WRONG_ANSWER)
    member.delete()

    assert submit_answers(UserFactory(email=member.email)).json()["code"] == "already_entered"


def test_editor_cannot_enter(submit_answers, editor):
    assert submit_answers(editor).json()["code"] == "editor_cannot_enter"


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(0, 201), (1, 410)])
def test_entries_close_after_ends_at(
    submit_answers, season, time_machine, delay_seconds, expected_status
):
    time_machine.move_to(season.ends_at + timedelta(seconds=delay_seconds), tick=False)

    assert submit_answers().status_code == expected_status


def test_scheduled_season_accepts_no_entry(submit_answers, season, time_machine):
    time_machine.move_to(season.starts_at - timedelta(minutes=1))

    assert submit_answers().status_code == 404


@pytest.mark.parametrize("answers", [[0, 1, 2, 1], [0, 1, 2, 1, 3], [0, 1, 2, 1, -1]])
def test_invalid_answers_create_no_entry(submit_answers, answers):
    assert submit_answers(answers=answers).status_code == 400
    assert not ContestEntry.objects.exists()


def test_answers_to_replaced_questions_are_refused(submit_answers, season, editor_client):
    body = build_season_body(season, questions=QUESTIONS[::-1])
    editor_client.put(f"/api/v1/admin/contest-seasons/{season.id}", body)

    assert submit_answers().json()["code"] == "questions_changed"


def test_winners_get_the_pledges_in_rotation(submit_answers, season, pledge):
    ContestPledgeFactory(season=season, reward="Pasta")

    rewards = [get_reward(submit_answers()) for _ in range(3)]

    assert rewards == [pledge.reward, "Pasta", pledge.reward]


def test_rotation_skips_a_suspended_sponsor(submit_answers, season, pledge):
    ContestPledgeFactory(season=season, reward="Pasta", business__status=BusinessStatus.SUSPENDED)

    assert {get_reward(submit_answers()) for _ in range(2)} == {pledge.reward}


@pytest.mark.django_db(transaction=True)
def test_concurrent_submits_give_one_entry(season, member):
    body = build_entry_body(season, CORRECT_ANSWERS)

    responses = send_concurrent_posts(
        [ConcurrentPost(member.id, "/api/v1/contest/entries", body)] * 9
    )

    assert sorted(status for status, _ in responses) == [201] + [409] * 8
    assert (ContestEntry.objects.count(), Voucher.objects.count()) == (1, 1)


def test_guest_reads_the_rules_of_the_live_season(guest_client, season):
    season.rules = "Ödüller devredilemez."
    season.save()

    live_season = guest_client.get("/api/v1/contest").json()["live_season"]

    assert live_season["rules"] == "Ödüller devredilemez."
