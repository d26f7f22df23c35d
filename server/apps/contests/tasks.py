from datetime import timedelta

from apps.common.background import periodic_task
from apps.contests.services.schedule import announce_started_seasons, finalize_ended_seasons


@periodic_task(timedelta(minutes=1))
def process_season_starts() -> None:
    announce_started_seasons()


@periodic_task(timedelta(minutes=1))
def process_season_ends() -> None:
    finalize_ended_seasons()
