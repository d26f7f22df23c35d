"""Story reports and the editor's decisions on them."""

from typing import Literal

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.businesses.models import Role
from apps.businesses.selectors import get_team_user_ids
from apps.common.errors import ApiError
from apps.common.localization import LocalizedText
from apps.common.report_limit import consume_report_limit
from apps.notifications.content import NotificationContent
from apps.notifications.services import notify_users
from apps.stories.models import Story, StoryStatus
from apps.stories.services import mark_story_changed

# A story lives for a day, so one report must not be enough to end a competitor's.
HIDING_REPORT_COUNT = 3

DECISION_TITLES = {
    "keep": LocalizedText(tr="Hikâyen onaylandı", en="Your story was approved"),
    "remove": LocalizedText(tr="Hikâyen kaldırıldı", en="Your story was removed"),
}
DECISION_BODIES = {
    "keep": LocalizedText(
        tr="Şikâyet edilen {business} hikâyesini inceledik, bir sorun görmedik.{note}",
        en="We checked a reported story of {business} and found no problem.{note}",
    ),
    "remove": LocalizedText(
        tr="Şikâyet edilen {business} hikâyesini inceledik ve yayından kaldırdık.{note}",
        en="We checked a reported story of {business} and took it down.{note}",
    ),
}


@transaction.atomic
def report_story(*, user: User, story_id: str, reason: str) -> None:
    """Hide the story from `user` and queue it for an editor. A repeat changes nothing."""
    story = Story.objects.select_for_update().get(id=story_id)
    if story.reports.filter(user=user).exists():
        return
    consume_report_limit(user.id)
    story.reports.create(user=user, reason=reason)
    if story.status == StoryStatus.VISIBLE:
        story.needs_moderation = True
        if story.reports.count() >= HIDING_REPORT_COUNT:
            story.status = StoryStatus.HIDDEN
        story.save(update_fields=["needs_moderation", "status"])
        mark_story_changed(story)


@transaction.atomic
def decide_story(
    *, editor: User, story_id: str, decision: Literal["keep", "remove"], note: str = ""
) -> None:
    story = Story.objects.select_for_update().get(id=story_id)
    if not story.needs_moderation:
        raise ApiError(409, "story_already_decided", f"Story {story_id} is not in the queue.")
    story.needs_moderation = False
    story.status = StoryStatus.APPROVED if decision == "keep" else StoryStatus.REMOVED
    if decision == "remove":
        story.expires_at = min(story.expires_at, timezone.now())
    story.save(update_fields=["needs_moderation", "status", "expires_at"])
    mark_story_changed(story)

    action = "story_kept" if decision == "keep" else "story_removed"
    business = story.business
    record_decision(
        editor=editor, action=action, subject_id=story.id, subject_label=business.name, note=note
    )
    notify_users(
        user_ids=get_team_user_ids(business.id, Role.STAFF),
        content=NotificationContent(
            kind=action,
            title=DECISION_TITLES[decision],
            body=DECISION_BODIES[decision].format(
                business=business.name, note=f"\n{note}" if note else ""
            ),
            link=f"/console/{business.id}/stories",
        ),
    )
