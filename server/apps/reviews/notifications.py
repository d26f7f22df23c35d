"""What a review's author is told, in both languages."""

from apps.common.localization import LocalizedText
from apps.notifications.content import NotificationContent
from apps.notifications.models import Topic
from apps.notifications.services import notify_users
from apps.reviews.models import Review
from apps.reviews.targets import get_review_target, get_target_type

DECISION_TITLES = {
    "review_kept": LocalizedText(tr="Yorumun yayında", en="Your review is live"),
    "review_removed": LocalizedText(tr="Yorumun kaldırıldı", en="Your review was removed"),
}
DECISION_BODIES = {
    "review_kept": LocalizedText(
        tr="{name} için yazdığın yorumu inceledik, bir sorun görmedik.{note}",
        en="We checked your review of {name} and found no problem.{note}",
    ),
    "review_removed": LocalizedText(
        tr="{name} için yazdığın yorumu inceledik ve yayından kaldırdık. Düzenleyip yeniden "
        "gönderebilirsin.{note}",
        en="We checked your review of {name} and took it down. You can edit it and send it "
        "again.{note}",
    ),
}
REPLY_TITLE = LocalizedText(tr="{name} yorumunu yanıtladı", en="{name} replied to your review")


def notify_decision(review: Review, *, action: str, note: str) -> None:
    content = NotificationContent(
        kind=action,
        title=DECISION_TITLES[action],
        body=DECISION_BODIES[action].format(
            name=get_review_target(review).name, note=f"\n{note}" if note else ""
        ),
        link=_build_link(review),
    )
    notify_users(user_ids=[review.user_id], content=content)


def notify_reply(review: Review) -> None:
    content = NotificationContent(
        kind="review_reply",
        title=REPLY_TITLE.format(name=get_review_target(review).name),
        body=LocalizedText(tr=review.reply_text, en=review.reply_text),
        link=_build_link(review),
        topic=Topic.NOTIFY_EMAIL,
    )
    notify_users(
        user_ids=[review.user_id], content=content, deduplication_key=f"review_reply:{review.id}"
    )


def _build_link(review: Review) -> str:
    target = get_review_target(review)
    return f"/{get_target_type(target)}s/{target.id}"
