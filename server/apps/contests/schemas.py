from datetime import datetime
from typing import Literal, TypedDict

from apps.businesses.schemas import VenueReference
from apps.vouchers.schemas import VoucherDetail

SeasonPhase = Literal["draft", "scheduled", "live", "ended"]


class PublicQuestion(TypedDict):
    text: str
    options: list[str]


class Question(PublicQuestion):
    correct_index: int


class ContestReward(TypedDict):
    id: str
    reward: str
    venue: VenueReference


class SeasonReference(TypedDict):
    id: str
    title: str
    starts_at: datetime
    ends_at: datetime


class ContestResult(TypedDict):
    """It has no score, since a score would narrow down the answers of a live season."""

    answers: list[int]
    is_all_correct: bool
    voucher: VoucherDetail | None


class LiveSeason(SeasonReference):
    questions_version: int
    description: str
    rules: str
    questions: list[PublicQuestion]
    rewards: list[ContestReward]
    result: ContestResult | None


class EndedSeason(SeasonReference):
    questions: list[Question]
    result: ContestResult | None


class Contest(TypedDict):
    live_season: LiveSeason | None
    next_season: SeasonReference | None
    previous_season: EndedSeason | None


class ContestSummary(SeasonReference):
    """The live season as Home announces it."""

    has_entered: bool


class PledgeDetail(ContestReward):
    is_withdrawn: bool
    issued_count: int
    collected_count: int


class PledgeSeason(SeasonReference):
    phase: SeasonPhase
    pledges: list[PledgeDetail]


class PledgeSeasonList(TypedDict):
    venue: VenueReference
    is_listed: bool
    seasons: list[PledgeSeason]


class AdminSeason(PledgeSeason):
    version: int
    description: str
    rules: str
    questions: list[Question]
    entry_count: int
    winner_count: int


class AdminSeasonList(TypedDict):
    seasons: list[AdminSeason]


class SeasonAnswerCounts(TypedDict):
    """For each question, the number of entries that chose each option."""

    answer_counts: list[list[int]]
