from celery.schedules import crontab

from apps.businesses.services.team import delete_expired_invitations
from apps.common.background import periodic_task


@periodic_task(crontab(hour=4, minute=10))
def purge_invitations() -> None:
    delete_expired_invitations()
