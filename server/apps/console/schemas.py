from typing import TypedDict


class SetupChecklist(TypedDict):
    has_photos: bool
    has_hours: bool
    has_menu: bool
    has_table_codes: bool
    has_stamp_program: bool
    has_campaign: bool
    has_team: bool


class TodayFigures(TypedDict):
    stamp_count: int
    collected_reward_count: int
    new_follower_count: int
    tap_counts: dict[str, int]


class ConsoleSummary(TypedDict):
    checklist: SetupChecklist
    today: TodayFigures
    unanswered_review_count: int
    plan_days_left: int | None
    # Null means unlimited.
    campaign_limit: int | None


class AdminSummary(TypedDict):
    """The size of each queue that waits for an editor."""

    pending_business_count: int
    pending_upgrade_count: int
    pending_report_count: int
