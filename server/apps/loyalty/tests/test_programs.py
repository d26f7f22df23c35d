from datetime import timedelta

import pytest
from django.utils import timezone

from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory
from apps.loyalty.models import ProgramStatus
from apps.loyalty.services.programs import pause_programs_over_limit
from apps.loyalty.tests.factories import StampCardFactory, StampProgramFactory

TERMS = {"name": "Tatlı kartı", "reward": "Bir dilim pasta", "stamps_needed": 8}


@pytest.fixture
def path(program):
    return f"/api/v1/businesses/{program.business_id}/stamp-programs"


@pytest.fixture
def popular_program(program):
    """A second active program, with more cards than `program`."""
    return StampCardFactory(program__business=program.business).program


def start_trial(business):
    business.trial_ends_at = timezone.now() + timedelta(days=14)
    business.save()


def get_statuses(client, path):
    return {item["id"]: item["status"] for item in client.get(path).json()["programs"]}


def test_free_plan_refuses_a_second_program(owner_client, path):
    assert owner_client.post(path, TERMS).json()["code"] == "plan_limit_reached"


def test_trial_allows_a_second_program_with_the_clients_id(owner_client, path, program):
    start_trial(program.business)

    owner_client.post(path, {**TERMS, "id": "a" * 16})

    assert get_statuses(owner_client, path) == {program.id: "active", "a" * 16: "active"}


@pytest.mark.parametrize("stamps_needed", [2, 21])
def test_stamps_needed_is_between_3_and_20(owner_client, path, stamps_needed):
    response = owner_client.post(path, {**TERMS, "stamps_needed": stamps_needed})

    assert response.json()["fields"][0]["field"] == "stamps_needed"


def test_stale_edit_overwrites_nothing(owner_client, path, program):
    owner_client.put(f"{path}/{program.id}", {**TERMS, "base_version": 1})

    response = owner_client.put(
        f"{path}/{program.id}", {**TERMS, "name": "Eski", "base_version": 1}
    )

    program.refresh_from_db()
    assert (response.json()["code"], program.name) == ("version_conflict", "Tatlı kartı")


def test_archiving_frees_the_plans_slot(owner_client, path, program):
    owner_client.put(f"{path}/{program.id}/status", {"status": "archived"})

    assert owner_client.post(path, TERMS).status_code == 204


def test_resuming_past_the_limit_is_refused(owner_client, path, program):
    paused_program = StampProgramFactory(business=program.business, status=ProgramStatus.PAUSED)

    response = owner_client.put(f"{path}/{paused_program.id}/status", {"status": "active"})

    assert response.json()["code"] == "plan_limit_reached"


def test_expired_trial_keeps_the_program_with_most_cards_without_a_job(
    owner_client, path, program, popular_program, clock
):
    start_trial(program.business)
    clock.shift(timedelta(days=14))

    assert get_statuses(owner_client, path) == {program.id: "paused", popular_program.id: "active"}


def test_expired_trial_keeps_the_owners_choice(owner_client, path, program, popular_program, clock):
    start_trial(program.business)
    owner_client.put(f"{path}/{program.id}/primary")
    clock.shift(timedelta(days=14))

    assert get_statuses(owner_client, path) == {program.id: "active", popular_program.id: "paused"}


def test_owner_switches_the_running_program_on_the_free_plan(
    owner_client, path, program, popular_program
):
    pause_programs_over_limit(business=program.business)

    owner_client.put(f"{path}/{program.id}/primary")

    assert get_statuses(owner_client, path) == {program.id: "active", popular_program.id: "paused"}


def test_staff_cannot_choose_the_primary_program(create_client, path, program):
    staff = MembershipFactory(business=program.business, role=Role.STAFF).user

    assert create_client(staff).put(f"{path}/{program.id}/primary").status_code == 403


def test_program_past_the_limit_gives_no_stamp(scan_code, popular_program):
    assert scan_code().json()["code"] == "program_not_running"


def test_pausing_the_running_program_resumes_no_other(owner_client, path, popular_program):
    owner_client.put(f"{path}/{popular_program.id}/status", {"status": "paused"})

    assert set(get_statuses(owner_client, path).values()) == {"paused"}


def test_another_business_program_cannot_be_edited(owner_client, path):
    other_path = f"{path}/{StampProgramFactory().id}"

    assert owner_client.put(other_path, {**TERMS, "base_version": 1}).status_code == 404
