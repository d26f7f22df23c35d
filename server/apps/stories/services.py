from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.businesses.plans import lock_business
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.search_index.documents import DocumentType
from apps.search_index.services import mark_documents_changed
from apps.stories.models import Story, StoryStatus
from apps.uploads.models import Upload
from apps.uploads.services import check_attachable_uploads, delete_unattached_uploads

STORY_LIFETIME = timedelta(hours=24)
# How long an expired story can be duplicated with its photo.
MEDIA_RETENTION = timedelta(days=7)
MAX_CURRENT_STORY_COUNT = 10


@transaction.atomic
def create_story(
    *, user: User, business: Business, photo_id: str, caption: str, story_id: str | None = None
) -> Story:
    lock_business(business.id)
    now = timezone.now()
    if business.stories.filter(expires_at__gt=now).count() >= MAX_CURRENT_STORY_COUNT:
        raise ApiError(
            409,
            "story_limit_reached",
            f"A business can have {MAX_CURRENT_STORY_COUNT} current stories.",
            limit=MAX_CURRENT_STORY_COUNT,
        )
    sibling_stories = business.stories.filter(photo_id=photo_id)
    if sibling_stories.filter(Q(needs_moderation=True) | Q(status=StoryStatus.REMOVED)).exists():
        message = f"photo_id {photo_id} belongs to a reported or removed story."
        raise ApiError(409, "story_moderated", message)
    check_attachable_uploads(
        user=user,
        upload_ids=[photo_id],
        attached_ids=sibling_stories.values_list("photo_id", flat=True),
    )
    story = Story.objects.create(
        id=claim_id(Story, story_id),
        business=business,
        photo_id=photo_id,
        caption=caption,
        created_at=now,
        expires_at=now + STORY_LIFETIME,
    )
    mark_story_changed(story)
    return story


@transaction.atomic
def update_story_caption(*, story: Story, caption: str, base_version: int) -> Story:
    """An edit clears the approval and the decided reports. A queued story cannot be edited."""
    story = Story.objects.select_for_update().get(id=story.id)
    if story.needs_moderation or story.status == StoryStatus.REMOVED:
        raise ApiError(409, "story_moderated", f"Story {story.id} is reported or removed.")
    advance_version(story, base_version)
    if caption != story.caption:
        story.caption = caption
        story.status = StoryStatus.VISIBLE
        story.save(update_fields=["caption", "status"])
        story.reports.all().delete()
        mark_story_changed(story)
    return story


@transaction.atomic
def end_story(*, story: Story) -> Story:
    story.expires_at = min(story.expires_at, timezone.now())
    story.save(update_fields=["expires_at"])
    mark_story_changed(story)
    return story


def mark_story_changed(story: Story) -> None:
    """Make every process reload the venue's stories, which are served from memory."""
    mark_documents_changed(DocumentType.VENUE, [story.business_id])


@transaction.atomic
def remove_expired_media() -> None:
    """Delete the photos of old stories, except those that an editor has yet to see."""
    stories = Story.objects.filter(
        expires_at__lte=timezone.now() - MEDIA_RETENTION,
        photo__isnull=False,
        needs_moderation=False,
    )
    photo_ids = list(stories.values_list("photo_id", flat=True))
    stories.update(photo=None)
    delete_unattached_uploads(Upload.objects.filter(id__in=photo_ids))
