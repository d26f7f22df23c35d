"""Stores an uploaded table between the steps of an import."""

from datetime import timedelta

from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business
from apps.common.errors import ApiError
from apps.menu_import.models import ImportDraft

DRAFT_LIFETIME = timedelta(hours=12)


def create_draft(*, business: Business, author: User, content: bytes) -> ImportDraft:
    """Replace the author's previous draft for `business`."""
    ImportDraft.objects.filter(business=business, author=author).delete()
    return ImportDraft.objects.create(business=business, author=author, content=content)


def get_draft(*, business: Business, draft_id: str) -> ImportDraft:
    draft = ImportDraft.objects.filter(
        id=draft_id, business=business, created_at__gt=timezone.now() - DRAFT_LIFETIME
    ).first()
    if draft is None:
        raise ApiError(410, "import_expired", f"Import {draft_id!r} was applied or has expired.")
    return draft
