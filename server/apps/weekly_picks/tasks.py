from celery.schedules import crontab

from apps.common.background import periodic_task
from apps.weekly_picks.announcements import announce_weekly_picks


@periodic_task(crontab(minute="0"))
def send_weekly_picks() -> None:
    announce_weekly_picks()
