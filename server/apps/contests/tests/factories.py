from datetime import timedelta

import factory
from django.utils import timezone

from apps.businesses.tests.factories import BusinessFactory
from apps.contests.models import ContestPledge, ContestSeason

CORRECT_ANSWERS = [0, 1, 2, 1, 0]
QUESTIONS = [
    {"text": f"Soru {index + 1}", "options": ["A", "B", "C"], "correct_index": correct_index}
    for index, correct_index in enumerate(CORRECT_ANSWERS)
]


class ContestSeasonFactory(factory.django.DjangoModelFactory):
    """A live season with no pledge."""

    class Meta:
        model = ContestSeason

    title = "Kış sezonu"
    starts_at = factory.LazyFunction(lambda: timezone.now() - timedelta(days=1))
    ends_at = factory.LazyAttribute(lambda season: season.starts_at + timedelta(days=7))
    questions = QUESTIONS
    is_published = True


class ContestPledgeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ContestPledge

    season = factory.SubFactory(ContestSeasonFactory)
    business = factory.SubFactory(BusinessFactory)
    reward = "İki kişilik kahve"


def build_entry_body(season, answers=CORRECT_ANSWERS):
    return {
        "season_id": season.id,
        "questions_version": season.questions_version,
        "answers": answers,
    }


def build_season_body(season, **overrides):
    field_names = ("title", "description", "rules", "starts_at", "ends_at", "questions")
    fields = {name: getattr(season, name) for name in field_names}
    return {**fields, "base_version": season.version, **overrides}
