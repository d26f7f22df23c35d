from datetime import timedelta

from django.utils import timezone

from apps.common.background import periodic_task
from apps.menu_import.drafts import DRAFT_LIFETIME
from apps.menu_import.models import ImportDraft


@periodic_task(timedelta(hours=1))
def delete_expired_drafts() -> None:
    ImportDraft.objects.filter(created_at__lte=timezone.now() - DRAFT_LIFETIME).delete()
