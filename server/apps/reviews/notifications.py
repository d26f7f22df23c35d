"""What a review's author and its venue are told, in both languages."""

from apps.businesses.models import Business, Role
from apps.businesses.selectors import get_team_user_ids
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
NEW_REVIEW_TITLE = LocalizedText(tr="{name} için yeni yorum", en="A new review of {name}")
NEW_REVIEW_BODY = LocalizedText(
    tr="Bir müşterin 5 üzerinden {stars} verdi. Okuyup yanıtlayabilirsin.",
    en="A customer gave {stars} out of 5. Read it and reply.",
)


def notify_new_review(business: Business, review: Review) -> None:
    """Tell those who can reply, once per author. The text is omitted: it may be removed later."""
    content = NotificationContent(
        kind="review_posted",
        title=NEW_REVIEW_TITLE.format(name=business.name),
        body=NEW_REVIEW_BODY.format(stars=review.stars),
        link=f"/console/{business.id}/reviews",
        topic=Topic.NOTIFY_EMAIL,
    )
    notify_users(
        user_ids=get_team_user_ids(business.id, Role.STAFF),
        content=content,
        deduplication_key=f"review_posted:{business.id}:{review.user_id}",
    )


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
