import pytest

from apps.accounts.tests.factories import UserFactory
from apps.contests.tests.factories import CORRECT_ANSWERS, ContestPledgeFactory, build_entry_body


@pytest.fixture
def pledge(db):
    return ContestPledgeFactory()


@pytest.fixture
def season(pledge):
    return pledge.season


@pytest.fixture
def submit_answers(create_client, season):
    """Return a function that enters the live season as `user`, by default a new member."""

    def send_entry(user=None, answers=CORRECT_ANSWERS):
        client = create_client(user or UserFactory())
        return client.post("/api/v1/contest/entries", build_entry_body(season, answers))

    return send_entry
