from datetime import timedelta

import pytest

from apps.audit.models import Decision
from apps.businesses.models import BusinessStatus
from apps.businesses.tests.factories import MembershipFactory
from apps.contests.tests.factories import ContestPledgeFactory, ContestSeasonFactory
from apps.vouchers.services import collect_voucher


@pytest.fixture
def owner(pledge):
    return MembershipFactory(business=pledge.business).user


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def path(pledge):
    return f"/api/v1/businesses/{pledge.business_id}/contest-pledges"


def test_business_pledges_to_a_draft(owner_client, path, season):
    draft = ContestSeasonFactory(is_published=False, starts_at=season.ends_at)

    owner_client.post(path, {"season_id": draft.id, "reward": "Pasta"})

    assert owner_client.get(path).json()["seasons"][0]["pledges"][0]["reward"] == "Pasta"


def test_business_does_not_see_a_drafts_questions(owner_client, path, season):
    ContestSeasonFactory(is_published=False, starts_at=season.ends_at)

    assert b"Soru" not in owner_client.get(path).content


def test_business_has_one_pledge_per_season(owner_client, path, season):
    response = owner_client.post(path, {"season_id": season.id, "reward": "Pasta"})

    assert response.json()["code"] == "already_pledged"


def test_unlisted_business_cannot_pledge(create_client, season):
    owner = MembershipFactory(business__status=BusinessStatus.PENDING)
    path = f"/api/v1/businesses/{owner.business_id}/contest-pledges"

    response = create_client(owner.user).post(path, {"season_id": season.id, "reward": "Pasta"})

    assert response.json()["code"] == "pledge_business_unlisted"


def test_business_sees_issued_and_collected_counts(
    owner_client, owner, path, pledge, submit_answers
):
    submit_answers()
    code = submit_answers().json()["voucher"]["code"]
    collect_voucher(business=pledge.business, staff=owner, code=code)

    [detail] = owner_client.get(path).json()["seasons"][0]["pledges"]

    assert (detail["issued_count"], detail["collected_count"]) == (2, 1)


def test_withdrawn_pledge_leaves_the_rotation(owner_client, path, pledge, submit_answers):
    ContestPledgeFactory(season=pledge.season, reward="Pasta")

    owner_client.delete(f"{path}/{pledge.id}")

    assert submit_answers().json()["voucher"]["reward"] == "Pasta"


def test_last_pledge_of_a_published_season_cannot_be_withdrawn(owner_client, path, pledge):
    assert owner_client.delete(f"{path}/{pledge.id}").json()["code"] == "last_pledge"


def test_another_business_pledge_cannot_be_withdrawn(owner_client, path, season):
    other_pledge = ContestPledgeFactory(season=season)

    assert owner_client.delete(f"{path}/{other_pledge.id}").status_code == 404


def test_ended_season_accepts_no_pledge(owner_client, path, season, time_machine):
    time_machine.move_to(season.ends_at + timedelta(seconds=1))

    assert owner_client.post(path, {"season_id": season.id, "reward": "Pasta"}).status_code == 410


def send_editor_pledge(editor_client, season, business):
    body = {"season_id": season.id, "business_id": business.id, "reward": "Pasta"}
    editor_client.post("/api/v1/admin/contest-pledges", body)


def test_editors_pledge_is_logged(editor_client, season, business):
    send_editor_pledge(editor_client, season, business)

    assert Decision.objects.get().action == "pledge_added"


def test_editors_pledge_is_reported_to_the_owner(editor_client, season, business):
    owner = MembershipFactory(business=business).user

    send_editor_pledge(editor_client, season, business)

    assert owner.notifications.get().message.kind == "contest_pledge"
