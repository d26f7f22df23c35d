from django.db.models import QuerySet

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.businesses.selectors import get_listed_business
from apps.common.localization import LocalizedText
from apps.follows.models import Follow
from apps.notifications.content import NotificationContent
from apps.notifications.models import Topic
from apps.notifications.services import broadcast_notification


def follow_venue(*, user: User, venue_id: str) -> None:
    Follow.objects.get_or_create(user=user, business=get_listed_business(venue_id))


def unfollow_venue(*, user: User, venue_id: str) -> None:
    Follow.objects.filter(user=user, business_id=venue_id).delete()


def list_followers(business_id: str) -> QuerySet[User]:
    return User.objects.filter(follows__business_id=business_id)


def announce_to_followers(
    *,
    business: Business,
    kind: str,
    title: LocalizedText,
    body: LocalizedText,
    link: str,
    photo_id: str | None,
) -> None:
    """Notify the followers of `business` in the background, at most once per `link`."""
    broadcast_notification(
        list_audience=list_followers,
        audience_arguments={"business_id": business.id},
        content=NotificationContent(
            kind=kind,
            title=title,
            body=body,
            link=link,
            topic=Topic.NOTIFY_EMAIL,
            image_id=photo_id or "",
        ),
        deduplication_key=f"announcement:{link}",
    )
