from datetime import timedelta

from apps.common.background import periodic_task
from apps.search_index import services


@periodic_task(timedelta(hours=1))
def remove_expired_documents() -> None:
    services.remove_expired_documents()
