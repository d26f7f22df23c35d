from collections.abc import Sequence
from typing import TypedDict, Unpack

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.guides.models import Guide, GuideItem
from apps.search_index.documents import DocumentType, SearchDocument
from apps.search_index.services import index_documents, remove_documents
from apps.uploads.services import check_attachable_uploads


class GuideItemContent(TypedDict):
    target_type: str
    target_id: str
    note: str


class GuideContent(TypedDict):
    kind: str
    title: str
    subtitle: str
    body: str
    cover_id: str | None
    is_published: bool
    items: Sequence[GuideItemContent]


@transaction.atomic
def create_guide(
    *, editor: User, guide_id: str | None = None, **content: Unpack[GuideContent]
) -> Guide:
    guide = Guide(id=claim_id(Guide, guide_id))
    _save_guide(guide, editor, content)
    _record_decision(guide, editor, "guide_created")
    return guide


@transaction.atomic
def update_guide(
    *, editor: User, guide: Guide, base_version: int, **content: Unpack[GuideContent]
) -> Guide:
    advance_version(guide, base_version)
    _save_guide(guide, editor, content)
    _record_decision(guide, editor, "guide_updated")
    return guide


@transaction.atomic
def delete_guide(*, editor: User, guide: Guide) -> None:
    _record_decision(guide, editor, "guide_deleted")
    remove_documents(DocumentType.GUIDE, [guide.id])
    guide.delete()


def build_search_document(guide: Guide) -> SearchDocument:
    return SearchDocument(
        type=DocumentType.GUIDE, id=guide.id, title=guide.title, keywords=guide.subtitle
    )


def _save_guide(guide: Guide, editor: User, content: GuideContent) -> None:
    """Items are stored unchecked: a target can become unavailable at any time, so reads filter."""
    if content["is_published"] and not content["items"]:
        raise ApiError(400, "guide_empty", "A published guide needs at least one item.")
    check_attachable_uploads(
        user=editor, upload_ids=[content["cover_id"]], attached_ids=[guide.cover_id]
    )
    guide.kind = content["kind"]
    guide.title = content["title"]
    guide.subtitle = content["subtitle"]
    guide.body = content["body"]
    guide.cover_id = content["cover_id"]
    guide.published_at = (guide.published_at or timezone.now()) if content["is_published"] else None
    guide.save()
    guide.items.all().delete()
    GuideItem.objects.bulk_create(
        GuideItem(guide=guide, position=position, **item)
        for position, item in enumerate(content["items"])
    )
    if guide.published_at:
        index_documents([build_search_document(guide)])
    else:
        remove_documents(DocumentType.GUIDE, [guide.id])


def _record_decision(guide: Guide, editor: User, action: str) -> None:
    record_decision(editor=editor, action=action, subject_id=guide.id, subject_label=guide.title)
