from datetime import timedelta

from apps.common.background import periodic_task
from apps.operations.planner_statistics import analyze_sqlite_database


@periodic_task(timedelta(hours=6))
def update_planner_statistics() -> None:
    analyze_sqlite_database()
