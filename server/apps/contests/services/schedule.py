"""What happens when a season starts or ends. Each step is safe to run twice or late."""

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.localization import LocalizedText
from apps.contests.selectors import get_live_seasons, get_published_seasons
from apps.notifications.content import NotificationContent
from apps.notifications.models import Topic
from apps.notifications.services import broadcast_notification

START_TITLE = LocalizedText(tr="Yeni sezon başladı: {title}", en="A new season is on: {title}")
START_BODY = LocalizedText(
    tr="Şehirle ilgili beş soruyu doğru bil, mekânlardan ödül kazan.",
    en="Answer five questions about the city and win a reward from a local venue.",
)
END_TITLE = LocalizedText(tr="{title} sona erdi", en="{title} has ended")
END_BODY = LocalizedText(
    tr="Doğru cevaplar açıklandı. Kendi cevaplarınla karşılaştır.",
    en="The correct answers are out. See how yours compare.",
)


def list_contest_subscribers() -> QuerySet[User]:
    return User.objects.filter(contest_notify_consent_at__isnull=False)


def list_season_entrants(*, season_id: str) -> QuerySet[User]:
    return User.objects.filter(contest_entries__season_id=season_id)


@transaction.atomic
def announce_started_seasons() -> None:
    for season in get_live_seasons().filter(is_start_announced=False).select_for_update():
        broadcast_notification(
            list_audience=list_contest_subscribers,
            audience_arguments={},
            content=_build_content("contest_started", START_TITLE, START_BODY, season.title),
            deduplication_key=f"contest_started:{season.id}:{season.starts_at.timestamp():.0f}",
        )
        season.is_start_announced = True
        season.save(update_fields=["is_start_announced"])


@transaction.atomic
def finalize_ended_seasons() -> None:
    """Erase the entrants' address hashes and tell the entrants that the answers are public."""
    seasons = get_published_seasons().filter(ends_at__lt=timezone.now(), is_finalized=False)
    for season in seasons.select_for_update():
        season.entries.update(email_hash="")
        broadcast_notification(
            list_audience=list_season_entrants,
            audience_arguments={"season_id": season.id},
            content=_build_content("contest_ended", END_TITLE, END_BODY, season.title),
            deduplication_key=f"contest_ended:{season.id}",
        )
        season.is_finalized = True
        season.save(update_fields=["is_finalized"])


def _build_content(
    kind: str, title: LocalizedText, body: LocalizedText, season_title: str
) -> NotificationContent:
    return NotificationContent(
        kind=kind,
        title=title.format(title=season_title),
        body=body,
        link="/contest",
        topic=Topic.CONTEST_NOTIFY,
    )
